import { normalizeAngle } from "../../geometry/angle";
import { getBoxPoint } from "../../geometry/box";
import { addPoints, type Point } from "../../geometry/point";
import { clampNumber } from "../../math/scalar";
import type { CompassMark } from "../../space/documentSchema";
import { getFootprint } from "../footprint";
import type { FurnitureItem } from "../furnitureSchema";
import { getFacingAngle } from "../itemReading";

export const MIN_ITEM_SIZE_M = 0.3;
export const MAX_ITEM_SIZE_M = 6;

export function moveItem(item: FurnitureItem, offset: Point): FurnitureItem {
  return { ...item, centre: addPoints(item.centre, offset) };
}

export function turnItem(item: FurnitureItem, clockwiseDeg: number): FurnitureItem {
  return { ...item, rotationDeg: normalizeAngle(item.rotationDeg + clockwiseDeg) };
}

/** Turns `item` so that its reading is `bearingDeg`. */
export function setItemBearing(
  item: FurnitureItem,
  bearingDeg: number,
  mark: CompassMark,
): FurnitureItem {
  return turnItem(item, bearingDeg + mark.planNorthAngleDeg - getFacingAngle(item));
}

/** Keeps the middle of the back edge fixed, so a piece at a wall stays at that wall. */
export function resizeItem(
  item: FurnitureItem,
  size: Partial<Pick<FurnitureItem, "width" | "depth">>,
): FurnitureItem {
  const width = clampNumber(size.width ?? item.width, MIN_ITEM_SIZE_M, MAX_ITEM_SIZE_M);
  const depth = clampNumber(size.depth ?? item.depth, MIN_ITEM_SIZE_M, MAX_ITEM_SIZE_M);
  const centre = getBoxPoint(getFootprint(item), 0, (depth - item.depth) / 2);
  return { ...item, centre, width, depth };
}
