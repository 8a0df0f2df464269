import {
  areParallel,
  getDistanceToLine,
  getPointAlongLine,
  getProjectedRange,
  intersectLines,
} from "../../geometry/line";
import { getDistance, type Point } from "../../geometry/point";
import {
  areBoundsWithin,
  getDistanceToSegment,
  getSegmentLength,
  isNearSegment,
  type Segment,
} from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";

/** Walls that end within this distance of each other are meant to meet. */
export const JOIN_DISTANCE_M = 0.3;
/** The two faces of one wall are at most this far apart. */
export const MAX_WALL_THICKNESS_M = 0.25;
export const PARALLEL_TOLERANCE_DEG = 10;
/** A larger offset between consecutive walls is a real step. */
const COLLINEAR_TOLERANCE_M = 0.08;
const MIN_WALL_LENGTH_M = 0.03;

function hasLength(wall: Segment): boolean {
  return getSegmentLength(wall) >= MIN_WALL_LENGTH_M;
}

/** Extends the longer wall to cover the shorter, or returns null when they are separate walls. */
function mergeWallPair(a: Segment, b: Segment): Segment | null {
  if (!areBoundsWithin(a, b, JOIN_DISTANCE_M)) return null;
  if (!areParallel(a, b, PARALLEL_TOLERANCE_DEG)) return null;
  const [longer, shorter] = getSegmentLength(a) >= getSegmentLength(b) ? [a, b] : [b, a];
  const length = getSegmentLength(longer);
  const [min, max] = getProjectedRange(shorter, longer);
  const overlap = Math.min(max, length) - Math.max(min, 0);
  if (overlap < -JOIN_DISTANCE_M) return null;
  const tolerance = overlap > JOIN_DISTANCE_M ? MAX_WALL_THICKNESS_M : COLLINEAR_TOLERANCE_M;
  if (shorter.some((point) => getDistanceToLine(point, longer) > tolerance)) return null;
  return [
    getPointAlongLine(Math.min(min, 0), longer),
    getPointAlongLine(Math.max(max, length), longer),
  ];
}

function mergeCollinearWalls(walls: readonly Segment[]): Segment[] {
  const mergedWalls = new Set<Segment>();
  for (const wall of [...walls].sort((a, b) => getSegmentLength(b) - getSegmentLength(a))) {
    let current = wall;
    for (const other of mergedWalls) {
      const merged = mergeWallPair(other, current);
      if (!merged) continue;
      mergedWalls.delete(other);
      current = merged;
    }
    mergedWalls.add(current);
  }
  return [...mergedWalls];
}

/** Moves `end` along its own wall, which keeps the wall's bearing, to the wall that it meets. */
function snapWallEnd(end: Point, oppositeEnd: Point, walls: readonly Segment[]): Point {
  const wall: Segment = [oppositeEnd, end];
  const junctions = walls
    .filter((other) => isNearSegment(end, other, 2 * JOIN_DISTANCE_M))
    .filter((other) => !areParallel(wall, other, PARALLEL_TOLERANCE_DEG))
    .map((other) => {
      const point = intersectLines(wall, other);
      return { point, shift: getDistance(end, point), gap: getDistanceToSegment(point, other) };
    })
    .filter(({ shift, gap }) => Math.max(shift, gap) <= JOIN_DISTANCE_M)
    .filter(({ point, shift }) => shift < getDistance(oppositeEnd, point));
  return findMinimum(junctions, ({ shift, gap }) => shift + gap)?.point ?? end;
}

/** Merges walls that are in line or duplicated, then makes corners and T-junctions meet exactly. */
export function joinWalls(walls: readonly Segment[]): Segment[] {
  const merged = mergeCollinearWalls(walls.filter(hasLength));
  return merged
    .map(([start, end]): Segment => [
      snapWallEnd(start, end, merged),
      snapWallEnd(end, start, merged),
    ])
    .filter(hasLength);
}
