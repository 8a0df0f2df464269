import type { PlanLayout } from "../plan/layout";
import { findRoomIdAt } from "../plan/roomLookup";
import type { FurnitureItem } from "./furnitureSchema";

/** The pieces in the room `roomId`, or every piece when it is null. */
export function getRegionItems(
  { plan, furniture }: PlanLayout,
  roomId: string | null,
): readonly FurnitureItem[] {
  if (roomId === null) return furniture;
  return furniture.filter(({ centre }) => findRoomIdAt(plan, centre) === roomId);
}
