import { drawFindings } from "@roomrose/core/furniture/drawing/drawFindings";
import { drawDoorNumbers, drawItemNumbers } from "@roomrose/core/furniture/drawing/drawNumbers";
import { drawItemHandles } from "@roomrose/core/furniture/drawing/drawSelectedItem";
import { getItemFindings, getRegionDrawbacks } from "@roomrose/core/furniture/findings";
import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import type { Finding } from "@roomrose/core/furniture/rules/finding";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { useMemo, type ReactNode } from "react";
import { SIZES } from "../../../styles/theme";
import { DrawingLayer } from "../../canvas/DrawingLayer";
import { LiveDrawingLayer } from "../../canvas/LiveDrawingLayer";
import { useDraggedItem } from "../useDraggedItem";
import { useFindingFilter } from "../useFindingFilter";
import type { ItemProps } from "../useFurnitureEditor";

interface ItemFindingsProps extends ItemProps {
  places: readonly FurnitureItem[];
}

/** The selected piece's findings, which follow a drag, under its handles and its places' numbers. */
export function ItemFindingsLayer({
  editor,
  item,
  places,
}: Readonly<ItemFindingsProps>): ReactNode {
  const { document, drag, tab } = editor;
  const draggedItem = useDraggedItem(drag.sampleStore);
  const findings = getItemFindings(document, draggedItem ?? item).filter(useFindingFilter());

  function isDrawn(finding: Finding): boolean {
    // Marks that are attached to the piece would trail behind it during a drag.
    if (draggedItem) return "beam" in finding || finding.type === "windowBehind";
    // Three outlines and the findings together would be unreadable.
    return tab !== "places" || places.length === 0;
  }

  const Layer = draggedItem ? LiveDrawingLayer : DrawingLayer;
  return (
    <Layer
      draw={({ viewport }) => [
        ...drawFindings(findings.filter(isDrawn), viewport),
        ...drawItemNumbers(places, viewport, "favourable"),
        ...(draggedItem
          ? []
          : drawItemHandles(item, viewport, SIZES.touchTarget / 2 / viewport.scale)),
      ]}
    />
  );
}

interface RoomFindingsProps {
  layout: PlanLayout;
  roomId: string | null;
}

/** Every drawback in the region, while no piece is selected. */
export function RoomFindingsLayer({ layout, roomId }: Readonly<RoomFindingsProps>): ReactNode {
  const isIncluded = useFindingFilter();
  const drawbacks = useMemo(() => getRegionDrawbacks(layout, roomId), [layout, roomId]);
  return (
    <DrawingLayer
      draw={({ viewport }) => [
        ...drawFindings(drawbacks.filter(isIncluded), viewport),
        ...drawDoorNumbers(layout, roomId, viewport),
      ]}
    />
  );
}
