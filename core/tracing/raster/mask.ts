import type { Point } from "../../geometry/point";
import type { Size } from "../../geometry/size";
import type { Raster } from "./raster";

/**
 * One bit a pixel, so that set operations and morphology handle 32 pixels a step. Pixel `x` of a
 * row is bit `x % 32` of its word `x / 32`. Bits past `width` are always 0.
 */
export interface Mask extends Size {
  readonly words: Int32Array;
  readonly wordsPerRow: number;
}

/** Pixels `start` to `end` (exclusive) of row `y`. */
export interface Run {
  readonly y: number;
  readonly start: number;
  readonly end: number;
}

export function createMask({ width, height }: Size): Mask {
  // At least one spare bit, so that every run ends inside its row.
  const wordsPerRow = (width >> 5) + 1;
  return { words: new Int32Array(wordsPerRow * height), wordsPerRow, width, height };
}

/** Whether the pixel that contains (x, y) is set; false outside the mask. */
export function isPixelSet(mask: Mask, x: number, y: number): boolean {
  if (!(x >= 0 && y >= 0 && x < mask.width && y < mask.height)) return false;
  return (mask.words[(y | 0) * mask.wordsPerRow + (x >> 5)] & (1 << (x & 31))) !== 0;
}

export function containsPoint(mask: Mask, { x, y }: Point): boolean {
  return isPixelSet(mask, x, y);
}

export function fillRun({ words, wordsPerRow }: Mask, { y, start, end }: Run): void {
  for (let x = start; x < end; x = (x | 31) + 1) {
    const count = Math.min(end - x, 32);
    words[y * wordsPerRow + (x >> 5)] |= (-1 >>> (32 - count)) << (x & 31);
  }
}

export function setPixel(mask: Mask, { x, y }: Point): void {
  fillRun(mask, { y, start: x, end: x + 1 });
}

/** The runs of set pixels, from the top row down and from left to right. */
export function getRuns({ words, wordsPerRow, height }: Mask): Run[] {
  const runs: Run[] = [];
  for (let y = 0; y < height; y++) {
    let start = 0;
    let previousBit = 0;
    for (let column = 0; column < wordsPerRow; column++) {
      const word = words[y * wordsPerRow + column];
      let changes = word ^ ((word << 1) | previousBit);
      previousBit = word >>> 31;
      while (changes !== 0) {
        const lowestChange = changes & -changes;
        const x = column * 32 + 31 - Math.clz32(lowestChange);
        if (word & lowestChange) start = x;
        else runs.push({ y, start, end: x });
        changes ^= lowestChange;
      }
    }
  }
  return runs;
}

export function countPixels(mask: Mask): number {
  return getRuns(mask).reduce((count, { start, end }) => count + end - start, 0);
}

export function thresholdRaster(raster: Raster, minValue: number): Mask {
  const { data, width, height } = raster;
  const mask = createMask(raster);
  const { words, wordsPerRow } = mask;
  for (let y = 0; y < height; y++) {
    for (let x = 0, index = y * width; x < width; x++, index++) {
      if (data[index] >= minValue) words[y * wordsPerRow + (x >> 5)] |= 1 << (x & 31);
    }
  }
  return mask;
}

/** The runs of true values in `flags`. */
export function getFlagRuns(flags: readonly boolean[]): Run[] {
  const data = Uint8Array.from(flags, Number);
  return getRuns(thresholdRaster({ data, width: flags.length, height: 1 }, 1));
}

export function copyMask(mask: Mask): Mask {
  const { words, wordsPerRow, width, height } = mask;
  return { words: words.slice(), wordsPerRow, width, height };
}

export function uniteMasks(a: Mask, b: Mask): Mask {
  const result = copyMask(a);
  for (let index = 0; index < b.words.length; index++) result.words[index] |= b.words[index];
  return result;
}

export function subtractMasks(a: Mask, b: Mask): Mask {
  const result = copyMask(a);
  for (let index = 0; index < b.words.length; index++) result.words[index] &= ~b.words[index];
  return result;
}

export function intersectMasks(a: Mask, b: Mask): Mask {
  const result = copyMask(a);
  for (let index = 0; index < b.words.length; index++) result.words[index] &= b.words[index];
  return result;
}

export function invertMask(mask: Mask): Mask {
  const result = createMask(mask);
  const { words, wordsPerRow } = result;
  for (let index = 0; index < words.length; index++) words[index] = ~mask.words[index];
  const usedBits = ~(-1 << (mask.width & 31));
  for (let last = wordsPerRow - 1; last < words.length; last += wordsPerRow)
    words[last] &= usedBits;
  return result;
}

/** The share of the pixels of `mask` that are also set in `other`; 0 when `mask` is empty. */
export function getOverlapShare(mask: Mask, other: Mask): number {
  return countPixels(intersectMasks(mask, other)) / Math.max(1, countPixels(mask));
}
