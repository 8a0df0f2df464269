import { useEffect, type ReactNode } from "react";
import type { ViewProps } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

const DURATION_MS = 220;
const START_OFFSET = 8;

/** Fades and slides in on mount. Reanimated skips it when the system asks for reduced motion. */
export function FadeIn({ style, ...viewProps }: Readonly<ViewProps>): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS }));
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * START_OFFSET }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
