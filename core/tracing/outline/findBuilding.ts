import { getPolygonArea } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import { keepLongComponents } from "../raster/components";
import { countPixels, getOverlapShare, intersectMasks, uniteMasks } from "../raster/mask";
import { closeMask, openMask } from "../raster/morphology";
import { findLineWalls, findSolidWalls, isBlack } from "../walls/solidWalls";
import type { Drawing } from "../walls/strokes";
import { MIN_WALL_EXTENT, type WallLayers } from "../walls/wallLayers";
import { traceBuilding, type Building } from "./building";
import { isPlausible, scoreBuilding } from "./confidence";
import { traceHollowBuilding } from "./hollowBuilding";
import { addThinWings, findAttachedLines } from "./thinWings";

/** No shadow or blurred hatching is this dark, although thin walls can be paler than the lettering. */
const MIN_DARK_TONE = 160;
/** Thin strokes may be the faces of hollow walls if filling in between them adds much to their area. */
const FACE_PAIRS = { maxThickness: 13, maxDistance: 24, minFilledAreaRatio: 1.25 };
/** With less of its walls inside it, a footprint is one room of a building with mixed walls. */
const MIN_ENCLOSED_WALL_SHARE = 0.65;
/** Solid strokes are the whole of the walls if they match the hollow reading this well. */
const AGREEMENT = { minIou: 0.93, minThicknessShare: 0.7, minWallSupport: 0.55 };

function hasPairedStrokes({ strokes, thickness }: WallLayers): boolean {
  if (thickness > FACE_PAIRS.maxThickness) return false;
  const faces = keepLongComponents(openMask(strokes, thickness / 2), MIN_WALL_EXTENT);
  const filledArea = countPixels(closeMask(faces, FACE_PAIRS.maxDistance));
  return filledArea >= FACE_PAIRS.minFilledAreaRatio * countPixels(faces);
}

function isFragment(building: Building): boolean {
  const { layers, footprint } = building;
  if (getOverlapShare(layers.walls, footprint) >= MIN_ENCLOSED_WALL_SHARE) return false;
  // Other storeys on the sheet lie outside too, but no line joins them to this one.
  const ownWalls = intersectMasks(layers.walls, findAttachedLines(building));
  return getOverlapShare(ownWalls, footprint) < MIN_ENCLOSED_WALL_SHARE;
}

function isClearlySolid(building: Building, drawing: Drawing): boolean {
  return (
    isPlausible(building) &&
    (building.layers.tone >= MIN_DARK_TONE || isBlack(building.layers, drawing)) &&
    !hasPairedStrokes(building.layers) &&
    !isFragment(building)
  );
}

function isConfirmedBy(solid: Building, { footprint, layers }: Building): boolean {
  const union = uniteMasks(solid.footprint, footprint);
  return (
    solid.wallSupport >= AGREEMENT.minWallSupport &&
    solid.layers.thickness >= AGREEMENT.minThicknessShare * layers.thickness &&
    getOverlapShare(union, intersectMasks(solid.footprint, footprint)) >= AGREEMENT.minIou
  );
}

function selectBuilding(buildings: readonly Building[]): Building | undefined {
  const maxArea = Math.max(...buildings.map(({ outline }) => getPolygonArea(outline)));
  return findMinimum(buildings, (building) => -scoreBuilding(building, maxArea));
}

function traceLayers(layers: WallLayers | null): Building | null {
  return layers && traceBuilding(layers);
}

/** The building by the likeliest reading of the drawing's walls, or null when there is none. */
export function findBuilding(drawing: Drawing): Building | null {
  const solid = traceLayers(findSolidWalls(drawing));
  if (solid && isClearlySolid(solid, drawing)) return addThinWings(solid);
  const hollow = traceHollowBuilding(drawing);
  if (hollow && isPlausible(hollow)) {
    return solid && isConfirmedBy(solid, hollow) ? solid : hollow;
  }
  if (solid && isPlausible(solid)) return addThinWings(solid);
  const buildings = [solid, hollow, traceLayers(findLineWalls(drawing))].filter(
    (building) => building !== null,
  );
  return buildings.find(isPlausible) ?? selectBuilding(buildings) ?? null;
}
