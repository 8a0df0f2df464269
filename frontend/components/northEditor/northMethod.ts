import type { PlanLayout } from "@roomrose/core/plan/layout";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { ComponentType } from "react";
import type { IconName } from "../shared/text/Icon";

export interface NorthMethodProps {
  layout: PlanLayout;
  onMeasured: (north: NorthMeasurement) => void;
  onCancel: () => void;
}

/** A way to find north other than turning the ring. Each has a full screen of its own. */
export interface NorthMethod {
  readonly label: string;
  readonly description: string;
  readonly icon: IconName;
  readonly Screen: ComponentType<NorthMethodProps>;
}
