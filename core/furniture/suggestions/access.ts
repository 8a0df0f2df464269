import { doBoxesOverlap, getBoxPoint, type Box } from "../../geometry/box";
import { addPoints, scalePoint, type Point } from "../../geometry/point";
import {
  doesRayHitBox,
  getInwardNormal,
  getRayPoint,
  isUnobstructed,
  type Ray,
} from "../../geometry/ray";
import { findMinimum } from "../../math/scalar";
import type { FurnitureItem } from "../furnitureSchema";
import type { Piece } from "../room/piece";
import { omitItem, type RoomModel } from "../room/roomModel";
import type { RoomOpening } from "../room/roomOpenings";
import { MIN_DOUBLE_BED_WIDTH_M, WALKWAY_WIDTH_M } from "../thresholds";
import { addObstacles, createFloorGrid, createReachTest, getCellIndexes } from "./floorGrid";
import { getRoomBounds } from "./roomBounds";

/** From an edge to the centre of a person who stands at it, with a little to spare. */
const STANDING_DISTANCE_M = WALKWAY_WIDTH_M / 2 + 0.02;

/** Where a person can stand to use `piece`: one group for each side of a bed, or for each chair. */
function getApproachGroups({ item, footprint, seats }: Piece): Point[][] {
  const x = seats[0].halfWidth + STANDING_DISTANCE_M;
  const y = seats[0].halfDepth + STANDING_DISTANCE_M;
  switch (item.kind) {
    case "bed":
      return [-x, x].map((sideX) => [
        getBoxPoint(footprint, sideX, 0),
        getBoxPoint(footprint, sideX, footprint.halfDepth / 2),
      ]);
    case "desk": {
      const frontY = footprint.halfDepth + STANDING_DISTANCE_M;
      return [
        [
          getBoxPoint(footprint, -x, frontY),
          getBoxPoint(footprint, x, frontY),
          getBoxPoint(seats[0], 0, -y),
        ],
      ];
    }
    case "diningTable":
      return seats.map((seat) => [getBoxPoint(seat, 0, -y)]);
    default:
      return [[getBoxPoint(footprint, 0, y)]];
  }
}

/** What a person must walk around. There is room to pass beside a desk's single chair. */
function getSolidParts({ item, footprint, seats, envelope }: Piece): readonly Box[] {
  return item.kind === "desk" ? [footprint, ...seats] : [envelope];
}

function canStandAt(
  point: Point,
  piece: Piece,
  { walls, pieces, fixedObjects }: RoomModel,
): boolean {
  const radius = WALKWAY_WIDTH_M / 2;
  const person = {
    centre: point,
    front: piece.footprint.front,
    halfWidth: radius,
    halfDepth: radius,
  };
  const isInTheWay = (box: Box): boolean => doBoxesOverlap(box, person);
  return (
    !walls.some((wall) => doesRayHitBox(wall, person)) &&
    !pieces.some((other) => isInTheWay(other.envelope) && getSolidParts(other).some(isInTheWay)) &&
    !fixedObjects.some(({ footprint }) => isInTheWay(footprint)) &&
    isUnobstructed([piece.item.centre, point], walls)
  );
}

function getOpenApproaches(piece: Piece, room: RoomModel): Point[] {
  const surroundings = omitItem(room, piece.item.id);
  return getApproachGroups(piece)
    .flat()
    .filter((point) => canStandAt(point, piece, surroundings));
}

/** True for a piece that several people use at once, each from their own side. */
export function isSharedItem({ kind, width }: FurnitureItem): boolean {
  return kind === "diningTable" || (kind === "bed" && width >= MIN_DOUBLE_BED_WIDTH_M);
}

/** True when one side of a double bed, or a chair at a dining table, has no room beside it. */
export function isCramped(piece: Piece, room: RoomModel): boolean {
  const isOpen = (group: Point[]): boolean => group.some((point) => canStandAt(point, piece, room));
  return isSharedItem(piece.item) && !getApproachGroups(piece).every(isOpen);
}

function getDoorApproaches({ span }: RoomOpening): Point[] {
  const inset = scalePoint(getInwardNormal(span), STANDING_DISTANCE_M);
  return [0.25, 0.5, 0.75].map((ratio) => addPoints(getRayPoint(span, span.length * ratio), inset));
}

function toWallBox(wall: Ray): Box {
  const halfDepth = wall.length / 2;
  return { centre: getRayPoint(wall, halfDepth), front: wall.direction, halfWidth: 0, halfDepth };
}

/**
 * Returns a test for whether, with a piece added to `room`, a person can walk from the entrance
 * to that piece and to every door and other piece that they could reach without it.
 */
export function createAccessTest(room: RoomModel): (piece: Piece) => boolean {
  const grid = addObstacles(createFloorGrid(getRoomBounds(room.outline)), [
    ...room.walls.map(toWallBox),
    ...room.pieces.flatMap(getSolidParts),
    ...room.fixedObjects.map(({ footprint }) => footprint),
  ]);
  const getDoorCells = (door: RoomOpening): number[] =>
    getCellIndexes(grid, getDoorApproaches(door));
  const getPieceCells = (piece: Piece): number[] =>
    getCellIndexes(grid, getOpenApproaches(piece, room));
  const destinations = [
    ...room.openings.filter(({ element }) => element.type === "door").map(getDoorCells),
    ...room.pieces.map(getPieceCells),
  ];

  const entrances = room.doors.length > 0 ? room.doors.map(getDoorCells) : [null];
  const routes = entrances.map((entrance) => {
    const isReached = createReachTest(grid, entrance);
    return { entrance, isReached, reached: destinations.filter((cells) => cells.some(isReached)) };
  });
  // Furniture may already block a door, so the entrance is the door that reaches the most.
  const route = findMinimum(routes, ({ reached }) => -reached.length) ?? routes[0];

  return (piece) => {
    const pieceCells = getPieceCells(piece);
    if (!pieceCells.some(route.isReached)) return false;
    const isReached = createReachTest(addObstacles(grid, getSolidParts(piece)), route.entrance);
    return [pieceCells, ...route.reached].every((cells) => cells.some(isReached));
  };
}
