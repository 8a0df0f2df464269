import type { ReactNode } from "react";
import { TextInput, type TextInputProps } from "react-native";
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  type SharedValue,
} from "react-native-reanimated";
import { createThemedStyles } from "../../styles/theme";
import { getMaxFontScale, TEXT_STYLES } from "../../styles/typography";
import { useFontScaleLimit } from "../shared/text/FontScaleLimit";
import type { NorthReadout } from "./useRingRotation";

// The content of a `Text` is a child node, so only a `TextInput` can change without a render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

interface Props {
  readout: SharedValue<NorthReadout | null>;
}

function LiveLine({ readout, line }: Readonly<Props & { line: keyof NorthReadout }>): ReactNode {
  const styles = useStyles();
  const fontScaleLimit = useFontScaleLimit();
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: readout.get()?.[line] ?? "",
  }));
  return (
    <AnimatedTextInput
      readOnly
      tabIndex={-1}
      maxFontSizeMultiplier={Math.min(fontScaleLimit, getMaxFontScale(line))}
      animatedProps={animatedProps}
      style={[styles.line, styles[line]]}
    />
  );
}

/** Covers its parent with the angle under the fingers while the ring is being turned. */
export function LiveReadout({ readout }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const visibilityStyle = useAnimatedStyle(() => ({ opacity: readout.get() ? 1 : 0 }));
  return (
    <Animated.View aria-hidden style={[styles.cover, visibilityStyle]}>
      <LiveLine readout={readout} line="figure" />
      <LiveLine readout={readout} line="caption" />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cover: {
    position: "absolute",
    width: "100%",
    height: "100%",
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  line: { width: "100%", padding: 0, textAlign: "center" },
  figure: { ...TEXT_STYLES.figure, color: colors.text },
  caption: { ...TEXT_STYLES.caption, color: colors.secondary, fontVariant: ["tabular-nums"] },
}));
