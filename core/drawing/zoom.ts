import { getBoundsCentre, type Bounds } from "../geometry/bounds";
import type { Point } from "../geometry/point";
import { clampNumber } from "../math/scalar";
import { createViewport, fitViewport, toPlanPoint, type Viewport } from "./viewport";

export const MAX_ZOOM_FACTOR = 16;
/** A pinch that ends below this factor returns to the fitted view. */
const MIN_ZOOM_FACTOR = 1.05;

/** A view relative to the fitted one, which stays valid when the visible area is resized. */
export interface Zoom {
  readonly factor: number;
  /** The plan point at the centre of the visible area. */
  readonly centre: Point;
}

/** A null `zoom` fits `planBounds`. */
export function getZoomViewport(
  zoom: Zoom | null,
  planBounds: Bounds,
  visibleBounds: Bounds,
): Viewport {
  const fitted = fitViewport(planBounds, visibleBounds);
  if (!zoom) return fitted;
  return createViewport(zoom.centre, getBoundsCentre(visibleBounds), fitted.scale * zoom.factor);
}

/** The zoom closest to `viewport` that keeps the plan in view and the factor within its limits. */
export function constrainViewport(
  viewport: Viewport,
  planBounds: Bounds,
  visibleBounds: Bounds,
): Zoom | null {
  const factor = viewport.scale / fitViewport(planBounds, visibleBounds).scale;
  if (factor < MIN_ZOOM_FACTOR) return null;
  const { x, y } = toPlanPoint(getBoundsCentre(visibleBounds), viewport);
  const { min, max } = planBounds;
  return {
    factor: Math.min(factor, MAX_ZOOM_FACTOR),
    centre: { x: clampNumber(x, min.x, max.x), y: clampNumber(y, min.y, max.y) },
  };
}

/** Scales by `factor`, keeping the plan point under `screenPoint` where it is. */
export function scaleViewport(viewport: Viewport, factor: number, screenPoint: Point): Viewport {
  return createViewport(toPlanPoint(screenPoint, viewport), screenPoint, viewport.scale * factor);
}

export function translateViewport(viewport: Viewport, offset: Point): Viewport {
  return {
    ...viewport,
    originX: viewport.originX + offset.x,
    originY: viewport.originY + offset.y,
  };
}
