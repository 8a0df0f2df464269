import { createRaster, type Raster } from "../raster/raster";
import type { RgbaPicture } from "../types";

/** Luma over a white background, averaged over blocks of `factor` by `factor` pixels. */
export function toGreyscale(picture: RgbaPicture, factor: number): Raster {
  const { data } = picture;
  const grey = createRaster(picture);
  const tones = grey.data;
  for (let index = 0, offset = 0; index < tones.length; index++, offset += 4) {
    const luma = (77 * data[offset] + 150 * data[offset + 1] + 29 * data[offset + 2]) >> 8;
    tones[index] = 255 - (((255 - luma) * (data[offset + 3] + 1)) >> 8);
  }
  return shrinkRaster(grey, factor);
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
