import type { Point } from "../geometry/point";
import { getPolygonArea, isPointInPolygon } from "../geometry/polygon";
import { findMinimum } from "../geometry/scalar";
import type { FloorPlan } from "../plan/planSchema";

/** The id of the smallest room that contains `point`, or null when no room does. */
export function findRoomIdAt({ rooms }: FloorPlan, point: Point): string | null {
  const containingRooms = rooms.filter(({ outline }) => isPointInPolygon(point, outline));
  return findMinimum(containingRooms, ({ outline }) => getPolygonArea(outline))?.id ?? null;
}
