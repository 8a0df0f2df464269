import { getBoundsCentre, type Bounds } from "@roomrose/core/geometry/bounds";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../../styles/theme";
import { useCanvasScreenLayout } from "../shared/CanvasScreen";
import { IconButton } from "../shared/IconButton";
import type { ViewportController } from "./useViewport";

const ZOOM_STEP = 1.6;

/** The screen area that the three buttons cover while the plan is zoomed. */
export function getZoomButtonBounds({ max }: Bounds): Bounds {
  const buttonPitch = SIZES.touchTarget + SPACING.sm;
  return { min: { x: max.x - buttonPitch - SPACING.sm, y: max.y - buttonPitch * 3 }, max };
}

interface Props {
  controller: ViewportController;
  visibleBounds: Bounds;
}

export function ZoomButtons({ controller, visibleBounds }: Readonly<Props>): ReactNode {
  const { right, bottom } = useCanvasScreenLayout().coveredEdges;

  function zoomBy(factor: number): void {
    controller.scaleBy(factor, getBoundsCentre(visibleBounds));
    controller.commitGesture();
  }

  return (
    <View style={[styles.stack, { right: right + SPACING.lg, bottom: bottom + SPACING.md }]}>
      {controller.zoom && (
        <>
          <IconButton
            icon="fit-to-screen-outline"
            label="Fit plan"
            onPress={() => controller.setZoom(null)}
          />
          <IconButton
            icon="magnify-minus-outline"
            label="Zoom out"
            onPress={() => zoomBy(1 / ZOOM_STEP)}
          />
        </>
      )}
      <IconButton icon="magnify-plus-outline" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { position: "absolute", gap: SPACING.sm } });
