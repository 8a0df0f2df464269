import { describeCornerAim } from "@roomrose/core/furniture/cornerWarnings";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import type { ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { FindingList } from "./FindingList";

interface Props {
  layout: PlanLayout;
  cornerId: string;
}

/** What a jutting corner points at. Renders nothing for any other element. */
export function CornerTargets({ layout, cornerId }: Readonly<Props>): ReactNode {
  return <FindingList lines={describeCornerAim(layout, cornerId, useSettings().unit)} />;
}
