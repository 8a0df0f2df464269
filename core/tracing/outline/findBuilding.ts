import { getPolygonArea } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import { getOverlapShare, intersectMasks } from "../raster/mask";
import { findLineWalls } from "../walls/solidWalls";
import type { Drawing } from "../walls/strokes";
import { traceBuilding, type Building } from "./building";
import { isConfident, isPlausible, scoreBuilding } from "./confidence";
import { isBlack, proposeReadings } from "./readings";
import { addThinWings, findAttachedLines } from "./thinWings";

const MIN_GREY_WALL_SUPPORT = 0.6;
const MIN_TENTATIVE_SUPPORT = 0.9;
/** Each later reading fills in more, which alone raises its score. */
const RANK_PENALTY = 0.12;
/** With more of its walls outside it, a footprint is one room of a building with mixed walls. */
const MAX_OMITTED_WALL_SHARE = 0.35;

function isFragment(building: Building): boolean {
  if (building.strayWallShare <= MAX_OMITTED_WALL_SHARE) return false;
  // Other storeys on the sheet are stray too, but no line joins them to this one.
  const ownWalls = intersectMasks(building.layers.walls, findAttachedLines(building));
  return getOverlapShare(ownWalls, building.footprint) < 1 - MAX_OMITTED_WALL_SHARE;
}

/** Solid walls also pass as hollow ones, with their windows and the furniture filled in. */
function hasSolidWalls(building: Building, drawing: Drawing): boolean {
  const { layers, wallSupport } = building;
  return (
    layers.style === "solid" &&
    isPlausible(building) &&
    (wallSupport >= MIN_GREY_WALL_SUPPORT || isBlack(layers, drawing)) &&
    !isFragment(building)
  );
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
  for (const { layers, isTentative } of proposeReadings(drawing)) {
    const building = layers && traceBuilding(layers);
    if (!building || (isTentative && building.closedSupport < MIN_TENTATIVE_SUPPORT)) continue;
    if (hasSolidWalls(building, drawing)) return addThinWings(building);
    if (isConfident(building)) return building;
    if (!isTentative) buildings.push(building);
  }
  if (!buildings.some(isPlausible)) {
    const layers = findLineWalls(drawing);
    const building = layers && traceBuilding(layers);
    if (building) buildings.push(building);
  }
  return selectBuilding(buildings.filter(isPlausible)) ?? selectBuilding(buildings) ?? null;
}
