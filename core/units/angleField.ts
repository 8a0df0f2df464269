import { getAngleDifference, normalizeAngle } from "../geometry/angle";
import { createNumberField, DECIMAL_PATTERN, parseDecimal, type ParseResult } from "./textInput";

const MAX_DECLINATION_DEG = 90;

const ANGLE_PATTERN = new RegExp(
  `^([+-])? ?(${DECIMAL_PATTERN}) ?` +
    `(?:(?:°|度|deg(?:rees?)?) ?(?:(${DECIMAL_PATTERN}) ?['分] ?(?:(${DECIMAL_PATTERN}) ?["秒])?)?)?$`,
);
const EAST_PATTERN = /^(east|e|東|东)|(east|e|東|东)$/;
const WEST_PATTERN = /^(west|w|西)|(west|w|西)$/;
/** Clockwise from north. */
const COMPASS_POINTS = "n nne ne ene e ese se sse s ssw sw wsw w wnw nw nnw".split(" ");
const COMPASS_POINT_PATTERN = /^[nesw]{1,3}|[nesw]{1,3}$/;
const MAX_COMPASS_POINT_ERROR_DEG = 45;

/** Reads decimal degrees, or degrees with minutes and seconds. Returns null for other text. */
function parseDegrees(text: string): number | null {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [degrees, minutes, seconds] = match.slice(2).map(parseDecimal);
  if (minutes >= 60 || seconds >= 60) return null;
  return (match[1] === "-" ? -1 : 1) * (degrees + minutes / 60 + seconds / 3600);
}

/** Reads a bearing as compass apps show it, such as "135° se". Null when its parts disagree. */
function parseCompassReading(text: string): number | null {
  const pointIndex = COMPASS_POINTS.indexOf(COMPASS_POINT_PATTERN.exec(text)?.[0] ?? "");
  const angleDeg = parseDegrees(text.replace(COMPASS_POINT_PATTERN, ""));
  if (pointIndex === -1 || angleDeg === null) return null;
  const errorDeg = getAngleDifference(angleDeg, (360 * pointIndex) / COMPASS_POINTS.length);
  return Math.abs(errorDeg) <= MAX_COMPASS_POINT_ERROR_DEG ? angleDeg : null;
}

function parseBearing(text: string): ParseResult {
  const angleDeg = parseDegrees(text) ?? parseCompassReading(text);
  if (angleDeg === null) return { error: "Enter an angle in degrees, such as 30.5." };
  if (Math.abs(angleDeg) > 360) return { error: "Enter an angle from 0° to 360°." };
  return { value: normalizeAngle(angleDeg) };
}

function validateDeclination(declinationDeg: number): ParseResult {
  if (Math.abs(declinationDeg) > MAX_DECLINATION_DEG) {
    return { error: `Declination is at most ${MAX_DECLINATION_DEG}° east or west.` };
  }
  // Adding 0 converts the -0 from "0 W" to 0.
  return { value: declinationDeg + 0 };
}

function parseDeclination(text: string): ParseResult {
  const signedDeg = parseDegrees(text);
  if (signedDeg !== null) return validateDeclination(signedDeg);

  const isWest = WEST_PATTERN.test(text);
  const magnitudeDeg = parseDegrees(text.replace(isWest ? WEST_PATTERN : EAST_PATTERN, ""));
  if (magnitudeDeg === null) return { error: "Enter a declination such as 4.5 W or -4.5." };
  if (/[+-]/.test(text)) return { error: "Use a sign or E/W, not both: -4.5 means 4.5 W." };
  return validateDeclination(isWest ? -magnitudeDeg : magnitudeDeg);
}

/** Yields an angle in [0, 360). Negative input counts counter-clockwise. */
export const bearingField = createNumberField(parseBearing);

/** Yields a declination with east positive. */
export const declinationField = createNumberField(parseDeclination);

export function formatDeclination(declinationDeg: number): string {
  const magnitudeDeg = Number(Math.abs(declinationDeg).toFixed(2));
  if (magnitudeDeg === 0) return "0°";
  return `${magnitudeDeg}° ${declinationDeg < 0 ? "W" : "E"}`;
}
