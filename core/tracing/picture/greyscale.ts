import { drawBlocks } from "../raster/blocks";
import { getRuns } from "../raster/mask";
import { createRaster, findMarkedRuns, type Raster } from "../raster/raster";
import type { RgbaPicture } from "../types";

const OPAQUE_WHITE = -1;

/** Luma over a white background, averaged over blocks of `factor` by `factor` pixels. */
export function toGreyscale(picture: RgbaPicture, factor: number): Raster {
  const { data } = picture;
  const grey = createRaster(picture);
  const tones = grey.data.fill(255);
  const pixels = new DataView(data.buffer, data.byteOffset);
  for (let index = 0, offset = 0; index < tones.length; index++, offset += 4) {
    if (pixels.getInt32(offset) === OPAQUE_WHITE) continue;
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
  for (const { y, start, end } of getRuns(drawBlocks(findMarkedRuns(raster), factor, result))) {
    for (let x = start; x < end; x++) {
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
