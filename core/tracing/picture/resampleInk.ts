import { rotatePoint } from "../../geometry/angle";
import { drawBlocks, getGridSize } from "../raster/blocks";
import { invertMask, isPixelSet } from "../raster/mask";
import { erodeMask } from "../raster/morphology";
import { createRaster, findMarkedRuns, type Raster } from "../raster/raster";
import { scaleFrame, type Frame } from "./frame";
import { shrinkRaster } from "./greyscale";

/** Blank paper is skipped in blocks of this many pixels a side. */
const BLOCK_SIZE = 6;

function sampleBilinearly({ data, width, height }: Raster, x: number, y: number): number {
  if (x < 0 || y < 0 || x >= width - 1 || y >= height - 1) return 0;
  const left = x | 0;
  const top = y | 0;
  const index = top * width + left;
  const topLeft = data[index];
  const topRight = data[index + 1];
  const bottomLeft = data[index + width];
  const bottomRight = data[index + width + 1];
  if ((topLeft | topRight | bottomLeft | bottomRight) === 0) return 0;
  const upper = topLeft + (topRight - topLeft) * (x - left);
  const lower = bottomLeft + (bottomRight - bottomLeft) * (x - left);
  return (upper + (lower - upper) * (y - top)) | 0;
}

/** The part of `ink` inside `frame`. Beyond the picture there is no ink. */
export function resampleInk(ink: Raster, frame: Frame): Raster {
  // Bilinear sampling skips thin lines once its step passes two pixels.
  const factor = Math.max(1, Math.floor(frame.pixelSize + 0.2));
  const source = shrinkRaster(ink, factor);
  const { origin, pixelSize, angleDeg } = scaleFrame(frame, 1 / factor);
  const { x: stepX, y: stepY } = rotatePoint({ x: pixelSize, y: 0 }, angleDeg);
  const inkBlocks = drawBlocks(findMarkedRuns(source), BLOCK_SIZE, getGridSize(source, BLOCK_SIZE));
  // These have a blank block on every side, so a batch of samples around one is all blank.
  const blankBlocks = erodeMask(invertMask(inkBlocks), 1);
  const batchSize = Math.ceil((2 * (BLOCK_SIZE - 1)) / pixelSize) | 0;
  const result = createRaster(frame);
  const { data, width, height } = result;
  for (let row = 0; row < height; row++) {
    const startX = origin.x + 0.5 * stepX - (row + 0.5) * stepY - 0.5;
    const startY = origin.y + 0.5 * stepY + (row + 0.5) * stepX - 0.5;
    for (let first = 0; first < width; first += batchSize) {
      const middle = first + (batchSize - 1) / 2;
      const blockX = (startX + middle * stepX) / BLOCK_SIZE;
      const blockY = (startY + middle * stepY) / BLOCK_SIZE;
      if (isPixelSet(blankBlocks, blockX, blockY)) continue;
      const end = Math.min(width, first + batchSize);
      for (let column = first; column < end; column++) {
        const tone = sampleBilinearly(source, startX + column * stepX, startY + column * stepY);
        if (tone > 0) data[row * width + column] = tone;
      }
    }
  }
  return result;
}
