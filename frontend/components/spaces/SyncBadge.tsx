import type { ReactNode } from "react";
import type { SpaceSummary } from "../../lib/storage/spaceRepository";
import { Badge } from "../shared/Badge";

export function SyncBadge(_: Readonly<{ summary: SpaceSummary }>): ReactNode {
  return <Badge label="on this device" icon="cellphone" tone="neutral" />;
}
