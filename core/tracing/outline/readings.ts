import { keepLongComponents } from "../raster/components";
import { countPixels } from "../raster/mask";
import { closeMask, openMask } from "../raster/morphology";
import {
  findBrokenHollowWalls,
  findFaceLines,
  findHollowWalls,
  keepBoldLines,
  OUTER_HOLLOW_WALLS,
} from "../walls/hollowWalls";
import { findSolidWalls } from "../walls/solidWalls";
import type { Drawing } from "../walls/strokes";
import { MIN_WALL_EXTENT, type WallLayers } from "../walls/wallLayers";

/** Paler solid strokes may be a grey fill, but also lettering or the faces of a hollow wall. */
const MIN_BLACK_TONE_SHARE = 0.9;
/** Thin solid strokes in close pairs may be the bold faces of a much thicker hollow wall. */
const FACES = { maxThickness: 13, maxDistance: 24, minFilledAreaRatio: 1.25 };
const MIN_HOLLOW_THICKNESS_RATIO = 1.6;
/** With more blur, a bold line is no wider than a light one. */
const MAX_BLUR_FOR_WEIGHTS = 1.3;

export function isBlack({ tone }: WallLayers, { getFaceTone }: Drawing): boolean {
  return tone >= MIN_BLACK_TONE_SHARE * getFaceTone();
}

function resemblesFaces(layers: WallLayers, drawing: Drawing): boolean {
  if (layers.thickness > FACES.maxThickness || isBlack(layers, drawing)) return false;
  const faces = keepLongComponents(openMask(layers.strokes, layers.thickness / 2), MIN_WALL_EXTENT);
  const filledArea = countPixels(closeMask(faces, FACES.maxDistance));
  return filledArea >= FACES.minFilledAreaRatio * countPixels(faces);
}

/** Readings of the drawing's thick walls, likeliest first. Each is computed only when needed. */
export function* proposeWallLayers(drawing: Drawing): Generator<WallLayers | null> {
  const { usual, thick } = OUTER_HOLLOW_WALLS;
  const solid = findSolidWalls(drawing);
  const mayBeFaces = solid && resemblesFaces(solid, drawing);
  if (!mayBeFaces) yield solid;
  const faceLines = findFaceLines(drawing);
  const hollow = findHollowWalls(drawing, faceLines, usual);
  if (mayBeFaces && (hollow?.thickness ?? 0) < MIN_HOLLOW_THICKNESS_RATIO * solid.thickness) {
    yield solid;
  }
  if (drawing.blur < MAX_BLUR_FOR_WEIGHTS) {
    yield findHollowWalls(drawing, keepBoldLines(faceLines, drawing), usual);
  }
  yield hollow;
  yield findHollowWalls(drawing, faceLines, thick);
  yield findBrokenHollowWalls(drawing);
}
