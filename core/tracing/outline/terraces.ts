import { getDistance } from "../../geometry/point";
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
import { fillGaps } from "../walls/closeOpenings";
import { findInterior, type Building } from "./building";
import { fitOutline } from "./fitOutline";
import { cleanFootprint } from "./footprint";

/** Shares of the footprint, and the length of outline that a terrace runs along. */
const FLOOR = { minWidth: 12, minShare: 0.02, maxShare: 0.5, minOutlineLength: 60 };
/** Narrower parts of what is left of the house are the terrace's railings. */
const MIN_HOUSE_WIDTH = { absolute: 40, perThickness: 2.5 };
const MIN_OUTER_THICKNESS_SHARE = 0.7;
/** The shares that are as thick as an outer wall: of the wall behind a terrace, and of an open side. */
const OUTER_WALL_SHARE = { minFacade: 0.7, maxOpenSide: 0.3 };
/** Windows onto a floor and an open side are signs of a terrace. Its own windows count against. */
const MIN_SIGN_COUNT = 2;
const MAX_OWN_OPENING_COUNT = 1;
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

/** The number of windows in `facade` that the building's outline does not have. */
function countFacadeWindows(house: Mask, facade: Mask, search: TerraceSearch): number {
  const { layers } = search.building;
  const nearFacade = dilateMask(facade, layers.thickness / 2 + 2 * CONTACT_DISTANCE);
  const faces = sampleFaces(fitOutline(house, layers) ?? [], house).filter(({ points }) =>
    points.some((point) => containsPoint(nearFacade, point)),
  );
  const isNew = ({ centre }: FramedOpening): boolean =>
    containsPoint(nearFacade, centre) &&
    search.outerOpenings.every((other) => getDistance(centre, other.centre) > 2 * layers.thickness);
  return findFramedOpenings(readWalls(faces, search.ink), search.usualSection).filter(
    (opening) => opening.isGlazed && isNew(opening),
  ).length;
}

/** `floor` with its railings if it is outdoors, or else null. */
function readTerrace(floor: Mask, search: TerraceSearch): Mask | null {
  const { layers, footprint } = search.building;
  const surroundings = dilateMask(floor, 2 * layers.thickness);
  const ownOpenings = search.outerOpenings.filter(({ centre }) =>
    containsPoint(surroundings, centre),
  );
  if (ownOpenings.length > MAX_OWN_OPENING_COUNT) return null;
  const minWidth = Math.max(
    MIN_HOUSE_WIDTH.absolute,
    MIN_HOUSE_WIDTH.perThickness * layers.thickness,
  );
  const house = cleanFootprint(openMask(subtractMasks(footprint, floor), minWidth), layers);
  const terrace = keepLargestComponent(subtractMasks(footprint, house));
  const facade = intersectMasks(getBorder(house), dilateMask(terrace, CONTACT_DISTANCE));
  if (getOverlapShare(facade, search.nearOuterWalls) < OUTER_WALL_SHARE.minFacade) return null;
  const outerSides = intersectMasks(getBorder(footprint), terrace);
  const isOpen = getOverlapShare(outerSides, search.nearOuterWalls) <= OUTER_WALL_SHARE.maxOpenSide;
  if (ownOpenings.length > 0 && !isOpen) return null;
  const signCount = countFacadeWindows(house, facade, search) + Number(isOpen) - ownOpenings.length;
  return signCount >= MIN_SIGN_COUNT ? terrace : null;
}

/** Beside hollow walls a railing is drawn much like a wall, but windows show which side is outdoors. */
export function findTerraces(building: Building, ink: Raster): Mask[] {
  const { layers, footprint, outline, bridges } = building;
  if (layers.style !== "hollow") return [];
  const walls = readWalls(sampleFaces(outline, footprint), ink);
  const usualSection = rankSections(walls).at(0);
  if (!usualSection) return [];
  const barriers = fillGaps(
    layers.walls,
    bridges.filter(({ isClear }) => isClear),
  );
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
