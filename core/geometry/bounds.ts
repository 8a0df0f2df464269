import { getDistance, interpolatePoints, type Point } from "./point";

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
export function expandBounds({ min, max }: Bounds, margin: number): Bounds {
  return {
    min: { x: min.x - margin, y: min.y - margin },
    max: { x: max.x + margin, y: max.y + margin },
  };
}

export function isPointInBounds({ x, y }: Point, { min, max }: Bounds): boolean {
  return x >= min.x && x <= max.x && y >= min.y && y <= max.y;
}
