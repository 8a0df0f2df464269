import { getPolygonEdges, isPointInPolygon } from "../../geometry/polygon";
import {
  getSegmentMidpoint,
  getTotalLength,
  isNearSegment,
  type Segment,
} from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";
import { MAX_WALL_THICKNESS_M } from "./joinWalls";
import { findEnclosures, splitAtJunctions, VERTEX_TOLERANCE_M } from "./planarGraph";
import { findClosures } from "./rays";

/** Each metre of assumed wall has to bring this many metres of captured wall into the plan. */
const ASSUMED_WALL_COST = 0.4;
/** A door or window adds this to the worth of its wall, because it is lost along with the wall. */
const OPENING_BONUS_M = 3;
/** Each candidate rebuilds the graph by comparing all segments, so these bound the run time. */
const MAX_CANDIDATE_COUNT = 12;
const MAX_CLOSURE_COUNT = 12;
const MAX_SEGMENT_PAIR_COUNT = 200_000;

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
  const pairCount = (walls.length + bridges.length) ** 2;
  const closureLimit = Math.min(MAX_CLOSURE_COUNT, Math.floor(MAX_SEGMENT_PAIR_COUNT / pairCount));
  for (let count = 0; count < closureLimit; count++) {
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
