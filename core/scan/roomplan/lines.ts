import { toRadians } from "../../geometry/angle";
import {
  getCrossProduct,
  getDotProduct,
  interpolatePoints,
  subtractPoints,
  type Point,
} from "../../geometry/point";
import {
  getDistanceToSegment,
  getSegmentDirection,
  getSegmentLength,
  type Segment,
} from "../../geometry/segment";

export function getPathSegments(path: readonly Point[]): Segment[] {
  return path.slice(1).map((point, index) => [path[index], point]);
}

export function getTotalLength(segments: readonly Segment[]): number {
  return segments.reduce((total, segment) => total + getSegmentLength(segment), 0);
}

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
