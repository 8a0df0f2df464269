import type { Point } from "../../geometry/point";
import type { Size } from "../../geometry/size";

/** Two 32-bit words. */
const BLOCK_LENGTH = 8;

/** One byte a pixel, row by row. Pixel (x, y) covers the square from (x, y) to (x + 1, y + 1). */
export interface Raster extends Size {
  readonly data: Uint8Array;
}

/** Pixels `start` to `end` (exclusive) of row `y`. */
export interface Run {
  readonly y: number;
  readonly start: number;
  readonly end: number;
}

export function createRaster({ width, height }: Size): Raster {
  // V8 would otherwise store a computed size as a float, and do all index arithmetic in floats.
  return { data: new Uint8Array(width * height), width: width | 0, height: height | 0 };
}

/** The value of the pixel that contains `point`; 0 outside the raster. */
export function getValueAt({ data, width, height }: Raster, { x, y }: Point): number {
  if (!(x >= 0 && y >= 0 && x < width && y < height)) return 0;
  return data[Math.floor(y) * width + Math.floor(x)];
}

/**
 * Runs that hold every pixel whose value is not `blank`, and a few others. Most of a plan is blank,
 * and skipping that in blocks makes a pass over its pixels several times faster.
 */
export function findMarkedRuns({ data, width, height }: Raster, blank = 0): Run[] {
  const view = new DataView(data.buffer, data.byteOffset);
  const blankWord = Math.imul(blank, 0x01010101);
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    let start = 0;
    for (let x = 0; x + BLOCK_LENGTH <= width; x += BLOCK_LENGTH) {
      const index = y * width + x;
      if (view.getInt32(index) !== blankWord || view.getInt32(index + 4) !== blankWord) continue;
      if (start < x) runs.push({ y, start, end: x });
      start = x + BLOCK_LENGTH;
    }
    if (start < width) runs.push({ y, start, end: width });
  }
  return runs;
}
