import { getMean } from "../../math/statistics";
import { memoize } from "../memoize";
import {
  countOverlap,
  filterComponents,
  findComponentAt,
  getExtent,
  getValues,
  keepLongComponents,
  type Component,
} from "../raster/components";
import { intersectMasks, invertMask, thresholdRaster, uniteMasks, type Mask } from "../raster/mask";
import { closeMask, dilateMask, erodeMask, openMask } from "../raster/morphology";
import { estimateWallThickness, estimateWallTone, type Drawing } from "./strokes";

/** Thinner strokes are lines, lettering or partitions. */
const MIN_WALL_THICKNESS = 5;
const MIN_TONE = { solid: 50, line: 30 };
/** Shares of the walls' tone. The solid one is above one half, to leave out mid-grey floors. */
const STROKE_THRESHOLD = { solid: 0.62, line: 0.5, sharpHollow: 0.6, blurredHollow: 0.45 };
/** No letter or symbol is this long. */
export const MIN_WALL_EXTENT = 50;
/** Nor is a word that blur has run together. */
export const LONG_WALL_EXTENT = 120;
/** Blurred words are paler than this share of the walls' tone. */
const MIN_TONE_SHARE = 0.88;
/** A short piece is a pier between windows if most of it is as thick as a main wall. */
const PIER = { minThickShare: 0.7, minAreaPerSquaredThickness: 0.4 };
/** A round column fills 79% of its bounding box. */
const ARROW = { maxFillShare: 0.65, maxAspectRatio: 1.6 };
const MAIN_WALL_THICKNESS_SHARE = 0.45;
/** The share of a cavity that may be too broad: junctions, and on a long one also chimneys. */
const MAX_BROAD_SHARE = { short: 0.002, long: 0.2 };
/** Smaller closed shapes are letters. */
const MIN_HOLLOW_PIER_EXTENT = 28;
/** The thick size also fills cupboards and baths. */
export const OUTER_HOLLOW_WALLS: Record<"usual" | "thick", HollowWallSize> = {
  usual: { minThickness: MIN_WALL_THICKNESS, maxCavityWidth: 18 },
  thick: { minThickness: MIN_WALL_THICKNESS, maxCavityWidth: 38 },
};
const MAX_OPEN_CAVITY_WIDTH = 22;

/** One reading of which strokes in a drawing are its walls. */
export interface WallLayers {
  /** Filled bands, pairs of lines with nothing or hatching between them, or single lines. */
  readonly style: "solid" | "hollow" | "line";
  readonly tone: number;
  /** The thickness of the outer walls. */
  readonly thickness: number;
  readonly walls: Mask;
  /** The part of `walls` whose thickness is near `thickness`. */
  readonly mainWalls: Mask;
  /** Everything drawn as dark as the walls, of any thickness. */
  readonly strokes: Mask;
  /** `strokes` and all thin lines, however faint. */
  readonly lines: Mask;
  /** Where lines lie closer together than a wall is thick, as they do in glazing and hatching. */
  readonly getLineBands: () => Mask;
}

interface HollowWallSize {
  readonly minThickness: number;
  readonly maxCavityWidth: number;
}

/** The marker at an entrance stands free. Unlike a column it tapers, and unlike a corner it is full. */
function isArrow(part: Component, thickness: number, getLongLines: () => Mask): boolean {
  const [width, height] = [part.right - part.left, part.bottom - part.top];
  const centre = { x: part.left + width / 2, y: part.top + height / 2 };
  const wallCornerArea = thickness * (width + height - thickness);
  return (
    getExtent(part) <= ARROW.maxAspectRatio * Math.min(width, height) &&
    part.area > wallCornerArea &&
    findComponentAt([part], centre) !== undefined &&
    part.area <= ARROW.maxFillShare * width * height &&
    countOverlap(part, getLongLines()) === 0
  );
}

