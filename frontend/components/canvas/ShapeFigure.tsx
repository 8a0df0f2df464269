import type { Shape } from "@roomrose/core/drawing/shapes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { RADII, useTheme } from "../../styles/theme";
import { ShapeList } from "../canvas/ShapeList";

/** Figures are drawn in a box of this width, and scaled to fit. */
export const FIGURE_SIZE = 340;

interface Props {
  shapes: readonly Shape[];
  /** The displayed width, in points. */
  width: number;
  /** The height of the box that `shapes` are drawn in. */
  drawingHeight?: number;
  /** Fills the box, for shapes that it crops. */
  isFramed?: boolean;
}

export function ShapeFigure({
  shapes,
  width,
  drawingHeight = FIGURE_SIZE,
  isFramed = false,
}: Readonly<Props>): ReactNode {
  const { colors, palette } = useTheme();
  return (
    <View aria-hidden style={[styles.figure, isFramed && { backgroundColor: colors.chip }]}>
      <Svg
        width={width}
        height={(width * drawingHeight) / FIGURE_SIZE}
        viewBox={`0 0 ${FIGURE_SIZE} ${drawingHeight}`}
      >
        <ShapeList shapes={shapes} palette={palette} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ figure: { overflow: "hidden", borderRadius: RADII.card } });
