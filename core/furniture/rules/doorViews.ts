import { toRadians } from "../../geometry/angle";
import { getBoxPoint } from "../../geometry/box";
import { getDotProduct } from "../../geometry/point";
import { createRay, isUnobstructed } from "../../geometry/ray";
import { findMinimum } from "../../math/scalar";
import type { Piece } from "../room/piece";
import type { RoomDoor, RoomShell } from "../room/roomShell";
import { MAX_VIEW_ANGLE_DEG, MIN_BEHIND_ANGLE_DEG } from "../thresholds";
import type { DoorViewFinding } from "./finding";

/** From the middle of a seat towards its back: a pillow, or the top of a backrest. */
const HEAD_OFFSET_RATIO = 0.65;

interface DoorView extends Omit<DoorViewFinding, "type"> {
  readonly position: "ahead" | "behind" | "hidden";
}

function getDoorView({ item, seats: [seat] }: Piece, door: RoomDoor, room: RoomShell): DoorView {
  const head = getBoxPoint(seat, 0, -seat.halfDepth * HEAD_OFFSET_RATIO);
  const line = createRay([head, door.centre]);
  const cosine = getDotProduct(line.direction, seat.front);
  let position: DoorView["position"] = "hidden";
  if (isUnobstructed([head, door.centre], room.walls)) {
    if (cosine >= Math.cos(toRadians(MAX_VIEW_ANGLE_DEG))) position = "ahead";
    if (cosine <= Math.cos(toRadians(MIN_BEHIND_ANGLE_DEG))) position = "behind";
  }
  return { position, item, door: door.element, line };
}

function reportClosest(type: DoorViewFinding["type"], views: DoorView[]): DoorViewFinding[] {
  const view = findMinimum(views, ({ line }) => line.length);
  return view ? [{ type, item: view.item, door: view.door, line: view.line }] : [];
}

/**
 * A door behind the occupant, no door in view, or else the commanding position. That position
 * also requires `isBackedAndClear`: a solid wall behind, and no door in line.
 */
export function findDoorView(
  piece: Piece,
  room: RoomShell,
  isBackedAndClear: boolean,
): DoorViewFinding[] {
  const views = room.doors.map((door) => getDoorView(piece, door, room));
  const viewsBehind = views.filter(({ position }) => position === "behind");
  const viewsAhead = views.filter(({ position }) => position === "ahead");
  if (viewsBehind.length > 0) return reportClosest("doorBehind", viewsBehind);
  if (viewsAhead.length === 0) return reportClosest("doorHidden", views);
  return isBackedAndClear ? reportClosest("commanding", viewsAhead) : [];
}
