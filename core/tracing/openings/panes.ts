import type { Point } from "../../geometry/point";
import { containsPoint, intersectMasks, subtractMasks, type Mask } from "../raster/mask";
import { erodeMask } from "../raster/morphology";
import {
  CORNER_CLEARANCE_PER_THICKNESS,
  findFaceRuns,
  listDepths,
  type DepthRange,
  type SampledFace,
} from "./faces";

/** Keeps the lines of a wall's own faces from passing as panes. */
const FACE_CLEARANCE = 3;
const PANE_DEPTH: DepthRange = { minShare: 0.3, maxShare: 0.7 };
const CAVITY_DEPTH: DepthRange = { minShare: 0.25, maxShare: 0.45 };
/** Hatching has no stroke and no blank this long in the direction of its wall. */
const MIN_RUN_LENGTH = 24;
/** A line along more of the walls is a layer of their construction. */
const MAX_GLAZED_SHARE = 0.5;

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

/** The points of `faces` behind which the wall holds a pane: a line with a blank strip beside it. */
export function findPanePoints(
  faces: readonly SampledFace[],
  thickness: number,
  { lines, cavities }: WallInteriors,
): Point[] {
  const findRunPoints = (mask: Mask, depth: number, minClearance: number): Point[] =>
    findFaceRuns(faces, depth, (point) => containsPoint(mask, point))
      .filter(
        ({ points, clearance }) => points.length >= MIN_RUN_LENGTH && clearance >= minClearance,
      )
      .flatMap(({ points }) => points);
  const maxPointCount = MAX_GLAZED_SHARE * faces.flatMap(({ points }) => points).length;
  const linePoints = listDepths(PANE_DEPTH, thickness)
    .map((depth) => findRunPoints(lines, depth, CORNER_CLEARANCE_PER_THICKNESS * thickness))
    .filter((points) => points.length <= maxPointCount)
    .flat();
  const cavityPoints = new Set(
    listDepths(CAVITY_DEPTH, thickness).flatMap((depth) => findRunPoints(cavities, depth, 0)),
  );
  return linePoints.filter((point) => cavityPoints.has(point));
}
