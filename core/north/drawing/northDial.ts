import { drawCentreMark } from "../../drawing/drawPlan";
import { createRadialPaths, drawRays } from "../../drawing/drawRays";
import { createArrowPath } from "../../drawing/paths";
import {
  getRingBounds,
  getRingGeometry,
  getRingPlacement,
  type RingGeometry,
  type RingPlacement,
} from "../../drawing/ringGeometry";
import { createPathShape, type Shape } from "../../drawing/shapes";
import { fitViewport, type DrawingView } from "../../drawing/viewport";
import { getBoundsCentre } from "../../geometry/bounds";
import { getImageBounds } from "../../plan/imagePlacement";
import type { FloorPlan } from "../../plan/planSchema";

/** The face spans the image's longer side, because a printed north arrow lies outside the outline. */
export function getDialPlacement(plan: FloorPlan): RingPlacement {
  const imageBounds = getImageBounds(plan);
  if (!imageBounds) return getRingPlacement(plan, null);
  const centre = getBoundsCentre(imageBounds);
  const outlineRadius =
    plan.outline.length > 0 ? getRingPlacement({ ...plan, centre }, null).radius : 0;
  return { centre, radius: Math.max(centre.x, centre.y, outlineRadius) };
}

/** The dial fills the visible area at any zoom, so that the plan can be enlarged under it. */
export function getDialRing(
  placement: RingPlacement,
  northAngleDeg: number,
  { visibleBounds }: DrawingView,
): RingGeometry {
  const fittedViewport = fitViewport(getRingBounds(placement), visibleBounds);
  return getRingGeometry(placement, northAngleDeg, fittedViewport);
}

/** The rays, and a north-south needle to lay along a printed arrow. */
export function drawDialFace(ring: RingGeometry, showFenjin: boolean): Shape[] {
  const needleStyle = { stroke: "northMarker", strokeWidth: 1.6, lineCap: "round" } as const;
  return [
    ...drawRays(ring, showFenjin),
    createPathShape(createArrowPath(ring.centre, ring.faceRadius, ring.northAngleDeg), needleStyle),
    createPathShape(createRadialPaths(ring, [0, ring.faceRadius], [180]), {
      ...needleStyle,
      dash: "1 5",
    }),
    ...drawCentreMark(ring.centre),
  ];
}
