import type { ReactNode } from "react";
import { View } from "react-native";
import { useScreenPadding } from "../../hooks/useScreenPadding";
import { createThemedStyles, RADII, SHADOWS, SPACING } from "../../styles/theme";
import { useCanvasScreenLayout } from "./CanvasScreen";
import { PanelScrollView } from "./PanelScrollView";

interface Props {
  header?: ReactNode;
  footer?: ReactNode;
  /** The content scrolls back to the top when this changes. */
  contentKey?: unknown;
  children: ReactNode;
}

/** The form that `Panel` and `Sheet` take in a wide window. */
export function SidePanel({ header, footer, contentKey, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { paddingTop, paddingRight, paddingBottom } = useScreenPadding();
  const { sidePanelWidth } = useCanvasScreenLayout();
  return (
    <View
      style={[styles.column, { width: sidePanelWidth, paddingTop, paddingRight, paddingBottom }]}
    >
      <View style={styles.card}>
        {header !== undefined && <View style={styles.content}>{header}</View>}
        <PanelScrollView contentKey={contentKey} hasFooter={footer !== undefined}>
          {children}
        </PanelScrollView>
        {footer !== undefined && <View style={styles.content}>{footer}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { position: "absolute", top: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  card: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
    ...SHADOWS.floating,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
