import type { FurnitureItem, FurnitureKind } from "../../furniture/furnitureSchema";
import {
  getAngleDifference,
  getPlanAngle,
  normalizeAngle,
  rotatePoint,
} from "../../geometry/angle";
import { subtractPoints, type Point } from "../../geometry/point";
import { findMinimum } from "../../math/scalar";
import { createId } from "../../space/createId";
import type { CapturedObject } from "./capturedRoom";
import { getFloorPoint } from "./surfaceGeometry";

type Footprint = Pick<FurnitureItem, "centre" | "width" | "depth" | "rotationDeg">;

const MIN_FOOTPRINT_SIZE_M = 0.1;
/** Coffee tables and bedside tables are lower. */
const MIN_TABLE_HEIGHT_M = 0.68;
/** Console tables are shallower. */
const MIN_TABLE_DEPTH_M = 0.45;
const MIN_UNSEATED_DESK_LENGTH_M = 1.1;
const MIN_DINING_CHAIR_COUNT = 3;
const MAX_ARMCHAIR_WIDTH_M = 1.1;
/** From the table's edge to the centre of a chair that belongs to it. */
const MAX_CHAIR_DISTANCE_M = 0.5;

/** An object's front is its local +z. */
function getFootprint(object: CapturedObject): Footprint {
  const centre = getFloorPoint(object);
  const rotationDeg = getPlanAngle(subtractPoints(getFloorPoint(object, [0, 0, 1]), centre));
  return { centre, width: object.dimensions[0], depth: object.dimensions[2], rotationDeg };
}

/** How far `point` lies outside the front, right, back and left sides; negative when inside. */
function getSideDistances(
  point: Point,
  { centre, width, depth, rotationDeg }: Footprint,
): number[] {
  const { x, y } = rotatePoint(subtractPoints(point, centre), -rotationDeg);
  return [y - depth / 2, x - width / 2, -y - depth / 2, -x - width / 2];
}

/** The table that `chair` is drawn up to and faces, if any. */
function findTable(chair: CapturedObject, tables: CapturedObject[]): CapturedObject | undefined {
  const { centre, rotationDeg } = getFootprint(chair);
  const getGap = (table: CapturedObject): number =>
    Math.max(...getSideDistances(centre, getFootprint(table)));
  const isAhead = (table: CapturedObject): boolean => {
    const tableAngleDeg = getPlanAngle(subtractPoints(getFloorPoint(table), centre));
    return Math.abs(getAngleDifference(rotationDeg, tableAngleDeg)) < 90;
  };
  const candidates = tables.filter((table) => getGap(table) <= MAX_CHAIR_DISTANCE_M);
  return findMinimum(candidates.filter(isAhead), getGap);
}

/** Makes the side where `chair` stands the front. A table's own axes can point any way. */
function orientDesk(desk: Footprint, chair: CapturedObject): Footprint {
  const frontDeg = getFootprint(chair).rotationDeg + 180;
  const quarterTurns = Math.round(getAngleDifference(desk.rotationDeg, frontDeg) / 90);
  const rotationDeg = normalizeAngle(desk.rotationDeg + 90 * quarterTurns);
  if (quarterTurns % 2 === 0) return { ...desk, rotationDeg };
  return { ...desk, rotationDeg, width: desk.depth, depth: desk.width };
}

function isFullSizeTable({ category, attributes, dimensions }: CapturedObject): boolean {
  const [width, height, depth] = dimensions;
  if (category !== "table" || attributes.TableType === "coffee") return false;
  return height >= MIN_TABLE_HEIGHT_M && Math.min(width, depth) >= MIN_TABLE_DEPTH_M;
}

function getTableKind(table: CapturedObject, chairs: CapturedObject[]): FurnitureKind | null {
  const fixedChairs = chairs.filter(({ attributes }) => attributes.ChairType !== "swivel");
  if (fixedChairs.length >= MIN_DINING_CHAIR_COUNT) return "diningTable";
  if (chairs.length > fixedChairs.length) return "desk";
  if (table.attributes.TableType === "dining") return "diningTable";
  const length = Math.max(table.dimensions[0], table.dimensions[2]);
  return chairs.length > 0 || length >= MIN_UNSEATED_DESK_LENGTH_M ? "desk" : null;
}

function getKind(object: CapturedObject, chairs: CapturedObject[]): FurnitureKind | null {
  const { category, attributes, dimensions } = object;
  switch (category) {
    case "bed":
    case "stove":
      return category;
    case "chair":
      return attributes.ChairType === "stool" ? null : "chair";
    case "sofa":
      if (attributes.SofaType === "lShapedExtension") return null;
      return dimensions[0] <= MAX_ARMCHAIR_WIDTH_M ? "chair" : "sofa";
    default:
      return isFullSizeTable(object) ? getTableKind(object, chairs) : null;
  }
}

/** Keeps the objects that have placement rules. A desk or dining table includes its chairs. */
export function recognizeFurniture(objects: readonly CapturedObject[]): FurnitureItem[] {
  const tables = objects.filter(isFullSizeTable);
  const chairs = objects.filter(({ category }) => category === "chair");
  const tablesByChair = new Map(chairs.map((chair) => [chair, findTable(chair, tables)]));

  return objects.flatMap((object) => {
    if (tablesByChair.get(object)) return [];
    const ownChairs = chairs.filter((chair) => tablesByChair.get(chair) === object);
    const kind = getKind(object, ownChairs);
    const footprint = getFootprint(object);
    if (!kind || Math.min(footprint.width, footprint.depth) < MIN_FOOTPRINT_SIZE_M) return [];
    const isSeatedDesk = kind === "desk" && ownChairs.length > 0;
    const placement = isSeatedDesk ? orientDesk(footprint, ownChairs[0]) : footprint;
    const isRound =
      kind === "diningTable" && object.attributes.TableShapeType === "circularElliptic";
    return [{ id: createId(), kind, label: null, isRound, ...placement }];
  });
}
