import { getAngleDifference, getPlanAngle } from "../../geometry/angle";
import { getBoxPoint, getDistanceToBox, toLocalPoint } from "../../geometry/box";
import { getDistance, subtractPoints, type Point } from "../../geometry/point";
import { findPointIndexAt } from "../../plan/hitTest";
import type { PlanLayout } from "../../plan/layout";
import { getEnvelope, getFootprint } from "../footprint";
import type { FurnitureItem } from "../furnitureSchema";
import { getSurroundings } from "../room/roomModel";
import { moveItem, resizeItem, turnItem } from "./itemEdits";
import { snapRotation, snapToWalls } from "./snapToWalls";

// These ratios are shares of `tolerance`: the radius of a fingertip, in metres.
const HANDLE_OFFSET_RATIO = 0.35;
const ON_ITEM_REACH_RATIO = 0.7;
const SNAP_RATIO = 0.4;
const MAX_SNAP_RADIUS_M = 0.25;
const SIZE_STEP_M = 0.05;

/** Maps the finger's position to the edited piece. */
export type ItemDrag = (point: Point) => FurnitureItem;

/** Handles stand outside the piece, so that even a small piece can be grabbed by its middle. */
export function getHandlePoints(
  item: FurnitureItem,
  tolerance: number,
): { turn: Point; resize: Point } {
  const box = getEnvelope(item);
  const offset = tolerance * HANDLE_OFFSET_RATIO;
  const x = box.halfWidth + offset;
  const y = box.halfDepth + offset;
  return { turn: getBoxPoint(box, -x, -y), resize: getBoxPoint(box, x, y) };
}

export function createMoveDrag(
  layout: PlanLayout,
  item: FurnitureItem,
  start: Point,
  tolerance: number,
): ItemDrag {
  const radius = Math.min(tolerance * SNAP_RATIO, MAX_SNAP_RADIUS_M);
  return (point) => {
    const moved = moveItem(item, subtractPoints(point, start));
    return snapToWalls(moved, getSurroundings(layout, moved).walls, radius);
  };
}

function createTurnDrag(layout: PlanLayout, item: FurnitureItem, start: Point): ItemDrag {
  const { walls } = getSurroundings(layout, item);
  const getAngle = (point: Point): number => getPlanAngle(subtractPoints(point, item.centre));
  return (point) => {
    const turnDeg = Math.round(getAngleDifference(getAngle(start), getAngle(point)));
    return snapRotation(turnItem(item, turnDeg), walls);
  };
}

/** The corner opposite the handle stays fixed. */
function createResizeDrag(item: FurnitureItem, start: Point): ItemDrag {
  const footprint = getFootprint(item);
  const roundSize = (size: number): number => Math.round(size / SIZE_STEP_M) * SIZE_STEP_M;
  return (point) => {
    const { x, y } = subtractPoints(toLocalPoint(footprint, point), toLocalPoint(footprint, start));
    const resized = resizeItem(item, {
      width: roundSize(item.width + x),
      depth: roundSize(item.depth + y),
    });
    return {
      ...resized,
      centre: getBoxPoint(getFootprint(resized), (resized.width - item.width) / 2, 0),
    };
  };
}

/** Returns null unless `start` is on a handle of `item`. */
export function createHandleDrag(
  layout: PlanLayout,
  item: FurnitureItem,
  start: Point,
  tolerance: number,
): ItemDrag | null {
  const { turn, resize } = getHandlePoints(item, tolerance);
  const handles = [turn, resize];
  const index = findPointIndexAt(handles, start, tolerance);
  if (index === null) return null;
  // A finger that is on the piece itself takes a handle only when it is very close to it.
  const isOnItem = getDistanceToBox(start, getEnvelope(item)) === 0;
  const maxDistance = Math.min(
    isOnItem ? tolerance * ON_ITEM_REACH_RATIO : tolerance,
    getDistance(start, item.centre),
  );
  if (getDistance(start, handles[index]) > maxDistance) return null;
  return handles[index] === turn
    ? createTurnDrag(layout, item, start)
    : createResizeDrag(item, start);
}
