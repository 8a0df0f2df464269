import type { Size } from "../../geometry/size";
import { createMask, fillRun, type Mask } from "./mask";
import type { Run } from "./raster";

/** The number of square blocks that cover `size`. */
export function getGridSize({ width, height }: Size, blockSize: number): Size {
  return { width: Math.ceil(width / blockSize), height: Math.ceil(height / blockSize) };
}

/** The blocks of a grid that any of `runs` pass through. */
export function drawBlocks(runs: readonly Run[], blockSize: number, gridSize: Size): Mask {
  const blocks = createMask(gridSize);
  for (const run of runs) {
    const y = Math.floor(run.y / blockSize);
    const end = Math.min(gridSize.width, Math.ceil(run.end / blockSize));
    if (y < gridSize.height) fillRun(blocks, y, Math.floor(run.start / blockSize), end);
  }
  return blocks;
}
