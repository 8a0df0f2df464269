import { ORIGIN, type Point } from "./point";

export function toRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

/** Wraps `angleDeg` into [0, 360). */
export function normalizeAngle(angleDeg: number): number {
  const remainder = angleDeg % 360;
  // In-range values skip the addition, which would add floating-point error to them.
  return remainder > 0 ? remainder : (remainder + 360) % 360;
}

/** The shortest signed rotation from `fromDeg` to `toDeg`, in [-180, 180); clockwise is positive. */
export function getAngleDifference(fromDeg: number, toDeg: number): number {
  return normalizeAngle(toDeg - fromDeg + 180) - 180;
}

/** The clockwise angle from plan +y to `vector`, in [0, 360). */
export function getPlanAngle(vector: Point): number {
  return normalizeAngle(toDegrees(Math.atan2(vector.x, vector.y)));
}

/** The inverse of `getPlanAngle`. */
export function getUnitVector(planAngleDeg: number): Point {
  const angleRad = toRadians(planAngleDeg);
  return { x: Math.sin(angleRad), y: Math.cos(angleRad) };
}

export function rotatePoint(point: Point, clockwiseDeg: number, pivot: Point = ORIGIN): Point {
  const { x: sin, y: cos } = getUnitVector(clockwiseDeg);
  const offsetX = point.x - pivot.x;
  const offsetY = point.y - pivot.y;
  return { x: pivot.x + offsetX * cos + offsetY * sin, y: pivot.y - offsetX * sin + offsetY * cos };
}
