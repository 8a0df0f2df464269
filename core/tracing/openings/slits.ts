import type { Point } from "../../geometry/point";
import { clampNumber } from "../../math/scalar";
import { getMean, getMedian, getSum } from "../../math/statistics";
import { containsPoint } from "../raster/mask";
import { getValueAt } from "../raster/raster";
import { getPerpendicular, movePoint } from "../vectors";
import {
  findFaceRuns,
  listDepths,
  type DepthRange,
  type FaceRun,
  type FilledWalls,
  type SampledFace,
} from "./faces";

const SLIT_DEPTH: DepthRange = { minShare: 0.25, maxShare: 0.55 };
/** The shares of those depths at which the walls must be filled, and a slit blank. */
const MIN_DEPTH_SHARE = { filled: 0.7, blank: 0.4 };
/** With a paler mean tone the walls are blank inside, so a blank strip means nothing. */
const MIN_FILL_TONE = 30;
const MAX_TONE_SHARE = { slit: 0.45, variation: 0.4 };
/** A slit is longer than the blanks between the strokes of hatching. */
const MIN_SLIT_LENGTH = { perMedianBlank: 3, min: 10, max: 30 };
/** A blank along more of the walls, or into a corner, is a cavity. */
const MAX_SLIT_SHARE = 0.4;
const CORNER_CLEARANCE_PER_THICKNESS = 0.5;

/** Judges three neighbouring tones along a wall, given the mean tone of the walls at that depth. */
type SlitTest = (tones: readonly number[], fillTone: number) => boolean;

const isPale: SlitTest = ([, tone], fillTone) => tone <= MAX_TONE_SHARE.slit * fillTone;

/** A window's lines run along the wall, while hatching crosses it. */
const isEven: SlitTest = (tones, fillTone) =>
  Math.max(...tones) - Math.min(...tones) <= MAX_TONE_SHARE.variation * fillTone;

/** The long blanks at `depth`, or null where the walls have no fill there to be interrupted. */
function findLongBlanks(
  faces: readonly SampledFace[],
  { ink, filledWalls }: FilledWalls,
  depth: number,
  isUnfilled: SlitTest,
): FaceRun[] | null {
  const tones = faces
    .flatMap(({ points, normal }) => points.map((point) => movePoint(point, normal, depth)))
    .filter((point) => containsPoint(filledWalls, point))
    .map((point) => getValueAt(ink, point));
  const fillTone = getMean(tones);
  if (!(fillTone >= MIN_FILL_TONE)) return null;
  const blanks = findFaceRuns(
    faces,
    depth,
    (point, normal) =>
      containsPoint(filledWalls, point) &&
      isUnfilled(
        [-1, 0, 1].map((step) => getValueAt(ink, movePoint(point, getPerpendicular(normal), step))),
        fillTone,
      ),
  );
  const { perMedianBlank, min, max } = MIN_SLIT_LENGTH;
  const medianLength = getMedian(blanks.map(({ points }) => points.length));
  const minLength = clampNumber(perMedianBlank * medianLength, min, max);
  const longBlanks = blanks.filter(({ points }) => points.length >= minLength);
  const blankCount = getSum(longBlanks.map(({ points }) => points.length));
  return blankCount <= MAX_SLIT_SHARE * tones.length ? longBlanks : null;
}

function findUnfilledPoints(
  faces: readonly SampledFace[],
  walls: FilledWalls,
  isUnfilled: SlitTest,
): Point[] {
  const depths = listDepths(SLIT_DEPTH, walls.thickness);
  const blanksByDepth = depths
    .map((depth) => findLongBlanks(faces, walls, depth, isUnfilled))
    .filter((blanks) => blanks !== null);
  if (blanksByDepth.length < MIN_DEPTH_SHARE.filled * depths.length) return [];
  const depthCounts = new Map<Point, number>();
  for (const { points, clearance } of blanksByDepth.flat()) {
    if (clearance < CORNER_CLEARANCE_PER_THICKNESS * walls.thickness) continue;
    for (const point of points) depthCounts.set(point, (depthCounts.get(point) ?? 0) + 1);
  }
  return [...depthCounts]
    .filter(([, count]) => count >= MIN_DEPTH_SHARE.blank * depths.length)
    .map(([point]) => point);
}

/** The points of `faces` behind which the walls' fill or hatching is interrupted. */
export function findSlitPoints(faces: readonly SampledFace[], walls: FilledWalls): Point[] {
  return [isPale, isEven].flatMap((isUnfilled) => findUnfilledPoints(faces, walls, isUnfilled));
}
