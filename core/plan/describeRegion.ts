import { getPolygonArea } from "../geometry/polygon";
import type { LengthUnit } from "../settings/settingsSchema";
import { formatCounts } from "../text/format";
import { formatArea } from "../units/length";
import { getRegionElements } from "./elements";
import { hasRealScale } from "./imagePlacement";
import type { PlanLayout } from "./layout";
import type { FloorPlan } from "./planSchema";
import { getRegion } from "./regions";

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
  const counts = formatCounts(
    ["wall", "door", "window"],
    (type) => getRegionElements(elements, roomId, type).length,
  );
  // No-break spaces keep each number on the same line as its noun.
  return [...area, ...counts].map((part) => part.replace(" ", "\u00a0")).join(" · ");
}
