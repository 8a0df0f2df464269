import type { ReactNode } from "react";
import { View } from "react-native";
import { useHasTallSidePanel } from "../../../hooks/layout/useHasTallSidePanel";
import { useScreenPadding } from "../../../hooks/layout/useScreenPadding";
import { createThemedStyles, RADII, SHADOWS, SPACING } from "../../../styles/theme";
import { useCanvasScreenLayout } from "../pages/CanvasScreen";
import { PanelScrollView } from "./PanelScrollView";
import { PanelWatermark } from "./PanelWatermark";

interface Props {
  header?: ReactNode;
  footer?: ReactNode;
  /** The content scrolls back to the top when this changes. */
  contentKey?: unknown;
  /** Keeps the card as short as its content, to leave a camera's picture uncovered. */
  fitsContent?: boolean;
  children: ReactNode;
}

/** The form that `Panel` and `Sheet` take in a wide window. On a tablet it is full height. */
export function SidePanel({
  header,
  footer,
  contentKey,
  fitsContent = false,
  children,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { paddingTop, paddingRight, paddingBottom } = useScreenPadding();
  const { sidePanelWidth } = useCanvasScreenLayout();
  const isFullHeight = useHasTallSidePanel() && !fitsContent;
  return (
    <View
      style={[styles.column, { width: sidePanelWidth, paddingTop, paddingRight, paddingBottom }]}
    >
      <View style={[styles.card, isFullHeight && styles.fullHeight]}>
        {header !== undefined && <View style={styles.content}>{header}</View>}
        <PanelScrollView contentKey={contentKey} hasFooter={footer !== undefined}>
          {children}
          {isFullHeight && <PanelWatermark />}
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
  fullHeight: { flexGrow: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
