import type { FloorPlan } from "../plan/planSchema";
import type { Settings } from "../settings/settingsSchema";
import { drawCentreMark } from "./drawPlan";
import { createRadialPaths, drawRays } from "./drawRays";
import { drawRing } from "./drawRing";
import { drawRingLabels } from "./drawRingLabels";
import { createArrowPath } from "./paths";
import {
  getRingBounds,
  getRingGeometry,
  getRingPlacement,
  type RingGeometry,
  type RingPlacement,
} from "./ringGeometry";
import { getDefaultCentre } from "../plan/regions";
import { createPathShape, type Shape } from "./shapes";
import { fitViewport, type DrawingView } from "./viewport";

/** The dial encloses the whole image, because a printed north arrow lies outside the outline. */
export function getDialPlacement(plan: FloorPlan): RingPlacement {
  if (plan.imagePath === null) return getRingPlacement(plan, null);
  return getRingPlacement({ ...plan, outline: [], centre: getDefaultCentre(plan, []) }, null);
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

/** The ring with a north-south needle to lay along a printed arrow. */
export function drawDial(
  ring: RingGeometry,
  { labelLanguage, showFenjin }: Pick<Settings, "labelLanguage" | "showFenjin">,
): Shape[] {
  const needleStyle = { stroke: "northMarker", strokeWidth: 1.6, lineCap: "round" } as const;
  return [
    ...drawRays(ring, showFenjin),
    ...drawRing(ring),
    ...drawRingLabels(ring, labelLanguage),
    createPathShape(createArrowPath(ring.centre, ring.faceRadius, ring.northAngleDeg), needleStyle),
    createPathShape(createRadialPaths(ring, [0, ring.faceRadius], [180]), {
      ...needleStyle,
      dash: "1 5",
    }),
    ...drawCentreMark(ring.centre),
  ];
}
