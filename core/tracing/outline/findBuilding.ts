import { getPolygonArea } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import type { Drawing } from "../walls/strokes";
import {
  findBrokenHollowWalls,
  findHollowWalls,
  findLineWalls,
  findSolidWalls,
  OUTER_HOLLOW_WALLS,
  type WallLayers,
} from "../walls/wallLayers";
import { traceBuilding, type Building } from "./building";
import { isConfident, isPlausible, scoreBuilding } from "./confidence";
import { addThinWings } from "./thinWings";

/** Paler solid strokes may be a grey fill, but also lettering or the faces of a hollow wall. */
const MIN_SOLID_TONE_SHARE = 0.9;
const MIN_GREY_WALL_SUPPORT = 0.6;
/** Solid strokes up to this thickness may be the bold faces of a much thicker hollow wall. */
const HOLLOW_WALL = { maxFaceThickness: 13, minThicknessRatio: 1.6 };
/** Each later reading fills in more, which alone raises its score. */
const RANK_PENALTY = 0.12;

function isBlack({ tone }: WallLayers, { getFaceTone }: Drawing): boolean {
  return tone >= MIN_SOLID_TONE_SHARE * getFaceTone();
}

/** Solid walls also pass as hollow ones, with their windows and the furniture filled in. */
function hasSolidWalls(building: Building, drawing: Drawing): boolean {
  const { layers, wallSupport } = building;
  return (
    layers.style === "solid" &&
    isPlausible(building) &&
    (wallSupport >= MIN_GREY_WALL_SUPPORT || isBlack(layers, drawing))
  );
}

/** Readings of the drawing's thick walls, likeliest first. Each is computed only when needed. */
function* proposeWallLayers(drawing: Drawing): Generator<WallLayers | null> {
  const solid = findSolidWalls(drawing);
  const mayBeFaces =
    solid && solid.thickness <= HOLLOW_WALL.maxFaceThickness && !isBlack(solid, drawing);
  if (!mayBeFaces) yield solid;
  const hollow = findHollowWalls(drawing, OUTER_HOLLOW_WALLS.usual);
  if (mayBeFaces && (hollow?.thickness ?? 0) < HOLLOW_WALL.minThicknessRatio * solid.thickness) {
    yield solid;
  }
  yield hollow;
  yield findHollowWalls(drawing, OUTER_HOLLOW_WALLS.thick);
  yield findBrokenHollowWalls(drawing);
}

/** The likeliest reading, unless a later one is clearly better supported. */
function selectBuilding(buildings: readonly Building[]): Building | undefined {
  const maxArea = Math.max(...buildings.map(({ outline }) => getPolygonArea(outline)));
  return findMinimum(
    buildings,
    (building) => RANK_PENALTY * buildings.indexOf(building) - scoreBuilding(building, maxArea),
  );
}

/** The first confident building, or else the best doubtful one, or null when there is none. */
export function findBuilding(drawing: Drawing): Building | null {
  const buildings: Building[] = [];
  for (const layers of proposeWallLayers(drawing)) {
    const building = layers && traceBuilding(layers);
    if (!building) continue;
    if (hasSolidWalls(building, drawing)) return addThinWings(building);
    if (isConfident(building)) return building;
    buildings.push(building);
  }
  if (!buildings.some(isPlausible)) {
    const layers = findLineWalls(drawing);
    const building = layers && traceBuilding(layers);
    if (building) buildings.push(building);
  }
  return selectBuilding(buildings.filter(isPlausible)) ?? selectBuilding(buildings) ?? null;
}
