import { keepLongComponents } from "../raster/components";
import { countPixels } from "../raster/mask";
import { closeMask, openMask } from "../raster/morphology";
import {
  findBrokenHollowWalls,
  findFaceLines,
  findHollowWalls,
  OUTER_HOLLOW_WALLS,
} from "../walls/hollowWalls";
import { findSolidWalls } from "../walls/solidWalls";
import type { Drawing } from "../walls/strokes";
import { MIN_WALL_EXTENT, type WallLayers } from "../walls/wallLayers";

/** Paler solid strokes may be a grey fill, but also lettering or the faces of a hollow wall. */
const MIN_BLACK_TONE_SHARE = 0.9;
/** Solid strokes up to this thickness may be the bold faces of a much thicker hollow wall. */
const HOLLOW_WALL = { maxFaceThickness: 13, minThicknessRatio: 1.6 };
/** Filling in between faces that are this close adds at least this much to their area. */
const FACE_PAIRS = { maxDistance: 24, minFilledAreaRatio: 1.25 };

interface Reading {
  readonly layers: WallLayers | null;
  /** True when the reading is to be used only if its walls close all round. */
  readonly isTentative?: boolean;
}

export function isBlack({ tone }: WallLayers, { getFaceTone }: Drawing): boolean {
  return tone >= MIN_BLACK_TONE_SHARE * getFaceTone();
}

function hasPairedStrokes({ strokes, thickness }: WallLayers): boolean {
  const faces = keepLongComponents(openMask(strokes, thickness / 2), MIN_WALL_EXTENT);
  const filledArea = countPixels(closeMask(faces, FACE_PAIRS.maxDistance));
  return filledArea >= FACE_PAIRS.minFilledAreaRatio * countPixels(faces);
}

/** Readings of the drawing's thick walls, likeliest first. Each is computed only when needed. */
export function* proposeReadings(drawing: Drawing): Generator<Reading> {
  const solid = findSolidWalls(drawing);
  const isThin = solid && solid.thickness <= HOLLOW_WALL.maxFaceThickness;
  const isPaired = isThin && hasPairedStrokes(solid);
  const mayBeFaces = isThin && (isPaired || !isBlack(solid, drawing));
  if (!mayBeFaces) yield { layers: solid };
  const faceLines = findFaceLines(drawing);
  const hollow = findHollowWalls(drawing, faceLines, OUTER_HOLLOW_WALLS.usual);
  if (mayBeFaces) {
    // Eaves make thin solid walls pass as thick hollow ones too.
    const isTentative = (hollow?.thickness ?? 0) >= HOLLOW_WALL.minThicknessRatio * solid.thickness;
    if (!isTentative || !isPaired) yield { layers: solid, isTentative };
  }
  yield { layers: hollow };
  yield { layers: findHollowWalls(drawing, faceLines, OUTER_HOLLOW_WALLS.thick) };
  yield { layers: findBrokenHollowWalls(drawing) };
}
