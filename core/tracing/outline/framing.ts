import { getBounds } from "../../geometry/bounds";
import type { Point } from "../../geometry/point";
import type { Polygon } from "../../geometry/polygon";
import { createFrame, PLAN_SIZE, toPicturePoint, type Frame } from "../picture/frame";
import {
  countOverlap,
  findComponents,
  getExtent,
  isTouchingBorder,
  type Component,
} from "../raster/components";
import { intersectMasks, uniteMasks } from "../raster/mask";
import { LONG_WALL_EXTENT } from "../walls/wallLayers";
import { findStructures } from "./building";
import type { Home } from "./home";
import { findAttachedLines, findBoldStrokes } from "./thinWings";

/** A building that spans less of its frame is traced again in a frame of its own. */
const MIN_BUILDING_SHARE = 0.75;
/** Shorter strokes are letters. */
const MIN_STROKE_EXTENT = 20;

function getCorners({ left, top, right, bottom }: Component): Point[] {
  return [
    { x: left, y: top },
    { x: right, y: bottom },
  ];
}

function isSmall(framePoints: readonly Point[]): boolean {
  const { min, max } = getBounds(framePoints);
  return Math.max(max.x - min.x, max.y - min.y) < MIN_BUILDING_SHARE * PLAN_SIZE;
}

function getWholeOutline({ balconyOutlines, outline }: Home): Polygon {
  return balconyOutlines?.included ?? outline;
}

export function hasSmallOutline(building: Home): boolean {
  return isSmall(getWholeOutline(building));
}

/** A frame around the outline, the long walls and `strokes`, or null unless it is much smaller. */
export function findCloserFrame(
  frame: Frame,
  building: Home,
  strokes: readonly Component[] = [],
): Frame | null {
  const { layers, closedWalls, footprint } = building;
  if (!hasSmallOutline(building)) return null;
  const longWalls = findComponents(
    intersectMasks(layers.mainWalls, findStructures(closedWalls, footprint)),
  ).filter((wall) => getExtent(wall) >= LONG_WALL_EXTENT);
  const corners = [...getWholeOutline(building), ...[...longWalls, ...strokes].flatMap(getCorners)];
  if (!isSmall(corners)) return null;
  const surroundings = [
    ...corners,
    ...findComponents(findAttachedLines(building)).flatMap(getCorners),
  ];
  const toPicture = (point: Point): Point => toPicturePoint(frame, point);
  return createFrame(corners.map(toPicture), frame.angleDeg, surroundings.map(toPicture));
}

/** In a wide frame, some of a small building's walls are no more than bold strokes. */
export function findThinWalls(building: Home): Component[] {
  return findComponents(findBoldStrokes(building)).filter(
    (stroke) =>
      getExtent(stroke) >= MIN_STROKE_EXTENT || countOverlap(stroke, building.layers.mainWalls) > 0,
  );
}

/** True when the building's walls or glazing run off the edge of its frame. */
export function isCutOff({ closedWalls, footprint, layers }: Home): boolean {
  return findComponents(uniteMasks(closedWalls, layers.getLineBands())).some(
    (part) => isTouchingBorder(part, footprint) && countOverlap(part, footprint) > 0,
  );
}
