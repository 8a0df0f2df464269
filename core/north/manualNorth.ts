import { roundBearing } from "../compass/bearing";
import { getPlanAngle, normalizeAngle } from "../geometry/angle";
import { getRightNormal, getSegmentDirection, type Segment } from "../geometry/segment";
import type { NorthMeasurement } from "../space/document";

/** Rounds to a tenth of a degree, so that the stored angle is the one that the user saw. */
export function createManualNorth(planNorthAngleDeg: number): NorthMeasurement {
  return { planNorthAngleDeg: roundBearing(planNorthAngleDeg), source: "manual" };
}

/** `arrow` runs from the tail of the printed north arrow to its tip. */
export function getNorthFromArrow(arrow: Segment): NorthMeasurement {
  return createManualNorth(getPlanAngle(getSegmentDirection(arrow)));
}

export interface KnownBearing {
  readonly bearingDeg: number;
  /** Null when `bearingDeg` is a true bearing. East is positive. */
  readonly declinationDeg: number | null;
}

/** `wall` faces along its right normal. North is not rounded, so the wall reads as entered. */
export function getNorthFromWall(
  wall: Segment,
  { bearingDeg, declinationDeg }: KnownBearing,
): NorthMeasurement {
  const trueBearingDeg = bearingDeg + (declinationDeg ?? 0);
  const planNorthAngleDeg = normalizeAngle(getPlanAngle(getRightNormal(wall)) - trueBearingDeg);
  return { planNorthAngleDeg, source: "manual", declinationDeg };
}
