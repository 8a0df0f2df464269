import {
  getCroppedRingBounds,
  getRingBounds,
  getRingPlacement,
} from "@roomrose/core/drawing/ringGeometry";
import { drawPlaceOutlines } from "@roomrose/core/furniture/drawing/drawPlaces";
import { findItemAt } from "@roomrose/core/furniture/editing/hitTest";
import {
  createHandleDrag,
  createMoveDrag,
  type ItemDrag,
} from "@roomrose/core/furniture/editing/itemDrag";
import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { getItemDirection } from "@roomrose/core/furniture/itemReading";
import type { Point } from "@roomrose/core/geometry/point";
import { findPointIndexAt } from "@roomrose/core/plan/hitTest";
import { isReadingBlocked } from "@roomrose/core/reading/directionReading";
import { selectionAsync } from "expo-haptics";
import { useMemo, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { useStore } from "zustand";
import { useIsWideLayout } from "../../../hooks/layout/useIsWideLayout";
import { useScene } from "../../../hooks/plan/useScene";
import { PlanCanvas } from "../../canvas/PlanCanvas";
import { SceneLayer } from "../../canvas/SceneLayer";
import type { CanvasDrag } from "../../canvas/useCanvasGesture";
import type { FurnitureEditorState } from "../useFurnitureEditor";
import { RoomFindingsLayer, ItemFindingsLayer } from "./FindingLayers";
import { ItemSprite } from "./ItemSprite";

/** In a shorter portrait window, a whole ring leaves the pieces too small to drag. */
const MIN_WHOLE_RING_WINDOW_HEIGHT = 640;

interface Props {
  editor: FurnitureEditorState;
}

/** All three places on their own tab. Beside the findings, only the best, and only if it is better. */
function getDisplayedPlaces({ suggestions, tab }: FurnitureEditorState): FurnitureItem[] {
  const places = suggestions?.places.map(({ item }) => item) ?? [];
  if (tab === "places") return places;
  return suggestions?.currentBest ? [] : places.slice(0, 1);
}

/** Everything that stays still during a drag. It redraws only when the facing mountain changes. */
function BackgroundLayer({ editor }: Readonly<Props>): ReactNode {
  const { document, roomId, item, drag, activePlaceIndex } = editor;
  const mark = document.compassMark;
  const mountainIndex = useStore(drag.sampleStore, (draggedItem) =>
    item && !isReadingBlocked(mark)
      ? getItemDirection(draggedItem ?? item, mark).mountainIndex
      : undefined,
  );
  const background = useMemo(
    () => ({ ...document, furniture: document.furniture.filter((other) => other !== item) }),
    [document, item],
  );
  const fullScene = useScene(background, roomId, mountainIndex);
  // Fine rays would compete with the findings.
  const scene = useMemo(() => ({ ...fullScene, showFenjin: false }), [fullScene]);
  return (
    <SceneLayer
      scene={scene}
      overlay={(_, { viewport }) =>
        drawPlaceOutlines(getDisplayedPlaces(editor), activePlaceIndex, viewport)
      }
    />
  );
}

export function FurnitureCanvas({ editor }: Readonly<Props>): ReactNode {
  const { document, roomId, item, drag } = editor;
  const places = getDisplayedPlaces(editor);
  const { height } = useWindowDimensions();
  const isRingCropped = !useIsWideLayout() && height < MIN_WHOLE_RING_WINDOW_HEIGHT;
  const bounds = isRingCropped
    ? getCroppedRingBounds(document.plan, roomId)
    : getRingBounds(getRingPlacement(document.plan, roomId));

  function handleTap(point: Point, tolerance: number): void {
    void selectionAsync();
    // A tap that is meant for a piece must not move it to a place nearby.
    const placeTolerance = findItemAt(document.furniture, point) ? tolerance / 2 : tolerance;
    const placeCentres = places.map(({ centre }) => centre);
    const placeIndex = findPointIndexAt(placeCentres, point, placeTolerance);
    if (placeIndex !== null) editor.moveToPlace(places[placeIndex]);
    else editor.selectItem(findItemAt(document.furniture, point, tolerance)?.id ?? null);
  }

  function trackDrag(getDraggedItem: ItemDrag): CanvasDrag {
    return {
      onMove: (point) => drag.setItem(getDraggedItem(point)),
      onCancel: () => drag.setItem(null),
      onEnd() {
        const draggedItem = drag.frameStore.getState();
        if (draggedItem) editor.updateItem(draggedItem);
        drag.setItem(null);
      },
    };
  }

  function startDrag(start: Point, tolerance: number): CanvasDrag | null {
    const handleDrag = item && createHandleDrag(document, item, start, tolerance);
    if (handleDrag) return trackDrag(handleDrag);

    const grabbedItem =
      findItemAt(item ? [item] : [], start) ?? findItemAt(document.furniture, start, tolerance / 2);
    if (!grabbedItem) return null;
    void selectionAsync();
    editor.selectItem(grabbedItem.id);
    return trackDrag(createMoveDrag(document, grabbedItem, start, tolerance));
  }

  return (
    <PlanCanvas
      plan={document.plan}
      bounds={bounds}
      focusPoint={item?.centre}
      accessibilityLabel="Floor plan with furniture"
      onTap={handleTap}
      onDragStart={startDrag}
    >
      <BackgroundLayer editor={editor} />
      {item && <ItemSprite key={item.id} editor={editor} item={item} />}
      {item ? (
        <ItemFindingsLayer editor={editor} item={item} places={places} />
      ) : (
        <RoomFindingsLayer layout={document} roomId={roomId} />
      )}
    </PlanCanvas>
  );
}
