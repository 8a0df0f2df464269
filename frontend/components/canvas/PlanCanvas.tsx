import { toScreenPoint } from "@roomrose/core/drawing/viewport";
import { expandBounds, isPointInBounds, type Bounds } from "@roomrose/core/geometry/bounds";
import type { Point } from "@roomrose/core/geometry/point";
import type { Size } from "@roomrose/core/geometry/size";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import {
  use,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { SPACING } from "../../styles/theme";
import { createSizeListener } from "../shared/layout/createSizeListener";
import { useCanvasScreenLayout } from "../shared/pages/CanvasScreen";
import { CanvasContext } from "./canvasContext";
import { CanvasInputContext } from "./canvasInputContext";
import { useCanvasGesture, type CanvasHandlers } from "./useCanvasGesture";
import { usePlanPalette } from "./usePlanPalette";
import { useViewport } from "./useViewport";
import {
  getButtonBounds,
  getUnobstructedBounds,
  ViewportButtons,
  type ButtonMode,
} from "./ViewportButtons";
import { ViewportTransform } from "./ViewportTransform";

interface Props extends CanvasHandlers {
  plan: FloorPlan;
  /** The plan area to fit between the header and the panel. */
  bounds: Bounds;
  /** A part of `bounds` to start zoomed in on. */
  initialBounds?: Bounds;
  /** A plan point to bring into view when it changes, such as the selected element. */
  focusPoint?: Point;
  /** Fits `bounds` clear of the zoom button, for content that takes touches in its corners. */
  avoidsZoomButton?: boolean;
  accessibilityLabel: string;
  /** Layers, which read the view from `useCanvas`. */
  children: ReactNode;
  /** A layer above the others that stays in place while they pan and zoom. */
  fixedLayer?: ReactNode;
}

/** A zoomable plan in a `CanvasScreen`. Gestures transform the layers, which redraw afterwards. */
export function PlanCanvas(props: Readonly<Props>): ReactNode {
  const [size, setSize] = useState<Size | null>(null);
  const { isMeasured } = useCanvasScreenLayout();
  return (
    <View style={styles.canvas} onLayout={createSizeListener(setSize)}>
      {size && isMeasured && <MeasuredCanvas size={size} {...props} />}
    </View>
  );
}

function MeasuredCanvas({
  size,
  plan,
  bounds: { min, max },
  initialBounds,
  focusPoint,
  avoidsZoomButton = false,
  accessibilityLabel,
  children,
  fixedLayer,
  ...handlers
}: Readonly<Props & { size: Size }>): ReactNode {
  const { top, right, bottom, left } = useCanvasScreenLayout().coveredEdges;
  const palette = usePlanPalette(plan);
  const isWide = useIsWideLayout();
  const planBounds = useMemo(
    () => ({ min: { x: min.x, y: min.y }, max: { x: max.x, y: max.y } }),
    [min.x, min.y, max.x, max.y],
  );
  const visibleBounds = useMemo(() => {
    const uncovered = {
      min: { x: left, y: top },
      max: { x: size.width - right, y: size.height - bottom },
    };
    return expandBounds(uncovered, -SPACING.xs);
  }, [top, right, bottom, left, size]);
  const fitBounds = useMemo(
    () =>
      avoidsZoomButton ? getUnobstructedBounds(planBounds, visibleBounds, isWide) : visibleBounds,
    [avoidsZoomButton, planBounds, visibleBounds, isWide],
  );

  const controller = useViewport(planBounds, fitBounds, initialBounds);
  const { drawnViewport, displayedViewport, zoom } = controller;
  const { CanvasInput } = use(CanvasInputContext);
  const [zoomedButtonMode, setZoomedButtonMode] = useState<ButtonMode>("zoomed");
  if (!zoom && zoomedButtonMode === "panning") setZoomedButtonMode("zoomed");
  const buttonMode = zoom ? zoomedButtonMode : "fitted";

  const revealFocusPoint = useEffectEvent(() => {
    if (!zoom || !focusPoint) return;
    const innerBounds = expandBounds(visibleBounds, -SPACING.xxl);
    if (!isPointInBounds(toScreenPoint(focusPoint, drawnViewport), innerBounds)) {
      controller.setZoom({ ...zoom, centre: focusPoint });
    }
  });
  useEffect(() => revealFocusPoint(), [focusPoint?.x, focusPoint?.y, visibleBounds]);

  const canvas = useMemo(
    () => ({
      view: {
        viewport: drawnViewport,
        visibleBounds,
        controlBounds: getButtonBounds(visibleBounds, buttonMode),
      },
      size,
      palette,
    }),
    [drawnViewport, visibleBounds, buttonMode, size, palette],
  );
  const gesture = useCanvasGesture(controller, canvas.view, handlers);
  // The transform already moves the old drawing into place, so the redraw need not block a frame.
  const drawnCanvas = useDeferredValue(canvas);
  return (
    <CanvasContext value={canvas}>
      <CanvasInput controller={controller}>
        <GestureDetector gesture={gesture}>
          <View
            role="img"
            accessible
            aria-label={accessibilityLabel}
            collapsable={false}
            style={styles.canvas}
          >
            <ViewportTransform
              drawnViewport={drawnCanvas.view.viewport}
              displayedViewport={displayedViewport}
            >
              <CanvasContext value={drawnCanvas}>{children}</CanvasContext>
            </ViewportTransform>
            {fixedLayer}
          </View>
        </GestureDetector>
      </CanvasInput>
      <ViewportButtons
        controller={controller}
        visibleBounds={visibleBounds}
        mode={buttonMode}
        onModeChange={setZoomedButtonMode}
      />
    </CanvasContext>
  );
}

const styles = StyleSheet.create({ canvas: { flex: 1, overflow: "hidden" } });
