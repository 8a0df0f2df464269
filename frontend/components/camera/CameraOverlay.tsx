import { useIsFocused } from "@react-navigation/native";
import type { Shape } from "@roomrose/core/drawing/shapes";
import type { NorthEstimate } from "@roomrose/core/north/northEstimate";
import type { FloorRing } from "@roomrose/core/scan/overlay/floorRing";
import type { OverlayArea } from "@roomrose/core/scan/overlay/lengthTags";
import { projectFloorRing } from "@roomrose/core/scan/overlay/projectFloorRing";
import type { TrackedView } from "@roomrose/core/scan/trackedView";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSettings } from "../../hooks/stores/useSettings";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { useCanvasScreenLayout } from "../shared/pages/CanvasScreen";
import { FloorLabelView } from "./FloorLabelView";
import { OverlayDrawing } from "./OverlayDrawing";
import { useFrameState } from "./useFrameState";

interface Props {
  session: CameraSession;
  getRing?: (view: TrackedView, estimate: NorthEstimate | null) => FloorRing | null;
  /** Drawn under the ring. */
  drawShapes?: (view: TrackedView) => Shape[];
  /** Drawn over the ring, and under its labels. */
  drawForeground?: (view: TrackedView, area: OverlayArea) => Shape[];
}

/** The drawing over the camera's picture. It renders on every frame; its parents must not. */
export function CameraOverlay({
  session,
  getRing,
  drawShapes,
  drawForeground,
}: Readonly<Props>): ReactNode {
  const { view, estimate } = useFrameState(session);
  const settings = useSettings();
  const isFocused = useIsFocused();
  const { top, right, bottom, left } = useCanvasScreenLayout().coveredEdges;
  if (!view || !isFocused) return null;
  const ring = getRing?.(view, estimate);
  const projectedRing = ring && projectFloorRing(view, ring, settings);
  const visibleBounds = {
    min: { x: left, y: top },
    max: { x: view.width - right, y: view.height - bottom },
  };
  const shapes = [
    ...(drawShapes?.(view) ?? []),
    ...(projectedRing?.shapes ?? []),
    ...(drawForeground?.(view, { visibleBounds, ringBounds: projectedRing?.bounds ?? null }) ?? []),
  ];
  return (
    <View aria-hidden testID="camera-overlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
      <OverlayDrawing size={view} shapes={shapes} />
      {projectedRing?.labels.map((label) => (
        <FloorLabelView key={label.text} {...label} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { overflow: "hidden", pointerEvents: "none" } });
