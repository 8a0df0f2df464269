import type { FindingText } from "@roomrose/core/furniture/describeFinding";
import { describeItem } from "@roomrose/core/furniture/describeItem";
import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { useSettings } from "../../hooks/stores/useSettings";
import { useFindingFilter } from "./useFindingFilter";

/** The findings for `item` that the user's tier includes, with drawbacks first. */
export function useFindingTexts(layout: PlanLayout, item: FurnitureItem): FindingText[] {
  return describeItem(layout, item, useSettings().unit, useFindingFilter());
}
