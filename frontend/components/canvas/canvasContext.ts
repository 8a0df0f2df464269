import type { DrawingPalette } from "@roomrose/core/drawing/shapes";
import type { DrawingView } from "@roomrose/core/drawing/viewport";
import type { Size } from "@roomrose/core/geometry/size";
import { createContext, use } from "react";

interface CanvasState {
  /** Changes when a gesture ends, never during one. */
  readonly view: DrawingView;
  readonly size: Size;
  readonly palette: DrawingPalette;
}

export const CanvasContext = createContext<CanvasState | null>(null);

export function useCanvas(): CanvasState {
  const canvas = use(CanvasContext);
  if (!canvas) throw new Error("useCanvas requires a PlanCanvas ancestor");
  return canvas;
}
