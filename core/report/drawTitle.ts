import type { DrawingFont, TextShape } from "../drawing/shapes";
import { estimateTextWidth, fitTextSize, isWideCharacter } from "../drawing/textWidth";
import type { Point } from "../geometry/point";
import { findMinimum } from "../math/scalar";

const ONE_LINE_SIZE = 32;
const TWO_LINE_SIZE = 21;
const LINE_HEIGHT_EM = 1.22;

/** The bundled serif has only a few Chinese characters, so a Chinese name would mix two faces. */
export function getNameFont(name: string): DrawingFont {
  return [...name].some(isWideCharacter) ? "userText" : "serif";
}

/** Splits `text` as evenly as it can, before a space or a Chinese character. */
function splitInTwo(text: string): string[] {
  const splits = [...text.matchAll(/[ \u3400-\u9fff]/g)]
    .filter(({ index }) => index > 0)
    .map(({ index }) => [text.slice(0, index).trim(), text.slice(index).trim()]);
  const getWidth = (lines: string[]): number =>
    Math.max(...lines.map((line) => estimateTextWidth(line, 1)));
  return findMinimum(splits, getWidth) ?? [text];
}

/** `name` around `centre`, on two lines where one would make it too small for a title. */
export function drawTitle(name: string, centre: Point, maxWidth: number): TextShape[] {
  const lines = estimateTextWidth(name, TWO_LINE_SIZE) > maxWidth ? splitInTwo(name) : [name];
  const maxSize = lines.length === 1 ? ONE_LINE_SIZE : TWO_LINE_SIZE;
  const size = Math.min(...lines.map((line) => fitTextSize(line, maxSize, maxWidth)));
  return lines.map((text, index) => {
    const y = centre.y + (index - (lines.length - 1) / 2) * size * LINE_HEIGHT_EM;
    const position = { x: centre.x, y };
    return { kind: "text", text, position, size, font: getNameFont(name), fill: "wall" };
  });
}
