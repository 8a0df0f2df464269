import {
  countOverlap,
  getExtent,
  filterComponents,
  findComponents,
  getBreadth,
} from "../raster/components";
import {
  createMask,
  getOverlapShare,
  intersectMasks,
  invertMask,
  subtractMasks,
  uniteMasks,
  type Mask,
} from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import { closeOpenings } from "../walls/closeOpenings";
import { findFaceLines, findHollowWalls } from "../walls/hollowWalls";
import { createPairedLayers } from "../walls/pairedLayers";
import { findPairedWalls } from "../walls/pairedWalls";
import { MIN_WALL_THICKNESS, type Drawing } from "../walls/strokes";
import { createLayers, MIN_WALL_EXTENT, type WallLayers } from "../walls/wallLayers";
import { getStrayWallShare, outlineBuilding, traceBuilding, type Building } from "./building";
import { isConfident } from "./confidence";
import { closeFacades } from "./facades";
import { findPairedFootprint, type KnownAreas } from "./pairedFootprint";

/** Wider cavities are as often cupboards and baths. */
const CAVITY_SIZE = { minThickness: MIN_WALL_THICKNESS, maxCavityWidth: 18 };
/** Filled cavities are trusted if their outline keeps to them, and holds most paired walls. */
const TRUSTED = { minSupport: 0.75, minWallShare: 0.9 };
/** No wall runs this far without a corner or a partition. */
const MIN_DIMENSION_ROW_LENGTH = 400;

function hasDimensionRow({ layers, footprint }: Building): boolean {
  return findComponents(layers.walls).some(
    (wall) =>
      getExtent(wall) >= MIN_DIMENSION_ROW_LENGTH &&
      getBreadth(wall) < MIN_WALL_EXTENT &&
      countOverlap(wall, footprint) > 0,
  );
}

function isTrusted(building: Building, pairedWalls: Mask): boolean {
  const { footprint, wallSupport, closedSupport } = building;
  const isSupported =
    (wallSupport + closedSupport) / 2 >= TRUSTED.minSupport &&
    getOverlapShare(pairedWalls, footprint) >= TRUSTED.minWallShare;
  return (isSupported || isConfident(building)) && !hasDimensionRow(building);
}

function findKnownAreas(building: Building, { walls, thickness }: WallLayers): KnownAreas | null {
  if (!isTrusted(building, walls)) return null;
  const { footprint, layers } = building;
  return {
    indoors: subtractMasks(footprint, layers.walls),
    outdoors: invertMask(dilateMask(footprint, thickness)),
  };
}

/**
 * Traces walls that are drawn by their faces. Filling the cavities between lines finds them at every
 * angle, but fails at a break and takes in lettering and steps, so paired edges decide the border.
 */
export function traceHollowBuilding(drawing: Drawing): Building | null {
  const filledLayers = findHollowWalls(drawing, findFaceLines(drawing), CAVITY_SIZE);
  const filled = filledLayers && traceBuilding(filledLayers);
  const pairedWalls = findPairedWalls(drawing);
  if (!pairedWalls) return filled;
  const cavities = filledLayers?.walls ?? createMask(drawing.ink);
  const paired = createPairedLayers(drawing, pairedWalls, cavities);
  const footprint = findPairedFootprint(paired, filled && findKnownAreas(filled, paired.layers));
  const walls = uniteMasks(
    filterComponents(paired.layers.walls, (wall) => countOverlap(wall, footprint) > 0),
    intersectMasks(cavities, dilateMask(footprint, 1)),
  );
  const layers = createLayers(drawing, walls, pairedWalls.thickness);
  const { mask, doorWidth, bridges } = closeOpenings(layers, layers.lines);
  const closedWalls = closeFacades({ ...layers, walls: mask }, layers.lines, doorWidth);
  const strayWallShare = getStrayWallShare(layers, footprint);
  return (
    outlineBuilding({ layers, closedWalls, bridges, doorWidth, footprint, strayWallShare }) ??
    filled
  );
}
