import {
  createSegmentsPath,
  getMagnifierCentre,
  getWallsNear,
  MAGNIFIER_RADIUS,
  type DragPreview,
} from "@roomrose/core/drawing/editor/dragPreview";
import { createViewport } from "@roomrose/core/drawing/viewport";
import type { FloorPlan } from "@roomrose/core/plan/planSchema";
import { useImperativeHandle, type ReactNode, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { SHADOWS } from "../../styles/theme";
import { useCanvas } from "./canvasContext";
import { LivePath } from "./LivePath";
import { PlanImage } from "./PlanImage";

const MAGNIFICATION = 2.5;
const DIAMETER = MAGNIFIER_RADIUS * 2;
const LENS_CENTRE = { x: MAGNIFIER_RADIUS, y: MAGNIFIER_RADIUS };
const CIRCLE_PROPS = { cx: MAGNIFIER_RADIUS, cy: MAGNIFIER_RADIUS, fill: "none" };
const HIDDEN_PLACEMENT = { opacity: 0, x: 0, y: 0, originX: 0, originY: 0 };

export interface DragDisplay {
  /** Null hides the preview. */
  showPreview(preview: DragPreview | null): void;
}

interface Props {
  plan: FloorPlan;
  ref: Ref<DragDisplay>;
}

/** Shows what the finger covers. It stays mounted, so that its image is ready when a drag starts. */
export function Magnifier({ plan, ref }: Readonly<Props>): ReactNode {
  const { view, palette } = useCanvas();
  const scale = view.viewport.scale * MAGNIFICATION;
  const placement = useSharedValue(HIDDEN_PLACEMENT);
  const path = useSharedValue("");
  const wallsPath = useSharedValue("");

  function showPreview(preview: DragPreview | null): void {
    if (!preview) return placement.set(HIDDEN_PLACEMENT);
    const lensViewport = createViewport(preview.point, LENS_CENTRE, scale);
    placement.set({ opacity: 1, ...getMagnifierCentre(preview.point, view), ...lensViewport });
    path.set(createSegmentsPath(preview.segments, lensViewport));
    if (plan.imagePath !== null) return;
    const nearbyWalls = getWallsNear(plan, preview.point, MAGNIFIER_RADIUS / scale);
    wallsPath.set(createSegmentsPath(nearbyWalls, lensViewport));
  }
  useImperativeHandle(ref, () => ({ showPreview }));

  const lensStyle = useAnimatedStyle(() => {
    const { opacity, x, y } = placement.get();
    return { opacity, transform: [{ translateX: x }, { translateY: y }] };
  });
  const imageStyle = useAnimatedStyle(() => {
    const { originX, originY } = placement.get();
    return { transform: [{ translateX: originX }, { translateY: originY }] };
  });

  return (
    <Animated.View testID="magnifier" style={[styles.lens, lensStyle]}>
      <View style={[styles.clip, { backgroundColor: palette.face }]}>
        <Animated.View style={[StyleSheet.absoluteFill, imageStyle]}>
          <PlanImage plan={plan} viewport={{ scale, originX: 0, originY: 0 }} />
        </Animated.View>
        <Svg width={DIAMETER} height={DIAMETER} style={StyleSheet.absoluteFill}>
          <LivePath path={wallsPath} stroke={palette.wall} strokeWidth={8} strokeLinecap="round" />
          <LivePath path={path} stroke={palette.selection} strokeWidth={2} />
          <Circle {...CIRCLE_PROPS} r={6} stroke={palette.face} strokeWidth={4} />
          <Circle {...CIRCLE_PROPS} r={6} stroke={palette.selection} strokeWidth={2} />
          <Circle {...CIRCLE_PROPS} r={MAGNIFIER_RADIUS} stroke={palette.brass} strokeWidth={6} />
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: "absolute",
    left: -MAGNIFIER_RADIUS,
    top: -MAGNIFIER_RADIUS,
    borderRadius: MAGNIFIER_RADIUS,
    ...SHADOWS.floating,
  },
  clip: { width: DIAMETER, height: DIAMETER, borderRadius: MAGNIFIER_RADIUS, overflow: "hidden" },
});
