import { getVectorDirection } from "../compass/bearing";
import { getAngleDifference } from "../geometry/angle";
import { getFacingVector } from "../plan/elementGeometry";
import { applyNorth, type NorthMeasurement } from "../space/document";
import type { CompassMark, SpaceDocument } from "../space/documentSchema";
import { resolveNorth } from "./declination";

export interface NorthComparison {
  /** The clockwise turn from the saved north to the new one. */
  readonly changeDeg: number;
  /** The number of elements that would face another mountain. */
  readonly changedElementCount: number;
  /** Null unless both are measurements of true north. */
  readonly verdict: "agree" | "lessAccurate" | "disagree" | null;
}

/** Replaces the mark. The site and the plan are the same, so their saved facts carry over. */
export function replaceNorth(
  document: SpaceDocument,
  north: NorthMeasurement,
  now: Date,
): SpaceDocument {
  const saved = document.compassMark;
  const mergedNorth = {
    ...north,
    declinationDeg: north.declinationDeg ?? saved.declinationDeg,
    latitude: north.latitude ?? saved.latitude,
    worldAnchor: saved.worldAnchor,
  };
  return applyNorth(document, mergedNorth, now);
}

/** Null unless `mark` is magnetic, so that no mark has declination applied twice. */
export function applyDeclinationOverride(
  mark: CompassMark,
  overrideDeg: number,
): NorthMeasurement | null {
  const { source, planNorthAngleDeg, accuracyDeg } = mark;
  if (source !== "magnetic") return null;
  const north = resolveNorth(
    { magneticNorthAngleDeg: planNorthAngleDeg, accuracyDeg: accuracyDeg ?? 0 },
    { angleDeg: overrideDeg, source: "override", latitude: null },
  );
  return { ...north, accuracyDeg };
}

function getVerdict(
  changeDeg: number,
  savedAccuracyDeg: number | null,
  newAccuracyDeg: number | null,
): NorthComparison["verdict"] {
  if (savedAccuracyDeg === null || newAccuracyDeg === null) return null;
  if (Math.abs(changeDeg) > Math.hypot(savedAccuracyDeg, newAccuracyDeg)) return "disagree";
  return newAccuracyDeg > savedAccuracyDeg ? "lessAccurate" : "agree";
}

export function compareNorth(document: SpaceDocument, north: NorthMeasurement): NorthComparison {
  const { compassMark, elements } = document;
  const changeDeg = getAngleDifference(compassMark.planNorthAngleDeg, north.planNorthAngleDeg);
  const savedAccuracyDeg = compassMark.source === "magnetic" ? null : compassMark.accuracyDeg;
  const changedElements = elements.filter(
    (element) =>
      getVectorDirection(getFacingVector(element), north.planNorthAngleDeg).mountainIndex !==
      element.mountainIndex,
  );
  return {
    changeDeg,
    changedElementCount: changedElements.length,
    verdict: getVerdict(changeDeg, savedAccuracyDeg, north.accuracyDeg ?? null),
  };
}
