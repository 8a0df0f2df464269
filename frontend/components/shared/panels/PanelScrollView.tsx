import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useScrollReset } from "../../../hooks/interaction/useScrollReset";
import { SPACING } from "../../../styles/theme";
import { FadingScrollView } from "../layout/FadingScrollView";

interface Props {
  /** The content scrolls back to the top when this changes. */
  contentKey?: unknown;
  hasFooter: boolean;
  children: ReactNode;
}

/** A panel's content. */
export function PanelScrollView({ contentKey, hasFooter, children }: Readonly<Props>): ReactNode {
  const scrollViewRef = useScrollReset(contentKey);
  return (
    <FadingScrollView
      ref={scrollViewRef}
      isFocusable
      hasFooter={hasFooter}
      persistentScrollbar
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}
    >
      {children}
    </FadingScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
