import { getPlanAngle, normalizeAngle } from "../../geometry/angle";
import { getBounds } from "../../geometry/bounds";
import { subtractPoints, type Point } from "../../geometry/point";
import type { Polygon } from "../../geometry/polygon";
import { getSegmentLength } from "../../geometry/segment";
import { clampNumber } from "../../math/scalar";
import type { LengthUnit } from "../../settings/settingsSchema";
import { formatCounts, formatList } from "../../text/format";
import type { SuggestedOpening } from "../../tracing/types";
import { formatLength } from "../../units/length";
import { getElementSegment } from "../elementGeometry";
import { hasRealScale } from "../imagePlacement";
import type { FloorPlan, PlanElement, Room } from "../planSchema";

const POSITION_NAMES = [
  "Top left",
  "Top",
  "Top right",
  "Left",
  "Middle",
  "Right",
  "Bottom left",
  "Bottom",
  "Bottom right",
];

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

/** The ninth of `outline`'s bounds that holds `point`, such as "Top left". */
export function describePosition(point: Point, outline: Polygon): string {
  const { min, max } = getBounds(outline);
  const getThirdIndex = (ratio: number): number => clampNumber(Math.floor(ratio * 3), 0, 2);
  const rowIndex = getThirdIndex((max.y - point.y) / (max.y - min.y));
  const columnIndex = getThirdIndex((point.x - min.x) / (max.x - min.x));
  return POSITION_NAMES[rowIndex * 3 + columnIndex];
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
