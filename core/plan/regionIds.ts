import type { FloorPlan } from "./planSchema";

/** `roomId` followed, when it is null (the whole plan), by the id of every room. */
export function getRegionIds(plan: FloorPlan, roomId: string | null): (string | null)[] {
  return roomId === null ? [null, ...plan.rooms.map(({ id }) => id)] : [roomId];
}
