import type { ReactNode } from "react";
import Animated, { useAnimatedProps, type SharedValue } from "react-native-reanimated";
import { Path, type PathProps } from "react-native-svg";

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** Valid path data that draws nothing. */
const EMPTY_PATH = "M0 0";

interface Props extends PathProps {
  path: SharedValue<string>;
}

/** A stroked SVG path that follows `path` without a React render. */
export function LivePath({ path, ...pathProps }: Readonly<Props>): ReactNode {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() || EMPTY_PATH }));
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...pathProps} />;
}
