import { useCallback, useSyncExternalStore } from "react";
import type { CameraSession, CameraState } from "../../lib/scanner/cameraSession";

/** Renders at most once per display frame, so a slow phone skips poses and does not queue them. */
export function useFrameState({ store }: CameraSession): CameraState {
  const subscribe = useCallback(
    (onChange: () => void) => {
      let requestId: number | null = null;
      const unsubscribe = store.subscribe(() => {
        requestId ??= requestAnimationFrame(() => {
          requestId = null;
          onChange();
        });
      });
      return () => {
        unsubscribe();
        if (requestId !== null) cancelAnimationFrame(requestId);
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}
