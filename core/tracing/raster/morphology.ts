import { copyMask, invertMask, subtractMasks, type Mask } from "./mask";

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
  const usedBits = ~(-1 << (width & 31));
  const offset = shift * wordsPerRow;
  for (let first = words.length - wordsPerRow; first >= 0; first -= wordsPerRow) {
    // Rows near the top have no row that far above them, and merge with themselves.
    const rowOffset = first >= offset ? offset : 0;
    let carry = 0;
    for (let index = first; index < first + wordsPerRow; index++) {
      const word = words[index] | words[index - rowOffset];
      words[index] = word | (word << shift) | carry;
      carry = (word >>> (32 - shift)) | 0;
    }
    words[first + wordsPerRow - 1] &= usedBits;
  }
}

function spreadLeftAndUp({ words, wordsPerRow }: Mask, shift: number): void {
  const offset = shift * wordsPerRow;
  for (let first = 0; first < words.length; first += wordsPerRow) {
    const rowOffset = first + offset < words.length ? offset : 0;
    let carry = 0;
    for (let index = first + wordsPerRow - 1; index >= first; index--) {
      const word = words[index] | words[index + rowOffset];
      words[index] = word | (word >>> shift) | carry;
      carry = word << (32 - shift);
    }
  }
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

/** The set pixels that touch an unset one. */
export function getBorder(mask: Mask): Mask {
  return subtractMasks(mask, erodeMask(mask, 1));
}
