import { LinearGradient } from "expo-linear-gradient";
import { useRef, useState, type ReactNode, type Ref } from "react";
import { ScrollView, View, type ScrollViewProps } from "react-native";
import { createThemedStyles, SPACING, useTheme } from "../../../styles/theme";

const FADE_LENGTH = SPACING.xl;
/** Absorbs rounding in measured sizes. */
const OVERFLOW_TOLERANCE = 1.5;

type Edge = "top" | "bottom" | "left" | "right";
type BackgroundName = "surface" | "page";

/** Each gradient runs from its edge inwards. */
const GRADIENT_AXES = {
  top: { start: { x: 0, y: 0 }, end: { x: 0, y: 1 } },
  bottom: { start: { x: 0, y: 1 }, end: { x: 0, y: 0 } },
  left: { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } },
  right: { start: { x: 1, y: 0 }, end: { x: 0, y: 0 } },
};

function EdgeFade({
  edge,
  background,
}: Readonly<{ edge: Edge; background: BackgroundName }>): ReactNode {
  const styles = useStyles();
  const color = useTheme().colors[background];
  return (
    <LinearGradient
      // "transparent" is black with no alpha, which iOS blends through grey.
      colors={[color, `${color}00`]}
      {...GRADIENT_AXES[edge]}
      style={[styles.fade, styles[edge]]}
    />
  );
}

interface Props extends Omit<ScrollViewProps, "onLayout" | "onScroll" | "onContentSizeChange"> {
  background?: BackgroundName;
  /** Lets a keyboard focus it while it overflows, for content that may have no control. */
  isFocusable?: boolean;
  /** Draws a rule along the bottom while it hides content. */
  hasFooter?: boolean;
  ref?: Ref<ScrollView>;
}

/** A `ScrollView` whose content fades into `background` at each edge that hides more of it. */
export function FadingScrollView({
  background = "surface",
  isFocusable = false,
  hasFooter = false,
  style,
  ...scrollViewProps
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { horizontal } = scrollViewProps;
  const metrics = useRef({ frameLength: Infinity, contentLength: 0, offset: 0 });
  const [isStartHidden, setIsStartHidden] = useState(false);
  const [isEndHidden, setIsEndHidden] = useState(false);

  function setMetric(name: keyof typeof metrics.current, x: number, y: number): void {
    metrics.current[name] = horizontal ? x : y;
    const { frameLength, contentLength, offset } = metrics.current;
    const overflow = contentLength - frameLength;
    setIsStartHidden(Math.min(offset, overflow) > OVERFLOW_TOLERANCE);
    setIsEndHidden(overflow - Math.max(offset, 0) > OVERFLOW_TOLERANCE);
  }

  return (
    <View style={[styles.frame, style]}>
      <ScrollView
        tabIndex={isFocusable && (isStartHidden || isEndHidden) ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onLayout={({ nativeEvent: { layout } }) =>
          setMetric("frameLength", layout.width, layout.height)
        }
        onContentSizeChange={(width, height) => setMetric("contentLength", width, height)}
        onScroll={({ nativeEvent: { contentOffset } }) =>
          setMetric("offset", contentOffset.x, contentOffset.y)
        }
        {...scrollViewProps}
      />
      {isStartHidden && <EdgeFade edge={horizontal ? "left" : "top"} background={background} />}
      {isEndHidden && <EdgeFade edge={horizontal ? "right" : "bottom"} background={background} />}
      {isEndHidden && hasFooter && <View style={[styles.fade, styles.bottom, styles.rule]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flexGrow: 1, flexShrink: 1 },
  fade: { position: "absolute", pointerEvents: "none" },
  top: { top: 0, left: 0, right: 0, height: FADE_LENGTH },
  bottom: { bottom: 0, left: 0, right: 0, height: FADE_LENGTH },
  left: { left: 0, top: 0, bottom: 0, width: FADE_LENGTH },
  right: { right: 0, top: 0, bottom: 0, width: FADE_LENGTH },
  rule: { height: 1, backgroundColor: colors.border },
}));
