import { MOUNTAIN_SPAN_DEG } from "../compass/bearing";
import { getPlanAngle } from "../geometry/angle";
import type { Point } from "../geometry/point";
import { getElementPosition, getFacingVector } from "../plan/elementGeometry";
import type { PlanElement } from "../plan/planSchema";
import { createElementPath } from "./drawPlan";
import { createArrowPath, createCirclePath } from "./paths";
import { createRingSectorPath, type RingGeometry } from "./ringGeometry";
import { createPathShape, type Shape } from "./shapes";
import { toScreenPoint, type Viewport } from "./viewport";

const ARROW_LENGTH = 26;

/** `start` is a screen point. */
export function drawFacingArrow(start: Point, planAngleDeg: number): Shape[] {
  const path = createArrowPath(start, ARROW_LENGTH, planAngleDeg);
  return [
    // The backing keeps the arrow visible where it crosses the ring.
    createPathShape(path, { stroke: "face", strokeWidth: 4.5, lineCap: "round" }),
    createPathShape(path, { stroke: "selection", strokeWidth: 2, lineCap: "round" }),
  ];
}

export function drawElementHighlight(element: PlanElement, viewport: Viewport): Shape[] {
  const path =
    element.type === "corner"
      ? createCirclePath(toScreenPoint(getElementPosition(element), viewport), 3)
      : createElementPath(element, viewport);
  return [
    createPathShape(path, {
      stroke: "selection",
      strokeWidth: 15,
      strokeOpacity: 0.25,
      lineCap: "round",
    }),
    createPathShape(path, { stroke: "selection", strokeWidth: 6, lineCap: "round" }),
  ];
}

export function drawSelectedElement(element: PlanElement, viewport: Viewport): Shape[] {
  const position = toScreenPoint(getElementPosition(element), viewport);
  return [
    ...drawFacingArrow(position, getPlanAngle(getFacingVector(element))),
    ...drawElementHighlight(element, viewport),
  ];
}

/** Shades the part of the plan that lies in the mountain. */
export function drawSelectedSector(ring: RingGeometry, mountainIndex: number): Shape[] {
  const path = createRingSectorPath(
    ring,
    [0, ring.faceRadius],
    mountainIndex * MOUNTAIN_SPAN_DEG,
    MOUNTAIN_SPAN_DEG,
  );
  return [
    createPathShape(path, {
      fill: "selection",
      fillOpacity: 0.22,
      stroke: "selection",
      strokeWidth: 1,
    }),
  ];
}
