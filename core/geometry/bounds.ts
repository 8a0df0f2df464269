import { clampNumber } from "../math/scalar";
import { addPoints, getDistance, interpolatePoints, subtractPoints, type Point } from "./point";

export interface Bounds {
  readonly min: Point;
  readonly max: Point;
}

export function getBounds(points: readonly Point[]): Bounds {
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  return {
    min: { x: Math.min(...xs), y: Math.min(...ys) },
    max: { x: Math.max(...xs), y: Math.max(...ys) },
  };
}

export function getBoundsCentre({ min, max }: Bounds): Point {
  return interpolatePoints(min, max, 0.5);
}

/** Counter-clockwise from the top right. */
export function getBoundsCorners({ min, max }: Bounds): Point[] {
  return [max, { x: min.x, y: max.y }, min, { x: max.x, y: min.y }];
}

export function getBoundsDiagonal({ min, max }: Bounds): number {
  return getDistance(min, max);
}

/** A negative `margin` shrinks `bounds`. */
export function expandBounds(bounds: Bounds, margin: number): Bounds {
  return padBounds(bounds, { x: margin, y: margin });
}

/** Like `expandBounds`, with a separate margin on each axis. */
export function padBounds({ min, max }: Bounds, padding: Point): Bounds {
  return { min: subtractPoints(min, padding), max: addPoints(max, padding) };
}

export function clampToBounds({ x, y }: Point, { min, max }: Bounds): Point {
  return { x: clampNumber(x, min.x, max.x), y: clampNumber(y, min.y, max.y) };
}

export function isPointInBounds({ x, y }: Point, { min, max }: Bounds): boolean {
  return x >= min.x && x <= max.x && y >= min.y && y <= max.y;
}
