import { getPolygonArea } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import { memoize } from "../memoize";
import { keepLongComponents } from "../raster/components";
import { countPixels, getOverlapShare, intersectMasks, uniteMasks } from "../raster/mask";
import { closeMask, openMask } from "../raster/morphology";
import { findLineWalls, findSolidWalls, isBlack } from "../walls/solidWalls";
import type { Drawing } from "../walls/strokes";
import { MIN_WALL_EXTENT, type WallLayers } from "../walls/wallLayers";
import { traceBuilding, type Building } from "./building";
import { isConfident, isPlausible, scoreBuilding } from "./confidence";
import { traceFilledBuilding, traceHollowBuilding } from "./hollowBuilding";
import { addThinWings, findAttachedLines } from "./thinWings";

/** No shadow or blurred hatching is this dark, although thin walls can be paler than the lettering. */
const MIN_DARK_TONE = 160;
/** Paler strokes are taken unchecked only if they are thick and run along most of the outline. */
const GREY_WALLS = { minThickness: 11, minWallSupport: 0.6 };
/** Thin strokes may be the faces of hollow walls if filling in between them adds much to their area. */
const FACE_PAIRS = { maxThickness: 13, maxDistance: 24, minFilledAreaRatio: 1.25 };
/** With less of its walls inside it, a footprint is one room of a building with mixed walls. */
const MIN_ENCLOSED_WALL_SHARE = 0.65;
/** Solid strokes are the whole of the walls if they match the hollow reading this well. */
const AGREEMENT = { minIou: 0.93, minThicknessShare: 0.7, minWallSupport: 0.55 };
/** Single lines also enclose dimensions and plots, so they don't replace closed hollow walls. */
const PART = { minAreaRatio: 1.5, maxClosedSupport: 0.85 };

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

/** The building that `traceSolid` finds in `layers`, unless a second reading should check it. */
function findClearlySolid(
  layers: WallLayers,
  drawing: Drawing,
  traceSolid: () => Building | null,
): Building | null {
  const isDark = layers.tone >= MIN_DARK_TONE || isBlack(layers, drawing);
  if ((!isDark && layers.thickness < GREY_WALLS.minThickness) || hasPairedStrokes(layers))
    return null;
  const building = traceSolid();
  if (!building || !isPlausible(building) || isFragment(building)) return null;
  if (isDark) return addThinWings(building);
  const isComplete = building.wallSupport >= GREY_WALLS.minWallSupport && isConfident(building);
  // Beside grey walls, a black railing passes as a thin wing.
  return isComplete && addThinWings(building) === building ? building : null;
}

function isConfirmedBy(solid: Building, { footprint }: Building): boolean {
  const union = uniteMasks(solid.footprint, footprint);
  return (
    solid.wallSupport >= AGREEMENT.minWallSupport &&
    getOverlapShare(union, intersectMasks(solid.footprint, footprint)) >= AGREEMENT.minIou
  );
}

function isMuchLarger(rival: Building, { outline }: Building): boolean {
  return getPolygonArea(rival.outline) >= PART.minAreaRatio * getPolygonArea(outline);
}

/** The first plausible one of `rivals` and the drawing's single lines, or else the best of them. */
function findFallback(drawing: Drawing, rivals: readonly (Building | null)[]): Building | null {
  const lineLayers = findLineWalls(drawing);
  const buildings = [...rivals, lineLayers && traceBuilding(lineLayers)].filter(
    (building) => building !== null,
  );
  const maxArea = Math.max(...buildings.map(({ outline }) => getPolygonArea(outline)));
  return (
    buildings.find(isPlausible) ??
    findMinimum(buildings, (building) => -scoreBuilding(building, maxArea)) ??
    null
  );
}

/** The building by the likeliest reading of the drawing's walls, or null when there is none. */
export function findBuilding(drawing: Drawing): Building | null {
  const layers = findSolidWalls(drawing);
  const traceSolid = memoize(() => layers && traceBuilding(layers));
  const solid = layers && findClearlySolid(layers, drawing, traceSolid);
  if (solid) return solid;
  const filled = traceFilledBuilding(drawing);
  const hollow = traceHollowBuilding(drawing, filled);
  if (!hollow || !isPlausible(hollow)) return findFallback(drawing, [traceSolid(), hollow]);
  const minThickness = AGREEMENT.minThicknessShare * hollow.layers.thickness;
  const doubtful = layers && layers.thickness >= minThickness ? traceSolid() : null;
  if (doubtful && isConfirmedBy(doubtful, hollow)) return doubtful;
  if (isConfident(hollow)) return hollow;
  const solidRival = traceSolid();
  if (solidRival && isConfident(solidRival) && isMuchLarger(solidRival, hollow)) return solidRival;
  if (filled && hollow.closedSupport >= PART.maxClosedSupport) return hollow;
  const rival = findFallback(drawing, [solidRival]);
  return rival && isPlausible(rival) && isMuchLarger(rival, hollow) ? rival : hollow;
}
