import { toRadians } from "../../geometry/angle";
import {
  addPoints,
  getDistance,
  getDotProduct,
  scalePoint,
  type Point,
} from "../../geometry/point";
import { isPointInPolygon, type Polygon } from "../../geometry/polygon";
import { createRay, getInwardNormal, type Ray } from "../../geometry/ray";
import { getSegmentDirection } from "../../geometry/segment";
import {
  getElementPosition,
  getElementSegment,
  getFacingVector,
  isReflexCorner,
} from "../../plan/elementGeometry";
import { getRegionElements } from "../../plan/elements";
import type { PlanLayout } from "../../plan/layout";
import type { PlanElement } from "../../plan/planSchema";
import { getRegion } from "../../plan/regions";
import { findRoomIdAt, getInnerRooms } from "../../plan/roomLookup";
import { MAX_SHARP_ANGLE_DEG, MIN_CORNER_WALL_M, WALL_CORNER_RANGE_M } from "../thresholds";
import { createCornerBeam, createDoorBeam, type Beam } from "./beams";
import { findRoomOpenings, type RoomOpening } from "./roomOpenings";

/** Further than a wall is thick, so that a gap between two rooms does not count as floor. */
const FLOOR_PROBE_DISTANCE_M = 0.4;

export interface RoomDoor extends RoomOpening {
  readonly beam: Beam;
}

/** The fixed parts of a room, in the form that the rules query. */
export interface RoomShell {
  readonly outline: Polygon;
  /** The floor is on the left of each. */
  readonly walls: readonly Ray[];
  /** Every door and window, cupboard doors included. */
  readonly openings: readonly RoomOpening[];
  /** The doors that people come through. */
  readonly doors: readonly RoomDoor[];
  readonly windows: readonly RoomOpening[];
  readonly cornerBeams: readonly Beam[];
  readonly containsPoint: (point: Point) => boolean;
}

function isSharpCorner(element: PlanElement): boolean {
  if (!isReflexCorner(element)) return false;
  const [previous, apex, next] = element.geometry;
  const cosine = getDotProduct(
    getSegmentDirection([apex, previous]),
    getSegmentDirection([apex, next]),
  );
  return (
    cosine >= Math.cos(toRadians(MAX_SHARP_ANGLE_DEG)) &&
    Math.min(getDistance(apex, previous), getDistance(apex, next)) >= MIN_CORNER_WALL_M
  );
}

/** A region is bounded by its own elements, and by the outer side of each room drawn inside it. */
function getBoundingElements({ plan, elements }: PlanLayout, roomId: string | null): PlanElement[] {
  const innerRoomIds = new Set<string | null>(getInnerRooms(plan, roomId).map(({ id }) => id));
  return [
    ...getRegionElements(elements, roomId),
    ...elements
      .filter((element) => innerRoomIds.has(element.roomId))
      .map((element) => ({ ...element, geometry: [...element.geometry].reverse() })),
  ];
}

/** With `roomId` null, the shell encloses the floor that belongs to no named room. */
export function createRoomShell(layout: PlanLayout, roomId: string | null): RoomShell {
  const { outline } = getRegion(layout.plan, roomId);
  const containsPoint = (point: Point): boolean =>
    isPointInPolygon(point, outline) && findRoomIdAt(layout.plan, point) === roomId;

  const elements = getBoundingElements(layout, roomId);
  const walls = elements
    .filter(({ type }) => type === "wall")
    .map((wall) => createRay(getElementSegment(wall)));
  const isFacingFloor = (position: Point, direction: Point): boolean =>
    containsPoint(addPoints(position, scalePoint(direction, FLOOR_PROBE_DISTANCE_M)));

  const openings = findRoomOpenings(layout.elements, roomId, walls).filter(({ centre, span }) =>
    isFacingFloor(centre, getInwardNormal(span)),
  );
  const doors = openings
    .filter(({ element }) => element.type === "door" && !element.isCupboardDoor)
    .map((door) => ({ ...door, beam: createDoorBeam(door.element.id, door.span, walls) }));
  const windows = openings.filter(({ element }) => element.type === "window");
  const cornerBeams = elements.filter(isSharpCorner).flatMap((corner) => {
    const origin = getElementPosition(corner);
    const direction = scalePoint(getFacingVector(corner), -1);
    if (!isFacingFloor(origin, direction)) return [];
    return [createCornerBeam(corner.id, { origin, direction, length: WALL_CORNER_RANGE_M }, walls)];
  });
  return { outline, walls, openings, doors, windows, cornerBeams, containsPoint };
}
