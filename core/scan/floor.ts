import { rotatePoint } from "../geometry/angle";
import { addPoints, subtractPoints, type Point } from "../geometry/point";
import type { Vector3 } from "./frame";

/** Plan point = floor point, rotated clockwise by `rotationDeg`, plus `offset`. */
export interface PlanAnchor {
  readonly rotationDeg: number;
  readonly offset: Point;
  /** The world y of the floor. */
  readonly floorHeight: number;
}

/** Floor coordinates are the world seen from above. Using +z for y would mirror the room. */
export function toFloorPoint([x, , z]: Vector3): Point {
  return { x, y: -z };
}

export function toWorldPoint({ x, y }: Point, height: number): Vector3 {
  return [x, height, -y];
}

export function convertFloorToPlan(floorPoint: Point, anchor: PlanAnchor): Point {
  return addPoints(rotatePoint(floorPoint, anchor.rotationDeg), anchor.offset);
}

export function convertPlanToFloor(planPoint: Point, anchor: PlanAnchor): Point {
  return rotatePoint(subtractPoints(planPoint, anchor.offset), -anchor.rotationDeg);
}

/** The same anchor after floor coordinates have turned clockwise about the floor point `pivot`. */
export function rotateAnchor(anchor: PlanAnchor, clockwiseDeg: number, pivot: Point): PlanAnchor {
  const rotationDeg = anchor.rotationDeg - clockwiseDeg;
  const offset = subtractPoints(convertFloorToPlan(pivot, anchor), rotatePoint(pivot, rotationDeg));
  return { ...anchor, rotationDeg, offset };
}
