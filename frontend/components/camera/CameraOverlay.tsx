import { useIsFocused } from "@react-navigation/native";
import type { Shape } from "@roomrose/core/drawing/shapes";
import type { NorthEstimate } from "@roomrose/core/north/northEstimate";
import type { FloorRing } from "@roomrose/core/scan/overlay/floorRing";
import type { TrackedView } from "@roomrose/core/scan/trackedView";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { ShapeList } from "../canvas/ShapeList";
import { CAMERA_PALETTE } from "./cameraPalette";
import { FloorRingView } from "./FloorRingView";
import { useFrameState } from "./useFrameState";

interface Props {
  session: CameraSession;
  getRing?: (view: TrackedView, estimate: NorthEstimate | null) => FloorRing | null;
  /** Drawn under the ring. */
  drawShapes?: (view: TrackedView) => Shape[];
  /** Drawn over the ring. */
  drawForeground?: (view: TrackedView) => Shape[];
}

/** The drawing over the camera's picture. It renders on every frame; its parents must not. */
export function CameraOverlay({
  session,
  getRing,
  drawShapes,
  drawForeground,
}: Readonly<Props>): ReactNode {
  const { view, estimate } = useFrameState(session);
  const isFocused = useIsFocused();
  if (!view || !isFocused) return null;
  const ring = getRing?.(view, estimate);
  return (
    <View aria-hidden testID="camera-overlay" style={styles.overlay}>
      <Svg width={view.width} height={view.height}>
        <ShapeList shapes={drawShapes?.(view) ?? []} palette={CAMERA_PALETTE} />
        {ring && <FloorRingView view={view} ring={ring} />}
        <ShapeList shapes={drawForeground?.(view) ?? []} palette={CAMERA_PALETTE} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", pointerEvents: "none" },
});
