import { getQuantile } from "../../math/statistics";
import { getValues } from "../raster/components";
import { getRuns, thresholdRaster } from "../raster/mask";
import { dilateMask, erodeMask } from "../raster/morphology";
import type { Raster } from "../raster/raster";
import { estimateWallTone, MIN_TONE, MIN_WALL_THICKNESS, type Drawing } from "./strokes";
import { rejectThinWalls, separateWalls, type WallLayers } from "./wallLayers";

/** Shares of the walls' tone. The solid one is above one half, to leave out mid-grey floors. */
const STROKE_THRESHOLD = { solid: 0.62, line: 0.5 };
/** The tone of thin walls comes from their blurred edges, so it is raised towards their middle's. */
const CORE_TONE = { quantile: 0.25, minShare: 0.7 };
/** Paler solid strokes may be a grey fill, but also a shadow, lettering or one layer of a wall. */
const MIN_BLACK_TONE_SHARE = 0.9;

export function isBlack({ tone }: WallLayers, { getFaceTone }: Drawing): boolean {
  return tone >= MIN_BLACK_TONE_SHARE * getFaceTone();
}

function correctTone(tone: number, ink: Raster): number {
  if (tone >= CORE_TONE.minShare * 255) return tone;
  const cores = erodeMask(thresholdRaster(ink, tone), (MIN_WALL_THICKNESS - 1) / 2);
  const coreTone = getQuantile(getValues({ runs: getRuns(cores) }, ink), CORE_TONE.quantile);
  return Math.max(tone, CORE_TONE.minShare * coreTone);
}

export function findSolidWalls(
  drawing: Drawing,
  minThickness = MIN_WALL_THICKNESS,
): WallLayers | null {
  const roughTone = estimateWallTone(drawing.ink, MIN_WALL_THICKNESS);
  if (roughTone < MIN_TONE.solid) return null;
  const tone = correctTone(roughTone, drawing.ink);
  const strokes = thresholdRaster(drawing.ink, STROKE_THRESHOLD.solid * tone);
  return rejectThinWalls(separateWalls(drawing, { style: "solid", tone, strokes }, minThickness));
}

export function findLineWalls(drawing: Drawing): WallLayers | null {
  const tone = estimateWallTone(drawing.ink, 1);
  if (tone < MIN_TONE.line) return null;
  // Thickening joins the pixels of a slanted hairline, and gives its ends a measurable width.
  const strokes = dilateMask(thresholdRaster(drawing.ink, STROKE_THRESHOLD.line * tone), 1);
  return separateWalls(drawing, { style: "line", tone, strokes }, 1);
}
