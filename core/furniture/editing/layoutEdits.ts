import { getPolygonArea } from "../../geometry/polygon";
import { findMinimum } from "../../geometry/scalar";
import { updateElement } from "../../plan/elements";
import type { PlanLayout } from "../../plan/layout";
import { getRegion } from "../../plan/regions";
import { createItem } from "../catalogue";
import type { FurnitureItem, FurnitureKind } from "../furnitureSchema";
import { getRoomModel } from "../room/roomModel";
import { findFittingCandidates } from "../suggestions/candidates";

/**
 * A new piece on free floor in the room `roomId`, or at its centre when it is full.
 * For the whole plan, the piece goes in the largest room.
 */
export function createPlacedItem(
  layout: PlanLayout,
  roomId: string | null,
  kind: FurnitureKind,
): FurnitureItem {
  const largestRoom = findMinimum(layout.plan.rooms, ({ outline }) => -getPolygonArea(outline));
  const regionId = roomId ?? largestRoom?.id ?? null;
  const item = createItem(kind, getRegion(layout.plan, regionId).centre);
  const candidates = findFittingCandidates(item, getRoomModel(layout, regionId));
  // Prefers the middle of a long wall.
  const best = findMinimum(
    candidates,
    ({ centreOffset, wall }) => centreOffset - (wall?.length ?? 0) / 2,
  );
  return best?.item ?? item;
}

/** Replaces the piece that has the id of `item`, or appends `item`. */
export function upsertItem(layout: PlanLayout, item: FurnitureItem): PlanLayout {
  const furniture = layout.furniture.some(({ id }) => id === item.id)
    ? layout.furniture.map((other) => (other.id === item.id ? item : other))
    : [...layout.furniture, item];
  return { ...layout, furniture };
}

export function removeItem(layout: PlanLayout, itemId: string): PlanLayout {
  return { ...layout, furniture: layout.furniture.filter(({ id }) => id !== itemId) };
}

export function setCupboardDoor(
  layout: PlanLayout,
  doorId: string,
  isCupboardDoor: boolean,
): PlanLayout {
  return updateElement(layout, doorId, { isCupboardDoor });
}
