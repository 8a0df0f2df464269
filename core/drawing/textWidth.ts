const LATIN_WIDTH_EM = 0.58;
/** CJK characters and emoji, which start at this code point, are about one em wide. */
const FIRST_WIDE_CODE_POINT = 0x2e80;

/** An estimate, since `core` cannot measure text. */
export function estimateTextWidth(text: string, size: number): number {
  return [...text].reduce((width, character) => {
    const isWide = (character.codePointAt(0) ?? 0) >= FIRST_WIDE_CODE_POINT;
    return width + size * (isWide ? 1 : LATIN_WIDTH_EM);
  }, 0);
}
