import { getPlanAngle, normalizeAngle } from "../geometry/angle";
import type { Point } from "../geometry/point";

export const MOUNTAIN_COUNT = 24;
export const MOUNTAIN_SPAN_DEG = 15;
export const FENJIN_PER_MOUNTAIN = 5;
export const FENJIN_SPAN_DEG = 3;

// Sector arithmetic uses integer tenths of a degree, so a displayed bearing and its sector agree.
const FULL_CIRCLE_TENTHS = 3600;
const MOUNTAIN_SPAN_TENTHS = MOUNTAIN_SPAN_DEG * 10;
const FENJIN_SPAN_TENTHS = FENJIN_SPAN_DEG * 10;
const NEAR_BOUNDARY_TENTHS = 10;
/** Keeps an exact half such as 352.45 from rounding down through floating-point error. */
const ROUNDING_EPSILON = 1e-7;

export interface Direction {
  /** Rounded to a tenth of a degree, in [0, 360). */
  readonly bearingDeg: number;
  /** 0 (Zi, centred on north) to 23, clockwise. */
  readonly mountainIndex: number;
  /** The fine division within the mountain: 0 to 4, clockwise. */
  readonly fenjinIndex: number;
}

export interface MountainBoundary {
  readonly bearingDeg: number;
  readonly distanceDeg: number;
  /** The counter-clockwise neighbour, then the clockwise one. */
  readonly mountainIndexes: readonly [number, number];
  /** True at 1.0° or less. */
  readonly isNear: boolean;
}

function roundToTenths(angleDeg: number): number {
  return Math.round(normalizeAngle(angleDeg) * 10 + ROUNDING_EPSILON) % FULL_CIRCLE_TENTHS;
}

/** Tenths of a degree clockwise from the start of mountain 0, at 352.5°. */
function getRingOffsetTenths(bearingDeg: number): number {
  return (roundToTenths(bearingDeg) + MOUNTAIN_SPAN_TENTHS / 2) % FULL_CIRCLE_TENTHS;
}

/** Rounds to a tenth of a degree, in [0, 360). */
export function roundBearing(bearingDeg: number): number {
  return roundToTenths(bearingDeg) / 10;
}

export function formatBearing(bearingDeg: number): string {
  return `${roundBearing(bearingDeg).toFixed(1)}°`;
}

export function getDirection(bearingDeg: number): Direction {
  const offset = getRingOffsetTenths(bearingDeg);
  return {
    bearingDeg: roundBearing(bearingDeg),
    mountainIndex: Math.floor(offset / MOUNTAIN_SPAN_TENTHS),
    fenjinIndex: Math.floor((offset % MOUNTAIN_SPAN_TENTHS) / FENJIN_SPAN_TENTHS),
  };
}

/** `planNorthAngleDeg` is the clockwise angle from plan +y to north, so it is subtracted. */
export function getVectorDirection(planVector: Point, planNorthAngleDeg: number): Direction {
  return getDirection(getPlanAngle(planVector) - planNorthAngleDeg);
}

export function getClosestBoundary(bearingDeg: number): MountainBoundary {
  const offset = getRingOffsetTenths(bearingDeg);
  const boundaryIndex = Math.round(offset / MOUNTAIN_SPAN_TENTHS);
  const distanceTenths = Math.abs(offset - boundaryIndex * MOUNTAIN_SPAN_TENTHS);
  return {
    bearingDeg: normalizeAngle((boundaryIndex - 0.5) * MOUNTAIN_SPAN_DEG),
    distanceDeg: distanceTenths / 10,
    mountainIndexes: [
      (boundaryIndex + MOUNTAIN_COUNT - 1) % MOUNTAIN_COUNT,
      boundaryIndex % MOUNTAIN_COUNT,
    ],
    isNear: distanceTenths <= NEAR_BOUNDARY_TENTHS,
  };
}
