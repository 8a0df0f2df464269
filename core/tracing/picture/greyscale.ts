import { createRaster, type Raster } from "../raster/raster";
import type { RgbaPicture } from "../types";

/** Luma over a white background, averaged over blocks of `factor` by `factor` pixels. */
export function toGreyscale({ data, width, height }: RgbaPicture, factor: number): Raster {
  const grey = createRaster({
    width: Math.floor(width / factor),
    height: Math.floor(height / factor),
  });
  const sums = new Uint32Array(grey.width);
  const weight = 1 / (255 * factor * factor);
  for (let y = 0; y < grey.height; y++) {
    sums.fill(0);
    for (let row = y * factor; row < (y + 1) * factor; row++) {
      let offset = row * width * 4;
      for (let x = 0; x < sums.length; x++) {
        for (let count = 0; count < factor; count++, offset += 4) {
          const luma = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
          sums[x] += (255 - luma) * data[offset + 3];
        }
      }
    }
    for (let x = 0; x < sums.length; x++) grey.data[y * grey.width + x] = 255.5 - sums[x] * weight;
  }
  return grey;
}

/** Averages blocks of `factor` by `factor` pixels. */
export function shrinkRaster(raster: Raster, factor: number): Raster {
  if (factor === 1) return raster;
  const { data, width, height } = raster;
  const result = createRaster({
    width: Math.floor(width / factor),
    height: Math.floor(height / factor),
  });
  for (let y = 0; y < result.height; y++) {
    for (let x = 0; x < result.width; x++) {
      let sum = 0;
      for (let row = y * factor; row < (y + 1) * factor; row++) {
        const start = row * width + x * factor;
        for (let index = start; index < start + factor; index++) sum += data[index];
      }
      result.data[y * result.width + x] = sum / (factor * factor);
    }
  }
  return result;
}
