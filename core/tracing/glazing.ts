import type { Point } from "../geometry/point";
import {
  containsPoint,
  getFlagRuns,
  intersectMasks,
  subtractMasks,
  type Mask,
} from "./raster/mask";
import { erodeMask } from "./raster/morphology";
import { movePoint } from "./vectors";

/** Keeps the lines of a wall's own faces from passing as panes. */
const FACE_CLEARANCE = 3;
/** Depths behind a wall's face, as shares of its thickness. */
const PANE_DEPTH: DepthRange = { minShare: 0.3, maxShare: 0.7 };
const CAVITY_DEPTH: DepthRange = { minShare: 0.25, maxShare: 0.45 };
/** Hatching has no stroke and no blank this long in the direction of its wall. */
const MIN_RUN_LENGTH = 24;
/** A line along more of the walls, or into a corner, is a layer of their construction. */
const MAX_GLAZED_SHARE = 0.5;
const CORNER_CLEARANCE_PER_THICKNESS = 0.5;

interface DepthRange {
  readonly minShare: number;
  readonly maxShare: number;
}

/** One face of a wall as points a pixel apart. `normal` points into the wall. */
export interface SampledFace {
  readonly points: readonly Point[];
  readonly normal: Point;
}

/** The lines and the blank paper between the faces of hollow walls. */
export interface WallInteriors {
  readonly lines: Mask;
  readonly cavities: Mask;
}

export function findWallInteriors(hollowWalls: Mask, thinLines: Mask): WallInteriors {
  return {
    lines: intersectMasks(thinLines, erodeMask(hollowWalls, FACE_CLEARANCE)),
    cavities: subtractMasks(hollowWalls, thinLines),
  };
}

function listDepths({ minShare, maxShare }: DepthRange, thickness: number): number[] {
  const length = Math.floor((maxShare - minShare) * thickness) + 1;
  return Array.from({ length }, (_, index) => minShare * thickness + index);
}

/** The points with a long run of `mask` at `depth`, if it ends `clearance` short of both corners. */
function findRunPoints(
  faces: readonly SampledFace[],
  mask: Mask,
  depth: number,
  clearance = 0,
): Point[] {
  return faces.flatMap(({ points, normal }) =>
    getFlagRuns(points.map((point) => containsPoint(mask, movePoint(point, normal, depth))))
      .filter(({ start, end }) => end - start >= MIN_RUN_LENGTH)
      .filter(({ start, end }) => start >= clearance && end <= points.length - clearance)
      .flatMap(({ start, end }) => points.slice(start, end)),
  );
}

/** The points of `faces` behind which the wall holds a pane: a line with a blank strip beside it. */
export function findGlazedPoints(
  faces: readonly SampledFace[],
  thickness: number,
  { lines, cavities }: WallInteriors,
): Set<Point> {
  const maxPointCount = MAX_GLAZED_SHARE * faces.flatMap(({ points }) => points).length;
  const clearance = CORNER_CLEARANCE_PER_THICKNESS * thickness;
  const panePoints = listDepths(PANE_DEPTH, thickness)
    .map((depth) => findRunPoints(faces, lines, depth, clearance))
    .filter((points) => points.length <= maxPointCount)
    .flat();
  const cavityPoints = new Set(
    listDepths(CAVITY_DEPTH, thickness).flatMap((depth) => findRunPoints(faces, cavities, depth)),
  );
  return new Set(panePoints.filter((point) => cavityPoints.has(point)));
}
