import { createContext, use, useMemo, useState, type ReactNode } from "react";
import { View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context";
import { useIsWideLayout } from "../../../hooks/layout/useIsWideLayout";
import { createThemedStyles, SIZES, SPACING } from "../../../styles/theme";
import { Toast } from "../feedback/Toast";
import { createSizeListener } from "../layout/createSizeListener";
import { FontScaleLimit } from "../text/FontScaleLimit";

interface CanvasScreenLayout {
  /** The edges of the screen that the header, the panel and the safe area cover. */
  readonly coveredEdges: EdgeInsets;
  /** False until the header and the panel have been laid out. */
  readonly isMeasured: boolean;
  readonly sidePanelWidth: number;
  readonly headerHeight: number;
  readonly isStatusRowHidden: boolean;
  readonly setBottomPanelHeight: (height: number) => void;
  readonly setIsSheetOpen: (isSheetOpen: boolean) => void;
  /** An expanded sheet covers the canvas, so it shows the toast itself. */
  readonly setIsSheetExpanded: (isSheetExpanded: boolean) => void;
  /** The part of `headerHeight` that a `HeaderStatusRow` can give up. */
  readonly setStatusRowHeight: (height: number) => void;
}

/** Of the safe width. It leaves the camera's reticle, at the centre, uncovered. */
const MAX_SIDE_PANEL_RATIO = 0.46;
const MAX_PHONE_HEIGHT = 1000;

const CanvasScreenContext = createContext<CanvasScreenLayout | null>(null);

export function useCanvasScreenLayout(): CanvasScreenLayout {
  const layout = use(CanvasScreenContext);
  if (!layout) throw new Error("useCanvasScreenLayout requires a CanvasScreen ancestor");
  return layout;
}

interface Props {
  header: ReactNode;
  /** The canvas, followed by one `Panel` or `Sheet`. */
  children: ReactNode;
}

/** A full-screen canvas under a floating header and a bottom or side panel. */
export function CanvasScreen({ header, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const { width, height: windowHeight } = useWindowDimensions();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [bottomPanelHeight, setBottomPanelHeight] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isSheetExpanded, setIsSheetExpanded] = useState(false);
  const [statusRowHeight, setStatusRowHeight] = useState(0);
  const hiddenHeight =
    isSheetOpen && !isWide && windowHeight <= MAX_PHONE_HEIGHT ? statusRowHeight : 0;

  const layout = useMemo((): CanvasScreenLayout => {
    const safeWidth = width - safeArea.left - safeArea.right;
    const sidePanelWidth =
      Math.min(SIZES.sidePanelWidth, safeWidth * MAX_SIDE_PANEL_RATIO) + safeArea.right;
    return {
      coveredEdges: {
        top: headerHeight - hiddenHeight,
        left: safeArea.left,
        right: isWide ? sidePanelWidth : safeArea.right,
        bottom: isWide ? safeArea.bottom : bottomPanelHeight,
      },
      isMeasured: headerHeight > 0 && (isWide || bottomPanelHeight > 0),
      sidePanelWidth,
      headerHeight,
      isStatusRowHidden: hiddenHeight > 0,
      setBottomPanelHeight,
      setIsSheetOpen,
      setIsSheetExpanded,
      setStatusRowHeight,
    };
  }, [headerHeight, hiddenHeight, bottomPanelHeight, isWide, safeArea, width]);

  const { top, left, right } = layout.coveredEdges;
  return (
    <CanvasScreenContext value={layout}>
      <View style={styles.screen}>
        <View
          style={[styles.header, { right: right - safeArea.right }]}
          onLayout={createSizeListener(({ height }) => setHeaderHeight(height))}
        >
          <FontScaleLimit>{header}</FontScaleLimit>
        </View>
        {children}
        {!isSheetExpanded && (
          <FontScaleLimit>
            <Toast style={[styles.toast, { top, left, right }]} />
          </FontScaleLimit>
        )}
      </View>
    </CanvasScreenContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  header: { position: "absolute", top: 0, left: 0, zIndex: 1, pointerEvents: "box-none" },
  // The margins clear a column of floating buttons on either side.
  toast: { position: "absolute", marginHorizontal: SIZES.touchTarget + SPACING.xs },
}));
