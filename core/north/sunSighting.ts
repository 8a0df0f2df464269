import { Body, Equator, Horizon, Observer } from "astronomy-engine";
import { normalizeAngle, toRadians } from "../geometry/angle";
import type { NorthMeasurement } from "../space/document";
import type { GeoPosition } from "./geoPosition";

/** Above this, shadows are too short to follow. */
const MAX_ALTITUDE_DEG = 70;

// Assumed bounds: laying the device along a line, the lean of an upright, and gyroscope drift.
const AIMING_ACCURACY_DEG = 1;
const LEAN_ACCURACY_DEG = 0.5;
const DRIFT_DEG_PER_S = 0.03;

export interface SunPosition {
  /** The true bearing of the sun. */
  readonly azimuthDeg: number;
  readonly altitudeDeg: number;
}

/** A shadow runs directly away from the sun. */
export type SightingTarget = "shadow" | "sun";

export interface SunSighting {
  readonly target: SightingTarget;
  /** Where the device pointed, clockwise from floor +y. */
  readonly pointingDeg: number;
  readonly position: GeoPosition;
  readonly date: Date;
}

export function getSunPosition({ latitude, longitude }: GeoPosition, date: Date): SunPosition {
  const observer = new Observer(latitude, longitude, 0);
  const { ra, dec } = Equator(Body.Sun, date, observer, true, true);
  const { azimuth, altitude } = Horizon(date, observer, ra, dec, "normal");
  return { azimuthDeg: azimuth, altitudeDeg: altitude };
}

export function getSunVisibility({ altitudeDeg }: SunPosition): "down" | "usable" | "overhead" {
  if (altitudeDeg < 0) return "down";
  return altitudeDeg > MAX_ALTITUDE_DEG ? "overhead" : "usable";
}

/** True north in floor coordinates, with its accuracy at `now`. No magnetic value is involved. */
export function resolveSunSighting(
  { target, pointingDeg, position, date }: SunSighting,
  now: Date,
): NorthMeasurement {
  const { azimuthDeg, altitudeDeg } = getSunPosition(position, date);
  const bearingDeg = target === "sun" ? azimuthDeg : azimuthDeg + 180;
  return {
    planNorthAngleDeg: normalizeAngle(pointingDeg - bearingDeg),
    source: "true",
    latitude: Math.round(position.latitude),
    accuracyDeg: Math.hypot(
      AIMING_ACCURACY_DEG,
      LEAN_ACCURACY_DEG * Math.tan(toRadians(altitudeDeg)),
      (DRIFT_DEG_PER_S * (now.getTime() - date.getTime())) / 1000,
    ),
  };
}
