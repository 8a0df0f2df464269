import {
  areParallel,
  getOffsetAlongLine,
  getPointAlongLine,
  intersectLines,
} from "../../geometry/line";
import { interpolatePoints, type Point } from "../../geometry/point";
import {
  areBoundsWithin,
  doSegmentsCross,
  getPathSegments,
  getSegmentLength,
  getTotalLength,
  isNearSegment,
  reverseSegment,
  type Segment,
} from "../../geometry/segment";
import { JOIN_DISTANCE_M, PARALLEL_TOLERANCE_DEG } from "./joinWalls";
import { VERTEX_TOLERANCE_M } from "./planarGraph";
import { castRay } from "./rays";

/** Walls that meet at less than this would form a spike if both were extended. */
const MIN_CORNER_ANGLE_DEG = 40;
/** A wall that stops farther than this from the wall ahead may be a free-standing partition. */
const MAX_EXTENSION_M = 0.6;

interface Bridge {
  readonly ends: readonly Segment[];
  readonly path: Segment[];
  /** Metres of assumed wall per free end that it closes. */
  readonly cost: number;
}

function createBridge(ends: readonly Segment[], path: Segment[]): Bridge {
  return { ends, path, cost: getTotalLength(path) / ends.length };
}

/** Each wall that ends without meeting another, directed towards that end. */
function findFreeEnds(walls: readonly Segment[]): Segment[] {
  return walls.flatMap((wall) => {
    const isFree = (point: Point): boolean =>
      !walls.some((other) => other !== wall && isNearSegment(point, other, VERTEX_TOLERANCE_M));
    return [wall, reverseSegment(wall)].filter(([, end]) => isFree(end));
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

function selectBridges(walls: readonly Segment[], maxCost: number): Segment[][] {
  const freeEnds = findFreeEnds(walls);
  const pairs = freeEnds.flatMap((a, index) =>
    freeEnds.slice(0, index).map((b) => createBridge([a, b], getPathSegments(getBridgePath(a, b)))),
  );
  const extensions = freeEnds.map((wall) => {
    const ray: Segment = [wall[1], interpolatePoints(wall[0], wall[1], 2)];
    return createBridge([wall], castRay(ray, walls));
  });
  const candidates = [...pairs, ...extensions.filter(({ cost }) => cost <= MAX_EXTENSION_M)]
    .filter(({ path, cost }) => path.length > 0 && cost <= maxCost)
    .sort((a, b) => a.cost - b.cost);
  const isUnobstructed = (segment: Segment): boolean =>
    !walls.some((wall) => areBoundsWithin(segment, wall, 0) && doSegmentsCross(segment, wall));

  const remainingEnds = new Set(freeEnds);
  const paths: Segment[][] = [];
  for (const { ends, path } of candidates) {
    if (!ends.every((end) => remainingEnds.has(end)) || !path.every(isUnobstructed)) continue;
    ends.forEach((end) => remainingEnds.delete(end));
    paths.push(path);
  }
  return paths;
}

/**
 * Connects each free wall end to another that it faces, or to the wall ahead of it, shortest
 * first. Returns one path per connection.
 */
export function bridgeFreeEnds(walls: readonly Segment[]): Segment[][] {
  const paths: Segment[][] = [];
  // Where three walls stop short of a junction, the second pass joins the third to the first two.
  for (const maxCost of [MAX_EXTENSION_M, MAX_EXTENSION_M, Infinity]) {
    paths.push(...selectBridges([...walls, ...paths.flat()], maxCost));
  }
  return paths;
}
