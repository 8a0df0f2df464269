import type { Point } from "../geometry/point";
import { getPolygonArea, isPointInPolygon } from "../geometry/polygon";
import { findMinimum } from "../geometry/scalar";
import type { PlanLayout } from "../plan/layout";
import type { FloorPlan } from "../plan/planSchema";
import type { FurnitureItem } from "./furnitureSchema";

/** The id of the smallest room that contains `point`, or null when no room does. */
export function findRoomIdAt({ rooms }: FloorPlan, point: Point): string | null {
  const containingRooms = rooms.filter(({ outline }) => isPointInPolygon(point, outline));
  return findMinimum(containingRooms, ({ outline }) => getPolygonArea(outline))?.id ?? null;
}

/** The pieces in the room `roomId`, or every piece when it is null. */
export function getRegionItems(
  { plan, furniture }: PlanLayout,
  roomId: string | null,
): readonly FurnitureItem[] {
  if (roomId === null) return furniture;
  return furniture.filter(({ centre }) => findRoomIdAt(plan, centre) === roomId);
}
