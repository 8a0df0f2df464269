import type { DrawingPalette, Shape } from "@roomrose/core/drawing/shapes";
import { getPathAttributes, getTextAttributes } from "@roomrose/core/drawing/svgAttributes";
import { memo, type ReactNode } from "react";
import { Path, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../styles/typography";
import { getPathKey } from "./getPathKey";

// Attributes are primitives, so `memo` skips every shape that a redraw leaves unchanged.
const MemoizedPath = memo(Path);
const MemoizedText = memo(Text);

interface Props {
  shapes: readonly Shape[];
  palette: DrawingPalette;
}

/** Renders `shapes` inside an `Svg`. */
export const ShapeList = memo(function ShapeList({ shapes, palette }: Readonly<Props>): ReactNode {
  const theme = { palette, fontFamilies: FONT_FAMILIES };
  return shapes.map((shape, index) => {
    if (shape.kind === "text") {
      return (
        <MemoizedText key={index} {...getTextAttributes(shape, theme)}>
          {shape.text}
        </MemoizedText>
      );
    }
    return shape.path === "" ? null : (
      <MemoizedPath key={getPathKey(shape, index)} {...getPathAttributes(shape, theme)} />
    );
  });
});
