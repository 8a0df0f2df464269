import {
  drawScene,
  getSceneRing,
  type Scene,
  type SceneOverlay,
} from "@roomrose/core/drawing/drawScene";
import { getRingBounds, getRingPlacement } from "@roomrose/core/drawing/ringGeometry";
import { createSquareView } from "@roomrose/core/drawing/viewport";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { RingFace } from "./RingFace";
import { ShapeList } from "./ShapeList";
import { usePlanPalette } from "./usePlanPalette";

/** Smaller previews are drawn at this size and scaled down, so that strokes thin in proportion. */
const MIN_DRAWING_SIZE = 340;

interface Props {
  scene: Scene;
  size: number;
  overlay?: SceneOverlay;
}

/** A decorative, square picture of `scene`. */
export function ScenePreview({ scene, size, overlay }: Readonly<Props>): ReactNode {
  const { plan } = scene.layout;
  const palette = usePlanPalette(plan);
  const bounds = getRingBounds(getRingPlacement(plan, scene.roomId));
  const { viewport } = createSquareView(bounds, size);

  const drawingSize = Math.max(size, MIN_DRAWING_SIZE);
  const drawingView = createSquareView(bounds, drawingSize);
  const overlayShapes = overlay?.(getSceneRing(scene, drawingView.viewport), drawingView) ?? [];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <RingFace plan={plan} ring={getSceneRing(scene, viewport)} viewport={viewport} />
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${drawingSize} ${drawingSize}`}
        style={StyleSheet.absoluteFill}
      >
        <ShapeList
          shapes={[...drawScene(scene, drawingView), ...overlayShapes]}
          palette={palette}
        />
      </Svg>
    </View>
  );
}
