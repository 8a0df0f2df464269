import { getPlanAngle, normalizeAngle } from "../../geometry/angle";
import { subtractPoints } from "../../geometry/point";
import { getSegmentLength } from "../../geometry/segment";
import type { LengthUnit } from "../../settings/settingsSchema";
import { formatCounts, formatList } from "../../text/format";
import type { SuggestedOpening } from "../../tracing/types";
import { formatLength } from "../../units/length";
import { getElementSegment } from "../elementGeometry";
import { hasRealScale } from "../imagePlacement";
import type { FloorPlan, PlanElement, Room } from "../planSchema";

function getInteriorAngle({ geometry: [previous, vertex, next] }: PlanElement): number {
  return normalizeAngle(
    getPlanAngle(subtractPoints(next, vertex)) - getPlanAngle(subtractPoints(previous, vertex)),
  );
}

/** Such as "0.9 m wide" or "90.0° inside". Null for a length on a plan that has no scale. */
export function describeElementSize(
  plan: FloorPlan,
  element: PlanElement,
  unit: LengthUnit,
): string | null {
  if (element.type === "corner") return `${getInteriorAngle(element).toFixed(1)}° inside`;
  if (!hasRealScale(plan)) return null;
  const length = formatLength(getSegmentLength(getElementSegment(element)), unit);
  return `${length} ${element.type === "wall" ? "long" : "wide"}`;
}

/** Such as "1 door and 4 windows". */
export function describeSuggestions(suggestions: readonly SuggestedOpening[]): string {
  const counts = formatCounts(
    ["door", "window"],
    (noun) => suggestions.filter(({ kind }) => kind === noun).length,
  );
  return formatList(counts, "and");
}

/** Returns `name`, or else the first of "name 2", "name 3"… that no room has. */
export function getUnusedRoomName(rooms: readonly Room[], name: string): string {
  const usedNames = new Set(rooms.map((room) => room.name));
  let candidate = name;
  for (let number = 2; usedNames.has(candidate); number++) candidate = `${name} ${number}`;
  return candidate;
}
