import type { Point } from "./point";

/** An oriented rectangle. Its local +y is `front`, and its local +x is 90° clockwise from that. */
export interface Box {
  readonly centre: Point;
  /** A unit vector. */
  readonly front: Point;
  readonly halfWidth: number;
  readonly halfDepth: number;
}

/** Converts the local coordinates `x` and `y` to a plan point. */
export function getBoxPoint({ centre, front }: Box, x: number, y: number): Point {
  return { x: centre.x + front.y * x + front.x * y, y: centre.y - front.x * x + front.y * y };
}

/** The inverse of `getBoxPoint`. */
export function toLocalPoint({ centre, front }: Box, point: Point): Point {
  const offsetX = point.x - centre.x;
  const offsetY = point.y - centre.y;
  return { x: offsetX * front.y - offsetY * front.x, y: offsetX * front.x + offsetY * front.y };
}

/** Counter-clockwise, starting with the two ends of the back edge. */
export function getBoxCorners(box: Box): Point[] {
  const { halfWidth, halfDepth } = box;
  return [
    getBoxPoint(box, -halfWidth, -halfDepth),
    getBoxPoint(box, halfWidth, -halfDepth),
    getBoxPoint(box, halfWidth, halfDepth),
    getBoxPoint(box, -halfWidth, halfDepth),
  ];
}

/** A negative `margin` shrinks `box`, at most to a point. */
export function expandBox({ centre, front, halfWidth, halfDepth }: Box, margin: number): Box {
  return {
    centre,
    front,
    halfWidth: Math.max(0, halfWidth + margin),
    halfDepth: Math.max(0, halfDepth + margin),
  };
}

/** Zero for a point inside `box`. */
export function getDistanceToBox(point: Point, box: Box): number {
  const { x, y } = toLocalPoint(box, point);
  return Math.hypot(
    Math.max(0, Math.abs(x) - box.halfWidth),
    Math.max(0, Math.abs(y) - box.halfDepth),
  );
}

/** Half the length of the projection of `box` onto the unit vector `axis`. */
export function getBoxExtent({ front, halfWidth, halfDepth }: Box, axis: Point): number {
  return (
    halfWidth * Math.abs(axis.x * front.y - axis.y * front.x) +
    halfDepth * Math.abs(axis.x * front.x + axis.y * front.y)
  );
}

/** The separating axis test. It is the innermost loop of a search, so it does not allocate. */
export function doBoxesOverlap(a: Box, b: Box): boolean {
  return !hasSeparatingAxis(a, b) && !hasSeparatingAxis(b, a);
}

function hasSeparatingAxis({ centre, front, halfWidth, halfDepth }: Box, other: Box): boolean {
  const offsetX = other.centre.x - centre.x;
  const offsetY = other.centre.y - centre.y;
  const cosine = Math.abs(front.x * other.front.x + front.y * other.front.y);
  const sine = Math.abs(front.x * other.front.y - front.y * other.front.x);
  return (
    Math.abs(offsetX * front.y - offsetY * front.x) >=
      halfWidth + other.halfWidth * cosine + other.halfDepth * sine ||
    Math.abs(offsetX * front.x + offsetY * front.y) >=
      halfDepth + other.halfWidth * sine + other.halfDepth * cosine
  );
}
