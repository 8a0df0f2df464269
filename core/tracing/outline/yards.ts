import { countOverlap, drawComponents, findComponents } from "../raster/components";
import { countPixels, intersectMasks, subtractMasks, type Mask } from "../raster/mask";
import { dilateMask, getBorder, openMask } from "../raster/morphology";
import { fillClearGaps, findInterior, outlineBuilding, type Building } from "./building";
import { cleanFootprint } from "./footprint";
import { countWindows } from "./windows";

/** A yard runs along most of the outline, and the house's windows look onto it. */
const MIN_OUTLINE_SHARE = 0.5;
const MIN_WINDOW_COUNT = 3;
const MIN_HOUSE_WIDTH_PER_THICKNESS = 3;

function findOutermostFloor(building: Building, interior: Mask): Mask | null {
  const { footprint } = building;
  const border = getBorder(interior);
  const minOverlap = MIN_OUTLINE_SHARE * countPixels(border);
  const barriers = fillClearGaps(building);
  const area = findComponents(subtractMasks(footprint, barriers)).find(
    (part) => countOverlap(part, border) >= minOverlap,
  );
  return area ? drawComponents([area], footprint) : null;
}

/** Takes off the ground between a house and the wall around its plot. */
export function removeYard(building: Building): Building {
  const { layers } = building;
  const interior = findInterior(building);
  if (countWindows(building, interior) < MIN_WINDOW_COUNT) return building;
  const yard = findOutermostFloor(building, interior);
  if (!yard) return building;
  const houses = openMask(
    subtractMasks(building.footprint, yard),
    MIN_HOUSE_WIDTH_PER_THICKNESS * layers.thickness,
  );
  const surroundings = dilateMask(yard, layers.thickness);
  // Rooms around a patio have windows on their outer side too.
  const isYard =
    countWindows(building, intersectMasks(surroundings, houses)) >= MIN_WINDOW_COUNT &&
    countWindows(building, subtractMasks(surroundings, houses)) === 0;
  if (!isYard) return building;
  return outlineBuilding({ ...building, footprint: cleanFootprint(houses, layers) }) ?? building;
}
