import { getPolygonEdges, type Polygon } from "../../geometry/polygon";
import {
  countOverlap,
  filterComponents,
  getBreadth,
  keepLongComponents,
} from "../raster/components";
import { containsPoint, getOverlapShare, invertMask, uniteMasks, type Mask } from "../raster/mask";
import { dilateMask, erodeMask, getBorder } from "../raster/morphology";
import { sampleSegment } from "../raster/sampling";
import { closeOpenings, fillGaps } from "../walls/closeOpenings";
import type { RankedBridges } from "../walls/gapEvidence";
import { cropLayers, LONG_WALL_EXTENT, type WallLayers } from "../walls/wallLayers";
import { closeFacades } from "./facades";
import { fitOutline } from "./fitOutline";
import { findFootprint } from "./footprint";
import { isolateFootprint } from "./isolateFootprint";

const CONTACT_DISTANCE = 4;
/** With more of the long walls outside the footprint, part of the building was left out. */
const MAX_STRAY_WALL_SHARE = 0.06;
/** Over half the cost of blank paper, so a border cuts across a room that is open on one side. */
const COMPACT_BORDER_COST = 600;
/** A title, a scale bar and a plot's edge are long, but no room is this narrow. */
const MIN_STRUCTURE_WIDTH = 80;

/** The area that one reading of a drawing's walls encloses. */
export interface Building extends RankedBridges {
  readonly layers: WallLayers;
  /** The walls with their doors and windows filled in. */
  readonly closedWalls: Mask;
  readonly footprint: Mask;
  readonly outline: Polygon;
  /** The share of the outline that runs along `layers.walls`. */
  readonly wallSupport: number;
  /** The share of the footprint's border that runs along `closedWalls`. */
  readonly closedSupport: number;
  /** The share of the long walls that the tightest outline leaves out. */
  readonly strayWallShare: number;
}

function getWallSupport(outline: Polygon, walls: Mask): number {
  const nearWalls = dilateMask(walls, CONTACT_DISTANCE);
  const points = getPolygonEdges(outline).flatMap((edge) => sampleSegment(edge, 2));
  return points.filter((point) => containsPoint(nearWalls, point)).length / points.length;
}

export function getClosedSupport(footprint: Mask, closedWalls: Mask): number {
  return getOverlapShare(getBorder(footprint), dilateMask(closedWalls, CONTACT_DISTANCE));
}

export function getStrayWallShare({ walls }: WallLayers, footprint: Mask): number {
  const longWalls = keepLongComponents(walls, LONG_WALL_EXTENT);
  return getOverlapShare(longWalls, invertMask(dilateMask(footprint, CONTACT_DISTANCE)));
}

/** The parts of `closedWalls` that are near `footprint`, or are large enough to hold a room. */
export function findStructures(closedWalls: Mask, footprint: Mask): Mask {
  const surroundings = dilateMask(footprint, MIN_STRUCTURE_WIDTH);
  return filterComponents(
    closedWalls,
    (part) => getBreadth(part) >= MIN_STRUCTURE_WIDTH || countOverlap(part, surroundings) > 0,
  );
}

/** The walls with only the openings that are certain filled in. */
export function fillClearGaps({ layers, bridges }: Building): Mask {
  return fillGaps(
    layers.walls,
    bridges.filter(({ isClear }) => isClear),
  );
}

/** The part of the footprint that is well clear of its outer walls. */
export function findInterior({ layers, footprint }: Building): Mask {
  return erodeMask(footprint, 2 * layers.thickness);
}

/** The share of the main walls that are partitions. It is low where only outer walls are thick. */
export function getInnerWallShare(building: Building): number {
  return getOverlapShare(building.layers.mainWalls, findInterior(building));
}

/** Completes `building` with the outline of its footprint, or returns null if no polygon fits. */
export function outlineBuilding(
  building: Omit<Building, "outline" | "wallSupport" | "closedSupport">,
): Building | null {
  const { layers, footprint, closedWalls } = building;
  const outline = fitOutline(footprint, layers);
  if (!outline) return null;
  return {
    ...building,
    outline,
    wallSupport: getWallSupport(outline, layers.walls),
    closedSupport: getClosedSupport(footprint, closedWalls),
  };
}

export function traceBuilding(layers: WallLayers): Building | null {
  const { mask, doorWidth, bridges } = closeOpenings(layers, layers.lines);
  const closedWalls = closeFacades({ ...layers, walls: mask }, layers.lines, doorWidth);
  const strokes = dilateMask(uniteMasks(layers.lines, mask), 1);
  const tightFootprint = isolateFootprint(layers, closedWalls, strokes);
  const structures = cropLayers(layers, findStructures(closedWalls, tightFootprint));
  const attachedWalls = cropLayers(
    layers,
    filterComponents(closedWalls, (part) => countOverlap(part, tightFootprint) > 0),
  );
  const footprint =
    getStrayWallShare(attachedWalls, tightFootprint) <= MAX_STRAY_WALL_SHARE
      ? tightFootprint
      : findFootprint(attachedWalls, closedWalls, COMPACT_BORDER_COST);
  const strayWallShare = getStrayWallShare(structures, tightFootprint);
  return outlineBuilding({ layers, closedWalls, bridges, doorWidth, footprint, strayWallShare });
}
