import { getPolygonArea } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import { countPixels } from "../raster/mask";
import { findLineWalls } from "../walls/solidWalls";
import type { Drawing } from "../walls/strokes";
import type { WallLayers } from "../walls/wallLayers";
import { traceBuilding, type Building } from "./building";
import { isConfident, isPlausible, scoreBuilding } from "./confidence";
import { refineBuilding, type Home } from "./home";
import { isBlack, proposeWallLayers } from "./readings";
import { addThinWings } from "./thinWings";

const MIN_GREY_WALL_SUPPORT = 0.6;
/** Each later reading fills in more, which alone raises its score. */
const RANK_PENALTY = 0.12;
/** Readings whose walls differ less in area give the same outline. */
const MIN_AREA_CHANGE = 0.005;

function isSameReading(a: WallLayers, b: WallLayers): boolean {
  return Math.abs(countPixels(a.walls) / countPixels(b.walls) - 1) < MIN_AREA_CHANGE;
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

/** The likeliest reading, unless a later one is clearly better supported. */
function selectHome(homes: readonly Home[]): Home | undefined {
  const maxArea = Math.max(...homes.map(({ outline }) => getPolygonArea(outline)));
  return findMinimum(
    homes,
    (home) => RANK_PENALTY * homes.indexOf(home) - scoreBuilding(home, maxArea),
  );
}

/** The first confident building, or else the best doubtful one, or null when there is none. */
export function findBuilding(drawing: Drawing): Home | null {
  const homes: Home[] = [];
  for (const layers of proposeWallLayers(drawing)) {
    if (!layers) continue;
    const sameHome = homes.find((home) => isSameReading(layers, home.layers));
    if (sameHome) {
      // It still takes a rank.
      homes.push(sameHome);
      continue;
    }
    const building = traceBuilding(layers);
    if (!building) continue;
    if (hasSolidWalls(building, drawing))
      return refineBuilding(addThinWings(building), drawing.ink);
    const home = refineBuilding(building, drawing.ink);
    if (isConfident(home)) return home;
    homes.push(home);
  }
  if (!homes.some(isPlausible)) {
    const layers = findLineWalls(drawing);
    const building = layers && traceBuilding(layers);
    if (building) homes.push(refineBuilding(building, drawing.ink));
  }
  return selectHome(homes.filter(isPlausible)) ?? selectHome(homes) ?? null;
}
