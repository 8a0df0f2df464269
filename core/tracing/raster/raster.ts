import type { Point } from "../../geometry/point";
import type { Size } from "../../geometry/size";

/** One byte a pixel, row by row. Pixel (x, y) covers the square from (x, y) to (x + 1, y + 1). */
export interface Raster extends Size {
  readonly data: Uint8Array;
}

export function createRaster({ width, height }: Size): Raster {
  return { data: new Uint8Array(width * height), width, height };
}

/** The value of the pixel that contains `point`, which must lie inside the raster. */
export function getValueAt({ data, width }: Raster, { x, y }: Point): number {
  return data[Math.floor(y) * width + Math.floor(x)];
}
