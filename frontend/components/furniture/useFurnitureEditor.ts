import { createPlacedItem, upsertItem } from "@roomrose/core/furniture/editing/layoutEdits";
import {
  MAX_FURNITURE_ITEMS,
  type FurnitureItem,
  type FurnitureKind,
} from "@roomrose/core/furniture/furnitureSchema";
import {
  suggestPlaces,
  type Suggestions,
} from "@roomrose/core/furniture/suggestions/suggestPlaces";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { applyCompassMark, applyLayout } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useMemo, useState } from "react";
import { useEditHistory, type UndoControls } from "../../hooks/interaction/useEditHistory";
import { useFixedObjects } from "../../hooks/plan/useFixedObjects";
import { useSelectedMember } from "../../hooks/stores/useHousehold";
import { useCanUseFeature } from "../../hooks/stores/useTier";
import { showToast } from "../../hooks/stores/useToast";
import { createDragTracker, type DragTracker } from "./dragTracker";

export type ItemTab = "findings" | "places" | "adjust";

export interface FurnitureEditorInput {
  /** The saved space. After mount only its north is followed, so a sync never moves a piece. */
  readonly document: SpaceDocument;
  /** The initial selection. */
  readonly roomId: string | null;
  readonly itemId: string | null;
}

export interface FurnitureEditorState {
  /** The saved document that `draft` started from. */
  readonly original: SpaceDocument;
  /** The unsaved document, in its stored form. */
  readonly draft: SpaceDocument;
  /** `draft` with the fixed objects of its scan, for drawing and for the rules. */
  readonly document: SpaceDocument & PlanLayout;
  readonly hasChanges: boolean;
  readonly history: UndoControls;
  readonly roomId: string | null;
  /** The selected piece. */
  readonly item: FurnitureItem | null;
  readonly drag: DragTracker;
  readonly tab: ItemTab;
  /** Null on the free tier, and while nothing displays them. */
  readonly suggestions: Suggestions | null;
  readonly activePlaceIndex: number;
  readonly selectRoom: (roomId: string | null) => void;
  readonly selectItem: (itemId: string | null) => void;
  readonly selectTab: (tab: ItemTab) => void;
  readonly selectPlace: (index: number) => void;
  readonly addItem: (kind: FurnitureKind) => void;
  readonly updateItem: (item: FurnitureItem) => void;
  /** Applies a suggestion, and shows the findings for the new place. */
  readonly moveToPlace: (place: FurnitureItem) => void;
  readonly updateLayout: (edit: (layout: PlanLayout) => PlanLayout) => void;
}

/** The props of a component that needs a selected piece. */
export interface ItemProps {
  editor: FurnitureEditorState;
  item: FurnitureItem;
}

/** A blocked reading leads to Recalibrate, and must use the new north as soon as that returns. */
function adoptSavedNorth(draft: SpaceDocument, saved: SpaceDocument): SpaceDocument {
  const isRescanned = saved.plan.id !== draft.plan.id;
  if (isRescanned || saved.compassMark.id === draft.compassMark.id) return draft;
  return applyCompassMark(draft, saved.compassMark);
}

export function useFurnitureEditor({
  document: saved,
  ...initial
}: FurnitureEditorInput): FurnitureEditorState {
  const [roomId, setRoomId] = useState(initial.roomId);
  const [itemId, setItemId] = useState(initial.itemId);
  const [tab, setTab] = useState<ItemTab>("findings");
  const [placeIndex, setPlaceIndex] = useState(0);
  const [drag] = useState(createDragTracker);
  const [original] = useState(saved);
  const history = useEditHistory(original, { onChange: () => setPlaceIndex(0) });
  const draft = useMemo(() => adoptSavedNorth(history.value, saved), [history.value, saved]);
  const document = useFixedObjects(draft);
  const item = document.furniture.find(({ id }) => id === itemId) ?? null;

  const kua = useSelectedMember()?.kua ?? null;
  const needsSuggestions = useCanUseFeature("fullReading") && tab !== "adjust";
  const suggestions = useMemo(
    () => (item && needsSuggestions ? suggestPlaces(document, item, kua) : null),
    [document, item, kua, needsSuggestions],
  );

  function selectItem(nextItemId: string | null): void {
    setItemId(nextItemId);
    setPlaceIndex(0);
  }

  function updateLayout(edit: (layout: PlanLayout) => PlanLayout): void {
    history.updateValue((draft) => applyLayout(draft, edit(draft)));
  }

  function updateItem(nextItem: FurnitureItem): void {
    updateLayout((layout) => upsertItem(layout, nextItem));
  }

  return {
    original,
    draft,
    document,
    hasChanges: history.value !== original,
    history,
    roomId,
    item,
    drag,
    tab,
    suggestions,
    activePlaceIndex: tab === "places" ? placeIndex : 0,
    selectItem,
    selectTab: setTab,
    selectPlace: setPlaceIndex,
    updateItem,
    updateLayout,
    selectRoom(nextRoomId) {
      setRoomId(nextRoomId);
      selectItem(null);
    },
    moveToPlace(place) {
      updateItem(place);
      setTab("findings");
    },
    addItem(kind) {
      if (document.furniture.length >= MAX_FURNITURE_ITEMS) {
        return showToast(`A space holds up to ${MAX_FURNITURE_ITEMS} pieces.`);
      }
      const newItem = createPlacedItem(document, roomId, kind);
      updateItem(newItem);
      selectItem(newItem.id);
    },
  };
}
