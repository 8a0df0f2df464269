import type { Shape } from "@roomrose/core/drawing/shapes";
import { getPathAttributes, getTextAttributes } from "@roomrose/core/drawing/svgAttributes";
import { ORIGIN } from "@roomrose/core/geometry/point";
import type { Size } from "@roomrose/core/geometry/size";
import { memo, type ReactNode } from "react";
import { G, Path, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../styles/typography";
import { getPathKey } from "../canvas/getPathKey";
import { LiveSvg } from "../canvas/LiveSvg";
import { CAMERA_PALETTE } from "./cameraPalette";

const THEME = { palette: CAMERA_PALETTE, fontFamilies: FONT_FAMILIES };

const MemoizedText = memo(Text);

function renderShape(shape: Shape, index: number): ReactNode {
  if (shape.kind === "path") {
    return shape.path === "" ? null : (
      <Path key={getPathKey(shape, index)} {...getPathAttributes(shape, THEME)} />
    );
  }
  // On Android any change to a `Text` reloads its font and glyphs, so only its group moves.
  return (
    <G key={index} transform={[1, 0, 0, 1, shape.position.x, shape.position.y]}>
      <MemoizedText {...getTextAttributes({ ...shape, position: ORIGIN }, THEME)}>
        {shape.text}
      </MemoizedText>
    </G>
  );
}

interface Props {
  size: Size;
  shapes: readonly Shape[];
}

/** Draws shapes that move on every frame. */
export function OverlayDrawing({ size, shapes }: Readonly<Props>): ReactNode {
  return <LiveSvg size={size}>{shapes.map(renderShape)}</LiveSvg>;
}
