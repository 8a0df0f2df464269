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
import {
  getClosedSupport,
  getStrayWallShare,
  outlineBuilding,
  traceBuilding,
  type Building,
} from "./building";
import { isConfident } from "./confidence";
import { closeFacades } from "./facades";
import { findPairedFootprint, type KnownAreas } from "./pairedFootprint";
import { findRecesses } from "./recesses";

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
  const { footprint, closedWalls, wallSupport } = building;
  // The open side of a porch or a carport is no flaw in the reading.
  const indoors = findRecesses(building)
    .map(({ mask }) => mask)
    .reduce(subtractMasks, footprint);
  const closedSupport = getClosedSupport(indoors, closedWalls);
  const isSupported =
    (wallSupport + closedSupport) / 2 >= TRUSTED.minSupport &&
    getOverlapShare(pairedWalls, footprint) >= TRUSTED.minWallShare;
  return (isSupported || isConfident({ ...building, closedSupport })) && !hasDimensionRow(building);
}

function findKnownAreas(building: Building, { walls, thickness }: WallLayers): KnownAreas | null {
  if (!isTrusted(building, walls)) return null;
  const { footprint, layers } = building;
  return {
    indoors: subtractMasks(footprint, layers.walls),
    outdoors: invertMask(dilateMask(footprint, thickness)),
  };
}

/** Filling finds hollow walls at every angle, but fails at a break and takes in lettering and steps. */
export function traceFilledBuilding(drawing: Drawing): Building | null {
  const layers = findHollowWalls(drawing, findFaceLines(drawing), CAVITY_SIZE);
  return layers && traceBuilding(layers);
}

/** Traces walls that are drawn by their faces. `filled` guides the border, and paired edges decide it. */
export function traceHollowBuilding(drawing: Drawing, filled: Building | null): Building | null {
  const pairedWalls = findPairedWalls(drawing);
  if (!pairedWalls) return filled;
  const cavities = filled?.layers.walls ?? createMask(drawing.ink);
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
