import { getPlanAngle, normalizeAngle } from "../../geometry/angle";
import { getBoxPoint } from "../../geometry/box";
import { addPoints, getDistance, scalePoint } from "../../geometry/point";
import { getPolygonCentroid } from "../../geometry/polygon";
import { createSpread, getInwardNormal, getRayPoint, type Ray } from "../../geometry/ray";
import { getSum } from "../../math/statistics";
import { getEnvelope } from "../footprint";
import type { FurnitureItem } from "../furnitureSchema";
import { createFitTest, WALL_GAP_M } from "../placement";
import type { RoomModel } from "../room/roomModel";
import { getRoomBounds } from "./roomBounds";

const WALL_STEP_M = 0.1;
const FLOOR_STEP_M = 0.2;
// In a larger room the steps grow, so that the search takes a bounded time.
const MAX_WALL_POSITIONS = 300;
const MAX_FLOOR_POSITIONS = 300;
/** Behind a desk chair, to push it back and stand up. */
const DESK_CHAIR_GAP_M = 0.35;

/** A pose to try for a piece. */
export interface Candidate {
  readonly item: FurnitureItem;
  /** The wall that the piece stands at, or null when it stands free. */
  readonly wall: Ray | null;
  /** The distance from the middle of that wall, or else of the room. */
  readonly centreOffset: number;
}

/** Offsets from `-limit` to `limit`, including 0, at most `step` apart. */
function createOffsets(limit: number, step: number): number[] {
  if (limit < 0) return [];
  return createSpread(Math.max(1, Math.ceil(limit / step)) * 2 + 1).map((ratio) => ratio * limit);
}

/** The rotations of `item` at `wall`, each with the distance of its centre from the wall. */
function getWallPoses(item: FurnitureItem, wall: Ray): { rotationDeg: number; distance: number }[] {
  const inwardDeg = getPlanAngle(getInwardNormal(wall));
  const backToWall = { rotationDeg: inwardDeg, distance: item.depth / 2 + WALL_GAP_M };
  if (item.kind !== "desk") return [backToWall];
  const chairToWall = {
    rotationDeg: normalizeAngle(inwardDeg + 180),
    distance: getEnvelope(item).halfDepth * 2 - item.depth / 2 + DESK_CHAIR_GAP_M,
  };
  return [backToWall, chairToWall];
}

function getWallCandidates(item: FurnitureItem, { walls }: RoomModel): Candidate[] {
  const perimeter = getSum(walls.map(({ length }) => length));
  const step = Math.max(WALL_STEP_M, perimeter / MAX_WALL_POSITIONS);
  return walls.flatMap((wall) => {
    const offsets = createOffsets((wall.length - item.width) / 2 - WALL_GAP_M, step);
    return getWallPoses(item, wall).flatMap(({ rotationDeg, distance }) => {
      const inset = scalePoint(getInwardNormal(wall), distance);
      return offsets.map((offset) => {
        const centre = addPoints(getRayPoint(wall, wall.length / 2 + offset), inset);
        return { item: { ...item, centre, rotationDeg }, wall, centreOffset: Math.abs(offset) };
      });
    });
  });
}

/** A grid over the floor, square to the room. */
function getFloorCandidates(item: FurnitureItem, { outline }: RoomModel): Candidate[] {
  const bounds = getRoomBounds(outline);
  const area = bounds.halfWidth * bounds.halfDepth * 4;
  const step = Math.max(FLOOR_STEP_M, Math.sqrt(area / MAX_FLOOR_POSITIONS));
  const roomCentre = getPolygonCentroid(outline);
  const { halfWidth, halfDepth } = getEnvelope(item);
  // A half turn leaves a dining table as it was.
  const turnsDeg = item.kind === "diningTable" ? [0, 90] : [0, 90, 180, 270];

  return turnsDeg.flatMap((turnDeg) => {
    const rotationDeg = normalizeAngle(getPlanAngle(bounds.front) + turnDeg);
    const [extentX, extentY] =
      turnDeg % 180 === 0 ? [halfWidth, halfDepth] : [halfDepth, halfWidth];
    const yOffsets = createOffsets(bounds.halfDepth - extentY - WALL_GAP_M, step);
    return createOffsets(bounds.halfWidth - extentX - WALL_GAP_M, step).flatMap((x) =>
      yOffsets.map((y) => {
        const centre = getBoxPoint(bounds, x, y);
        return {
          item: { ...item, centre, rotationDeg },
          wall: null,
          centreOffset: getDistance(centre, roomCentre),
        };
      }),
    );
  });
}

/** The poses in which `item` fits in `room`: at a wall where there is one, or else on open floor. */
export function findFittingCandidates(item: FurnitureItem, room: RoomModel): Candidate[] {
  if (room.outline.length === 0) return [];
  const canFit = createFitTest(room);
  const isFitting = (candidate: Candidate): boolean => canFit(getEnvelope(candidate.item));
  const atWalls =
    item.kind === "diningTable" ? [] : getWallCandidates(item, room).filter(isFitting);
  return atWalls.length > 0 ? atWalls : getFloorCandidates(item, room).filter(isFitting);
}
