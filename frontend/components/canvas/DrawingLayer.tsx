import type { Shape } from "@roomrose/core/drawing/shapes";
import type { DrawingView } from "@roomrose/core/drawing/viewport";
import type { ReactNode } from "react";
import Svg from "react-native-svg";
import { useCanvas } from "./canvasContext";
import { ShapeList } from "./ShapeList";

/** Points drawn beyond each edge, which a pan reveals before the next redraw. */
const OVERSCAN = 160;

interface Props {
  /** Drawn below the result of `draw`, and rendered again only when the array changes. */
  baseShapes?: readonly Shape[];
  draw: (view: DrawingView) => readonly Shape[];
}

/** A vector layer of a `PlanCanvas`. Each layer costs a screen-sized bitmap on a phone. */
export function DrawingLayer({ baseShapes, draw }: Readonly<Props>): ReactNode {
  const { view, size, palette } = useCanvas();
  const width = Math.round(size.width) + OVERSCAN * 2;
  const height = Math.round(size.height) + OVERSCAN * 2;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-OVERSCAN} ${-OVERSCAN} ${width} ${height}`}
      style={{ position: "absolute", left: -OVERSCAN, top: -OVERSCAN }}
    >
      {baseShapes && <ShapeList shapes={baseShapes} palette={palette} />}
      <ShapeList shapes={draw(view)} palette={palette} />
    </Svg>
  );
}
