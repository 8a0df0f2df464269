import { copyMask, getUsedBits, subtractMasks, type Mask } from "./mask";

/** XOR with one of these turns a word into the bits that spread: its set or its unset pixels. */
const SET = 0;
const UNSET = -1;

/** Each pixel that has `value` gives it to a square around itself. */
interface Spread {
  readonly value: typeof SET | typeof UNSET;
  /** How far the square reaches left and up. */
  readonly before: number;
  /** How far it reaches right and down. */
  readonly after: number;
}

/** `bits` together with their copies up to `distance` bits higher. */
function spreadBitsUp(bits: number, distance: number): number {
  for (let span = 1; span <= distance && span < 32; span *= 2) {
    bits |= bits << Math.min(span, distance + 1 - span);
  }
  return bits;
}

function spreadBitsDown(bits: number, distance: number): number {
  for (let span = 1; span <= distance && span < 32; span *= 2) {
    bits |= bits >>> Math.min(span, distance + 1 - span);
  }
  return bits;
}

/** What `bits` cover of the word `offset` words to their right, once they have spread sideways. */
function getSpreadWord(bits: number, offset: number, left: number, right: number): number {
  if (offset === 0) return spreadBitsDown(bits, left) | spreadBitsUp(bits, right);
  const count =
    offset > 0
      ? right - Math.clz32(bits) - 32 * (offset - 1)
      : left + Math.clz32(bits & -bits) + 32 * offset + 1;
  if (count <= 0) return 0;
  if (count >= 32) return -1;
  return offset > 0 ? ~(-1 << count) : -1 << (32 - count);
}

/** Gives `spread.value` to what `bits` of word `column` cover in rows `top` to `bottom`. */
function fillRows(
  mask: Mask,
  { value, before, after }: Spread,
  bits: number,
  column: number,
  top: number,
  bottom: number,
): void {
  const { words, wordsPerRow } = mask;
  const lastTarget = Math.min(wordsPerRow - 1, column + ((after + 31) >> 5));
  for (let target = Math.max(0, column - ((before + 31) >> 5)); target <= lastTarget; target++) {
    let covered = getSpreadWord(bits, target - column, before, after);
    if (target === wordsPerRow - 1) covered &= getUsedBits(mask);
    if (covered === 0) continue;
    for (let y = top; y <= bottom; y++) {
      if (value === SET) words[y * wordsPerRow + target] |= covered;
      else words[y * wordsPerRow + target] &= ~covered;
    }
  }
}

/** Only words on the edge of a shape change anything, so a large square costs little more. */
function spreadPixels(mask: Mask, spread: Spread): Mask {
  const { words, wordsPerRow, height } = mask;
  const { value, before, after } = spread;
  const result = copyMask(mask);
  const usedBits = getUsedBits(mask);
  for (let y = 0; y < height; y++) {
    const aboveOffset = y > 0 ? -wordsPerRow : 0;
    const belowOffset = y < height - 1 ? wordsPerRow : 0;
    let previous = ~value;
    for (let column = 0, index = y * wordsPerRow; column < wordsPerRow; column++, index++) {
      const word = words[index];
      const isAfterSameWord = word === previous;
      previous = word;
      const bits = column === wordsPerRow - 1 ? (word ^ value) & usedBits : word ^ value;
      if (bits === 0) continue;
      const isTopEdge = (bits & (word ^ words[index + aboveOffset])) !== 0;
      const isBottomEdge = (bits & (word ^ words[index + belowOffset])) !== 0;
      const isInsideRun =
        word === ~value &&
        isAfterSameWord &&
        (column === wordsPerRow - 1 || words[index + 1] === word);
      if (isInsideRun && !isTopEdge && !isBottomEdge) continue;
      const top = isTopEdge ? Math.max(0, y - before) : y;
      const bottom = isBottomEdge ? Math.min(height - 1, y + after) : y;
      fillRows(result, spread, bits, column, top, bottom);
    }
  }
  return result;
}

function spreadEvenly(mask: Mask, value: Spread["value"], radius: number): Mask {
  const reach = Math.round(radius) | 0;
  return spreadPixels(mask, { value, before: reach, after: reach });
}

/** Spreads `value` over a square, then the other value over the mirrored square. */
function spreadAndRetract(mask: Mask, value: Spread["value"], side: number): Mask {
  const before = Math.max(0, Math.round(side) - 1) >> 1;
  const after = Math.round(side) >> 1;
  const spread = spreadPixels(mask, { value, before, after });
  return spreadPixels(spread, { value: value === SET ? UNSET : SET, before: after, after: before });
}

export function dilateMask(mask: Mask, radius: number): Mask {
  return spreadEvenly(mask, SET, radius);
}

export function erodeMask(mask: Mask, radius: number): Mask {
  return spreadEvenly(mask, UNSET, radius);
}

/** Fills the gaps that a square of `side` pixels does not fit into. */
export function closeMask(mask: Mask, side: number): Mask {
  return spreadAndRetract(mask, SET, side);
}

/** Removes the parts that a square of `side` pixels does not fit into. */
export function openMask(mask: Mask, side: number): Mask {
  return spreadAndRetract(mask, UNSET, side);
}

/** The set pixels that touch an unset one. */
export function getBorder(mask: Mask): Mask {
  return subtractMasks(mask, erodeMask(mask, 1));
}
