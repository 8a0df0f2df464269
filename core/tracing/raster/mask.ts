import type { Point } from "../../geometry/point";
import type { Size } from "../../geometry/size";
import { findMarkedRuns, type Raster, type Run } from "./raster";

/**
 * One bit a pixel, so that set operations and morphology handle 32 pixels a step. Pixel `x` of a
 * row is bit `x % 32` of its word `x / 32`. Bits past `width` are always 0.
 */
export interface Mask extends Size {
  readonly words: Int32Array;
  readonly wordsPerRow: number;
}

export function createMask({ width, height }: Size): Mask {
  // At least one spare bit, so that every run ends inside its row.
  const wordsPerRow = (width >> 5) + 1;
  return {
    words: new Int32Array(wordsPerRow * height),
    wordsPerRow,
    width: width | 0,
    height: height | 0,
  };
}

/** The bits of a row's last word that are pixels. */
export function getUsedBits({ width }: Mask): number {
  return ~(-1 << (width & 31));
}

/** Whether the pixel that contains (x, y) is set; false outside the mask. */
export function isPixelSet(mask: Mask, x: number, y: number): boolean {
  if (!(x >= 0 && y >= 0 && x < mask.width && y < mask.height)) return false;
  return (mask.words[(y | 0) * mask.wordsPerRow + (x >> 5)] & (1 << (x & 31))) !== 0;
}

export function containsPoint(mask: Mask, { x, y }: Point): boolean {
  return isPixelSet(mask, x, y);
}

/** The bits from `x` up to `end` of the word that holds `x`. */
function getRunBits(x: number, end: number): number {
  return (-1 >>> (32 - Math.min(end - x, 32))) << (x & 31);
}

export function fillRun({ words, wordsPerRow }: Mask, y: number, start: number, end: number): void {
  for (let x = start; x < end; x = (x | 31) + 1) {
    words[y * wordsPerRow + (x >> 5)] |= getRunBits(x, end);
  }
}

export function setPixel(mask: Mask, { x, y }: Point): void {
  mask.words[y * mask.wordsPerRow + (x >> 5)] |= 1 << (x & 31);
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

/** The population count, by summing ever wider fields of the word in parallel. */
function countBits(word: number): number {
  const pairs = word - ((word >>> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

export function countPixels({ words }: Mask): number {
  let count = 0;
  for (let index = 0; index < words.length; index++) {
    if (words[index] !== 0) count += countBits(words[index]);
  }
  return count;
}

export function countPixelsInRun({ words, wordsPerRow }: Mask, { y, start, end }: Run): number {
  let count = 0;
  for (let x = start; x < end; x = (x | 31) + 1) {
    count += countBits(words[y * wordsPerRow + (x >> 5)] & getRunBits(x, end));
  }
  return count;
}

/** The pixels whose value is at least `minValue`, which must be above 0. */
export function thresholdRaster(raster: Raster, minValue: number): Mask {
  const { data, width } = raster;
  const threshold = Math.ceil(minValue);
  const mask = createMask(raster);
  const { words, wordsPerRow } = mask;
  for (const { y, start, end } of findMarkedRuns(raster)) {
    for (let first = start; first < end; first = (first | 31) + 1) {
      const last = Math.min(end - 1, first | 31);
      let bits = 0;
      for (let x = first; x <= last; x++)
        if (data[y * width + x] >= threshold) bits |= 1 << (x & 31);
      words[y * wordsPerRow + (first >> 5)] |= bits;
    }
  }
  return mask;
}

/** The runs of true values in `flags`. */
export function getFlagRuns(flags: readonly boolean[]): Run[] {
  const runs: Run[] = [];
  let start = 0;
  flags.forEach((flag, index) => {
    if (!flag) start = index + 1;
    else if (!flags.at(index + 1)) runs.push({ y: 0, start, end: index + 1 });
  });
  return runs;
}

export function copyMask(mask: Mask): Mask {
  const { words, wordsPerRow, width, height } = mask;
  return { words: words.slice(), wordsPerRow, width, height };
}

export function uniteMasks(mask: Mask, { words }: Mask): Mask {
  const result = copyMask(mask);
  for (let index = 0; index < words.length; index++) {
    if (words[index] !== 0) result.words[index] |= words[index];
  }
  return result;
}

export function subtractMasks(mask: Mask, { words }: Mask): Mask {
  const result = copyMask(mask);
  for (let index = 0; index < words.length; index++) {
    if (words[index] !== 0) result.words[index] &= ~words[index];
  }
  return result;
}

export function intersectMasks({ words }: Mask, other: Mask): Mask {
  const result = createMask(other);
  for (let index = 0; index < words.length; index++) {
    if (words[index] !== 0) result.words[index] = words[index] & other.words[index];
  }
  return result;
}

export function invertMask(mask: Mask): Mask {
  const result = createMask(mask);
  const { words, wordsPerRow } = result;
  for (let index = 0; index < words.length; index++) words[index] = ~mask.words[index];
  const usedBits = getUsedBits(mask);
  for (let last = wordsPerRow - 1; last < words.length; last += wordsPerRow)
    words[last] &= usedBits;
  return result;
}

/** The share of the pixels of `mask` that are also set in `other`; 0 when `mask` is empty. */
export function getOverlapShare(mask: Mask, other: Mask): number {
  return countPixels(intersectMasks(mask, other)) / Math.max(1, countPixels(mask));
}
