import { getUnitVector } from "../geometry/angle";
import { getBoxPoint, type Box } from "../geometry/box";
import { clampNumber } from "../math/scalar";
import type { FurnitureItem } from "./furnitureSchema";

const CHAIR_SIZE_M = 0.46;
/** How far a chair extends beyond the edge of its table. */
const DESK_CHAIR_OVERHANG_M = 0.5;
const DINING_CHAIR_OVERHANG_M = 0.34;
const PLACE_SETTING_WIDTH_M = 0.58;
const MAX_CHAIRS_PER_SIDE = 8;
/** A table whose sides differ by less than this is square, and has chairs on all four. */
const SQUARE_TOLERANCE_M = 0.2;
const MIN_SIX_SEAT_DIAMETER_M = 1.3;

/** A chair's centre and facing, in the local coordinates of its table. */
interface ChairPose {
  readonly x: number;
  readonly y: number;
  readonly angleDeg: number;
}

export function getFootprint({ centre, width, depth, rotationDeg }: FurnitureItem): Box {
  return { centre, front: getUnitVector(rotationDeg), halfWidth: width / 2, halfDepth: depth / 2 };
}

function isSeatedSide(length: number, otherLength: number): boolean {
  return length > otherLength - SQUARE_TOLERANCE_M;
}

/** The offsets of the chairs from the middle of a table side that is `length` long. */
function getChairOffsets(length: number, otherLength: number): number[] {
  if (!isSeatedSide(length, otherLength)) return [];
  const count = clampNumber(Math.floor(length / PLACE_SETTING_WIDTH_M), 1, MAX_CHAIRS_PER_SIDE);
  return Array.from({ length: count }, (_, index) => ((index + 0.5) / count - 0.5) * length);
}

function getDiningChairPoses({ width, depth, isRound }: FurnitureItem): ChairPose[] {
  const edgeOffset = DINING_CHAIR_OVERHANG_M - CHAIR_SIZE_M / 2;
  const radiusX = width / 2 + edgeOffset;
  const radiusY = depth / 2 + edgeOffset;
  if (isRound) {
    const count = Math.min(width, depth) < MIN_SIX_SEAT_DIAMETER_M ? 4 : 6;
    return Array.from({ length: count }, (_, index) => {
      const angleDeg = (360 * index) / count;
      const { x, y } = getUnitVector(angleDeg);
      return { x: -x * radiusX, y: -y * radiusY, angleDeg };
    });
  }
  return [
    ...getChairOffsets(width, depth).flatMap((x) => [
      { x, y: -radiusY, angleDeg: 0 },
      { x, y: radiusY, angleDeg: 180 },
    ]),
    ...getChairOffsets(depth, width).flatMap((y) => [
      { x: -radiusX, y, angleDeg: 90 },
      { x: radiusX, y, angleDeg: 270 },
    ]),
  ];
}

function getChairPoses(item: FurnitureItem): ChairPose[] {
  if (item.kind === "diningTable") return getDiningChairPoses(item);
  if (item.kind !== "desk") return [];
  return [{ x: 0, y: item.depth / 2 + DESK_CHAIR_OVERHANG_M - CHAIR_SIZE_M / 2, angleDeg: 180 }];
}

/** The chairs that belong to a desk or a dining table, each facing it. */
export function getChairs(item: FurnitureItem): Box[] {
  const footprint = getFootprint(item);
  return getChairPoses(item).map(({ x, y, angleDeg }) => ({
    centre: getBoxPoint(footprint, x, y),
    front: getUnitVector(item.rotationDeg + angleDeg),
    halfWidth: CHAIR_SIZE_M / 2,
    halfDepth: CHAIR_SIZE_M / 2,
  }));
}

/** The floor that `item` occupies together with its chairs. */
export function getEnvelope(item: FurnitureItem): Box {
  const { kind, width, depth, isRound } = item;
  const footprint = getFootprint(item);
  if (kind === "desk") {
    const centre = getBoxPoint(footprint, 0, DESK_CHAIR_OVERHANG_M / 2);
    return { ...footprint, centre, halfDepth: (depth + DESK_CHAIR_OVERHANG_M) / 2 };
  }
  if (kind !== "diningTable") return footprint;
  return {
    ...footprint,
    halfWidth: width / 2 + (isRound || isSeatedSide(depth, width) ? DINING_CHAIR_OVERHANG_M : 0),
    halfDepth: depth / 2 + (isRound || isSeatedSide(width, depth) ? DINING_CHAIR_OVERHANG_M : 0),
  };
}

/** The radius of a circle about the centre of `item` that contains it and any chairs. */
export function getBoundingRadius({ width, depth }: FurnitureItem): number {
  return Math.hypot(width, depth) / 2 + DESK_CHAIR_OVERHANG_M;
}
