import { getMean } from "../../math/statistics";
import { memoize } from "../memoize";
import {
  countOverlap,
  filterComponents,
  findComponentAt,
  getBreadth,
  getExtent,
  getFillShare,
  getValues,
  keepLongComponents,
  type Component,
} from "../raster/components";
import { intersectMasks, uniteMasks, type Mask } from "../raster/mask";
import { closeMask, openMask } from "../raster/morphology";
import { estimateWallThickness, MIN_WALL_THICKNESS, type Drawing } from "./strokes";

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

/** The marker at an entrance stands free. Unlike a column it tapers, and unlike a corner it is full. */
function isArrow(part: Component, thickness: number, getLongLines: () => Mask): boolean {
  const [width, height] = [part.right - part.left, part.bottom - part.top];
  const centre = { x: part.left + width / 2, y: part.top + height / 2 };
  const wallCornerArea = thickness * (width + height - thickness);
  return (
    getExtent(part) <= ARROW.maxAspectRatio * getBreadth(part) &&
    part.area > wallCornerArea &&
    findComponentAt([part], centre) !== undefined &&
    getFillShare(part) <= ARROW.maxFillShare &&
    countOverlap(part, getLongLines()) === 0
  );
}

function findLineBands(lines: Mask, thickness: number): Mask {
  return openMask(closeMask(lines, thickness), MIN_WALL_THICKNESS + 1);
}

export function separateWalls(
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
  const getLineBands = memoize(() => findLineBands(lines, thickness));
  return { style, tone, thickness, walls, mainWalls, strokes, lines, getLineBands };
}

/** The layers of hollow walls that are already filled in and free of lettering. */
export function createLayers(drawing: Drawing, walls: Mask, thickness: number): WallLayers {
  const lines = uniteMasks(drawing.thinLines, walls);
  return {
    style: "hollow",
    tone: drawing.getFaceTone(),
    thickness,
    walls,
    mainWalls: openMask(walls, MAIN_WALL_THICKNESS_SHARE * thickness),
    strokes: walls,
    lines,
    getLineBands: memoize(() => findLineBands(lines, thickness)),
  };
}

export function rejectThinWalls(layers: WallLayers): WallLayers | null {
  return layers.thickness > MIN_WALL_THICKNESS ? layers : null;
}

/** `layers` with only the walls inside `region`. */
export function cropLayers(layers: WallLayers, region: Mask): WallLayers {
  return {
    ...layers,
    walls: intersectMasks(layers.walls, region),
    mainWalls: intersectMasks(layers.mainWalls, region),
  };
}
