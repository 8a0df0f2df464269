import { getRegionElements } from "../../plan/elements";
import type { PlanLayout } from "../../plan/layout";
import { getOpeningWidth } from "../../plan/openings";
import type { PlanElement } from "../../plan/planSchema";
import { findRoomIdAt } from "../../plan/roomLookup";

const MAX_ROOM_DOOR_WIDTH_M = 1;

function findWardrobeDoors({ elements }: PlanLayout, bedroomId: string | null): PlanElement[] {
  const doors = getRegionElements(elements, bedroomId, "door");
  const wideDoors = doors.filter(
    (door) => !door.isOpenPassage && getOpeningWidth(door) > MAX_ROOM_DOOR_WIDTH_M,
  );
  return wideDoors.length < doors.length ? wideDoors : [];
}

/**
 * RoomPlan reports a built-in wardrobe as a door. A bedroom's wide doors are taken for wardrobes
 * when the room has another way in.
 */
export function markCupboardDoors(layout: PlanLayout): PlanLayout {
  const beds = layout.furniture.filter(({ kind }) => kind === "bed");
  const bedroomIds = new Set(beds.map(({ centre }) => findRoomIdAt(layout.plan, centre)));
  const wardrobeDoors = new Set(
    [...bedroomIds].flatMap((roomId) => findWardrobeDoors(layout, roomId)),
  );
  const elements = layout.elements.map((element) =>
    wardrobeDoors.has(element) ? { ...element, isCupboardDoor: true } : element,
  );
  return { ...layout, elements };
}
