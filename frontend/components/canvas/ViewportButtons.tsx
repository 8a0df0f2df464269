import { fitViewport, toScreenPoint } from "@roomrose/core/drawing/viewport";
import { getBoundsCentre, type Bounds } from "@roomrose/core/geometry/bounds";
import type { Point } from "@roomrose/core/geometry/point";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "../../styles/theme";
import { IconButton } from "../shared/controls/IconButton";
import { useCanvasScreenLayout } from "../shared/pages/CanvasScreen";
import type { ViewportController } from "./useViewport";

/** A fitted plan cannot pan. While `panning`, four arrows replace the zoom buttons. */
export type ButtonMode = "fitted" | "zoomed" | "panning";

const ZOOM_STEP = 1.6;
/** Of the visible area's width or height. */
const PAN_STEP_RATIO = 1 / 3;
const BUTTON_PITCH = SIZES.touchTarget + SPACING.sm;
const BUTTON_COUNTS: Record<ButtonMode, number> = { fitted: 1, zoomed: 4, panning: 5 };

const PAN_BUTTONS = [
  { label: "Pan left", icon: "chevron-left", direction: { x: -1, y: 0 } },
  { label: "Pan right", icon: "chevron-right", direction: { x: 1, y: 0 } },
  { label: "Pan up", icon: "chevron-up", direction: { x: 0, y: -1 } },
  { label: "Pan down", icon: "chevron-down", direction: { x: 0, y: 1 } },
] as const;

/** True when a column of buttons would reach under the header. */
function needsRow({ min, max }: Bounds, mode: ButtonMode): boolean {
  return max.y - min.y < BUTTON_PITCH * BUTTON_COUNTS[mode];
}

/** The screen area that the buttons cover. */
export function getButtonBounds(visibleBounds: Bounds, mode: ButtonMode): Bounds {
  const { max } = visibleBounds;
  const length = BUTTON_PITCH * BUTTON_COUNTS[mode];
  const [width, height] = needsRow(visibleBounds, mode)
    ? [length, BUTTON_PITCH]
    : [BUTTON_PITCH, length];
  return { min: { x: max.x - width - SPACING.sm, y: max.y - height }, max };
}

/** The part of `visibleBounds` in which `planBounds` fits clear of the zoom button. */
export function getUnobstructedBounds(
  planBounds: Bounds,
  visibleBounds: Bounds,
  isWideLayout: boolean,
): Bounds {
  const { min, max } = visibleBounds;
  const buttonCorner = getButtonBounds(visibleBounds, "fitted").min;
  const planCorner = toScreenPoint(
    { x: planBounds.max.x, y: planBounds.min.y },
    fitViewport(planBounds, visibleBounds),
  );
  if (planCorner.x <= buttonCorner.x || planCorner.y <= buttonCorner.y) return visibleBounds;

  const above = { min, max: { x: max.x, y: buttonCorner.y } };
  const beside = { min, max: { x: buttonCorner.x, y: max.y } };
  const getScale = (bounds: Bounds): number => fitViewport(planBounds, bounds).scale;
  // Above a bottom panel, a plan that moved sideways would look misaligned.
  return isWideLayout && getScale(beside) > getScale(above) ? beside : above;
}

interface ControlProps {
  controller: ViewportController;
  visibleBounds: Bounds;
}

interface Props extends ControlProps {
  mode: ButtonMode;
  onModeChange: (mode: ButtonMode) => void;
}

/** Does with single taps what a pinch and a drag do. */
export function ViewportButtons({
  mode,
  onModeChange,
  ...controlProps
}: Readonly<Props>): ReactNode {
  const { right, bottom } = useCanvasScreenLayout().coveredEdges;
  const isPanning = mode === "panning";
  return (
    <View
      style={[
        styles.stack,
        needsRow(controlProps.visibleBounds, mode) && styles.row,
        { right: right + SPACING.lg, bottom: bottom + SPACING.md },
      ]}
    >
      {/* One element in both modes, so that it keeps the focus. */}
      {mode !== "fitted" && (
        <IconButton
          icon={isPanning ? "close" : "arrow-all"}
          label={isPanning ? "Hide pan buttons" : "Show pan buttons"}
          onPress={() => onModeChange(isPanning ? "zoomed" : "panning")}
        />
      )}
      {isPanning ? <PanButtons {...controlProps} /> : <ZoomButtons {...controlProps} />}
    </View>
  );
}

function PanButtons({
  controller,
  visibleBounds: { min, max },
}: Readonly<ControlProps>): ReactNode {
  /** The plan moves against `direction`, which reveals what lies that way. */
  function panViewport(direction: Point): void {
    controller.translateBy({
      x: -direction.x * (max.x - min.x) * PAN_STEP_RATIO,
      y: -direction.y * (max.y - min.y) * PAN_STEP_RATIO,
    });
    controller.commitGesture();
  }

  return PAN_BUTTONS.map(({ label, icon, direction }) => (
    <IconButton key={label} icon={icon} label={label} onPress={() => panViewport(direction)} />
  ));
}

function ZoomButtons({ controller, visibleBounds }: Readonly<ControlProps>): ReactNode {
  function zoomBy(factor: number): void {
    controller.scaleBy(factor, getBoundsCentre(visibleBounds));
    controller.commitGesture();
  }

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  stack: { position: "absolute", gap: SPACING.sm },
  // Five buttons must clear an undo button in the opposite corner of a 320-point phone.
  row: { flexDirection: "row", gap: SPACING.xs },
});
