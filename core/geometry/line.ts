import { toRadians } from "./angle";
import {
  getCrossProduct,
  getDotProduct,
  interpolatePoints,
  subtractPoints,
  type Point,
} from "./point";
import { getSegmentDirection, getSegmentLength, type Segment } from "./segment";

// A segment represents the infinite line through its endpoints.

export function areParallel(a: Segment, b: Segment, toleranceDeg: number): boolean {
  const sine = getCrossProduct(getSegmentDirection(a), getSegmentDirection(b));
  return Math.abs(sine) <= Math.sin(toRadians(toleranceDeg));
}

/** Where the infinite lines through `a` and `b` meet. They must not be parallel. */
export function intersectLines(a: Segment, b: Segment): Point {
  const direction = subtractPoints(b[1], b[0]);
  const ratio =
    getCrossProduct(subtractPoints(b[0], a[0]), direction) /
    getCrossProduct(subtractPoints(a[1], a[0]), direction);
  return interpolatePoints(a[0], a[1], ratio);
}

export function getDistanceToLine(point: Point, line: Segment): number {
  return Math.abs(getCrossProduct(getSegmentDirection(line), subtractPoints(point, line[0])));
}

/** The signed distance from the start of `line` to the projection of `point`. */
export function getOffsetAlongLine(point: Point, line: Segment): number {
  return getDotProduct(getSegmentDirection(line), subtractPoints(point, line[0]));
}

/** The inverse of `getOffsetAlongLine`. */
export function getPointAlongLine(offset: number, line: Segment): Point {
  return interpolatePoints(line[0], line[1], offset / getSegmentLength(line));
}

/** The offsets along `line` between which `segment` projects. */
export function getProjectedRange(segment: Segment, line: Segment): [min: number, max: number] {
  const offsets = segment.map((point) => getOffsetAlongLine(point, line));
  return [Math.min(...offsets), Math.max(...offsets)];
}
