import type { Point } from "../../geometry/point";
import { createCirclePath, createLinePath } from "../paths";
import { createPathShape, type DrawingColor, type Shape } from "../shapes";
import { toScreenPoint, toScreenPoints, type Viewport } from "../viewport";

const HANDLE_RADIUS = 6;
const HALO_RADIUS = 17;
const HALO_WIDTH = 16;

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

/** A translucent band along `path`, which leaves what is under it visible. */
export function drawHalo(path: string): Shape {
  return createPathShape(path, {
    stroke: "selection",
    strokeWidth: HALO_WIDTH,
    strokeOpacity: 0.3,
    lineCap: "round",
  });
}

/** A line that the user is placing, with a handle on each of its points. */
export function drawEditablePath(points: readonly Point[], viewport: Viewport): Shape[] {
  const path = createLinePath(toScreenPoints(points, viewport));
  return [
    drawHalo(path),
    createPathShape(path, { stroke: "face", strokeWidth: 5, strokeOpacity: 0.8, lineCap: "round" }),
    createPathShape(path, { stroke: "selection", strokeWidth: 3, lineCap: "round" }),
    drawHandles(points, viewport),
  ];
}

/** The handle that the next drag or nudge moves. */
export function drawActiveHandle(point: Point, viewport: Viewport): Shape[] {
  const centre = toScreenPoint(point, viewport);
  return [
    createPathShape(createCirclePath(centre, HALO_RADIUS), {
      fill: "selection",
      fillOpacity: 0.22,
    }),
    createPathShape(createCirclePath(centre, HANDLE_RADIUS + 1), {
      fill: "selection",
      stroke: "face",
      strokeWidth: 2,
    }),
  ];
}
