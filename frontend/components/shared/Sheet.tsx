import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { useLayoutEffect, useMemo, type ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useScreenPadding } from "../../hooks/useScreenPadding";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../styles/theme";
import { useCanvasScreenLayout } from "./CanvasScreen";
import { SidePanel } from "./SidePanel";

interface Props {
  /** Stays visible above the scrolling content. It should contain a close button. */
  header: ReactNode;
  /** Called when the user drags the sheet away. */
  onClose: () => void;
  children: ReactNode;
}

const HEIGHT_RATIO = 0.54;
const MAX_HEIGHT = 520;

/** Dismissible detail over a `CanvasScreen`. It is open while mounted. */
export function Sheet({ header, onClose, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const { paddingBottom } = useScreenPadding();
  const { coveredEdges, setBottomPanelHeight } = useCanvasScreenLayout();
  const isWide = useIsWideLayout();

  const height = Math.min(MAX_HEIGHT, Math.round(window.height * HEIGHT_RATIO));
  const expandedHeight = Math.max(height, window.height - coveredEdges.top - SPACING.sm);
  const snapPoints = useMemo(() => [height, expandedHeight], [height, expandedHeight]);
  useLayoutEffect(() => setBottomPanelHeight(height), [height, setBottomPanelHeight]);

  if (isWide) return <SidePanel header={header}>{children}</SidePanel>;
  return (
    <BottomSheet
      // The default groups the whole sheet into one element, which hides it from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      enablePanDownToClose
      enableDynamicSizing={false}
      snapPoints={snapPoints}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onClose={onClose}
      style={{ marginHorizontal: Math.max(0, (window.width - SIZES.readableWidth) / 2) }}
    >
      <View style={styles.header}>{header}</View>
      <BottomSheetScrollView>
        <View style={[styles.content, { paddingBottom }]}>{children}</View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

function SheetBackground({ style }: Readonly<BottomSheetBackgroundProps>): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
    backgroundColor: colors.surface,
    pointerEvents: "none",
    ...SHADOWS.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
