import { getPlanAngle, getUnitVector } from "../geometry/angle";
import type { Point } from "../geometry/point";
import { getPolygonEdges, type Polygon } from "../geometry/polygon";
import {
  getRightNormal,
  getSegmentLength,
  getSegmentMidpoint,
  type Segment,
} from "../geometry/segment";
import type { PlanLayout } from "../plan/layout";
import { convertRoomPlan } from "../scan/roomplan/convertRoomPlan";

export const CAPTURED_FLOOR_HEIGHT = -1.5;
export const CAPTURED_WALL_HEIGHT = 2.5;

/** An upright box on the floor whose local +z points along the plan angle `frontDeg`. */
export function createCapturedBox(centre: Point, frontDeg: number, dimensions: number[]): object {
  const { x, y } = getUnitVector(frontDeg);
  const centreHeight = CAPTURED_FLOOR_HEIGHT + dimensions[1] / 2;
  const columns = [
    [-y, 0, -x, 0],
    [0, 1, 0, 0],
    [x, 0, -y, 0],
    [centre.x, centreHeight, -centre.y, 1],
  ];
  return { dimensions, transform: columns.flat() };
}

/** A wall, door or window between two points in floor coordinates. */
export function createCapturedSurface(x1: number, y1: number, x2: number, y2: number): object {
  const segment: Segment = [
    { x: x1, y: y1 },
    { x: x2, y: y2 },
  ];
  const inwardDeg = getPlanAngle(getRightNormal(segment)) + 180;
  const dimensions = [getSegmentLength(segment), CAPTURED_WALL_HEIGHT, 0];
  return createCapturedBox(getSegmentMidpoint(segment), inwardDeg, dimensions);
}

export function createCapturedWalls(outline: Polygon): object[] {
  return getPolygonEdges(outline).map(([a, b]) => createCapturedSurface(a.x, a.y, b.x, b.y));
}

/** As in RoomPlan, the corners lie in the local x-y plane and local +z points up. */
export function createCapturedFloor(outline: Polygon): object {
  return {
    dimensions: [1, 1, 0],
    transform: [1, 0, 0, 0, 0, 0, -1, 0, 0, 1, 0, 0, 0, CAPTURED_FLOOR_HEIGHT, 0, 1],
    polygonCorners: outline.map(({ x, y }) => [x, y, 0]),
  };
}

/** Throws when `capture` gives no plan. */
export function convertToLayout(capture: object): PlanLayout {
  const result = convertRoomPlan(JSON.stringify(capture));
  if (!("layout" in result)) throw new Error(`expected a layout, got ${JSON.stringify(result)}`);
  return result.layout;
}
