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
export interface OpenFloor {
  readonly area: Component;
  readonly mask: Mask;
  readonly mouths: readonly WallSpan[];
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

/** What kind of outdoor area the floor is, or null if it is a room. */
export function classifyRecess(
  { area, mask, mouths }: OpenFloor,
  building: Building,
  getSymbols: () => Mask,
): RecessKind | null {
  const { layers, footprint, doorWidth } = building;
  const mouthWidth = getTotalLength(mouths.map(({ segment }) => segment));
  const side = Math.sqrt(area.area);
  const isShallow =
    mouthWidth >= DOORSTEP.minWidth * doorWidth &&
    area.area <= DOORSTEP.maxDepth * doorWidth * mouthWidth;
  const isWide =
    mouthWidth >=
    Math.max(MIN_MOUTH_WIDTH.perDoorWidth * doorWidth, MIN_MOUTH_WIDTH.perSide * side);
  if (!isWide && !isShallow) return null;

  const symbols = getSymbols();
  const isOpen = mouths.every((mouth) => isOpenAir(mouth, layers.lines, symbols));
  const isFullWidth = mouths.some((mouth) => hasFullWidth(mouth, area));
  if (!isOpen && !(isFullWidth && isPaved(mask, building))) return null;

  const innerOpenings = findInnerOpenings(mask, building);
  if (isOpen && isShallow && innerOpenings.some((opening) => isFrontDoor(opening, symbols)))
    return "doorstep";
  const openings = innerOpenings.filter(
    ({ thickness }) => thickness >= MIN_OUTER_THICKNESS_SHARE * layers.thickness,
  );
  const doors = openings.filter((opening) => hasSwing(symbols, opening, "single"));
  if (isOpen && doors.length > 0 && area.area <= MAX_PORCH_AREA * doorWidth ** 2) return "porch";
  if (!isWide) return null;
  // The windows of a hollow wall are filled in with it.
  const isOverlooked =
    layers.style === "hollow" ||
    openings.some((opening) => !doors.includes(opening) && hasGlazing(layers.lines, opening));
  if (isFullWidth && isOverlooked && !hasPartitions(mask, building)) return "court";
  if (!isOpen || area.area > MAX_FOOTPRINT_SHARE * countPixels(footprint)) return null;
  const hasPane = layers.style === "hollow" ? hasGlazing : hasLine;
  const hasWideWindow = openings.some(
    (opening) =>
      !doors.includes(opening) &&
      opening.length >= MIN_MOUTH_WIDTH.perDoorWidth * doorWidth &&
      hasPane(symbols, opening),
  );
  const isCarport =
    mouthWidth >= MIN_CARPORT_OPEN_SIDE_COUNT * side && !hasPartitions(mask, building);
  return hasWideWindow || isCarport ? "loggia" : null;
}
