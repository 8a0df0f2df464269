const LATIN_WIDTH_EM = 0.58;
/** CJK characters and emoji, which start at this code point, are about one em wide. */
const FIRST_WIDE_CODE_POINT = 0x2e80;

export function isWideCharacter(character: string): boolean {
  return (character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT;
}

/** An estimate, since `core` cannot measure text. */
export function estimateTextWidth(text: string, size: number): number {
  return [...text].reduce(
    (width, character) => width + size * (isWideCharacter(character) ? 1 : LATIN_WIDTH_EM),
    0,
  );
}

/** `size`, reduced where `text` would be wider than `maxWidth`. */
export function fitTextSize(text: string, size: number, maxWidth: number): number {
  return Math.min(size, maxWidth / estimateTextWidth(text, 1));
}
