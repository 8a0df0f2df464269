import type { Point } from "../geometry/point";
import type { Segment } from "../geometry/segment";
import { getCyclicItem } from "../math/cycle";
import type { CameraView } from "./camera";
import type { Vector3 } from "./frame";

/** Geometry is cut at this depth: the perspective divide would mirror what is behind the camera. */
const NEAR_DEPTH_M = 0.05;

interface ClipPoint {
  readonly x: number;
  readonly y: number;
  readonly depth: number;
}

function toClipPoint({ viewProjection: m }: CameraView, point: Vector3): ClipPoint {
  return {
    x: m[0] * point[0] + m[4] * point[1] + m[8] * point[2] + m[12],
    y: m[1] * point[0] + m[5] * point[1] + m[9] * point[2] + m[13],
    depth: m[3] * point[0] + m[7] * point[1] + m[11] * point[2] + m[15],
  };
}

function toScreenPoint({ width, height }: CameraView, { x, y, depth }: ClipPoint): Point {
  return { x: ((1 + x / depth) * width) / 2, y: ((1 - y / depth) * height) / 2 };
}

function isInFront(point: ClipPoint): boolean {
  return point.depth >= NEAR_DEPTH_M;
}

function intersectNearPlane(start: ClipPoint, end: ClipPoint): ClipPoint {
  const ratio = (NEAR_DEPTH_M - start.depth) / (end.depth - start.depth);
  return {
    x: start.x + (end.x - start.x) * ratio,
    y: start.y + (end.y - start.y) * ratio,
    depth: NEAR_DEPTH_M,
  };
}

/** Null when `point` is behind the near plane. The result can lie outside the view. */
export function projectPoint(view: CameraView, point: Vector3): Point | null {
  const clipPoint = toClipPoint(view, point);
  return isInFront(clipPoint) ? toScreenPoint(view, clipPoint) : null;
}

/** The part of the segment in front of the near plane, or null when there is none. */
export function projectSegment(view: CameraView, start: Vector3, end: Vector3): Segment | null {
  const clipStart = toClipPoint(view, start);
  const clipEnd = toClipPoint(view, end);
  if (!isInFront(clipStart) && !isInFront(clipEnd)) return null;
  return [
    toScreenPoint(view, isInFront(clipStart) ? clipStart : intersectNearPlane(clipStart, clipEnd)),
    toScreenPoint(view, isInFront(clipEnd) ? clipEnd : intersectNearPlane(clipStart, clipEnd)),
  ];
}

/** The part of a planar polygon in front of the near plane; empty when there is none. */
export function projectPolygon(view: CameraView, vertices: readonly Vector3[]): Point[] {
  const clipPoints = vertices.map((vertex) => toClipPoint(view, vertex));
  const screenPoints: Point[] = [];
  clipPoints.forEach((current, index) => {
    const next = getCyclicItem(clipPoints, index + 1);
    if (isInFront(current)) screenPoints.push(toScreenPoint(view, current));
    if (isInFront(current) !== isInFront(next)) {
      screenPoints.push(toScreenPoint(view, intersectNearPlane(current, next)));
    }
  });
  return screenPoints;
}
