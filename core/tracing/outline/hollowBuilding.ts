import { countOverlap, filterComponents } from "../raster/components";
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
import { createLayers } from "../walls/wallLayers";
import { getStrayWallShare, outlineBuilding, traceBuilding, type Building } from "./building";
import { isConfident } from "./confidence";
import { closeFacades } from "./facades";
import { findPairedFootprint, type KnownAreas } from "./pairedFootprint";

/** Wider cavities are as often cupboards and baths. */
const CAVITY_SIZE = { minThickness: MIN_WALL_THICKNESS, maxCavityWidth: 18 };
/** Filled cavities are trusted if they nearly close around this share of the paired walls. */
const TRUSTED = { minClosedSupport: 0.9, minWallShare: 0.9 };

function findKnownAreas(building: Building, pairedWalls: Mask): KnownAreas | null {
  const { footprint, layers, closedSupport } = building;
  const isTrusted =
    closedSupport >= TRUSTED.minClosedSupport &&
    getOverlapShare(pairedWalls, footprint) >= TRUSTED.minWallShare;
  if (!isTrusted && !isConfident(building)) return null;
  return { indoors: subtractMasks(footprint, layers.walls), outdoors: invertMask(footprint) };
}

/**
 * Traces walls that are drawn by their faces. Filling the cavities between lines finds them at every
 * angle, but fails at a break and takes in lettering and steps, so paired edges decide the border.
 */
export function traceHollowBuilding(drawing: Drawing): Building | null {
  const filledLayers = findHollowWalls(drawing, findFaceLines(drawing), CAVITY_SIZE);
  const filled = filledLayers && traceBuilding(filledLayers);
  const pairedWalls = findPairedWalls(drawing.ink);
  if (!pairedWalls) return filled;
  const cavities = filledLayers?.walls ?? createMask(drawing.ink);
  const paired = createPairedLayers(drawing, pairedWalls, cavities);
  const footprint = findPairedFootprint(
    paired,
    filled && findKnownAreas(filled, paired.layers.walls),
  );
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
