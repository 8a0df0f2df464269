import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { getItemDirection } from "@roomrose/core/furniture/itemReading";
import { resolveRoomId } from "@roomrose/core/plan/regions";
import { isReadingBlocked } from "@roomrose/core/reading/directionReading";
import type { PlanSelection } from "@roomrose/core/reading/planSelection";
import type { ReadingSubject } from "@roomrose/core/reading/readingTypes";
import type { SpaceDocument, SpaceElement } from "@roomrose/core/space/documentSchema";
import { useCallback, useState } from "react";

export interface ViewerSelection {
  readonly roomId: string | null;
  /** Set for an element or a sector. */
  readonly subject?: ReadingSubject;
  readonly element?: SpaceElement;
  readonly item?: FurnitureItem;
  /** The selected sector, or the mountain that the selected element or piece faces. */
  readonly mountainIndex?: number;
  readonly selectRoom: (roomId: string | null) => void;
  readonly setSelection: (selection: PlanSelection | null) => void;
}

type ResolvedSelection = Pick<ViewerSelection, "subject" | "element" | "item" | "mountainIndex">;

function resolveSelection(document: SpaceDocument, selection: PlanSelection): ResolvedSelection {
  switch (selection.kind) {
    case "sector":
      return { subject: selection, mountainIndex: selection.mountainIndex };
    case "element": {
      const element = document.elements.find(({ id }) => id === selection.elementId);
      return element ? { subject: selection, element, mountainIndex: element.mountainIndex } : {};
    }
    case "item": {
      const item = document.furniture.find(({ id }) => id === selection.itemId);
      return item
        ? { item, mountainIndex: getItemDirection(item, document.compassMark).mountainIndex }
        : {};
    }
  }
}

/** A selection is ignored once an edit or a sync has removed its room, element or piece. */
export function useViewerSelection(document: SpaceDocument): ViewerSelection {
  const [roomId, setRoomId] = useState<string | null>(null);
  const [selection, setSelection] = useState<PlanSelection | null>(null);
  const resolved = selection ? resolveSelection(document, selection) : {};
  // Stable, so that a selection does not render the memoized `ViewerHeader`.
  const selectRoom = useCallback((nextRoomId: string | null) => {
    setRoomId(nextRoomId);
    setSelection(null);
  }, []);

  return {
    ...resolved,
    mountainIndex: isReadingBlocked(document.compassMark) ? undefined : resolved.mountainIndex,
    roomId: resolveRoomId(document.plan, roomId),
    selectRoom,
    setSelection,
  };
}
