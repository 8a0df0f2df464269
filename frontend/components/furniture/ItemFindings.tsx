import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import type { ReactNode } from "react";
import { FindingList } from "./FindingList";
import { useFindingTexts } from "./useFindingTexts";

interface Props {
  layout: PlanLayout;
  item: FurnitureItem;
}

export function ItemFindings({ layout, item }: Readonly<Props>): ReactNode {
  return <FindingList lines={useFindingTexts(layout, item)} />;
}
