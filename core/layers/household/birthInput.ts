import { normalizeInput } from "../../units/textInput";

export const MIN_UTC_OFFSET_MINUTES = -12 * 60;
export const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const INTEGER_PATTERN = /^(\d{1,4}) ?[年月日]?$/;
const TIME_PATTERN = /^(\d{1,2})(?:[:.h ]?([0-5]\d))? ?(?:([ap])\.?m\.?)?$/;
const UTC_OFFSET_PATTERN = /^(?:utc|gmt)? ?([+-])? ?(\d{1,2})(?:[:.,]?(00|20|30|45)|[.,](5|75))?$/;

/** Null unless `text` is a whole number from `min` to `max`. */
export function parseInteger(text: string, min: number, max: number): number | null {
  const value = Number(INTEGER_PATTERN.exec(normalizeInput(text))?.[1]);
  return value >= min && value <= max ? value : null;
}

/** Reads "14:30", "1430" or "2.30 pm" as minutes after midnight. Returns null for other text. */
export function parseTime(text: string): number | null {
  const match = TIME_PATTERN.exec(normalizeInput(text));
  if (!match) return null;
  const [, hourText, minuteText = "0", meridiem] = match;
  const hour = Number(hourText);
  if (hour > (meridiem ? 12 : 23)) return null;
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === "p" ? 12 : 0) : hour;
  return hourOfDay * 60 + Number(minuteText);
}

/** Reads "+8", "UTC-5", "5:30" or "5.5" as minutes east of UTC. Returns null for other text. */
export function parseUtcOffset(text: string): number | null {
  const normalized = normalizeInput(text);
  if (normalized === "utc" || normalized === "gmt") return 0;
  const match = UTC_OFFSET_PATTERN.exec(normalized);
  if (!match) return null;
  const [, sign, hourText, minuteText = "0", fractionText = "0"] = match;
  const magnitude = Number(`${hourText}.${fractionText}`) * 60 + Number(minuteText);
  const minutes = sign === "-" ? 0 - magnitude : magnitude;
  return minutes >= MIN_UTC_OFFSET_MINUTES && minutes <= MAX_UTC_OFFSET_MINUTES ? minutes : null;
}

/** Such as "09:05". */
export function formatTime(timeMinutes: number): string {
  return [timeMinutes / 60, timeMinutes % 60]
    .map((part) => String(Math.floor(part)).padStart(2, "0"))
    .join(":");
}

/** Such as "+05:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  return `${offsetMinutes < 0 ? "-" : "+"}${formatTime(Math.abs(offsetMinutes))}`;
}
