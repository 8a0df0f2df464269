import type { Point } from "../geometry/point";
import { createCirclePath, createLinePath } from "./paths";
import { createPathShape, type DrawingColor, type Shape } from "./shapes";
import { toScreenPoints, type Viewport } from "./viewport";

const HANDLE_RADIUS = 6;

/** Discs on the plan points that can be dragged. */
export function drawHandles(
  points: readonly Point[],
  viewport: Viewport,
  color: DrawingColor = "selection",
  radius = HANDLE_RADIUS,
): Shape {
  return createPathShape(
    toScreenPoints(points, viewport).map((point) => createCirclePath(point, radius)),
    { fill: "face", stroke: color, strokeWidth: 2 },
  );
}

/** A line that the user is placing, with a handle on each of its points. */
export function drawEditablePath(points: readonly Point[], viewport: Viewport): Shape[] {
  const path = createLinePath(toScreenPoints(points, viewport));
  return [
    createPathShape(path, { stroke: "face", strokeWidth: 5, strokeOpacity: 0.8, lineCap: "round" }),
    createPathShape(path, { stroke: "selection", strokeWidth: 3, lineCap: "round" }),
    drawHandles(points, viewport),
  ];
}
