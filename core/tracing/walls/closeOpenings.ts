import { getDotProduct } from "../../geometry/point";
import { doSegmentsCross, getDistanceToSegment, type Segment } from "../../geometry/segment";
import { copyMask, type Mask } from "../raster/mask";
import { drawSegment } from "../raster/sampling";
import { movePoint } from "../vectors";
import { rankBridges, type Bridge, type RankedBridges } from "./gapEvidence";
import { findGaps, type Gap } from "./gaps";
import { findSymbols } from "./symbols";
import type { WallMask } from "./tips";

const MIN_PARALLEL_COSINE = 0.9;
/** Bridges that cross this near an end only meet there. */
const JUNCTION_LENGTH = 5;
/** With a lower score, a bridge cannot use a tip that a better bridge already explains. */
const MIN_SHARED_TIP_SCORE = 3.75;
/** Drawn past each end of a gap, to cover the rounding of its tips. */
const OVERLAP = 2;

export interface ClosedWalls extends RankedBridges {
  /** The walls with every bridge filled in. */
  readonly mask: Mask;
}

function trimJunctions({ segment, near, far }: Gap): Segment {
  return [
    movePoint(segment[0], near.direction, JUNCTION_LENGTH),
    movePoint(segment[1], far.direction, JUNCTION_LENGTH),
  ];
}

function isExcludedBy(bridge: Bridge, better: Bridge): boolean {
  const cosine = getDotProduct(bridge.near.direction, better.near.direction);
  if (Math.abs(cosine) >= MIN_PARALLEL_COSINE) return false;
  const contactDistance = (bridge.thickness + better.thickness) / 2 + 2 * OVERLAP;
  return (
    doSegmentsCross(trimJunctions(bridge), trimJunctions(better)) ||
    (bridge.score < MIN_SHARED_TIP_SCORE &&
      [bridge.near, bridge.far].some(
        ({ point }) => getDistanceToSegment(point, better.segment) < contactDistance,
      ))
  );
}

function removeConflicts(rankedBridges: readonly Bridge[]): Bridge[] {
  const cracks: Bridge[] = [];
  const openings: Bridge[] = [];
  for (const bridge of rankedBridges) {
    if (bridge.evidence === "crack") cracks.push(bridge);
    else if (!openings.some((better) => isExcludedBy(bridge, better))) openings.push(bridge);
  }
  return [...cracks, ...openings];
}

export function fillGaps(walls: Mask, gaps: readonly Gap[]): Mask {
  const result = copyMask(walls);
  for (const { segment, thickness, near, far } of gaps) {
    // Overlapping a corner or a face could pierce a thin wall and leave a false stub behind it.
    const start = movePoint(segment[0], near.direction, -Math.min(OVERLAP, near.length));
    const end = movePoint(segment[1], far.direction, -Math.min(OVERLAP, far.length));
    drawSegment(result, [start, end], thickness);
  }
  return result;
}

/**
 * The walls with their doors and windows filled in. The clear openings are filled first, so that
 * the second pass no longer sees their jambs as loose ends, and can end a gap on one of them.
 * `defaultDoorWidth` gives the scale of a drawing with too few doors to measure.
 */
export function closeOpenings(
  { walls, thickness }: WallMask,
  lines: Mask,
  defaultDoorWidth?: number,
): ClosedWalls {
  const symbols = findSymbols(lines, walls);
  const findBridges = (mask: Mask): RankedBridges =>
    rankBridges(findGaps({ walls: mask, thickness }), symbols, defaultDoorWidth);
  const { bridges, doorWidth } = findBridges(walls);
  const clearBridges = removeConflicts(bridges.filter((bridge) => bridge.isClear));
  const partlyClosed = fillGaps(walls, clearBridges);
  const otherBridges = removeConflicts(findBridges(partlyClosed).bridges);
  return {
    mask: fillGaps(partlyClosed, otherBridges),
    bridges: [...clearBridges, ...otherBridges],
    doorWidth,
  };
}
