import { getDistance, getDotProduct, subtractPoints, type Point } from "../geometry/point";
import { getDistanceToSegment } from "../geometry/segment";
import { findMinimum } from "../math/scalar";
import {
  getElementPosition,
  getElementSegment,
  getFacingVector,
  isOpening,
} from "./elementGeometry";
import type { PlanElement } from "./planSchema";

// Corners and openings lie on walls. Each ratio, times the tolerance, is subtracted from their
// distance so that they can be hit at all.
const CORNER_BIAS_RATIO = 0.5;
const OPENING_BIAS_RATIO = 0.2;
/** Breaks the tie between the two sides of a shared wall in favour of the side that was tapped. */
const INTERIOR_BIAS_RATIO = 0.01;

function getDistanceToElement(point: Point, element: PlanElement): number {
  return element.type === "corner"
    ? getDistance(point, getElementPosition(element))
    : getDistanceToSegment(point, getElementSegment(element));
}

function getTypeBias({ type, geometry }: PlanElement, tolerance: number): number {
  if (type === "wall") return 0;
  if (type !== "corner") return tolerance * OPENING_BIAS_RATIO;
  // The cap leaves the middle half of a short wall to the wall.
  const shorterWall = Math.min(
    getDistance(geometry[0], geometry[1]),
    getDistance(geometry[1], geometry[2]),
  );
  return Math.min(tolerance * CORNER_BIAS_RATIO, shorterWall / 4);
}

/** The element that a tap at `point` selects, among those within `tolerance` metres. */
export function findElementAt<Element extends PlanElement>(
  elements: readonly Element[],
  point: Point,
  tolerance: number,
): Element | undefined {
  const candidates = elements.filter(
    (element) => getDistanceToElement(point, element) <= tolerance,
  );
  const best = findMinimum(candidates, (element) => {
    const offset = subtractPoints(point, getElementPosition(element));
    const isInterior = getDotProduct(offset, getFacingVector(element)) <= 0;
    const bias =
      getTypeBias(element, tolerance) + (isInterior ? tolerance * INTERIOR_BIAS_RATIO : 0);
    return getDistanceToElement(point, element) - bias;
  });
  if (best?.type !== "corner") return best;
  // The corner's bias would otherwise cover the whole of a narrow opening beside it.
  return findMinimum([best, ...candidates.filter(isOpening)], (element) =>
    getDistance(point, getElementPosition(element)),
  );
}

/** The index of the closest of `points` within `tolerance` metres of `point`, or null. */
export function findPointIndexAt(
  points: readonly Point[],
  point: Point,
  tolerance: number,
): number | null {
  const closest = findMinimum(points, (candidate) => getDistance(candidate, point));
  return closest && getDistance(closest, point) <= tolerance ? points.indexOf(closest) : null;
}
