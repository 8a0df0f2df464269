import { describeItem } from "@roomrose/core/furniture/describeItem";
import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import type { ReactNode } from "react";
import { useSettings } from "../../hooks/useSettings";
import { FindingList } from "./FindingList";
import { useFindingFilter } from "./useFindingFilter";

interface Props {
  layout: PlanLayout;
  item: FurnitureItem;
}

/** The findings for `item` that the user's tier includes. */
export function ItemFindings({ layout, item }: Readonly<Props>): ReactNode {
  return <FindingList lines={describeItem(layout, item, useSettings().unit, useFindingFilter())} />;
}
