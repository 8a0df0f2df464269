import type { Point } from "../geometry/point";
import { isPointInPolygon } from "../geometry/polygon";
import type { PlanLayout } from "./layout";
import { getDefaultCentre, getRegion, updateRegion, type Region } from "./regions";

export function moveCentre(layout: PlanLayout, roomId: string | null, centre: Point): PlanLayout {
  return { ...layout, plan: updateRegion(layout.plan, roomId, { centre, isCentreManual: true }) };
}

/** Returns the centre to the area centroid, where it follows later edits again. */
export function resetCentre(layout: PlanLayout, roomId: string | null): PlanLayout {
  const centre = getDefaultCentre(layout.plan, getRegion(layout.plan, roomId).outline);
  return { ...layout, plan: updateRegion(layout.plan, roomId, { centre, isCentreManual: false }) };
}

/** The centroid of a U-shaped or thin L-shaped outline lies outside it. */
export function isCentreOutside({ outline, centre }: Region): boolean {
  return outline.length > 0 && !isPointInPolygon(centre, outline);
}
