import type { Shape } from "@roomrose/core/drawing/shapes";
import { getPathAttributes, getTextAttributes } from "@roomrose/core/drawing/svgAttributes";
import { ORIGIN } from "@roomrose/core/geometry/point";
import type { Size } from "@roomrose/core/geometry/size";
import { memo, type ReactNode } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg, { G, Path, Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../styles/typography";
import { CAMERA_PALETTE } from "./cameraPalette";

/** react-native-svg rasterizes on the CPU into a bitmap of the `Svg`'s size, on every frame. */
const MAX_PIXELS_PER_POINT = 2;
const THEME = { palette: CAMERA_PALETTE, fontFamilies: FONT_FAMILIES };

const MemoizedText = memo(Text);

function renderShape(shape: Shape, index: number): ReactNode {
  if (shape.kind === "path") {
    return shape.path === "" ? null : <Path key={index} {...getPathAttributes(shape, THEME)} />;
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

/** Draws shapes that change on every frame, at a limited resolution, and scales them to `size`. */
export function OverlayDrawing({ size, shapes }: Readonly<Props>): ReactNode {
  const scale = Math.max(1, PixelRatio.get() / MAX_PIXELS_PER_POINT);
  const width = Math.ceil(size.width / scale);
  const height = Math.ceil(size.height / scale);
  return (
    <View style={[styles.drawing, { transform: [{ scale }] }]}>
      <Svg width={width} height={height} viewBox={`0 0 ${width * scale} ${height * scale}`}>
        {shapes.map(renderShape)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { position: "absolute", transformOrigin: "left top" },
});
