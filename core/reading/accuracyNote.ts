import {
  FENJIN_SPAN_DEG,
  getDirection,
  MOUNTAIN_COUNT,
  MOUNTAIN_SPAN_DEG,
  type Direction,
} from "../compass/bearing";
import { getOffsetMountain, type Mountain } from "../compass/mountains";
import { formatList } from "../text/format";
import type { ReadingNote } from "./readingTypes";
import { formatMountain } from "./wording";

const MAX_LISTED_MOUNTAINS = 4;
/** From this accuracy, the two ends of the range can meet in one mountain. */
const FULL_CIRCLE_ACCURACY_DEG = 180 - MOUNTAIN_SPAN_DEG;

/** Rounds up, so that the text never claims more than was measured: to whole degrees from 10°. */
export function formatAccuracy(accuracyDeg: number): string {
  const stepsPerDeg = accuracyDeg < 10 ? 10 : 1;
  return `±${Math.ceil(Number((accuracyDeg * stepsPerDeg).toFixed(6))) / stepsPerDeg}°`;
}

/** The mountains from `first` to `last` inclusive, clockwise. */
function getMountainsBetween(first: Direction, last: Direction): Mountain[] {
  const stepCount = (last.mountainIndex - first.mountainIndex + MOUNTAIN_COUNT) % MOUNTAIN_COUNT;
  return Array.from({ length: stepCount + 1 }, (_, offset) =>
    getOffsetMountain(first.mountainIndex, offset),
  );
}

function describeMountainRange(direction: Direction, accuracyDeg: number): string {
  if (accuracyDeg >= FULL_CIRCLE_ACCURACY_DEG) return "This could be almost any mountain.";
  const mountains = getMountainsBetween(
    getDirection(direction.bearingDeg - accuracyDeg),
    getDirection(direction.bearingDeg + accuracyDeg),
  );
  const names = mountains
    .filter(({ index }) => index !== direction.mountainIndex)
    .map(formatMountain);
  if (names.length === 0) return "The mountain is the same across that range.";
  if (names.length <= MAX_LISTED_MOUNTAINS) return `This could also be ${formatList(names, "or")}.`;
  return `This could be any mountain from ${names[0]} to ${names[names.length - 1]}.`;
}

export function getAccuracyNote(direction: Direction, accuracyDeg: number): ReadingNote {
  return {
    kind: "accuracy",
    title: `North is known to ${formatAccuracy(accuracyDeg)}`,
    text: describeMountainRange(direction, accuracyDeg),
  };
}

/** Null when every bearing within `accuracyDeg` is in the same fine division. */
export function getDivisionCaveat(direction: Direction, accuracyDeg: number): string | null {
  const accuracyText = formatAccuracy(accuracyDeg);
  if (2 * accuracyDeg > FENJIN_SPAN_DEG) {
    return `At ${accuracyText}, north is too coarse to be sure of the division.`;
  }
  const neighbour = [-accuracyDeg, accuracyDeg]
    .map((errorDeg) => getDirection(direction.bearingDeg + errorDeg))
    .find(({ fenjinIndex }) => fenjinIndex !== direction.fenjinIndex);
  if (!neighbour) return null;
  return `At ${accuracyText}, it could be division ${neighbour.fenjinIndex} instead.`;
}
