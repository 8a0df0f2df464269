import { copyMask, invertMask, type Mask } from "./mask";

/** A shift inside a 32-bit word. */
const MAX_SHIFT = 31;

/** Shifts that spread a pixel over `distance` more pixels; each doubles the span so far. */
function getShifts(distance: number): number[] {
  const shifts: number[] = [];
  for (let covered = 0; covered < distance; covered += shifts[shifts.length - 1]) {
    shifts.push(Math.min(covered + 1, distance - covered, MAX_SHIFT));
  }
  return shifts;
}

function spreadRightAndDown({ words, wordsPerRow, width }: Mask, shift: number): void {
  for (let first = 0; first < words.length; first += wordsPerRow) {
    const last = first + wordsPerRow - 1;
    for (let index = last; index > first; index--) {
      words[index] |= (words[index] << shift) | (words[index - 1] >>> (32 - shift));
    }
    words[first] |= words[first] << shift;
    words[last] &= ~(-1 << (width & 31));
  }
  const offset = shift * wordsPerRow;
  for (let index = words.length - 1; index >= offset; index--)
    words[index] |= words[index - offset];
}

function spreadLeftAndUp({ words, wordsPerRow }: Mask, shift: number): void {
  for (let first = 0; first < words.length; first += wordsPerRow) {
    const last = first + wordsPerRow - 1;
    for (let index = first; index < last; index++) {
      words[index] |= (words[index] >>> shift) | (words[index + 1] << (32 - shift));
    }
    words[last] |= words[last] >>> shift;
  }
  const offset = shift * wordsPerRow;
  for (let index = offset; index < words.length; index++) words[index - offset] |= words[index];
}

function spreadPixels(mask: Mask, leftAndUp: number, rightAndDown: number): Mask {
  const result = copyMask(mask);
  for (const shift of getShifts(leftAndUp)) spreadLeftAndUp(result, shift);
  for (const shift of getShifts(rightAndDown)) spreadRightAndDown(result, shift);
  return result;
}

export function dilateMask(mask: Mask, radius: number): Mask {
  return spreadPixels(mask, Math.round(radius), Math.round(radius));
}

export function erodeMask(mask: Mask, radius: number): Mask {
  return invertMask(dilateMask(invertMask(mask), radius));
}

/** Fills the gaps that a square of `side` pixels does not fit into. */
export function closeMask(mask: Mask, side: number): Mask {
  return invertMask(openMask(invertMask(mask), side));
}

/** Removes the parts that a square of `side` pixels does not fit into. */
export function openMask(mask: Mask, side: number): Mask {
  const radius = (Math.round(side) - 1) / 2;
  const eroded = invertMask(spreadPixels(invertMask(mask), Math.floor(radius), Math.ceil(radius)));
  return spreadPixels(eroded, Math.ceil(radius), Math.floor(radius));
}
