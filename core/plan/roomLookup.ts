import { getBounds, getBoundsCentre, isPointInBounds, type Bounds } from "../geometry/bounds";
import type { Point } from "../geometry/point";
import { getPolygonArea, getPolygonCentroid, isPointInPolygon } from "../geometry/polygon";
import type { FloorPlan, Room } from "./planSchema";

interface BoundedRoom extends Room {
  readonly bounds: Bounds;
}

const roomIndexCache = new WeakMap<readonly Room[], BoundedRoom[]>();

/** `rooms` with their bounds, smallest first. */
function getRoomIndex(rooms: readonly Room[]): BoundedRoom[] {
  const index =
    roomIndexCache.get(rooms) ??
    rooms
      .filter(({ outline }) => outline.length > 0)
      .map((room) => ({ ...room, bounds: getBounds(room.outline) }))
      .sort((a, b) => getPolygonArea(a.outline) - getPolygonArea(b.outline));
  roomIndexCache.set(rooms, index);
  return index;
}

/** The id of the smallest room that contains `point`, or null when no room does. */
export function findRoomIdAt({ rooms }: FloorPlan, point: Point): string | null {
  const room = getRoomIndex(rooms).find(
    ({ bounds, outline }) => isPointInBounds(point, bounds) && isPointInPolygon(point, outline),
  );
  return room?.id ?? null;
}

/** The rooms that are drawn inside the room `roomId`, or every room when it is null. */
export function getInnerRooms({ rooms }: FloorPlan, roomId: string | null): readonly Room[] {
  const index = getRoomIndex(rooms);
  const outerRoom = index.find(({ id }) => id === roomId);
  if (!outerRoom) return roomId === null ? rooms : [];
  return index
    .slice(0, index.indexOf(outerRoom))
    .filter(({ bounds }) => isPointInBounds(getBoundsCentre(bounds), outerRoom.bounds))
    .filter(({ outline }) => isPointInPolygon(getPolygonCentroid(outline), outerRoom.outline));
}
