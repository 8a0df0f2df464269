import type { Point } from "../../geometry/point";
import { containsPoint, getFlagRuns } from "../raster/mask";
import { getValueAt, type Run } from "../raster/raster";
import { movePoint } from "../vectors";
import { listDepths, type DepthRange, type FilledWalls, type SampledFace } from "./faces";

const CORE_DEPTH: DepthRange = { minShare: 0.35, maxShare: 0.6 };
const MAX_BLANK_TONE = 45;
/** With less of their length blank inside, the walls are filled, hatched or layered. */
const MIN_BLANK_SHARE = 0.45;
const MIN_CAVITY_LENGTH = 6;
/** A longer interruption is a window's pane or a gap, and not a line across the wall. */
const MAX_JAMB_WIDTH = 10;
/** In a thinner wall, what looks like a pane is the inner face. */
const MIN_THICKNESS_SHARE = 0.8;

/** The stretches of a face behind which the wall is blank inside. */
function findCavities({ points, normal }: SampledFace, walls: FilledWalls): Run[] {
  const depths = listDepths(CORE_DEPTH, walls.thickness);
  const isBlank = (point: Point): boolean =>
    containsPoint(walls.filledWalls, point) && getValueAt(walls.ink, point) <= MAX_BLANK_TONE;
  const flags = points.map((point) =>
    depths.every((depth) => isBlank(movePoint(point, normal, depth))),
  );
  return getFlagRuns(flags).filter(({ start, end }) => end - start >= MIN_CAVITY_LENGTH);
}

function findFacePoints(
  { points, normal }: SampledFace,
  cavities: readonly Run[],
  { filledWalls, thickness }: FilledWalls,
): Point[] {
  const chains: Run[][] = [];
  const panes: Point[] = [];
  cavities.forEach((cavity, index) => {
    const previousEnd = index === 0 ? -Infinity : cavities[index - 1].end;
    if (cavity.start - previousEnd > MAX_JAMB_WIDTH) {
      chains.push([]);
      if (index > 0) panes.push(...points.slice(previousEnd, cavity.start));
    }
    chains[chains.length - 1].push(cavity);
  });
  const thresholds = chains
    .filter((chain) => chain.length % 2 === 1)
    .flatMap((chain) => chain.filter((_, index) => index % 2 === 1));
  const hasFullThickness = (point: Point): boolean =>
    containsPoint(filledWalls, movePoint(point, normal, MIN_THICKNESS_SHARE * thickness));
  return [
    ...panes.filter(hasFullThickness),
    ...thresholds.flatMap(({ start, end }) => points.slice(start, end)),
  ];
}

/**
 * The points of `faces` that lie between two jambs, where walls are two lines with nothing between.
 * A line across such a wall is a jamb, so from a corner the stretches are wall and opening in turn.
 */
export function findJambedPoints(faces: readonly SampledFace[], walls: FilledWalls): Point[] {
  const cavities = faces.map((face) => findCavities(face, walls));
  const blankLength = cavities.flat().reduce((sum, { start, end }) => sum + end - start, 0);
  if (blankLength < MIN_BLANK_SHARE * faces.flatMap(({ points }) => points).length) return [];
  return faces.flatMap((face, index) => findFacePoints(face, cavities[index], walls));
}
