import { clampNumber } from "../math/scalar";
import { getSum } from "../math/statistics";
import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  interpolatePoints,
  normalizeVector,
  subtractPoints,
  type Point,
} from "./point";

export type Segment = readonly [start: Point, end: Point];

/** Cross products below this are rounding error from collinear points. */
const EPSILON = 1e-9;

export function getSegmentLength([start, end]: Segment): number {
  return getDistance(start, end);
}

export function getSegmentMidpoint([start, end]: Segment): Point {
  return interpolatePoints(start, end, 0.5);
}

export function getSegmentDirection([start, end]: Segment): Point {
  return normalizeVector(subtractPoints(end, start));
}

/** The unit normal on the right of `segment`: outward for an edge of a counter-clockwise polygon. */
export function getRightNormal(segment: Segment): Point {
  const direction = getSegmentDirection(segment);
  return { x: direction.y, y: -direction.x };
}

/** Projects `point` onto the segment's line: 0 at the start, 1 at the end, not clamped. */
export function getProjectionRatio(point: Point, [start, end]: Segment): number {
  const vector = subtractPoints(end, start);
  const squaredLength = getDotProduct(vector, vector);
  if (squaredLength === 0) return 0;
  return getDotProduct(subtractPoints(point, start), vector) / squaredLength;
}

export function getClosestPointOnSegment(point: Point, segment: Segment): Point {
  const ratio = clampNumber(getProjectionRatio(point, segment), 0, 1);
  return interpolatePoints(segment[0], segment[1], ratio);
}

export function getDistanceToSegment(point: Point, segment: Segment): number {
  return getDistance(point, getClosestPointOnSegment(point, segment));
}

/** True when the endpoints of `segment` are strictly on opposite sides of the line. */
function isStraddlingLine(segment: Segment, [lineStart, lineEnd]: Segment): boolean {
  const lineVector = subtractPoints(lineEnd, lineStart);
  const startSide = getCrossProduct(lineVector, subtractPoints(segment[0], lineStart));
  const endSide = getCrossProduct(lineVector, subtractPoints(segment[1], lineStart));
  return Math.min(startSide, endSide) < -EPSILON && Math.max(startSide, endSide) > EPSILON;
}

/** True for a proper crossing; segments that only touch do not cross. */
export function doSegmentsCross(a: Segment, b: Segment): boolean {
  return isStraddlingLine(a, b) && isStraddlingLine(b, a);
}

export function getDistanceBetweenSegments(a: Segment, b: Segment): number {
  if (doSegmentsCross(a, b)) return 0;
  return Math.min(
    getDistanceToSegment(a[0], b),
    getDistanceToSegment(a[1], b),
    getDistanceToSegment(b[0], a),
    getDistanceToSegment(b[1], a),
  );
}

export function reverseSegment([start, end]: Segment): Segment {
  return [end, start];
}

export function getPathSegments(path: readonly Point[]): Segment[] {
  return path.slice(1).map((point, index) => [path[index], point]);
}

export function getTotalLength(segments: readonly Segment[]): number {
  return getSum(segments.map(getSegmentLength));
}

/** Compares bounding boxes, to reject distant pairs before an exact test. */
export function areBoundsWithin(a: Segment, b: Segment, distance: number): boolean {
  return (
    Math.min(a[0].x, a[1].x) - Math.max(b[0].x, b[1].x) <= distance &&
    Math.min(b[0].x, b[1].x) - Math.max(a[0].x, a[1].x) <= distance &&
    Math.min(a[0].y, a[1].y) - Math.max(b[0].y, b[1].y) <= distance &&
    Math.min(b[0].y, b[1].y) - Math.max(a[0].y, a[1].y) <= distance
  );
}

export function isNearSegment(point: Point, segment: Segment, distance: number): boolean {
  return (
    areBoundsWithin([point, point], segment, distance) &&
    getDistanceToSegment(point, segment) <= distance
  );
}
