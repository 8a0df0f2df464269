import { getPolygonArea } from "../../geometry/polygon";
import { findMinimum } from "../../math/scalar";
import { updateElement } from "../../plan/elements";
import type { PlanLayout } from "../../plan/layout";
import type { Room } from "../../plan/planSchema";
import { getRegion } from "../../plan/regions";
import { createItem } from "../catalogue";
import type { FurnitureItem, FurnitureKind } from "../furnitureSchema";
import { getSurroundings } from "../room/roomModel";
import { findFittingCandidates } from "../suggestions/candidates";

const ROOM_NAME_PATTERNS: Record<FurnitureKind, RegExp> = {
  bed: /bed|[臥卧睡]/i,
  desk: /study|office|[書书]/i,
  sofa: /living|lounge|sitting|客[廳厅]/i,
  chair: /living|lounge|sitting|客[廳厅]/i,
  diningTable: /dining|[餐飯饭]/i,
  stove: /kitchen|[廚厨]/i,
};

/** The largest room whose name suits `kind`, or else the largest of all. */
function findDefaultRoom(rooms: readonly Room[], kind: FurnitureKind): Room | undefined {
  const matchingRooms = rooms.filter(({ name }) => ROOM_NAME_PATTERNS[kind].test(name));
  return findMinimum(
    matchingRooms.length > 0 ? matchingRooms : rooms,
    ({ outline }) => -getPolygonArea(outline),
  );
}

/**
 * A new piece on free floor in the room `roomId`, or at its centre when it is full.
 * For the whole plan, the piece goes in the default room for its kind.
 */
export function createPlacedItem(
  layout: PlanLayout,
  roomId: string | null,
  kind: FurnitureKind,
): FurnitureItem {
  const regionId = roomId ?? findDefaultRoom(layout.plan.rooms, kind)?.id ?? null;
  const item = createItem(kind, getRegion(layout.plan, regionId).centre);
  const candidates = findFittingCandidates(item, getSurroundings(layout, item, regionId));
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
