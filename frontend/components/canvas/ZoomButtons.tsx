import { getBoundsCentre, type Bounds } from "@roomrose/core/geometry/bounds";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../../styles/theme";
import { useCanvasScreenLayout } from "../shared/CanvasScreen";
import { IconButton } from "../shared/IconButton";
import type { ViewportController } from "./useViewport";

const ZOOM_STEP = 1.6;
const BUTTON_PITCH = SIZES.touchTarget + SPACING.sm;
const STACK_LENGTH = BUTTON_PITCH * 3;

/** True when a column of buttons would reach under the header. */
function needsRow({ min, max }: Bounds): boolean {
  return max.y - min.y < STACK_LENGTH;
}

/** The screen area that the three buttons cover while the plan is zoomed. */
export function getZoomButtonBounds(visibleBounds: Bounds): Bounds {
  const { max } = visibleBounds;
  const [width, height] = needsRow(visibleBounds)
    ? [STACK_LENGTH, BUTTON_PITCH]
    : [BUTTON_PITCH, STACK_LENGTH];
  return { min: { x: max.x - width - SPACING.sm, y: max.y - height }, max };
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
    <View
      style={[
        styles.stack,
        needsRow(visibleBounds) && styles.row,
        { right: right + SPACING.lg, bottom: bottom + SPACING.md },
      ]}
    >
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

const styles = StyleSheet.create({
  stack: { position: "absolute", gap: SPACING.sm },
  row: { flexDirection: "row" },
});
