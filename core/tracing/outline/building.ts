import { getPolygonArea, getPolygonEdges, type Polygon } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import { PLAN_SIZE } from "../picture/frame";
import { fitPolygon } from "../polygon/fitPolygon";
import { keepLongComponents } from "../raster/components";
import { containsPoint, countPixels, subtractMasks, type Mask } from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import { sampleSegment } from "../raster/sampling";
import { closeOpenings } from "../walls/closeOpenings";
import type { Drawing } from "../walls/strokes";
import {
  findBrokenHollowWalls,
  findHollowWalls,
  findLineWalls,
  findSolidWalls,
  LONG_WALL_EXTENT,
  type WallLayers,
} from "../walls/wallLayers";
import { closeFacades } from "./facades";
import { findFootprint } from "./footprint";

/** About 30 cm: a person would not trace a smaller step or recess. */
const OUTLINE_DETAIL = 14;
/** A window's recess can be as deep as its wall is thick. */
const RECESS_DEPTH_PER_THICKNESS = 1.2;
const CONTACT_DISTANCE = 4;
/** With more of the long walls outside the footprint, part of the building was left out. */
const MAX_STRAY_WALL_SHARE = 0.06;
/** Over half the cost of blank paper, so a border cuts across a room that is open on one side. */
const COMPACT_BORDER_COST = 600;
/** Solid strokes up to this thickness may be the bold faces of a much thicker hollow wall. */
const HOLLOW_WALL = { maxFaceThickness: 13, minThicknessRatio: 1.6 };
const PLAUSIBLE = { minWallSupport: 0.4, minArea: 0.03 * PLAN_SIZE ** 2 };
const CONFIDENT = {
  maxStrayWallShare: 0.015,
  minClosedSupport: { solid: 0.9, hollow: 0.95 },
  maxCornerCount: 32,
  maxWallAreaShare: 0.4,
};

export interface Building {
  readonly layers: WallLayers;
  readonly footprint: Mask;
  readonly outline: Polygon;
  /** The share of the outline that runs along walls. */
  readonly wallSupport: number;
  /** The share of the long walls that the tightest outline leaves out. */
  readonly strayWallShare: number;
  readonly isConfident: boolean;
}

function getSupport(outline: Polygon, walls: Mask): number {
  const nearWalls = dilateMask(walls, CONTACT_DISTANCE);
  const points = getPolygonEdges(outline).flatMap((edge) => sampleSegment(edge, 2));
  return points.filter((point) => containsPoint(nearWalls, point)).length / points.length;
}

/** The share of the long walls that lies outside `footprint`. */
function getStrayWallShare({ walls }: WallLayers, footprint: Mask): number {
  const longWalls = keepLongComponents(walls, LONG_WALL_EXTENT);
  const strayWalls = subtractMasks(longWalls, dilateMask(footprint, CONTACT_DISTANCE));
  return countPixels(strayWalls) / Math.max(1, countPixels(longWalls));
}

function isPlausible({ outline, wallSupport }: Pick<Building, "outline" | "wallSupport">): boolean {
  return wallSupport >= PLAUSIBLE.minWallSupport && getPolygonArea(outline) >= PLAUSIBLE.minArea;
}

function traceBuilding(layers: WallLayers): Building | null {
  const { thickness } = layers;
  const closedWalls = closeFacades(
    { walls: closeOpenings(layers, layers.lines).mask, thickness },
    layers.lines,
  );
  const tightFootprint = findFootprint(layers, closedWalls);
  const strayWallShare = getStrayWallShare(layers, tightFootprint);
  const footprint =
    strayWallShare <= MAX_STRAY_WALL_SHARE
      ? tightFootprint
      : findFootprint(layers, closedWalls, COMPACT_BORDER_COST);
  const outline = fitPolygon(footprint, {
    detail: OUTLINE_DETAIL,
    recessDepth: Math.max(OUTLINE_DETAIL, RECESS_DEPTH_PER_THICKNESS * thickness),
  });
  if (!outline) return null;
  const wallSupport = getSupport(outline, layers.walls);
  const isConfident =
    strayWallShare <= CONFIDENT.maxStrayWallShare &&
    // A single line may as well be a plot boundary or a sheet's border.
    layers.style !== "line" &&
    isPlausible({ outline, wallSupport }) &&
    outline.length <= CONFIDENT.maxCornerCount &&
    countPixels(layers.walls) <= CONFIDENT.maxWallAreaShare * getPolygonArea(outline) &&
    getSupport(outline, closedWalls) >= CONFIDENT.minClosedSupport[layers.style];
  return { layers, footprint, outline, wallSupport, strayWallShare, isConfident };
}

/** Readings of the drawing's thick walls, likeliest first. Each is computed only when needed. */
function* proposeWallLayers(drawing: Drawing): Generator<WallLayers | null> {
  const solid = findSolidWalls(drawing);
  const solidThickness = solid?.thickness ?? 0;
  if (solidThickness > HOLLOW_WALL.maxFaceThickness) {
    yield solid;
    yield findHollowWalls(drawing);
    return;
  }
  const hollow = findHollowWalls(drawing);
  const isHollow = hollow && hollow.thickness >= HOLLOW_WALL.minThicknessRatio * solidThickness;
  yield* isHollow ? [hollow, solid] : [solid, hollow];
  yield findBrokenHollowWalls(drawing);
}

/** A plausible building, if possible one that takes in its walls, or else the best supported one. */
function selectBuilding(buildings: readonly Building[]): Building | null {
  const plausibleBuildings = buildings.filter(isPlausible);
  return (
    plausibleBuildings.find(({ strayWallShare }) => strayWallShare <= MAX_STRAY_WALL_SHARE) ??
    plausibleBuildings[0] ??
    findMinimum(buildings, ({ outline, wallSupport }) => -wallSupport * getPolygonArea(outline)) ??
    null
  );
}

/** The first confident building, or else the best doubtful one, or null when there is none. */
export function findBuilding(drawing: Drawing): Building | null {
  const buildings: Building[] = [];
  for (const layers of proposeWallLayers(drawing)) {
    const building = layers && traceBuilding(layers);
    if (!building) continue;
    // Solid walls also pass as hollow ones, with their windows and the furniture filled in.
    const isSolid =
      buildings.length === 0 && building.layers.style === "solid" && isPlausible(building);
    if (building.isConfident || isSolid) return building;
    buildings.push(building);
  }
  if (buildings.some(isPlausible)) return selectBuilding(buildings);
  const lineLayers = findLineWalls(drawing);
  const lineBuilding = lineLayers && traceBuilding(lineLayers);
  return selectBuilding(lineBuilding ? [...buildings, lineBuilding] : buildings);
}
