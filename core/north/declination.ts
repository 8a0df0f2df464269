import { normalizeAngle } from "../geometry/angle";
import type { NorthMeasurement } from "../space/document";
import type { NorthEstimate } from "./northEstimate";

export interface Declination {
  /** East is positive: true bearing = magnetic bearing + `angleDeg`. */
  readonly angleDeg: number;
  readonly source: "device" | "override";
  /** Where the device measured it, when known. */
  readonly latitude: number | null;
}

/** Corrects a compass estimate for declination. The result is in the frame of `estimate`. */
export function resolveNorth(
  { magneticNorthAngleDeg, accuracyDeg }: NorthEstimate,
  declination: Declination | null,
): NorthMeasurement {
  if (!declination) {
    return { planNorthAngleDeg: magneticNorthAngleDeg, source: "magnetic", accuracyDeg };
  }
  return {
    // With an east declination, magnetic north lies clockwise of true north.
    planNorthAngleDeg: normalizeAngle(magneticNorthAngleDeg - declination.angleDeg),
    source: declination.source === "device" ? "true" : "manual",
    declinationDeg: declination.angleDeg,
    latitude: declination.latitude === null ? null : Math.round(declination.latitude),
    accuracyDeg,
  };
}
