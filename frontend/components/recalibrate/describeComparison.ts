import type { NorthComparison } from "@roomrose/core/north/recalibration";
import { formatCount } from "@roomrose/core/plan/describeRegion";

export const VERDICT_BANNERS = {
  agree: { tone: "success", message: "The two agree within their accuracy." },
  lessAccurate: { tone: "info", message: "The two agree, and the saved north is more accurate." },
  disagree: {
    tone: "warning",
    message: "They differ by more than their accuracy. If in doubt, measure again.",
  },
} as const;

export function describeTurn({ changeDeg }: NorthComparison): string {
  const angle = Math.abs(changeDeg).toFixed(1);
  if (Number(angle) === 0) return "North stays the same";
  return `North turns ${angle}° ${changeDeg > 0 ? "clockwise" : "anticlockwise"}`;
}

export function describeEffect({ changedElementCount }: NorthComparison): string {
  const subject =
    changedElementCount === 0 ? "No reading" : formatCount(changedElementCount, "reading");
  return `${subject} would move to another mountain.`;
}
