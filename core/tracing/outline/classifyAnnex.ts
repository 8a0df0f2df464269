import {
  countOverlap,
  drawComponents,
  filterComponents,
  findComponents,
  type Component,
} from "../raster/components";
import {
  getOverlapShare,
  intersectMasks,
  subtractMasks,
  thresholdRaster,
  type Mask,
} from "../raster/mask";
import { dilateMask, getBorder, openMask } from "../raster/morphology";
import type { Raster } from "../raster/raster";
import type { Building } from "./building";

/** In door widths. A deeper area is a terrace, a carport or a garden. */
const MAX_BALCONY_DEPTH = 3;
/** So is an area with a post, which holds up a roof. */
const POST = { minSize: 7, sizePerThickness: 0.3, minToneShare: 0.85, minWallDistance: 20 };
/** The extension lines of a dimension run past it, and it is no band of lines as a railing can be. */
const DIMENSION = { overshoot: 4, minOvershootCount: 2, maxBandShare: 0.5 };
/** A glass wall is a band of lines around a floor that, unlike paving, is mostly blank. */
const GLASS_WALL = { minBandShare: 0.9, maxFloorShare: 0.35 };
/** Beyond an outer wall, such a band is the edging of a terrace. */
const OUTER_WALL = { minThicknessShare: 0.7, minFacadeShare: 0.5 };

export type AnnexKind = "balcony" | "glazedRoom";

function hasPost(area: Component, { layers, footprint }: Building, ink: Raster): boolean {
  const size = Math.max(POST.minSize, POST.sizePerThickness * layers.thickness);
  const blocks = openMask(thresholdRaster(ink, POST.minToneShare * layers.tone), size);
  const surroundings = dilateMask(footprint, POST.minWallDistance);
  // A block that reaches the building is a wall beside the balcony.
  const posts = filterComponents(blocks, (block) => countOverlap(block, surroundings) === 0);
  return countOverlap(area, posts) > 0;
}

function isBehindOuterWall(floor: Mask, { layers, footprint, closedWalls }: Building): boolean {
  const facade = intersectMasks(getBorder(footprint), dilateMask(floor, 1));
  const outerWalls = openMask(closedWalls, OUTER_WALL.minThicknessShare * layers.thickness);
  return getOverlapShare(facade, dilateMask(outerWalls, 2)) >= OUTER_WALL.minFacadeShare;
}

/** What an area that lines enclose against the building is, or null if it is no part of the home. */
export function classifyAnnex(area: Component, building: Building, ink: Raster): AnnexKind | null {
  const { layers, footprint, doorWidth } = building;
  const floor = drawComponents([area], footprint);
  const getOuterBorder = (distance: number): Mask =>
    subtractMasks(getBorder(dilateMask(floor, distance)), dilateMask(footprint, 2 * distance + 1));
  const bands = layers.getLineBands();
  const bandShare = getOverlapShare(getOuterBorder(0), dilateMask(bands, 1));
  const overshoots = findComponents(
    intersectMasks(getOuterBorder(DIMENSION.overshoot), layers.lines),
  );
  if (bandShare <= DIMENSION.maxBandShare && overshoots.length >= DIMENSION.minOvershootCount) {
    return null;
  }
  const isShallow =
    getOverlapShare(floor, dilateMask(footprint, MAX_BALCONY_DEPTH * doorWidth)) === 1;
  if (isShallow && !hasPost(area, building, ink)) return "balcony";
  const hasGlassWalls =
    bandShare >= GLASS_WALL.minBandShare &&
    getOverlapShare(floor, bands) <= GLASS_WALL.maxFloorShare;
  return hasGlassWalls && !isBehindOuterWall(floor, building) ? "glazedRoom" : null;
}
