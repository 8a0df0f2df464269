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

export function describeEffect({ mountainChanges }: NorthComparison): string {
  const subject =
    mountainChanges.length === 0 ? "No reading" : formatCount(mountainChanges.length, "reading");
  return `${subject} would move to another mountain.`;
}
