import type { FurnitureKind } from "@roomrose/core/furniture/furnitureSchema";
import type { IconName } from "../shared/text/Icon";

export const KIND_ICONS: Record<FurnitureKind, IconName> = {
  bed: "bed-outline",
  desk: "desk",
  sofa: "sofa-outline",
  chair: "sofa-single-outline",
  diningTable: "table-chair",
  stove: "stove",
};
