import { memoizeByArgument } from "../memoize";
import {
  countOverlap,
  filterComponents,
  getExtent,
  keepLongComponents,
} from "../raster/components";
import { invertMask, uniteMasks, type Mask } from "../raster/mask";
import { erodeMask } from "../raster/morphology";
import { findDarkStrokes, MIN_TONE, type Drawing } from "./strokes";
import { LONG_WALL_EXTENT, rejectThinWalls, separateWalls, type WallLayers } from "./wallLayers";

/** Shares of the faces' tone. The high one drops the lighter lines of windows, but blur dims all. */
const FACE_THRESHOLD = { sharp: 0.6, blurred: 0.45 };
/** The share of a cavity that may be too broad: junctions, and on a long one also chimneys. */
const MAX_BROAD_SHARE = { short: 0.002, long: 0.2 };
/** Smaller closed shapes are letters. */
const MIN_PIER_EXTENT = 28;

interface HollowWallSize {
  readonly minThickness: number;
  readonly maxCavityWidth: number;
}

/** The lines that are as dark as the faces of the walls. */
export const findFaceLines = memoizeByArgument((drawing: Drawing): Mask => {
  const { sharp, blurred } = FACE_THRESHOLD;
  return findDarkStrokes(drawing, Math.max(blurred, sharp / drawing.blur));
});

/** Fills the narrow cavities that `lines` enclose, which turns hollow and hatched walls solid. */
export function findHollowWalls(
  drawing: Drawing,
  lines: Mask,
  size: HollowWallSize,
): WallLayers | null {
  const tone = drawing.getFaceTone();
  if (tone < MIN_TONE.line) return null;
  const faces = keepLongComponents(lines, MIN_PIER_EXTENT);
  const paper = invertMask(faces);
  const broadPaper = erodeMask(paper, size.maxCavityWidth / 2);
  const cavities = filterComponents(paper, (part) => {
    const maxShare =
      getExtent(part) >= LONG_WALL_EXTENT ? MAX_BROAD_SHARE.long : MAX_BROAD_SHARE.short;
    return countOverlap(part, broadPaper) <= maxShare * part.area;
  });
  const strokes = uniteMasks(faces, cavities);
  return rejectThinWalls(
    separateWalls(drawing, { style: "hollow", tone, strokes }, size.minThickness),
  );
}
