import { rotatePoint } from "../../geometry/angle";
import { getPolygonEdges, isPointInPolygon } from "../../geometry/polygon";
import { findMinimum } from "../../geometry/scalar";
import { getClosestPointOnSegment, getSegmentMidpoint, type Segment } from "../../geometry/segment";
import { JOIN_DISTANCE_M, MAX_WALL_THICKNESS_M, PARALLEL_TOLERANCE_DEG } from "./joinWalls";
import {
  areParallel,
  getOffsetAlongLine,
  getPathSegments,
  getTotalLength,
  intersectLines,
  isNearSegment,
} from "./lines";
import { findEnclosures, splitAtJunctions, VERTEX_TOLERANCE_M } from "./planarGraph";

/** Each metre of assumed wall has to bring this many metres of captured wall into the plan. */
const ASSUMED_WALL_COST = 0.4;
/** A door or window adds this to the worth of its wall, because it is lost along with the wall. */
const OPENING_BONUS_M = 3;
/** Each candidate rebuilds the graph, so these two limits bound the run time. */
const MAX_CANDIDATE_COUNT = 12;
const MAX_CLOSURE_COUNT = 12;

/** The path from the start of `ray` to the first segment that it hits or narrowly misses. */
function castRay(ray: Segment, segments: readonly Segment[]): Segment[] {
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
function findClosures([start, end]: Segment, segments: readonly Segment[]): Segment[][] {
  const isDuplicate = (closure: Segment): boolean =>
    segments.some(
      (segment) =>
        isNearSegment(getSegmentMidpoint(closure), segment, MAX_WALL_THICKNESS_M) &&
        areParallel(closure, segment, PARALLEL_TOLERANCE_DEG),
    );
  return [90, 180, 270]
    .flatMap((angleDeg) => [
      castRay([start, rotatePoint(end, angleDeg, start)], segments),
      castRay([end, rotatePoint(start, angleDeg, end)], segments),
    ])
    .filter((path) => path.length > 0 && !isDuplicate(path[0]));
}

/**
 * Finds the extra segments that turn walls which still bound no area into rooms, such as the
 * closing line across a corridor. Free-standing partitions are left unless they hold an opening.
 */
export function encloseOpenWalls(
  walls: readonly Segment[],
  bridges: readonly Segment[],
  openings: readonly Segment[],
): Segment[] {
  const openingMidpoints = openings.map(getSegmentMidpoint);
  const hasOpening = (wall: Segment): boolean =>
    openingMidpoints.some((point) => isNearSegment(point, wall, MAX_WALL_THICKNESS_M));
  const getLoss = (openWalls: readonly Segment[]): number =>
    getTotalLength(openWalls) + OPENING_BONUS_M * openWalls.filter(hasOpening).length;

  const selectOpenWalls = (candidates: readonly Segment[], segments: Segment[]): Segment[] => {
    const { faces, boundaries } = findEnclosures(segments);
    const edges = faces.flatMap(getPolygonEdges);
    return candidates.filter((wall) => {
      const midpoint = getSegmentMidpoint(wall);
      if (edges.some((edge) => isNearSegment(midpoint, edge, 2 * VERTEX_TOLERANCE_M))) return false;
      return hasOpening(wall) || !boundaries.some((item) => isPointInPolygon(midpoint, item));
    });
  };

  const closures: Segment[] = [];
  let openWalls = selectOpenWalls(splitAtJunctions(walls), [...walls, ...bridges]);
  for (let count = 0; count < MAX_CLOSURE_COUNT; count++) {
    const segments = [...walls, ...bridges, ...closures];
    const candidates = openWalls
      .flatMap((wall) => findClosures(wall, segments))
      .sort((a, b) => getTotalLength(a) - getTotalLength(b))
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((path) => {
        const remainingWalls = selectOpenWalls(openWalls, [...segments, ...path]);
        const loss = getLoss(remainingWalls) + ASSUMED_WALL_COST * getTotalLength(path);
        return { path, remainingWalls, loss };
      });
    const best = findMinimum(candidates, ({ loss }) => loss);
    if (!best || best.loss >= getLoss(openWalls)) break;
    closures.push(...best.path);
    openWalls = best.remainingWalls;
  }
  return closures;
}
