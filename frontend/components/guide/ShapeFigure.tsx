import type { Shape } from "@roomrose/core/drawing/shapes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { RADII, useTheme } from "../../styles/theme";
import { ShapeList } from "../canvas/ShapeList";
import { FIGURE_SIZE } from "./figureShapes";

interface Props {
  shapes: readonly Shape[];
  /** The displayed width, in points. */
  width: number;
  /** The height of the box that `shapes` are drawn in. */
  drawingHeight?: number;
}

export function ShapeFigure({
  shapes,
  width,
  drawingHeight = FIGURE_SIZE,
}: Readonly<Props>): ReactNode {
  const { palette } = useTheme();
  return (
    <View aria-hidden style={styles.figure}>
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
