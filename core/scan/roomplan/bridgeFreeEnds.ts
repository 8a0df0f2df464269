import { getDistance, type Point } from "../../geometry/point";
import { doSegmentsCross, getSegmentLength, type Segment } from "../../geometry/segment";
import { JOIN_DISTANCE_M, PARALLEL_TOLERANCE_DEG } from "./joinWalls";
import {
  areBoundsWithin,
  areParallel,
  getOffsetAlongLine,
  getPathSegments,
  getPointAlongLine,
  intersectLines,
  isNearSegment,
} from "./lines";
import { VERTEX_TOLERANCE_M } from "./planarGraph";

/** Walls that meet at less than this would form a spike if both were extended. */
const MIN_CORNER_ANGLE_DEG = 40;
/** Each free end is tried against this many of its nearest. */
const MAX_PARTNER_COUNT = 4;

/** Each wall that ends without meeting another, directed towards that end. */
function findFreeEnds(walls: readonly Segment[]): Segment[] {
  return walls.flatMap((wall) => {
    const isFree = (point: Point): boolean =>
      !walls.some((other) => other !== wall && isNearSegment(point, other, VERTEX_TOLERANCE_M));
    const directedWalls: Segment[] = [wall, [wall[1], wall[0]]];
    return directedWalls.filter(([, end]) => isFree(end));
  });
}

/** How far `point` lies beyond the end of `wall`; negative when it is behind. */
function getDistanceAhead(point: Point, wall: Segment): number {
  return getOffsetAlongLine(point, wall) - getSegmentLength(wall);
}

/** The likeliest course of the missing wall from the end of `a` to the end of `b`, if any. */
function getBridgePath(a: Segment, b: Segment): Point[] {
  const aheadOfA = getDistanceAhead(b[1], a);
  const aheadOfB = getDistanceAhead(a[1], b);
  if (!areParallel(a, b, MIN_CORNER_ANGLE_DEG)) {
    const corner = intersectLines(a, b);
    const extension = Math.min(getDistanceAhead(corner, a), getDistanceAhead(corner, b));
    if (extension >= -JOIN_DISTANCE_M) return [a[1], corner, b[1]];
  }
  if (Math.min(aheadOfA, aheadOfB) >= -JOIN_DISTANCE_M) return [a[1], b[1]];
  if (!areParallel(a, b, PARALLEL_TOLERANCE_DEG) || Math.max(aheadOfA, aheadOfB) < 0) return [];

  // The unequal arms of a U: extend the shorter until it is level with the longer.
  const [shorter, longer] = aheadOfA > aheadOfB ? [a, b] : [b, a];
  return [a[1], getPointAlongLine(getOffsetAlongLine(longer[1], shorter), shorter), b[1]];
}

/** Connects free wall ends that face each other with no wall between. One path per pair. */
export function bridgeFreeEnds(walls: readonly Segment[]): Segment[][] {
  const freeEnds = findFreeEnds(walls);
  const partners = freeEnds.map((wall) =>
    freeEnds
      .filter((other) => !wall.includes(other[1]))
      .sort((a, b) => getDistance(wall[1], a[1]) - getDistance(wall[1], b[1]))
      .slice(0, MAX_PARTNER_COUNT),
  );
  const isUnobstructed = (segment: Segment): boolean =>
    !walls.some((wall) => areBoundsWithin(segment, wall, 0) && doSegmentsCross(segment, wall));

  return freeEnds
    .flatMap((a, indexA) =>
      freeEnds
        .slice(0, indexA)
        .filter((b, indexB) => partners[indexA].includes(b) || partners[indexB].includes(a))
        .map((b) => getPathSegments(getBridgePath(a, b))),
    )
    .filter((bridge) => bridge.length > 0 && bridge.every(isUnobstructed));
}
