import type { Point } from "../../geometry/point";
import type { PlanLayout } from "../layout";
import { getDefaultCentre, getRegion, updateRegion } from "../regions";

export function moveCentre(layout: PlanLayout, roomId: string | null, centre: Point): PlanLayout {
  return { ...layout, plan: updateRegion(layout.plan, roomId, { centre, isCentreManual: true }) };
}

/** Returns the centre to the area centroid, where it follows later edits again. */
export function resetCentre(layout: PlanLayout, roomId: string | null): PlanLayout {
  const centre = getDefaultCentre(layout.plan, getRegion(layout.plan, roomId).outline);
  return { ...layout, plan: updateRegion(layout.plan, roomId, { centre, isCentreManual: false }) };
}
