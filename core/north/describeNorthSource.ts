import { formatAccuracy } from "../reading/accuracyNote";
import type { NorthMeasurement } from "../space/document";

const SOURCE_NAMES = {
  true: "True north",
  manual: "Manual north",
  magnetic: "Magnetic – not true north",
} as const;

/** Such as "True north · ±1.5°". */
export function describeNorthSource({
  source,
  accuracyDeg = null,
}: Pick<NorthMeasurement, "source" | "accuracyDeg">): string {
  const hasAccuracy = accuracyDeg !== null && source !== "magnetic";
  return hasAccuracy
    ? `${SOURCE_NAMES[source]} · ${formatAccuracy(accuracyDeg)}`
    : SOURCE_NAMES[source];
}
