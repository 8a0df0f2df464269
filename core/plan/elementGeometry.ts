import { addPoints, getCrossProduct, normalizeVector, type Point } from "../geometry/point";
import {
  getRightNormal,
  getSegmentDirection,
  getSegmentMidpoint,
  type Segment,
} from "../geometry/segment";
import type { PlanElement } from "./planSchema";

/** The sine of the smallest turn that counts as reflex; smaller turns are a straight wall. */
const MIN_REFLEX_SINE = 1e-3;

export function isOpening(element: PlanElement): boolean {
  return element.type === "door" || element.type === "window";
}

/** The segment of a wall, door or window. */
export function getElementSegment({ geometry }: PlanElement): Segment {
  return [geometry[0], geometry[1]];
}

/** A corner's vertex, or the midpoint of any other element. */
export function getElementPosition(element: PlanElement): Point {
  return element.type === "corner"
    ? element.geometry[1]
    : getSegmentMidpoint(getElementSegment(element));
}

/** The outward unit normal. For a corner, the normalized sum of its two walls' normals. */
export function getFacingVector(element: PlanElement): Point {
  if (element.type !== "corner") return getRightNormal(getElementSegment(element));
  const [previous, vertex, next] = element.geometry;
  return normalizeVector(
    addPoints(getRightNormal([previous, vertex]), getRightNormal([vertex, next])),
  );
}

/** True for a corner that protrudes into the room. It points opposite to its facing vector. */
export function isReflexCorner(element: PlanElement): boolean {
  if (element.type !== "corner") return false;
  const [previous, vertex, next] = element.geometry;
  const turnSine = getCrossProduct(
    getSegmentDirection([previous, vertex]),
    getSegmentDirection([vertex, next]),
  );
  return turnSine < -MIN_REFLEX_SINE;
}
