import { blurRaster } from "../raster/blur";
import {
  countOverlap,
  filterComponents,
  getExtent,
  keepLongComponents,
} from "../raster/components";
import { intersectMasks, invertMask, thresholdRaster, uniteMasks, type Mask } from "../raster/mask";
import { closeMask, dilateMask, erodeMask } from "../raster/morphology";
import {
  estimateWallTone,
  findDarkStrokes,
  MIN_TONE,
  MIN_WALL_THICKNESS,
  type Drawing,
} from "./strokes";
import { LONG_WALL_EXTENT, rejectThinWalls, separateWalls, type WallLayers } from "./wallLayers";

/** Shares of the faces' tone. The high one drops the lighter lines of windows, but blur dims all. */
const FACE_THRESHOLD = { sharp: 0.6, blurred: 0.45 };
/** Paving, dimensions and eaves are drawn with less than this share of the ink of a wall's face. */
const MIN_BOLD_WEIGHT_SHARE = 0.7;
/** The share of a cavity that may be too broad: junctions, and on a long one also chimneys. */
const MAX_BROAD_SHARE = { short: 0.002, long: 0.2 };
/** Smaller closed shapes are letters. */
const MIN_PIER_EXTENT = 28;
/** The thick size also fills cupboards and baths. */
export const OUTER_HOLLOW_WALLS: Record<"usual" | "thick", HollowWallSize> = {
  usual: { minThickness: MIN_WALL_THICKNESS, maxCavityWidth: 18 },
  thick: { minThickness: MIN_WALL_THICKNESS, maxCavityWidth: 38 },
};
const MAX_OPEN_CAVITY_WIDTH = 22;

interface HollowWallSize {
  readonly minThickness: number;
  readonly maxCavityWidth: number;
}

/** The lines that are as dark as the faces of the walls. */
export function findFaceLines(drawing: Drawing): Mask {
  const { sharp, blurred } = FACE_THRESHOLD;
  return findDarkStrokes(drawing, Math.max(blurred, sharp / drawing.blur));
}

/** The part of `lines` that is as wide as the faces, too. Blurring turns a line's width into tone. */
export function keepBoldLines(lines: Mask, { ink }: Drawing): Mask {
  const weights = blurRaster(ink, dilateMask(lines, 1));
  const faceWeight = Math.max(1, estimateWallTone(weights, 2));
  return intersectMasks(lines, thresholdRaster(weights, MIN_BOLD_WEIGHT_SHARE * faceWeight));
}

function toLayers(drawing: Drawing, strokes: Mask, minThickness: number): WallLayers | null {
  const tone = drawing.getFaceTone();
  if (tone < MIN_TONE.line) return null;
  return rejectThinWalls(separateWalls(drawing, { style: "hollow", tone, strokes }, minThickness));
}

/** Fills the narrow cavities that `lines` enclose, which turns hollow and hatched walls solid. */
export function findHollowWalls(
  drawing: Drawing,
  lines: Mask,
  size: HollowWallSize,
): WallLayers | null {
  const faces = keepLongComponents(lines, MIN_PIER_EXTENT);
  const paper = invertMask(faces);
  const broadPaper = erodeMask(paper, size.maxCavityWidth / 2);
  const cavities = filterComponents(paper, (part) => {
    const maxShare =
      getExtent(part) >= LONG_WALL_EXTENT ? MAX_BROAD_SHARE.long : MAX_BROAD_SHARE.short;
    return countOverlap(part, broadPaper) <= maxShare * part.area;
  });
  return toLayers(drawing, uniteMasks(faces, cavities), size.minThickness);
}

/** Fills every narrow space between long lines, so a break in a face does not empty its wall. */
export function findBrokenHollowWalls(drawing: Drawing): WallLayers | null {
  const faces = keepLongComponents(
    findDarkStrokes(drawing, FACE_THRESHOLD.blurred),
    LONG_WALL_EXTENT,
  );
  return toLayers(drawing, closeMask(faces, MAX_OPEN_CAVITY_WIDTH), MIN_WALL_THICKNESS);
}
