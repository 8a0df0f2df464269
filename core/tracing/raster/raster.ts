import type { Point } from "../../geometry/point";

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** One byte a pixel, row by row. Pixel (x, y) covers the square from (x, y) to (x + 1, y + 1). */
export interface Raster extends Size {
  readonly data: Uint8Array;
}

/** A raster whose values are 0 or 1. */
export type Mask = Raster;

export function createRaster({ width, height }: Size): Raster {
  return { data: new Uint8Array(width * height), width, height };
}

/** The value of the pixel that contains `point`, or 0 outside the raster. */
export function getPixel({ data, width, height }: Raster, { x, y }: Point): number {
  if (!(x >= 0 && y >= 0 && x < width && y < height)) return 0;
  return data[Math.floor(y) * width + Math.floor(x)];
}

export function thresholdRaster(raster: Raster, minValue: number): Mask {
  const mask = createRaster(raster);
  const { data } = raster;
  for (let index = 0; index < data.length; index++) {
    mask.data[index] = data[index] >= minValue ? 1 : 0;
  }
  return mask;
}

export function invertMask(mask: Mask): Mask {
  const result = createRaster(mask);
  const { data } = result;
  for (let index = 0; index < data.length; index++) data[index] = mask.data[index] ^ 1;
  return result;
}
