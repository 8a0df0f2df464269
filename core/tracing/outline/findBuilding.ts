import { getPolygonArea } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import { findLineWalls } from "../walls/solidWalls";
import type { Drawing } from "../walls/strokes";
import { traceBuilding, type Building } from "./building";
import { isConfident, isPlausible, scoreBuilding } from "./confidence";
import { isBlack, proposeReadings } from "./readings";
import { addThinWings } from "./thinWings";

const MIN_GREY_WALL_SUPPORT = 0.6;
/** Each later reading fills in more, which alone raises its score. */
const RANK_PENALTY = 0.12;

/** Solid walls also pass as hollow ones, with their windows and the furniture filled in. */
function hasSolidWalls(building: Building, drawing: Drawing): boolean {
  const { layers, wallSupport } = building;
  return (
    layers.style === "solid" &&
    isPlausible(building) &&
    (wallSupport >= MIN_GREY_WALL_SUPPORT || isBlack(layers, drawing))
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
    if (!building || (isTentative && !isConfident(building))) continue;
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
