import type { FixedObject } from "../../furniture/fixedObject";
import { getFootprint } from "../../furniture/footprint";
import { getDistanceToBox, type Box } from "../../geometry/box";
import { normalizeVector, subtractPoints } from "../../geometry/point";
import type { FloorScan } from "../alignScan";
import type { CapturedObject } from "./capturedRoom";
import { getFloorPoint, getVerticalExtent } from "./surfaceGeometry";

/** Keyed by RoomPlan's category. */
const NOUNS = new Map([
  ["storage", "a cupboard or shelves"],
  ["refrigerator", "the fridge"],
  ["oven", "the oven"],
  ["dishwasher", "the dishwasher"],
  ["washerDryer", "the washing machine"],
  ["sink", "the sink"],
  ["toilet", "the toilet"],
  ["bathtub", "the bath"],
  ["fireplace", "the fireplace"],
  ["stairs", "the stairs"],
]);

/** A bed, a desk or a sofa fits under an object that hangs higher. */
const MAX_BOTTOM_HEIGHT_M = 0.85;
const MAX_WORKTOP_HEIGHT_M = 1.05;
/** Storage that is no wider and no higher than this is a bedside table, which moves with the bed. */
const MAX_BEDSIDE_TABLE_SIZE_M = 0.75;

function getObjectFootprint(object: CapturedObject): Box {
  const centre = getFloorPoint(object);
  const front = normalizeVector(subtractPoints(getFloorPoint(object, [0, 0, 1]), centre));
  const [width, , depth] = object.dimensions;
  return { centre, front, halfWidth: width / 2, halfDepth: depth / 2 };
}

function isBedsideTable({ category, dimensions }: CapturedObject): boolean {
  return category === "storage" && Math.max(...dimensions) <= MAX_BEDSIDE_TABLE_SIZE_M;
}

/** The objects of `scan` that take up floor and do not move with a piece, in floor coordinates. */
export function recognizeFixedObjects(
  objects: readonly CapturedObject[],
  { layout, floorHeight }: FloorScan,
): FixedObject[] {
  // Drawers under a desk move with it, but the unit that holds a stove stays.
  const pieceFootprints = layout.furniture.filter(({ kind }) => kind !== "stove").map(getFootprint);

  return objects.flatMap((object) => {
    const noun = NOUNS.get(object.category);
    const { bottom, top } = getVerticalExtent(object);
    if (!noun || isBedsideTable(object) || bottom - floorHeight > MAX_BOTTOM_HEIGHT_M) return [];
    const footprint = getObjectFootprint(object);
    if (pieceFootprints.some((piece) => getDistanceToBox(footprint.centre, piece) === 0)) return [];
    const isWorktop =
      ["storage", "oven"].includes(object.category) && top - floorHeight <= MAX_WORKTOP_HEIGHT_M;
    return [{ noun, footprint, isWorktop }];
  });
}
