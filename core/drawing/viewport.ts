import { getBoundsCentre, type Bounds } from "../geometry/bounds";
import type { Point } from "../geometry/point";

/** Maps the plan (metres, +y up) to the screen (points, +y down). */
export type Viewport = {
  /** Points per metre. */
  readonly scale: number;
  /** The screen position of the plan's origin. */
  readonly originX: number;
  readonly originY: number;
};

/** Everything that a drawing function needs to know about its target. */
export interface DrawingView {
  readonly viewport: Viewport;
  /** The part of the screen that no header or panel covers. */
  readonly visibleBounds: Bounds;
  /** The part of `visibleBounds` that floating buttons cover. */
  readonly controlBounds?: Bounds;
}

export function toScreenPoint(point: Point, { scale, originX, originY }: Viewport): Point {
  return { x: originX + point.x * scale, y: originY - point.y * scale };
}

export function toScreenPoints(points: readonly Point[], viewport: Viewport): Point[] {
  return points.map((point) => toScreenPoint(point, viewport));
}

export function toPlanPoint(point: Point, { scale, originX, originY }: Viewport): Point {
  return { x: (point.x - originX) / scale, y: (originY - point.y) / scale };
}

/** The viewport with the given `scale` that puts `planPoint` at `screenPoint`. */
export function createViewport(planPoint: Point, screenPoint: Point, scale: number): Viewport {
  return {
    scale,
    originX: screenPoint.x - planPoint.x * scale,
    originY: screenPoint.y + planPoint.y * scale,
  };
}

/** Centres `planBounds` in `screenBounds`, as large as fits. */
export function fitViewport(planBounds: Bounds, screenBounds: Bounds): Viewport {
  const getAxisScale = (axis: "x" | "y"): number =>
    Math.max(1, screenBounds.max[axis] - screenBounds.min[axis]) /
    (planBounds.max[axis] - planBounds.min[axis]);
  const scale = Math.min(getAxisScale("x"), getAxisScale("y"));
  return createViewport(getBoundsCentre(planBounds), getBoundsCentre(screenBounds), scale);
}

/** A view that fits `planBounds` in a square with sides of `size` points. */
export function createSquareView(planBounds: Bounds, size: number): DrawingView {
  const visibleBounds = { min: { x: 0, y: 0 }, max: { x: size, y: size } };
  return { viewport: fitViewport(planBounds, visibleBounds), visibleBounds };
}

/** The screen rectangle that `planBounds` covers. */
export function toScreenRect(
  { min, max }: Bounds,
  viewport: Viewport,
): { left: number; top: number; width: number; height: number } {
  const { x: left, y: top } = toScreenPoint({ x: min.x, y: max.y }, viewport);
  return {
    left,
    top,
    width: (max.x - min.x) * viewport.scale,
    height: (max.y - min.y) * viewport.scale,
  };
}
