import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { createStore, type StoreApi } from "zustand";

/** Nobody reads a figure that changes more often, and each update costs a layout and a redraw. */
const SAMPLE_INTERVAL_MS = 100;

/** The pose of the piece being dragged. Both stores hold null between drags. */
export interface DragTracker {
  /** Updated on every frame. */
  readonly frameStore: StoreApi<FurnitureItem | null>;
  /** A throttled copy of `frameStore`, for the reading and the findings. */
  readonly sampleStore: StoreApi<FurnitureItem | null>;
  readonly setItem: (item: FurnitureItem | null) => void;
}

export function createDragTracker(): DragTracker {
  const frameStore = createStore<FurnitureItem | null>(() => null);
  const sampleStore = createStore<FurnitureItem | null>(() => null);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function takeSample(): void {
    clearTimeout(timer);
    timer = undefined;
    sampleStore.setState(frameStore.getState(), true);
  }

  function setItem(item: FurnitureItem | null): void {
    frameStore.setState(item, true);
    const isStartOrEnd = item === null || sampleStore.getState() === null;
    if (isStartOrEnd) takeSample();
    else timer ??= setTimeout(takeSample, SAMPLE_INTERVAL_MS);
  }

  return { frameStore, sampleStore, setItem };
}
