import { getBoxCorners, getBoxPoint, type Box } from "../../geometry/box";
import { scalePoint } from "../../geometry/point";
import { clipRay, createRay, createSpread, filterNearbyWalls, type Ray } from "../../geometry/ray";
import { findMinimum } from "../../math/scalar";
import type { Piece } from "../room/piece";
import { isRayEndingAt, type RoomOpening } from "../room/roomOpenings";
import type { RoomShell } from "../room/roomShell";
import {
  BACKING_RANGE_M,
  DESK_BACKING_RANGE_M,
  MIN_SOLID_RATIO,
  MIN_WINDOW_RATIO,
  WINDOW_RANGE_M,
} from "../thresholds";
import type { ItemFinding } from "./finding";

/** The midpoints of nine equal parts of a seat's width. */
const BACK_SPREAD = createSpread(9).map((ratio) => (ratio * 8) / 9);

/** Rays start at the middle of `seat`, because a scanned piece can reach slightly into its wall. */
function castRaysBehind(seat: Box, walls: readonly Ray[]): Ray[] {
  const direction = scalePoint(seat.front, -1);
  return BACK_SPREAD.map((ratio) =>
    clipRay(
      { origin: getBoxPoint(seat, ratio * seat.halfWidth, 0), direction, length: Infinity },
      walls,
    ),
  );
}

function countRaysEndingAt(rays: readonly Ray[], openings: readonly RoomOpening[]): number {
  return rays.filter((ray) => openings.some((opening) => isRayEndingAt(ray, opening))).length;
}

function findWindowBehind(rays: readonly Ray[], { windows }: RoomShell): RoomOpening | undefined {
  if (countRaysEndingAt(rays, windows) < BACK_SPREAD.length * MIN_WINDOW_RATIO) return undefined;
  return findMinimum(windows, (window) => -countRaysEndingAt(rays, [window]));
}

function isSolidWall(rays: readonly Ray[], { openings }: RoomShell): boolean {
  return rays.length - countRaysEndingAt(rays, openings) >= BACK_SPREAD.length * MIN_SOLID_RATIO;
}

/** What is behind the piece's seat: a window, a solid wall, or neither. */
export function findBacking({ item, seats: [seat] }: Piece, room: RoomShell): ItemFinding {
  const radius = seat.halfWidth + seat.halfDepth + Math.max(WINDOW_RANGE_M, DESK_BACKING_RANGE_M);
  const rays = castRaysBehind(seat, filterNearbyWalls(room.walls, seat.centre, radius));
  const getRaysWithin = (reach: number): Ray[] =>
    rays.filter(({ length }) => length <= seat.halfDepth + reach);

  const window = findWindowBehind(getRaysWithin(WINDOW_RANGE_M), room);
  if (window) return { type: "windowBehind", item, line: window.span };

  const reach = item.kind === "desk" ? DESK_BACKING_RANGE_M : BACKING_RANGE_M;
  const [backLeft, backRight] = getBoxCorners(seat);
  return {
    type: isSolidWall(getRaysWithin(reach), room) ? "solidBacking" : "noBacking",
    item,
    line: createRay([backLeft, backRight]),
  };
}
