import type { SceneOverlay } from "@roomrose/core/drawing/drawScene";
import { drawSelectedElement, drawSelectedSector } from "@roomrose/core/drawing/drawSelection";
import { getCornerCone, getCornerFindings } from "@roomrose/core/furniture/cornerWarnings";
import { drawCornerCone, drawFindings } from "@roomrose/core/furniture/drawing/drawFindings";
import { drawSelectedItem } from "@roomrose/core/furniture/drawing/drawSelectedItem";
import { getItemFindings } from "@roomrose/core/furniture/findings";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { useFindingFilter } from "../furniture/useFindingFilter";
import type { ViewerSelection } from "./useViewerSelection";

/** Highlights the selection, with the furniture findings that its sheet lists. */
export function useSelectionOverlay(
  layout: PlanLayout,
  { element, item, mountainIndex }: ViewerSelection,
): SceneOverlay {
  const isFindingVisible = useFindingFilter();
  return (ring, { viewport }) => {
    if (element) {
      const findings = getCornerFindings(layout, element.id);
      const cornerShapes =
        findings.length > 0
          ? drawFindings(findings, viewport)
          : drawCornerCone(getCornerCone(layout, element), viewport);
      return [...cornerShapes, ...drawSelectedElement(element, viewport)];
    }
    if (item) {
      const findings = getItemFindings(layout, item).filter(isFindingVisible);
      return [...drawFindings(findings, viewport), ...drawSelectedItem(item, viewport)];
    }
    return mountainIndex === undefined ? [] : drawSelectedSector(ring, mountainIndex);
  };
}
