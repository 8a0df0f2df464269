import { drawRing } from "@roomrose/core/drawing/drawRing";
import { drawRingLabels } from "@roomrose/core/drawing/drawRingLabels";
import type { RingGeometry, RingPlacement } from "@roomrose/core/drawing/ringGeometry";
import { drawDialFace, getDialRing } from "@roomrose/core/north/drawing/northDial";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { useSettings } from "../../hooks/stores/useSettings";
import { useTheme } from "../../styles/theme";
import { useCanvas } from "../canvas/canvasContext";
import { ShapeList } from "../canvas/ShapeList";

interface Props {
  placement: RingPlacement;
  /** The committed angle. The ring is drawn at it, so that its labels are upright at rest. */
  angleDeg: number;
  displayedAngleDeg: SharedValue<number>;
}

/** Covers the plan outside the ring with the page colour. */
function PageMask({ ring }: Readonly<{ ring: RingGeometry }>): ReactNode {
  const { size } = useCanvas();
  const { colors } = useTheme();
  const maskWidth = Math.max(size.width, size.height);
  return (
    <Svg width={size.width} height={size.height}>
      <Circle
        cx={ring.centre.x}
        cy={ring.centre.y}
        r={ring.mountainBand[0] + maskWidth / 2}
        fill="none"
        stroke={colors.page}
        strokeWidth={maskWidth}
      />
    </Svg>
  );
}

/** The outer rotation undoes `angleDeg` in the same commit as a redraw, so nothing jumps. */
export function NorthDial({ placement, angleDeg, displayedAngleDeg }: Readonly<Props>): ReactNode {
  const { view, palette } = useCanvas();
  const theme = useTheme();
  const { labelLanguage, showFenjin } = useSettings();
  const ring = getDialRing(placement, angleDeg, view);
  const radius = Math.ceil(ring.markerBand[1]);
  const size = { width: radius * 2, height: radius * 2 };
  const position = { left: ring.centre.x - radius, top: ring.centre.y - radius };
  const localRing = { ...ring, centre: { x: radius, y: radius } };
  const rimShapes = [...drawRing(localRing), ...drawRingLabels(localRing, labelLanguage)];

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${displayedAngleDeg.get()}deg` }],
  }));
  return (
    <View style={styles.layer}>
      <PageMask ring={ring} />
      <View style={[styles.dial, position, { transform: [{ rotate: `${-angleDeg}deg` }] }]}>
        <Animated.View renderToHardwareTextureAndroid style={rotationStyle}>
          <Svg {...size}>
            <ShapeList shapes={drawDialFace(localRing, showFenjin)} palette={palette} />
            <ShapeList shapes={rimShapes} palette={theme.palette} />
          </Svg>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", pointerEvents: "none" },
  dial: { position: "absolute" },
});
