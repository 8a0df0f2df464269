import { getPolygonArea } from "../geometry/polygon";
import type { LengthUnit } from "../settings/settingsSchema";
import { formatArea } from "../units/length";
import { getRegionElements } from "./elements";
import { hasRealScale } from "./imagePlacement";
import type { PlanLayout } from "./layout";
import type { FloorPlan } from "./planSchema";
import { getRegion } from "./regions";

/** Such as "1 door" or "2 windows". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function getRegionName(plan: FloorPlan, roomId: string | null): string {
  return plan.rooms.find(({ id }) => id === roomId)?.name ?? "Whole plan";
}

/** Such as "22.6 m² · 6 walls · 1 door". Empty when the region has no outline. */
export function describeRegion(
  { plan, elements }: PlanLayout,
  roomId: string | null,
  unit: LengthUnit,
): string {
  const { outline } = getRegion(plan, roomId);
  if (outline.length === 0) return "";
  const area = hasRealScale(plan) ? [formatArea(getPolygonArea(outline), unit)] : [];
  const counts = (["wall", "door", "window"] as const).flatMap((type) => {
    const count = getRegionElements(elements, roomId, type).length;
    return count === 0 ? [] : [formatCount(count, type)];
  });
  return [...area, ...counts].join(" · ");
}
