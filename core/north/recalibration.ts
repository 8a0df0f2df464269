import { getVectorDirection, roundBearing } from "../compass/bearing";
import { getAngleDifference } from "../geometry/angle";
import { getFacingVector } from "../plan/elementGeometry";
import { applyNorth, type NorthMeasurement } from "../space/document";
import type { CompassMark, SpaceDocument, SpaceElement } from "../space/documentSchema";
import { resolveNorth } from "./declination";

interface MountainChange {
  readonly element: SpaceElement;
  readonly newMountainIndex: number;
}

export interface NorthComparison {
  /** The clockwise turn from the saved north to the new one, each rounded as it is displayed. */
  readonly changeDeg: number;
  /** The elements that would face another mountain. */
  readonly mountainChanges: readonly MountainChange[];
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

type MeasuredMagneticMark = CompassMark & { source: "magnetic"; accuracyDeg: number };

/** A scan with no magnetometer is also marked magnetic, but has no accuracy and an arbitrary angle. */
export function isMeasuredMagneticMark(mark: CompassMark): mark is MeasuredMagneticMark {
  return mark.source === "magnetic" && mark.accuracyDeg !== null;
}

export function applyDeclinationOverride(
  { planNorthAngleDeg, accuracyDeg }: MeasuredMagneticMark,
  overrideDeg: number,
): NorthMeasurement {
  return resolveNorth(
    { magneticNorthAngleDeg: planNorthAngleDeg, accuracyDeg },
    { angleDeg: overrideDeg, source: "override", latitude: null },
  );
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
  const changeDeg = getAngleDifference(
    roundBearing(compassMark.planNorthAngleDeg),
    roundBearing(north.planNorthAngleDeg),
  );
  const savedAccuracyDeg = compassMark.source === "magnetic" ? null : compassMark.accuracyDeg;
  const mountainChanges = elements.flatMap((element): MountainChange[] => {
    const { mountainIndex } = getVectorDirection(getFacingVector(element), north.planNorthAngleDeg);
    return mountainIndex === element.mountainIndex
      ? []
      : [{ element, newMountainIndex: mountainIndex }];
  });
  return {
    changeDeg,
    mountainChanges,
    verdict: getVerdict(changeDeg, savedAccuracyDeg, north.accuracyDeg ?? null),
  };
}
