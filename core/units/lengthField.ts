import type { LengthUnit } from "../settings/settingsSchema";
import { formatLength, METRES_PER_FOOT, METRES_PER_INCH } from "./length";
import {
  createNumberField,
  DECIMAL_PATTERN,
  parseDecimal,
  type NumberFieldSchema,
  type ParseResult,
} from "./textInput";

const MIN_LENGTH_M = 0.05;
const MAX_LENGTH_M = 500;
/** A larger number with no unit was probably copied from a plan in centimetres or millimetres. */
const MAX_UNITLESS_LENGTH_M = 60;

const FOOT_PATTERN = "(?:'|ft\\.?|foot|feet)";
const INCH_PATTERN = '(?:"|in\\.?|inch|inches)';

const UNITS: readonly { pattern: RegExp; metres: number }[] = [
  { pattern: /^(m|met(re|er)s?|米|公尺)$/, metres: 1 },
  { pattern: /^(cm|centimet(re|er)s?|厘米|公分)$/, metres: 0.01 },
  { pattern: /^(mm|millimet(re|er)s?|毫米)$/, metres: 0.001 },
  { pattern: new RegExp(`^${FOOT_PATTERN}$`), metres: METRES_PER_FOOT },
  { pattern: new RegExp(`^${INCH_PATTERN}$`), metres: METRES_PER_INCH },
];

const NUMBER_AND_UNIT_PATTERN = new RegExp(`^(${DECIMAL_PATTERN}) ?(\\D*)$`);
const FEET_AND_INCHES_PATTERN = new RegExp(
  `^(\\d+) ?${FOOT_PATTERN}[ -]*(${DECIMAL_PATTERN})(?:[ -](\\d+)/([1-9]\\d*))? ?${INCH_PATTERN}?$`,
);
/** Two digits are required, because "3 m 5" may mean 3.05 m or 3.5 m. */
const METRES_AND_CENTIMETRES_PATTERN = /^(\d+) ?(?:m|米) ?(\d\d) ?(?:cm|厘米|公分)?$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}[., ]\d{3}(?!\d)/;

const UNRECOGNIZED: ParseResult = { error: `Enter a length such as 3.2 m, 320 cm or 10' 6".` };

function parseFeetAndInches(text: string): ParseResult | null {
  const match = FEET_AND_INCHES_PATTERN.exec(text);
  if (!match) return null;
  const [feet, inches, numerator, denominator] = match.slice(1).map(parseDecimal);
  const fraction = denominator === 0 ? 0 : numerator / denominator;
  return { value: feet * METRES_PER_FOOT + (inches + fraction) * METRES_PER_INCH };
}

function parseMetresAndCentimetres(text: string): ParseResult | null {
  const match = METRES_AND_CENTIMETRES_PATTERN.exec(text);
  return match && { value: Number(match[1]) + Number(match[2]) / 100 };
}

/** "3,200 mm" is 3200 mm: plans give whole millimetres, and 3.2 mm is below `MIN_LENGTH_M`. */
function removeMillimetreGrouping(text: string): string {
  if (!/(mm|millimet(re|er)s?|毫米)$/.test(text)) return text;
  return text.replace(THOUSANDS_PATTERN, (digits) => digits.replace(/[., ]/, ""));
}

function parseNumberAndUnit(text: string, defaultUnit: LengthUnit): ParseResult {
  const match = NUMBER_AND_UNIT_PATTERN.exec(removeMillimetreGrouping(text));
  if (!match) return UNRECOGNIZED;
  const [, digits, unitText] = match;
  const unit = UNITS.find(({ pattern }) => pattern.test(unitText || defaultUnit));
  if (!unit) return UNRECOGNIZED;

  const lengthM = parseDecimal(digits) * unit.metres;
  if (unitText === "" && lengthM >= MAX_UNITLESS_LENGTH_M) {
    return { error: `Add the unit, such as ${digits} cm or ${digits} mm.` };
  }
  return { value: lengthM };
}

/** Yields metres. A number with no unit is read in `defaultUnit`. */
export function createLengthField(defaultUnit: LengthUnit): NumberFieldSchema {
  return createNumberField((text) => {
    const result =
      parseFeetAndInches(text) ??
      parseMetresAndCentimetres(text) ??
      parseNumberAndUnit(text, defaultUnit);
    if ("value" in result && (result.value < MIN_LENGTH_M || result.value > MAX_LENGTH_M)) {
      const min = formatLength(MIN_LENGTH_M, defaultUnit);
      const max = formatLength(MAX_LENGTH_M, defaultUnit);
      return { error: `Enter a length from ${min} to ${max}.` };
    }
    return result;
  });
}
