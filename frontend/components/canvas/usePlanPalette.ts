import type { DrawingPalette } from "@roomrose/core/drawing/shapes";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { DARK_PICTURE_PALETTE, LIGHT_PALETTE } from "../../styles/colors";
import { useTheme } from "../../styles/theme";

/** An imported image has a white background, so it needs dark strokes in dark mode too. */
export function usePlanPalette(plan: FloorPlan): DrawingPalette {
  const { palette, isDark } = useTheme();
  if (plan.imagePath === null) return palette;
  return isDark ? DARK_PICTURE_PALETTE : LIGHT_PALETTE;
}
