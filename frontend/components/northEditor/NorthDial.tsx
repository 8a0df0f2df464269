import { drawDial, getDialRing } from "@roomrose/core/drawing/northDial";
import type { RingPlacement } from "@roomrose/core/drawing/ringGeometry";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import Svg from "react-native-svg";
import { useSettings } from "../../hooks/useSettings";
import { useCanvas } from "../canvas/canvasContext";
import { ShapeList } from "../canvas/ShapeList";

interface Props {
  placement: RingPlacement;
  /** The committed angle. The ring is drawn at it, so that its labels are upright at rest. */
  angleDeg: number;
  displayedAngleDeg: SharedValue<number>;
}

/** The inner view undoes `angleDeg` in the same commit as a redraw, so the ring never jumps. */
export function NorthDial({ placement, angleDeg, displayedAngleDeg }: Readonly<Props>): ReactNode {
  const { view, palette } = useCanvas();
  const settings = useSettings();
  const ring = getDialRing(placement, angleDeg, view);
  const radius = Math.ceil(ring.markerBand[1]);
  const size = { width: radius * 2, height: radius * 2 };
  const position = { left: ring.centre.x - radius, top: ring.centre.y - radius };
  const shapes = drawDial({ ...ring, centre: { x: radius, y: radius } }, settings);

  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${displayedAngleDeg.get()}deg` }],
  }));
  return (
    <Animated.View
      renderToHardwareTextureAndroid
      style={[styles.dial, position, size, rotationStyle]}
    >
      <View style={{ transform: [{ rotate: `${-angleDeg}deg` }] }}>
        <Svg {...size}>
          <ShapeList shapes={shapes} palette={palette} />
        </Svg>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ dial: { position: "absolute", pointerEvents: "none" } });
