import type { FurnitureItem } from "@roomrose/core/furniture/furnitureSchema";
import { createStore, type StoreApi } from "zustand";

/** Nobody reads a figure that changes more often, and each update costs a layout and a redraw. */
const SAMPLE_INTERVAL_MS = 100;
/** Sentences take longer both to read and to lay out. */
const SAMPLES_PER_SLOW_SAMPLE = 4;

export type PoseStore = StoreApi<FurnitureItem | null>;

/** The pose of the piece being dragged. Every store holds null between drags. */
export interface DragTracker {
  /** Updated on every frame. */
  readonly frameStore: PoseStore;
  /** A throttled copy of `frameStore`, for the reading and the findings on the plan. */
  readonly sampleStore: PoseStore;
  /** A slower copy, for the list of findings. */
  readonly slowSampleStore: PoseStore;
  readonly setItem: (item: FurnitureItem | null) => void;
}

export function createDragTracker(): DragTracker {
  const frameStore = createStore<FurnitureItem | null>(() => null);
  const sampleStore = createStore<FurnitureItem | null>(() => null);
  const slowSampleStore = createStore<FurnitureItem | null>(() => null);
  // One timer serves both samples, so that they share a render.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let sampleIndex = 0;

  function takeSample(): void {
    const item = frameStore.getState();
    sampleStore.setState(item, true);
    if (sampleIndex % SAMPLES_PER_SLOW_SAMPLE === 0) slowSampleStore.setState(item, true);
    sampleIndex++;
    clearTimeout(timer);
    const isSlowSampleStale = slowSampleStore.getState() !== item;
    timer = isSlowSampleStale ? setTimeout(takeSample, SAMPLE_INTERVAL_MS) : undefined;
  }

  function setItem(item: FurnitureItem | null): void {
    frameStore.setState(item, true);
    const isStartOrEnd = item === null || sampleStore.getState() === null;
    if (isStartOrEnd) {
      sampleIndex = 0;
      takeSample();
    } else timer ??= setTimeout(takeSample, SAMPLE_INTERVAL_MS);
  }

  return { frameStore, sampleStore, slowSampleStore, setItem };
}
