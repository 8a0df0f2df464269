import type { ElementType } from "@roomrose/core/plan/planSchema";
import type { IconName } from "../shared/text/Icon";

export const ELEMENT_ICONS: Record<ElementType, IconName> = {
  wall: "wall",
  corner: "angle-right",
  door: "door",
  window: "window-closed-variant",
};
