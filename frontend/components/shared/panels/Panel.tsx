import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../../../hooks/layout/useIsLargeText";
import { useIsWideLayout } from "../../../hooks/layout/useIsWideLayout";
import { useScreenPadding } from "../../../hooks/layout/useScreenPadding";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../../styles/theme";
import { createSizeListener } from "../layout/createSizeListener";
import { useCanvasScreenLayout } from "../pages/CanvasScreen";
import { PanelFocusScope } from "./PanelFocusScope";
import { PanelScrollView } from "./PanelScrollView";
import { SidePanel } from "./SidePanel";

interface Props {
  /** Stays visible below the scrolling content: the main action. */
  footer?: ReactNode;
  /** See `SidePanel`. A bottom panel always fits its content. */
  fitsContent?: boolean;
  children: ReactNode;
}

/** The controls of a `CanvasScreen`. Text input belongs in a `Dialog`. */
export function Panel(props: Readonly<Props>): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <PanelFocusScope>
      {isWide ? <SidePanel {...props} /> : <BottomPanel {...props} />}
    </PanelFocusScope>
  );
}

function BottomPanel({ footer, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { paddingBottom } = useScreenPadding();
  const { setBottomPanelHeight, setIsSheetOpen } = useCanvasScreenLayout();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.panel, isLargeText && styles.tall, { paddingBottom }]}
      onLayout={createSizeListener(({ height }) => {
        setBottomPanelHeight(height);
        setIsSheetOpen(false);
      })}
    >
      <PanelScrollView hasFooter={footer !== undefined}>{children}</PanelScrollView>
      {footer !== undefined && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    position: "absolute",
    bottom: 0,
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.readableWidth,
    maxHeight: "52%",
    gap: SPACING.md,
    paddingTop: SPACING.lg,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
    ...SHADOWS.sheet,
  },
  tall: { maxHeight: "62%" },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
}));
