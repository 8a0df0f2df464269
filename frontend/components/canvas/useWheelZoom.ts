import { useEffect, useRef } from "react";
import type { ViewportController } from "./useViewport";

/** The wheel travel, in pixels, that doubles the scale. */
const DOUBLING_DELTA = 400;
/** A wheel has no end event, so a pause of this length ends the gesture. */
const IDLE_TIMEOUT_MS = 120;

interface WheelProps {
  readonly onWheel: (event: { deltaY: number; clientX: number; clientY: number }) => void;
}

/** Props for a canvas that fills the window. */
export function useWheelZoom({ scaleBy, commitGesture }: ViewportController): WheelProps {
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(idleTimer.current), []);
  return {
    onWheel({ deltaY, clientX, clientY }) {
      scaleBy(2 ** (-deltaY / DOUBLING_DELTA), { x: clientX, y: clientY });
      clearTimeout(idleTimer.current);
      idleTimer.current = setTimeout(commitGesture, IDLE_TIMEOUT_MS);
    },
  };
}
