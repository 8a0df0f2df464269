import type { RgbaPicture } from "../tracing/types";
import type { Framing } from "./framing";
import { createQuadHomography } from "./homography";
import { denormalizeQuad } from "./quad";

const COLOR_SAMPLE_COUNT = 2001;

/** The per-channel median, which on a floor plan is the colour of the paper. */
function getMedianColor({ data, width, height }: RgbaPicture): number[] {
  return [0, 1, 2].map((channel) => {
    const samples = Uint8Array.from({ length: COLOR_SAMPLE_COUNT }, (_, index) => {
      const pixelIndex = Math.floor((index * width * height) / COLOR_SAMPLE_COUNT);
      return data[pixelIndex * 4 + channel];
    });
    return samples.sort()[COLOR_SAMPLE_COUNT >> 1];
  });
}

/**
 * Resamples the opaque `source` bilinearly into the RGBA pixels of `framing`. What lies outside the
 * source gets the paper's colour, because a contrasting fill would be traced as a wall.
 */
export function warpPicture(
  source: RgbaPicture,
  { quad, size }: Framing,
): Uint8ClampedArray<ArrayBuffer> {
  const { data, width, height } = source;
  const matrix = createQuadHomography(denormalizeQuad(quad, source));
  const paperColor = getMedianColor(source);
  const output = new Uint8ClampedArray(size.width * size.height * 4).fill(255);

  for (let row = 0, offset = 0; row < size.height; row++) {
    const v = (row + 0.5) / size.height;
    for (let column = 0; column < size.width; column++, offset += 4) {
      // `applyHomography` is inlined to avoid allocating a point for each pixel.
      const u = (column + 0.5) / size.width;
      const weight = matrix[2] * u + matrix[5] * v + matrix[8];
      const x = (matrix[0] * u + matrix[3] * v + matrix[6]) / weight;
      const y = (matrix[1] * u + matrix[4] * v + matrix[7]) / weight;
      if (x < 0 || y < 0 || x > width || y > height) {
        output.set(paperColor, offset);
        continue;
      }
      const sampleX = Math.max(0, x - 0.5);
      const sampleY = Math.max(0, y - 0.5);
      const left = sampleX | 0;
      const top = sampleY | 0;
      const ratioX = sampleX - left;
      const ratioY = sampleY - top;
      const strideX = left + 1 < width ? 4 : 0;
      const strideY = top + 1 < height ? width * 4 : 0;
      for (let channel = 0; channel < 3; channel++) {
        const upper = (top * width + left) * 4 + channel;
        const lower = upper + strideY;
        const upperValue = data[upper] + (data[upper + strideX] - data[upper]) * ratioX;
        const lowerValue = data[lower] + (data[lower + strideX] - data[lower]) * ratioX;
        output[offset + channel] = upperValue + (lowerValue - upperValue) * ratioY;
      }
    }
  }
  return output;
}
