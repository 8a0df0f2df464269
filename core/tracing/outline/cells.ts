import { drawBlocks, getGridSize } from "../raster/blocks";
import { createMask, fillRun, getRuns, type Mask } from "../raster/mask";
import type { Size } from "../../geometry/size";

/** The footprint is decided on square cells with this many pixels a side. */
export const CELL_SIZE = 5;

/** The cells that hold any set pixel. */
export function toCells(mask: Mask): Mask {
  return drawBlocks(getRuns(mask), CELL_SIZE, getGridSize(mask, CELL_SIZE));
}

export function toPixels(cells: Mask, size: Size): Mask {
  const mask = createMask(size);
  for (const run of getRuns(cells)) {
    const end = Math.min(size.width, run.end * CELL_SIZE);
    for (let y = run.y * CELL_SIZE; y < Math.min(size.height, (run.y + 1) * CELL_SIZE); y++) {
      fillRun(mask, y, run.start * CELL_SIZE, end);
    }
  }
  return mask;
}

/** For each cell, in how many of the eight compass directions a wall lies. */
export function countWalledDirections(walls: Mask): Uint8Array {
  const { width, height } = walls;
  const counts = new Uint8Array(width * height);
  const wallFlags = new Uint8Array(counts.length);
  for (const { y, start, end } of getRuns(walls))
    wallFlags.fill(1, y * width + start, y * width + end);
  const steps = [1, width - 1, width, width + 1].flatMap((step) => [step, -step]);
  for (const step of steps) {
    const isBehindWall = new Uint8Array(counts.length);
    for (let row = 1; row < height - 1; row++) {
      for (let column = 1; column < width - 1; column++) {
        // Cells are visited in the direction of `step`, so the cell behind is already known.
        const x = step > 0 ? column : width - 1 - column;
        const y = step > 0 ? row : height - 1 - row;
        const cell = y * width + x;
        isBehindWall[cell] = wallFlags[cell] | isBehindWall[cell - step];
        counts[cell] += isBehindWall[cell];
      }
    }
  }
  return counts;
}
