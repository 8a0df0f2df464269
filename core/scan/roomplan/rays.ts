import { rotatePoint } from "../../geometry/angle";
import { areParallel, getOffsetAlongLine, intersectLines } from "../../geometry/line";
import {
  getClosestPointOnSegment,
  getPathSegments,
  getProjectionRatio,
  getSegmentMidpoint,
  getTotalLength,
  isNearSegment,
  type Segment,
} from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";
import { JOIN_DISTANCE_M, MAX_WALL_THICKNESS_M, PARALLEL_TOLERANCE_DEG } from "./joinWalls";
import { VERTEX_TOLERANCE_M } from "./planarGraph";

/** The path from the start of `ray` to the first segment that it hits or narrowly misses. */
export function castRay(ray: Segment, segments: readonly Segment[]): Segment[] {
  const paths = segments.flatMap((segment) => {
    if (areParallel(ray, segment, PARALLEL_TOLERANCE_DEG)) return [];
    const hit = intersectLines(ray, segment);
    if (getOffsetAlongLine(hit, ray) <= VERTEX_TOLERANCE_M) return [];
    if (!isNearSegment(hit, segment, JOIN_DISTANCE_M)) return [];
    return [getPathSegments([ray[0], hit, getClosestPointOnSegment(hit, segment)])];
  });
  return findMinimum(paths, getTotalLength) ?? [];
}

/** Paths straight on, left and right from each end of `wall`, except along an existing segment. */
export function findClosures([start, end]: Segment, segments: readonly Segment[]): Segment[][] {
  const isDuplicate = (closure: Segment): boolean => {
    const midpoint = getSegmentMidpoint(closure);
    return segments.some(
      (segment) =>
        isNearSegment(midpoint, segment, MAX_WALL_THICKNESS_M) &&
        Math.abs(getProjectionRatio(midpoint, segment) - 0.5) <= 0.5 &&
        areParallel(closure, segment, PARALLEL_TOLERANCE_DEG),
    );
  };
  return [90, 180, 270]
    .flatMap((angleDeg) => [
      castRay([start, rotatePoint(end, angleDeg, start)], segments),
      castRay([end, rotatePoint(start, angleDeg, end)], segments),
    ])
    .filter((path) => path.length > 0 && !isDuplicate(path[0]));
}
