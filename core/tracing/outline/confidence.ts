import { getPolygonArea } from "../../geometry/polygon";
import { PLAN_SIZE } from "../picture/frame";
import { countPixels } from "../raster/mask";
import { findInterior, type Building } from "./building";
import { countWindows } from "./windows";

const PLAUSIBLE = { minWallSupport: 0.4, minArea: 0.03 * PLAN_SIZE ** 2 };
const CONFIDENT = {
  maxStrayWallShare: { solid: 0.015, hollow: 0.03 },
  minClosedSupport: { solid: 0.9, hollow: 0.97 },
  maxCornerCount: { solid: 32, hollow: 24 },
  maxWallAreaShare: 0.4,
};
const SCORE_WEIGHTS = { wallSupport: 0.5, area: 0.5, strayWalls: -1, corner: -0.015 };
/** A slightly larger rival has probably only taken in dimension lines. */
const MAX_SCORED_AREA_SHARE = 0.75;

export function isPlausible({ outline, wallSupport }: Building): boolean {
  return wallSupport >= PLAUSIBLE.minWallSupport && getPolygonArea(outline) >= PLAUSIBLE.minArea;
}

export function isConfident(building: Building): boolean {
  const { layers, outline, strayWallShare, closedSupport } = building;
  return (
    // A single line may as well be a plot boundary or a sheet's border.
    layers.style !== "line" &&
    isPlausible(building) &&
    strayWallShare <= CONFIDENT.maxStrayWallShare[layers.style] &&
    closedSupport >= CONFIDENT.minClosedSupport[layers.style] &&
    outline.length <= CONFIDENT.maxCornerCount[layers.style] &&
    countPixels(layers.walls) <= CONFIDENT.maxWallAreaShare * getPolygonArea(outline)
  );
}

/** Higher for a large, simple outline that keeps to the walls. `maxArea` is that of its largest rival. */
export function scoreBuilding(building: Building, maxArea: number): number {
  const { outline, closedSupport, wallSupport, strayWallShare } = building;
  return (
    closedSupport +
    SCORE_WEIGHTS.wallSupport * wallSupport +
    SCORE_WEIGHTS.area * Math.min(MAX_SCORED_AREA_SHARE, getPolygonArea(outline) / maxArea) +
    SCORE_WEIGHTS.strayWalls * strayWallShare +
    SCORE_WEIGHTS.corner * outline.length
  );
}

/** Windows face outdoors, so a footprint with several inside it has taken in a yard or a terrace. */
export function hasInnerWindows(building: Building): boolean {
  return countWindows(building, findInterior(building)) > 1;
}
