import { doBoxesOverlap, type Box } from "../geometry/box";
import { addPoints, scalePoint } from "../geometry/point";
import { doesRayHitBox, getInwardNormal } from "../geometry/ray";
import type { FurnitureItem } from "./furnitureSchema";
import type { RoomModel } from "./room/roomModel";
import type { RoomOpening } from "./room/roomOpenings";
import { CUPBOARD_CLEARANCE_M, DOOR_CLEARANCE_M } from "./thresholds";

/** The gap between a piece and the wall that it stands against: a skirting board. */
export const WALL_GAP_M = 0.03;
/** Scanned pieces overlap walls and each other by up to this much. */
export const OVERLAP_TOLERANCE_M = 0.1;

/** False on a plan that has no outline, where a piece may stand anywhere. */
export function isOutsideRoom({ centre }: FurnitureItem, room: RoomModel): boolean {
  return room.outline.length > 0 && !room.containsPoint(centre);
}

/** The floor to keep free inside each door among `openings`. */
export function getDoorClearances(openings: readonly RoomOpening[]): Box[] {
  return openings
    .filter(({ element }) => element.type === "door")
    .map(({ element, span, centre }) => {
      const front = getInwardNormal(span);
      const halfDepth = (element.isCupboardDoor ? CUPBOARD_CLEARANCE_M : DOOR_CLEARANCE_M) / 2;
      return {
        centre: addPoints(centre, scalePoint(front, halfDepth)),
        front,
        halfWidth: span.length / 2,
        halfDepth,
      };
    });
}

/** Returns a test for whether a box is inside `room` and clear of its contents and doors. */
export function createFitTest(room: RoomModel): (box: Box) => boolean {
  const obstacles = [
    ...room.pieces.map(({ envelope }) => envelope),
    ...room.fixedObjects.map(({ footprint }) => footprint),
    ...getDoorClearances(room.openings),
  ];
  return (box) =>
    !room.walls.some((wall) => doesRayHitBox(wall, box)) &&
    !obstacles.some((obstacle) => doBoxesOverlap(obstacle, box)) &&
    room.containsPoint(box.centre);
}
