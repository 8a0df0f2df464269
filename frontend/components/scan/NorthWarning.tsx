import type { Declination } from "@roomrose/core/north/declination";
import { isHeadingUnstable, type NorthEstimate } from "@roomrose/core/north/northEstimate";
import { formatAccuracy } from "@roomrose/core/reading/accuracyNote";
import type { ReactNode } from "react";
import { Banner } from "../shared/feedback/Banner";

interface Props {
  estimate: NorthEstimate | null;
  declination: Declination | null;
}

function getMessage({ estimate, declination }: Props): string | null {
  if (!estimate) return "The compass gave no reading. You will set north yourself after saving.";
  if (!declination) {
    return "This scan has only magnetic north. You will set true north yourself after saving.";
  }
  if (!isHeadingUnstable(estimate)) return null;
  return `North is only known to ${formatAccuracy(estimate.accuracyDeg)}. Scan a little longer away from metal, or recalibrate later.`;
}

/** Says, before a scan is saved, when its north is not good enough for readings. */
export function NorthWarning(props: Readonly<Props>): ReactNode {
  const message = getMessage(props);
  return message && <Banner tone="warning" message={message} />;
}
