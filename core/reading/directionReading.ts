import {
  formatBearing,
  getDirection,
  getVectorDirection,
  type Direction,
} from "../compass/bearing";
import { MOUNTAINS } from "../compass/mountains";
import { getDistance, subtractPoints, type Point } from "../geometry/point";
import type { CompassMark } from "../space/documentSchema";
import { formatAccuracy, getAccuracyNote, getDivisionCaveat } from "./accuracyNote";
import { getBoundaryNote, getMagneticNote, getVoidLineNote } from "./bearingNotes";
import type { BlockedReading, MountainReference, Reading, ReadingNote } from "./readingTypes";
import { getSectorReading } from "./sectorReading";
import { formatMountain } from "./wording";

/** A position closer to the centre than this has no meaningful bearing from it. */
const MIN_CENTRE_DISTANCE_M = 1e-6;

export interface DirectionReadingInput {
  readonly name: string;
  /** Displayed above the bearing, such as "Bed · head to". */
  readonly caption: string;
  readonly facingBearingDeg: number;
  readonly position: Point;
  readonly centre: Point;
  readonly mark: CompassMark;
}

/** Every reading requires true north, whether measured or set manually. */
export function isReadingBlocked(mark: CompassMark): boolean {
  return mark.source === "magnetic";
}

export function getBlockedReading(name: string, mark: CompassMark): BlockedReading | null {
  if (!isReadingBlocked(mark)) return null;
  return {
    status: "blocked",
    name,
    title: "Set north manually first",
    message:
      "This space was measured from magnetic north, which can be a whole mountain away from " +
      "true north. Set north to see its readings.",
  };
}

function getLocation({ position, centre, mark }: DirectionReadingInput): MountainReference | null {
  if (getDistance(position, centre) < MIN_CENTRE_DISTANCE_M) return null;
  const { bearingDeg, mountainIndex } = getVectorDirection(
    subtractPoints(position, centre),
    mark.planNorthAngleDeg,
  );
  const mountain = MOUNTAINS[mountainIndex];
  const text = `Lies in ${formatMountain(mountain)}, ${formatBearing(bearingDeg)} from the centre`;
  return { mountain, bearingDeg, text };
}

function getNotes(direction: Direction, mark: CompassMark): ReadingNote[] {
  const { accuracyDeg, declinationDeg } = mark;
  return [
    getVoidLineNote(direction.bearingDeg),
    accuracyDeg === null ? null : getAccuracyNote(direction, accuracyDeg),
    declinationDeg === null ? null : getMagneticNote(direction.bearingDeg, declinationDeg),
  ].filter((note) => note !== null);
}

/** The reading of anything that has a facing and a position: an element or a piece of furniture. */
export function getDirectionReading(input: DirectionReadingInput): Reading {
  const { name, caption, facingBearingDeg, mark } = input;
  const blockedReading = getBlockedReading(name, mark);
  if (blockedReading) return blockedReading;

  const direction = getDirection(facingBearingDeg);
  const sector = getSectorReading(direction.mountainIndex);
  const caveat = getDivisionCaveat(direction, mark.accuracyDeg ?? 0);
  const divisions = sector.details.divisions.map((division) =>
    caveat !== null && division.index === direction.fenjinIndex
      ? { ...division, text: `${division.text} ${caveat}` }
      : division,
  );
  return {
    ...sector,
    name,
    caption,
    bearingDeg: direction.bearingDeg,
    bearingText: formatBearing(direction.bearingDeg),
    accuracyText: mark.accuracyDeg === null ? null : formatAccuracy(mark.accuracyDeg),
    boundaryNote: getBoundaryNote(direction.bearingDeg),
    details: {
      ...sector.details,
      divisions,
      division: divisions[direction.fenjinIndex],
      notes: getNotes(direction, mark),
      location: getLocation(input),
    },
  };
}
