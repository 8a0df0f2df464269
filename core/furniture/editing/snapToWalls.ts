import { getPlanAngle } from "../../geometry/angle";
import { getBoxExtent, type Box } from "../../geometry/box";
import { addPoints, getDotProduct, scalePoint, subtractPoints } from "../../geometry/point";
import { getInwardNormal, getRaySegment, type Ray } from "../../geometry/ray";
import { getDistanceToSegment } from "../../geometry/segment";
import { getAxisDeviation } from "../../geometry/wallAxis";
import { findMinimum } from "../../math/scalar";
import { getEnvelope, getFootprint } from "../footprint";
import type { FurnitureItem } from "../furnitureSchema";
import { WALL_GAP_M } from "../placement";
import { turnItem } from "./itemEdits";

/** A piece turned further than this from a wall was turned on purpose, and keeps its angle. */
const MAX_SQUARING_DEG = 8;
const MAX_ROTATION_SNAP_DEG = 4;
/** Two walls form a corner when the cosine between them is below this. */
const MAX_CORNER_COSINE = 0.5;

/** A dining table may stand against a wall, and then has no chairs on that side. */
function getContactBox(item: FurnitureItem): Box {
  return item.kind === "diningTable" ? getFootprint(item) : getEnvelope(item);
}

/** The smallest turn that makes a side of a piece at `rotationDeg` parallel to `wall`. */
function getSquaringTurn(rotationDeg: number, wall: Ray): number {
  return getAxisDeviation(getRaySegment(wall), rotationDeg);
}

/** The distance from `box` to its resting position at `wall`; negative when it is past it. */
function getWallGap(box: Box, wall: Ray): number {
  const normal = getInwardNormal(wall);
  const distance = getDotProduct(subtractPoints(box.centre, wall.origin), normal);
  return distance - getBoxExtent(box, normal) - WALL_GAP_M;
}

/** True when the centre of `box` is on the room's side of `wall`, between its ends. */
function isBesideWall({ centre }: Box, wall: Ray): boolean {
  const offset = subtractPoints(centre, wall.origin);
  const distanceAlong = getDotProduct(offset, wall.direction);
  return (
    getDotProduct(offset, getInwardNormal(wall)) > 0 &&
    distanceAlong >= 0 &&
    distanceAlong <= wall.length
  );
}

function findSnapWall(item: FurnitureItem, walls: readonly Ray[], radius: number): Ray | undefined {
  const box = getContactBox(item);
  const nearbyWalls = walls.filter(
    (wall) => isBesideWall(box, wall) && getWallGap(box, wall) <= radius,
  );
  return findMinimum(nearbyWalls, (wall) => Math.abs(getWallGap(box, wall)));
}

/** Slides `item` along the unit vector `axis` until it rests at `wall`. */
function slideToWall(item: FurnitureItem, wall: Ray, axis = getInwardNormal(wall)): FurnitureItem {
  const distance =
    -getWallGap(getContactBox(item), wall) / getDotProduct(axis, getInwardNormal(wall));
  return { ...item, centre: addPoints(item.centre, scalePoint(axis, distance)) };
}

/** Rests `item` at a wall that it crosses or is within `radius` of, or in the corner of two. */
export function snapToWalls(
  item: FurnitureItem,
  walls: readonly Ray[],
  radius: number,
): FurnitureItem {
  const wall = findSnapWall(item, walls, radius);
  if (!wall) return item;
  const turnDeg = getSquaringTurn(item.rotationDeg, wall);
  const squared = Math.abs(turnDeg) <= MAX_SQUARING_DEG ? turnItem(item, turnDeg) : item;
  const snapped = slideToWall(squared, wall);

  const crossWalls = walls.filter(
    ({ direction }) => Math.abs(getDotProduct(direction, wall.direction)) < MAX_CORNER_COSINE,
  );
  const crossWall = findSnapWall(snapped, crossWalls, radius);
  return crossWall ? slideToWall(snapped, crossWall, wall.direction) : snapped;
}

/** Pushes `item` back from any wall that it crosses, without turning it. */
export function keepInsideWalls(item: FurnitureItem, walls: readonly Ray[]): FurnitureItem {
  return walls.reduce(
    (current, wall) => (findSnapWall(current, [wall], 0) ? slideToWall(current, wall) : current),
    item,
  );
}

function findClosestWall({ centre }: FurnitureItem, walls: readonly Ray[]): Ray | undefined {
  return findMinimum(walls, (wall) => getDistanceToSegment(centre, getRaySegment(wall)));
}

/** Squares `item` to the closest wall when it is within a few degrees of that. */
export function snapRotation(item: FurnitureItem, walls: readonly Ray[]): FurnitureItem {
  const wall = findClosestWall(item, walls);
  const turnDeg = wall ? getSquaringTurn(item.rotationDeg, wall) : Infinity;
  return Math.abs(turnDeg) <= MAX_ROTATION_SNAP_DEG ? turnItem(item, turnDeg) : item;
}

/** Turns the back of `item` to the closest wall and rests it there. */
export function backOntoWall(item: FurnitureItem, walls: readonly Ray[]): FurnitureItem {
  const wall = findClosestWall(item, walls);
  if (!wall) return item;
  const turned = { ...item, rotationDeg: getPlanAngle(getInwardNormal(wall)) };
  return keepInsideWalls(slideToWall(turned, wall), walls);
}
