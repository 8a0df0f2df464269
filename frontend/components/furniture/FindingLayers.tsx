import { drawFindings } from "@roomrose/core/furniture/drawing/drawFindings";
import { drawFurniture } from "@roomrose/core/furniture/drawing/drawFurniture";
import { drawDoorNumbers, drawItemNumbers } from "@roomrose/core/furniture/drawing/drawNumbers";
import {
  drawItemHandles,
  drawSelectedItem,
} from "@roomrose/core/furniture/drawing/drawSelectedItem";
import { getItemFindings, getRegionDrawbacks } from "@roomrose/core/furniture/findings";
import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { useMemo, type ReactNode } from "react";
import { useStore } from "zustand";
import { SIZES } from "../../styles/theme";
import { DrawingLayer } from "../canvas/DrawingLayer";
import { useFindingFilter } from "./useFindingFilter";
import type { ItemProps } from "./useFurnitureEditor";

interface SelectedItemProps extends ItemProps {
  places: readonly FurnitureItem[];
}

/** The selected piece with its findings. This small layer redraws on each frame of a drag. */
export function SelectedItemLayer({
  editor,
  item,
  places,
}: Readonly<SelectedItemProps>): ReactNode {
  const { document, dragStore, tab } = editor;
  const liveItem = useStore(dragStore) ?? item;
  const isIncluded = useFindingFilter();
  // Three outlines and the findings together would be unreadable.
  const isComparingPlaces = tab === "places" && places.length > 0 && liveItem === item;
  const findings = isComparingPlaces ? [] : getItemFindings(document, liveItem).filter(isIncluded);
  return (
    <DrawingLayer
      draw={({ viewport }) => [
        ...drawFurniture([liveItem], document.plan, viewport),
        ...drawFindings(findings, viewport),
        ...drawSelectedItem(liveItem, viewport),
        ...drawItemHandles(liveItem, viewport, SIZES.touchTarget / 2 / viewport.scale),
        ...drawItemNumbers(places, viewport, "favourable"),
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
