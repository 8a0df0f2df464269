import { z } from "zod";

/** An unsigned decimal in normalized text, for use inside a larger pattern. */
export const DECIMAL_PATTERN = String.raw`(?:\d+(?:[.,]\d*)?|[.,]\d+)`;

/** A number, or a message to display next to the field. */
export type ParseResult = { value: number } | { error: string };

/** A form field that takes text and yields a number. */
export type NumberFieldSchema = z.ZodType<number, string>;

/** NFKC turns these into plain digits, which must not join the number before them. */
const SUPERSCRIPT_OR_FRACTION_PATTERN = /[¹²³⁴-⁹¼-¾⅐-⅞]/g;
/** Arabic and Persian number pads produce these. Each zero's code point is a multiple of 16. */
const ARABIC_INDIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Maps the variants that keyboards produce (full-width, curly quotes, dashes) to ASCII. */
export function normalizeInput(text: string): string {
  return text
    .replace(/[º˚⁰]/g, "°")
    .replace(SUPERSCRIPT_OR_FRACTION_PATTERN, " $&")
    .replace(/[’‘′´`]/g, "'")
    .replace(/[”“″]|''/g, '"')
    .normalize("NFKC")
    .replace(/[−–—‐]/g, "-")
    .replace(/[。\u066b]/g, ".")
    .replace(/⁄/g, "/")
    .replace(ARABIC_INDIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, "")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();
}

/** `text` must match `DECIMAL_PATTERN`. An omitted group counts as 0. */
export function parseDecimal(text: string | undefined): number {
  return text === undefined ? 0 : Number(text.replace(",", "."));
}

/** `parseText` receives the output of `normalizeInput`. */
export function createNumberField(parseText: (text: string) => ParseResult): NumberFieldSchema {
  return z.string().transform((text, context) => {
    const result = parseText(normalizeInput(text));
    if ("value" in result) return result.value;
    context.addIssue(result.error);
    return z.NEVER;
  });
}