function separateWalls(
  drawing: Drawing,
  { style, tone, strokes }: Pick<WallLayers, "style" | "tone" | "strokes">,
  minThickness: number,
): WallLayers {
  const thickness = estimateWallThickness(strokes);
  const thick = openMask(strokes, Math.max(minThickness, MAIN_WALL_THICKNESS_SHARE * thickness));
  const minPierArea = PIER.minAreaPerSquaredThickness * thickness ** 2;
  const lines = uniteMasks(drawing.thinLines, strokes);
  const getLongLines = memoize(() => keepLongComponents(lines, LONG_WALL_EXTENT));
  const walls = filterComponents(openMask(strokes, minThickness), (part) => {
    if (getExtent(part) >= LONG_WALL_EXTENT) return true;
    if (style === "solid" && getMean(getValues(part, drawing.ink)) < MIN_TONE_SHARE * tone)
      return false;
    if (isArrow(part, thickness, getLongLines)) return false;
    if (getExtent(part) >= MIN_WALL_EXTENT) return true;
    return (
      thickness > MIN_WALL_THICKNESS &&
      countOverlap(part, thick) >= Math.max(PIER.minThickShare * part.area, minPierArea)
    );
  });
  const mainWalls = intersectMasks(thick, walls);
  const getLineBands = memoize(() => openMask(closeMask(lines, thickness), MIN_WALL_THICKNESS + 1));
  return { style, tone, thickness, walls, mainWalls, strokes, lines, getLineBands };
}

function rejectThinWalls(layers: WallLayers): WallLayers | null {
  return layers.thickness > MIN_WALL_THICKNESS ? layers : null;
}

export function findSolidWalls(
  drawing: Drawing,
  minThickness = MIN_WALL_THICKNESS,
): WallLayers | null {
  const tone = estimateWallTone(drawing.ink, MIN_WALL_THICKNESS);
  if (tone < MIN_TONE.solid) return null;
  const strokes = thresholdRaster(drawing.ink, STROKE_THRESHOLD.solid * tone);
  return rejectThinWalls(separateWalls(drawing, { style: "solid", tone, strokes }, minThickness));
}

/** Fills the narrow cavities that lines enclose, which turns hollow and hatched walls solid. */
export function findHollowWalls(drawing: Drawing, size: HollowWallSize): WallLayers | null {
  const tone = drawing.getFaceTone();
  if (tone < MIN_TONE.line) return null;
  // A high threshold drops the lighter lines of windows, but blur dims the walls' lines too.
  const share = Math.max(
    STROKE_THRESHOLD.blurredHollow,
    STROKE_THRESHOLD.sharpHollow / drawing.blur,
  );
  const faces = keepLongComponents(
    thresholdRaster(drawing.ink, share * tone),
    MIN_HOLLOW_PIER_EXTENT,
  );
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

/** Fills every narrow space between long lines, so a break in a face does not empty its wall. */
export function findBrokenHollowWalls(drawing: Drawing): WallLayers | null {
  const tone = drawing.getFaceTone();
  if (tone < MIN_TONE.line) return null;
  const faces = keepLongComponents(
    thresholdRaster(drawing.ink, STROKE_THRESHOLD.blurredHollow * tone),
    LONG_WALL_EXTENT,
  );
  const strokes = closeMask(faces, MAX_OPEN_CAVITY_WIDTH);
  return rejectThinWalls(
    separateWalls(drawing, { style: "hollow", tone, strokes }, MIN_WALL_THICKNESS),
  );
}

export function findLineWalls(drawing: Drawing): WallLayers | null {
  const tone = estimateWallTone(drawing.ink, 1);
  if (tone < MIN_TONE.line) return null;
  // Thickening joins the pixels of a slanted hairline, and gives its ends a measurable width.
  const strokes = dilateMask(thresholdRaster(drawing.ink, STROKE_THRESHOLD.line * tone), 1);
  return separateWalls(drawing, { style: "line", tone, strokes }, 1);
}

/** `layers` with only the walls inside `region`. */
export function cropLayers(layers: WallLayers, region: Mask): WallLayers {
  return {
    ...layers,
    walls: intersectMasks(layers.walls, region),
    mainWalls: intersectMasks(layers.mainWalls, region),
  };
}
