import type { NorthComparison } from "@roomrose/core/north/recalibration";
import { formatCount } from "@roomrose/core/text/format";

export const VERDICT_BADGES = {
  agree: { tone: "success", icon: "check-circle", label: "They agree within their accuracy" },
  lessAccurate: { tone: "info", icon: "information", label: "The saved north is more accurate" },
  disagree: { tone: "warning", icon: "alert", label: "They differ by more than their accuracy" },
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
