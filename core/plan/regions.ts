import { getBoundsCentre } from "../geometry/bounds";
import { ORIGIN, type Point } from "../geometry/point";
import { getPolygonCentroid, isPointInPolygon, type Polygon } from "../geometry/polygon";
import { getImageBounds } from "./imagePlacement";
import type { FloorPlan } from "./planSchema";

/** The whole plan (`roomId` null) or one of its rooms. Both are read by the same rules. */
export type Region = Pick<FloorPlan, "outline" | "centre" | "isCentreManual">;

export function getRegion(plan: FloorPlan, roomId: string | null): Region {
  if (roomId === null) return plan;
  const room = plan.rooms.find(({ id }) => id === roomId);
  if (!room) throw new Error(`roomId ${roomId} does not exist in plan ${plan.id}`);
  return room;
}

/** Falls back to the whole plan once an edit or a sync has removed the room. */
export function resolveRoomId(plan: FloorPlan, roomId: string | null): string | null {
  return plan.rooms.some(({ id }) => id === roomId) ? roomId : null;
}

/** `roomId` followed, when it is null (the whole plan), by the id of every room. */
export function getRegionIds(plan: FloorPlan, roomId: string | null): (string | null)[] {
  return roomId === null ? [null, ...plan.rooms.map(({ id }) => id)] : [roomId];
}

export function updateRegion(
  plan: FloorPlan,
  roomId: string | null,
  changes: Partial<Region>,
): FloorPlan {
  if (roomId === null) return { ...plan, ...changes };
  const rooms = plan.rooms.map((room) => (room.id === roomId ? { ...room, ...changes } : room));
  return { ...plan, rooms };
}

/** The area centroid of `outline`, or the centre of the plan's image when `outline` is empty. */
export function getDefaultCentre(plan: FloorPlan, outline: Polygon): Point {
  if (outline.length > 0) return getPolygonCentroid(outline);
  const imageBounds = getImageBounds(plan);
  return imageBounds ? getBoundsCentre(imageBounds) : ORIGIN;
}

/** The centroid of a U-shaped or thin L-shaped outline lies outside it. */
export function isCentreOutside({ outline, centre }: Region): boolean {
  return outline.length > 0 && !isPointInPolygon(centre, outline);
}
