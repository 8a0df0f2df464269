import { describeNorthSource } from "@roomrose/core/north/describeNorthSource";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { ReactNode } from "react";
import { Badge } from "../shared/feedback/Badge";

const SOURCE_APPEARANCE = {
  true: { icon: "compass", tone: "success" },
  manual: { icon: "gesture-tap", tone: "info" },
  magnetic: { icon: "magnet", tone: "warning" },
} as const;

export function NorthSourceBadge({ north }: Readonly<{ north: NorthMeasurement }>): ReactNode {
  return <Badge label={describeNorthSource(north)} {...SOURCE_APPEARANCE[north.source]} />;
}
