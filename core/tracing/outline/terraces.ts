import { sampleFaces } from "../openings/faces";
import { findFramedOpenings, type FramedOpening } from "../openings/sections/framedOpenings";
import { rankSections } from "../openings/sections/rankSections";
import type { Section } from "../openings/sections/sections";
import { readWalls } from "../openings/sections/walls";
import {
  countOverlap,
  drawComponents,
  findComponents,
  keepLargestComponent,
} from "../raster/components";
import {
  containsPoint,
  countPixels,
  getOverlapShare,
  intersectMasks,
  subtractMasks,
  type Mask,
} from "../raster/mask";
import { dilateMask, getBorder, openMask } from "../raster/morphology";
import type { Raster } from "../raster/raster";
import { fillClearGaps, findInterior, type Building } from "./building";
import { fitOutline } from "./fitOutline";
import { cleanFootprint } from "./footprint";

/** Shares of the footprint, and the length of outline that a terrace runs along. */
const FLOOR = { minWidth: 12, minShare: 0.02, maxShare: 0.5, minOutlineLength: 60 };
/** Narrower parts of what is left of the house are the terrace's railings. */
const MIN_HOUSE_WIDTH = { absolute: 40, perThickness: 2.5 };
const MIN_OUTER_THICKNESS_SHARE = 0.7;
/** This share of the wall behind a terrace is as thick as the outer walls. */
const MIN_OUTER_WALL_SHARE = 0.7;
/** One may be a glazed door or a hatch. */
const MIN_WINDOW_COUNT = 2;
const CONTACT_DISTANCE = 2;

interface TerraceSearch {
  readonly building: Building;
  readonly ink: Raster;
  readonly nearOuterWalls: Mask;
  readonly usualSection: Section;
  readonly outerOpenings: readonly FramedOpening[];
}

function findOuterFloors(building: Building, barriers: Mask): Mask[] {
  const { footprint } = building;
  const footprintArea = countPixels(footprint);
  const innerBorder = getBorder(findInterior(building));
  return findComponents(openMask(subtractMasks(footprint, barriers), FLOOR.minWidth))
    .filter(({ area }) => area >= FLOOR.minShare * footprintArea)
    .filter(({ area }) => area <= FLOOR.maxShare * footprintArea)
    .filter((floor) => countOverlap(floor, innerBorder) >= FLOOR.minOutlineLength)
    .map((floor) => drawComponents([floor], footprint));
}

function countFacadeWindows(house: Mask, facade: Mask, search: TerraceSearch): number {
  const { layers } = search.building;
  const nearFacade = dilateMask(facade, layers.thickness / 2 + 2 * CONTACT_DISTANCE);
  const faces = sampleFaces(fitOutline(house, layers) ?? [], house).filter(({ points }) =>
    points.some((point) => containsPoint(nearFacade, point)),
  );
  return findFramedOpenings(readWalls(faces, search.ink), search.usualSection).filter(
    ({ isGlazed, centre }) => isGlazed && containsPoint(nearFacade, centre),
  ).length;
}

/** `floor` with its railings if it is outdoors, or else null. */
function readTerrace(floor: Mask, search: TerraceSearch): Mask | null {
  const { layers, footprint } = search.building;
  const surroundings = dilateMask(floor, 2 * layers.thickness);
  if (search.outerOpenings.some(({ centre }) => containsPoint(surroundings, centre))) return null;
  const minWidth = Math.max(
    MIN_HOUSE_WIDTH.absolute,
    MIN_HOUSE_WIDTH.perThickness * layers.thickness,
  );
  const house = cleanFootprint(openMask(subtractMasks(footprint, floor), minWidth), layers);
  const terrace = keepLargestComponent(subtractMasks(footprint, house));
  const facade = intersectMasks(getBorder(house), dilateMask(terrace, CONTACT_DISTANCE));
  if (getOverlapShare(facade, search.nearOuterWalls) < MIN_OUTER_WALL_SHARE) return null;
  return countFacadeWindows(house, facade, search) >= MIN_WINDOW_COUNT ? terrace : null;
}

/** Beside hollow walls a railing is drawn much like a wall, but windows show which side is outdoors. */
export function findTerraces(building: Building, ink: Raster): Mask[] {
  const { layers, footprint, outline } = building;
  if (layers.style !== "hollow") return [];
  const walls = readWalls(sampleFaces(outline, footprint), ink);
  const usualSection = rankSections(walls, layers.walls).at(0);
  if (!usualSection) return [];
  const barriers = fillClearGaps(building);
  const outerWalls = openMask(barriers, MIN_OUTER_THICKNESS_SHARE * layers.thickness);
  const search: TerraceSearch = {
    building,
    ink,
    nearOuterWalls: dilateMask(outerWalls, CONTACT_DISTANCE),
    usualSection,
    outerOpenings: findFramedOpenings(walls, usualSection),
  };
  return findOuterFloors(building, barriers).flatMap((floor) => readTerrace(floor, search) ?? []);
}
