import type { CanvasInputProps } from "@roomrose/frontend/components/canvas/canvasInputContext";
import { useEffect, useRef, type ReactNode, type WheelEvent } from "react";

/** The wheel travel, in pixels, that doubles the scale. */
const DOUBLING_DELTA = 400;
/** A wheel has no end event, so a pause of this length ends the gesture. */
const IDLE_TIMEOUT_MS = 120;

/** Zooms about the pointer. The canvas in `children` must fill the window. */
export function WheelZoom({ controller, children }: Readonly<CanvasInputProps>): ReactNode {
  const idleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(idleTimer.current), []);

  function handleWheel({ deltaY, clientX, clientY }: WheelEvent): void {
    controller.scaleBy(2 ** (-deltaY / DOUBLING_DELTA), { x: clientX, y: clientY });
    clearTimeout(idleTimer.current);
    idleTimer.current = setTimeout(controller.commitGesture, IDLE_TIMEOUT_MS);
  }

  return (
    <div style={{ display: "contents" }} onWheel={handleWheel}>
      {children}
    </div>
  );
}
