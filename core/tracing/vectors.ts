import { toRadians } from "../geometry/angle";
import type { Point } from "../geometry/point";

export function movePoint(point: Point, direction: Point, distance: number): Point {
  return { x: point.x + direction.x * distance, y: point.y + direction.y * distance };
}

/** `direction` after a quarter turn, which is to the right when +y is down. */
export function getPerpendicular({ x, y }: Point): Point {
  return { x: -y, y: x };
}

/** The horizontal or vertical unit vector that is closest to `vector`. */
export function getNearestAxis({ x, y }: Point): Point {
  return Math.abs(x) > Math.abs(y) ? { x: Math.sign(x), y: 0 } : { x: 0, y: y < 0 ? -1 : 1 };
}

/** Whether the unit vector `direction` is more than `minAngleDeg` off both axes. */
export function isSlanted({ x, y }: Point, minAngleDeg = 12): boolean {
  return Math.min(Math.abs(x), Math.abs(y)) > Math.sin(toRadians(minAngleDeg));
}
