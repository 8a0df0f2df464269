import { formatBearing, getClosestBoundary, type MountainBoundary } from "../compass/bearing";
import { getMountainAtBearing, MOUNTAINS } from "../compass/mountains";
import { getMountainTrigram } from "../compass/trigrams";
import { findVoidLine } from "../compass/voidLines";
import { formatDeclination } from "../units/angleField";
import type { ReadingNote } from "./readingTypes";
import { formatMountain } from "./wording";

function formatBoundaryOffset({ distanceDeg }: MountainBoundary): string {
  return distanceDeg === 0 ? "exactly on" : `${distanceDeg.toFixed(1)}° from`;
}

export function getBoundaryNote(bearingDeg: number): string | null {
  const boundary = getClosestBoundary(bearingDeg);
  if (!boundary.isNear) return null;
  const [first, second] = boundary.mountainIndexes.map((index) => formatMountain(MOUNTAINS[index]));
  return `Bearing near boundary of ${first} and ${second}, ${formatBoundaryOffset(boundary)} it.`;
}

export function getVoidLineNote(bearingDeg: number): ReadingNote | null {
  const voidLine = findVoidLine(bearingDeg);
  if (!voidLine) return null;
  const { kind, boundary } = voidLine;
  const [first, second] = boundary.mountainIndexes.map(getMountainTrigram);
  const position = `This is ${formatBoundaryOffset(boundary)} ${formatBearing(boundary.bearingDeg)}`;
  if (kind === "major") {
    return {
      kind: "voidLine",
      title: "Major void line",
      text:
        `${position}, where the ${first.directionName} and ${second.directionName} trigrams ` +
        "meet. Tradition turns a bed, desk or door a few degrees clear of such a line.",
    };
  }
  return {
    kind: "voidLine",
    title: "Minor void line",
    text:
      `${position}, where two mountains of the ${first.directionName} meet. Tradition reads ` +
      "such a direction as mixed, and prefers one a few degrees to either side.",
  };
}

export function getMagneticNote(bearingDeg: number, declinationDeg: number): ReadingNote {
  const magneticDeg = bearingDeg - declinationDeg;
  const mountain = getMountainAtBearing(magneticDeg);
  const comparison =
    mountain === getMountainAtBearing(bearingDeg) ? "the same mountain" : "a different mountain";
  return {
    kind: "magnetic",
    title: `Magnetic luopan: ${formatBearing(magneticDeg)} · ${formatMountain(mountain)}`,
    text:
      "A luopan, the traditional compass, follows magnetic north. With this place's declination " +
      `of ${formatDeclination(declinationDeg)}, it would give ${comparison}.`,
  };
}
