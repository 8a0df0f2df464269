import { getSegmentMidpoint, getTotalLength } from "../../geometry/segment";
import type { Component } from "../raster/components";
import {
  containsPoint,
  countPixels,
  getOverlapShare,
  subtractMasks,
  type Mask,
} from "../raster/mask";
import { closeMask, dilateMask, erodeMask, getBorder } from "../raster/morphology";
import type { Bridge } from "../walls/gapEvidence";
import type { WallSpan } from "../walls/gaps";
import { hasGlazing, hasLine, hasSwing } from "../walls/symbols";
import type { Building } from "./building";
import { hasFullWidth, isOpenAir } from "./mouths";

/** In door widths. No room is as shallow as a doorstep. */
const DOORSTEP = { minWidth: 0.8, maxDepth: 0.75 };
/** In squared door widths. */
const MAX_PORCH_AREA = 6;
/** A larger area is a living room whose glass front is drawn as one line, unless it is a court. */
const MAX_FOOTPRINT_SHARE = 0.2;
/** A porch's open side is wider than a door, and about as wide as the porch. */
const MIN_MOUTH_WIDTH = { perDoorWidth: 1.25, perSide: 0.75 };
const MIN_OUTER_THICKNESS_SHARE = 0.6;
const CONTACT_DISTANCE = 3;
/** A carport is open on two sides. So is a corner room with thin glazing, but it has partitions. */
const MIN_CARPORT_OPEN_SIDE_COUNT = 1.6;
const MAX_PARTITION_SHARE = 0.1;
/** The size of the largest slab or board is in door widths. */
const PAVING = { maxSlabSize: 0.7, minFloorShare: 0.9 };

/**
 * A doorstep and a porch lead to a hinged door. A court lies between two wings. Covered terraces and
 * carports count as loggias.
 */
export type RecessKind = "doorstep" | "porch" | "court" | "loggia";

/** An area of floor with the stretches of the outline at which it has no wall. */
interface OpenFloor {
  readonly area: Component;
  readonly mask: Mask;
  readonly mouths: readonly WallSpan[];
}

/** The openings behind a floor. `doors` and `windows` are those in outer walls, with and without a swing. */
interface InnerOpenings {
  readonly all: readonly Bridge[];
  readonly doors: readonly Bridge[];
  readonly windows: readonly Bridge[];
  readonly symbols: Mask;
}

/** The openings between `floor` and the rest of the building. */
function findInnerOpenings(floor: Mask, { layers, bridges, footprint }: Building): Bridge[] {
  const interior = erodeMask(footprint, layers.thickness);
  const surroundings = dilateMask(floor, layers.thickness / 2 + CONTACT_DISTANCE);
  return bridges.filter(({ segment, evidence }) => {
    const centre = getSegmentMidpoint(segment);
    return (
      evidence !== "crack" && containsPoint(interior, centre) && containsPoint(surroundings, centre)
    );
  });
}

function isFrontDoor(opening: Bridge, symbols: Mask): boolean {
  return hasSwing(symbols, opening, "single") || hasSwing(symbols, opening, "besideFixedPanel");
}

function hasPartitions(floor: Mask, { layers }: Building): boolean {
  const partitions = subtractMasks(layers.walls, layers.mainWalls);
  const surroundings = getBorder(dilateMask(floor, CONTACT_DISTANCE));
  return getOverlapShare(surroundings, partitions) > MAX_PARTITION_SHARE;
}

function isPaved(floor: Mask, { layers, doorWidth }: Building): boolean {
  const paving = closeMask(layers.lines, PAVING.maxSlabSize * doorWidth);
  return getOverlapShare(floor, paving) >= PAVING.minFloorShare;
}

function getMouthWidth({ mouths }: OpenFloor): number {
  return getTotalLength(mouths.map(({ segment }) => segment));
}

function isShallow(floor: OpenFloor, { doorWidth }: Building): boolean {
  const width = getMouthWidth(floor);
  return (
    width >= DOORSTEP.minWidth * doorWidth &&
    floor.area.area <= DOORSTEP.maxDepth * doorWidth * width
  );
}

function isWide(floor: OpenFloor, { doorWidth }: Building): boolean {
  const { perDoorWidth, perSide } = MIN_MOUTH_WIDTH;
  return (
    getMouthWidth(floor) >= Math.max(perDoorWidth * doorWidth, perSide * Math.sqrt(floor.area.area))
  );
}

function groupInnerOpenings(floor: Mask, building: Building, symbols: Mask): InnerOpenings {
  const all = findInnerOpenings(floor, building);
  const minThickness = MIN_OUTER_THICKNESS_SHARE * building.layers.thickness;
  const inOuterWalls = all.filter(({ thickness }) => thickness >= minThickness);
  const doors = inOuterWalls.filter((opening) => hasSwing(symbols, opening, "single"));
  return {
    all,
    doors,
    windows: inOuterWalls.filter((opening) => !doors.includes(opening)),
    symbols,
  };
}

function isDoorstep(
  floor: OpenFloor,
  building: Building,
  { all, symbols }: InnerOpenings,
): boolean {
  return isShallow(floor, building) && all.some((opening) => isFrontDoor(opening, symbols));
}

function isPorch({ area }: OpenFloor, { doorWidth }: Building, { doors }: InnerOpenings): boolean {
  return doors.length > 0 && area.area <= MAX_PORCH_AREA * doorWidth ** 2;
}

function isCourt({ mask }: OpenFloor, building: Building, { windows }: InnerOpenings): boolean {
  const { style, lines } = building.layers;
  // The windows of a hollow wall are filled in with it.
  const isOverlooked = style === "hollow" || windows.some((opening) => hasGlazing(lines, opening));
  return isOverlooked && !hasPartitions(mask, building);
}

function isLoggia(
  floor: OpenFloor,
  building: Building,
  { windows, symbols }: InnerOpenings,
): boolean {
  const { layers, footprint, doorWidth } = building;
  const { area } = floor.area;
  if (area > MAX_FOOTPRINT_SHARE * countPixels(footprint)) return false;
  const hasPane = layers.style === "hollow" ? hasGlazing : hasLine;
  const hasWideWindow = windows.some(
    (opening) =>
      opening.length >= MIN_MOUTH_WIDTH.perDoorWidth * doorWidth && hasPane(symbols, opening),
  );
  const hasTwoOpenSides = getMouthWidth(floor) >= MIN_CARPORT_OPEN_SIDE_COUNT * Math.sqrt(area);
  return hasWideWindow || (hasTwoOpenSides && !hasPartitions(floor.mask, building));
}

/** What kind of outdoor area the floor is, or null if it is a room. */
export function classifyRecess(
  floor: OpenFloor,
  building: Building,
  getSymbols: () => Mask,
): RecessKind | null {
  if (!isWide(floor, building) && !isShallow(floor, building)) return null;
  const { area, mask, mouths } = floor;
  const isOpen = mouths.every((mouth) => isOpenAir(mouth, building.layers.lines, getSymbols()));
  const isFullWidth = mouths.some((mouth) => hasFullWidth(mouth, area));
  if (!isOpen && !(isFullWidth && isPaved(mask, building))) return null;

  const openings = groupInnerOpenings(mask, building, getSymbols());
  if (isOpen && isDoorstep(floor, building, openings)) return "doorstep";
  if (isOpen && isPorch(floor, building, openings)) return "porch";
  if (!isWide(floor, building)) return null;
  if (isFullWidth && isCourt(floor, building, openings)) return "court";
  return isOpen && isLoggia(floor, building, openings) ? "loggia" : null;
}
