import { useRef, useState, type ReactNode } from "react";
import { ScrollView } from "react-native";
import { useScrollReset } from "../../hooks/useScrollReset";
import { createThemedStyles, SPACING } from "../../styles/theme";

interface Props {
  /** The content scrolls back to the top when this changes. */
  contentKey?: unknown;
  hasFooter: boolean;
  children: ReactNode;
}

/** A panel's content. While it overflows, a keyboard can focus it and a rule sets off the footer. */
export function PanelScrollView({ contentKey, hasFooter, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useScrollReset(contentKey);
  const heights = useRef({ frame: Infinity, content: 0 });
  const [isOverflowing, setIsOverflowing] = useState(false);

  function setHeight(part: "frame" | "content", height: number): void {
    heights.current[part] = Math.round(height);
    setIsOverflowing(heights.current.content > heights.current.frame);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={isOverflowing ? 0 : undefined}
      persistentScrollbar
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight("frame", nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => setHeight("content", height)}
      style={isOverflowing && hasFooter && styles.ruled}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A border would change the height that decides whether it is drawn.
  ruled: { boxShadow: `0 1px 0 ${colors.border}` },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
