import type { Shape } from "@roomrose/core/drawing/shapes";
import type { DrawingView } from "@roomrose/core/drawing/viewport";
import type { ReactNode } from "react";
import { useCanvas } from "./canvasContext";
import { LiveSvg } from "./LiveSvg";
import { ShapeList } from "./ShapeList";

interface Props {
  draw: (view: DrawingView) => readonly Shape[];
}

/** Replaces a `DrawingLayer` that a drag redraws. It has no overscan and a lower resolution. */
export function LiveDrawingLayer({ draw }: Readonly<Props>): ReactNode {
  const { view, size, palette } = useCanvas();
  return (
    <LiveSvg size={size}>
      <ShapeList shapes={draw(view)} palette={palette} />
    </LiveSvg>
  );
}
