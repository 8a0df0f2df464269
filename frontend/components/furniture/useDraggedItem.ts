import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { startTransition, useLayoutEffect, useState } from "react";
import type { PoseStore } from "./dragTracker";

/**
 * The latest sample of a drag, or null between drags. Samples render in a transition, which yields
 * to the frames that move the piece; `useStore` would render them synchronously.
 */
export function useDraggedItem(sampleStore: PoseStore): FurnitureItem | null {
  const [draggedItem, setDraggedItem] = useState(sampleStore.getState);
  useLayoutEffect(
    () =>
      sampleStore.subscribe((sample) => {
        if (sample) startTransition(() => setDraggedItem(sample));
        // The end of a drag must render together with the edit that it makes.
        else setDraggedItem(null);
      }),
    [sampleStore],
  );
  return draggedItem;
}
