import type { Viewport } from "@roomrose/core/drawing/viewport";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";

type Transform = [{ translateX: number }, { translateY: number }, { scale: number }];

/** Moves content that was drawn with `source` to where `target` would draw it. */
function getTransform(source: Viewport, target: Viewport): Transform {
  "worklet";
  const scale = target.scale / source.scale;
  return [
    { translateX: target.originX - source.originX * scale },
    { translateY: target.originY - source.originY * scale },
    { scale },
  ];
}

interface Props {
  drawnViewport: Viewport;
  displayedViewport: SharedValue<Viewport>;
  children: ReactNode;
}

/**
 * Maps `drawnViewport` to `displayedViewport` in two steps, through a constant reference.
 * The inner step commits together with a redraw, so a redraw never moves the picture.
 */
export function ViewportTransform({
  drawnViewport,
  displayedViewport,
  children,
}: Readonly<Props>): ReactNode {
  const [referenceViewport] = useState(drawnViewport);
  const displayedStyle = useAnimatedStyle(() => ({
    transform: getTransform(referenceViewport, displayedViewport.get()),
  }));
  return (
    <Animated.View aria-hidden style={[styles.layer, displayedStyle]}>
      <View style={[styles.layer, { transform: getTransform(drawnViewport, referenceViewport) }]}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    width: "100%",
    height: "100%",
    transformOrigin: "left top",
    pointerEvents: "none",
  },
});
