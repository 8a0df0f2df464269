import BottomSheet, { useBottomSheet, type BottomSheetBackgroundProps } from "@gorhom/bottom-sheet";
import {
  createContext,
  startTransition,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactNode,
} from "react";
import { useWindowDimensions, View } from "react-native";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";
import { useBackButton } from "../../../hooks/interaction/useBackButton";
import { useScrollReset } from "../../../hooks/interaction/useScrollReset";
import { useIsWideLayout } from "../../../hooks/layout/useIsWideLayout";
import { useScreenPadding } from "../../../hooks/layout/useScreenPadding";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../../styles/theme";
import { Touchable } from "../controls/Touchable";
import { Toast } from "../feedback/Toast";
import { Deferred } from "../layout/Deferred";
import { FadingScrollView } from "../layout/FadingScrollView";
import { useCanvasScreenLayout } from "../pages/CanvasScreen";
import { PanelFocusScope } from "./PanelFocusScope";
import { SidePanel } from "./SidePanel";

interface Props {
  /** Stays visible above the scrolling content. It should contain a close button. */
  header: ReactNode;
  /** Called when the user drags the sheet away or presses Android's back button. */
  onClose: () => void;
  /** The content scrolls back to the top when this changes. */
  contentKey?: unknown;
  /** Opens lower, for content that is only a notice. */
  isCompact?: boolean;
  children: ReactNode;
}

const HEIGHT_RATIO = 0.54;
const MAX_HEIGHT = 520;
/** At the normal text size. */
const MAX_COMPACT_HEIGHT = 316;

interface HandleState {
  readonly header: ReactNode;
  readonly isExpanded: boolean;
}

/** For `SheetHandle`, which the library renders without our props. */
const HandleContext = createContext<HandleState>({ header: null, isExpanded: false });

/** Dismissible detail over a `CanvasScreen`. It is open while mounted. */
export function Sheet({ onClose, isCompact, ...panelProps }: Readonly<Props>): ReactNode {
  const isWide = useIsWideLayout();
  return (
    <PanelFocusScope>
      {isWide ? (
        <SidePanel {...panelProps} />
      ) : (
        <DraggableSheet {...panelProps} isCompact={isCompact} onClose={onClose} />
      )}
    </PanelFocusScope>
  );
}

function DraggableSheet({
  header,
  onClose,
  contentKey,
  isCompact = false,
  children,
}: Readonly<Props>): ReactNode {
  const window = useWindowDimensions();
  const { headerHeight } = useCanvasScreenLayout();
  const [isExpanded, setIsExpanded] = useState(false);

  const regularHeight = Math.min(MAX_HEIGHT, window.height * HEIGHT_RATIO);
  const compactHeight = Math.min(MAX_COMPACT_HEIGHT * window.fontScale, regularHeight);
  const height = Math.round(isCompact ? compactHeight : regularHeight);
  const expandedHeight = Math.max(height, window.height - headerHeight - SPACING.sm);
  const snapPoints = useMemo(() => [height, expandedHeight], [height, expandedHeight]);
  useBackButton(onClose);

  return (
    <HandleContext value={{ header, isExpanded }}>
      <BottomSheet
        // The default groups the whole sheet into one element, which hides it from screen readers.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        // Content panning locks scrolling until the sheet is expanded and covers the plan.
        enableContentPanningGesture={false}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onChange={(index) => setIsExpanded(index === 1)}
        onClose={onClose}
        style={{ marginHorizontal: Math.max(0, (window.width - SIZES.readableWidth) / 2) }}
      >
        {/* The sheet starts below the screen, and its header rises into view first. */}
        <Deferred>
          <SheetContent
            isExpanded={isExpanded}
            extraHeight={expandedHeight - height}
            contentKey={contentKey}
          >
            {children}
            <CoveredHeight height={height} />
          </SheetContent>
        </Deferred>
      </BottomSheet>
    </HandleContext>
  );
}

interface ContentProps extends Pick<Props, "contentKey" | "children"> {
  /** The part of the sheet that is below the screen while it is collapsed. */
  extraHeight: number;
  isExpanded: boolean;
}

function SheetContent({
  extraHeight,
  isExpanded,
  contentKey,
  children,
}: Readonly<ContentProps>): ReactNode {
  const styles = useStyles();
  const { paddingBottom } = useScreenPadding();
  const { animatedIndex, close } = useBottomSheet();
  const scrollViewRef = useScrollReset(contentKey);
  const visibleAreaStyle = useAnimatedStyle(() => ({
    marginBottom: interpolate(animatedIndex.get(), [0, 1], [extraHeight, 0], "clamp"),
  }));
  return (
    <Animated.View
      onAccessibilityEscape={() => close()}
      style={[styles.scrollArea, visibleAreaStyle]}
    >
      <FadingScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </FadingScrollView>
      {isExpanded && <ExpandedSheetToast />}
    </Animated.View>
  );
}

/** Takes the toast over from the canvas while mounted. */
function ExpandedSheetToast(): ReactNode {
  const { paddingBottom } = useScreenPadding();
  const { setIsSheetExpanded } = useCanvasScreenLayout();
  useEffect(() => {
    setIsSheetExpanded(true);
    return () => setIsSheetExpanded(false);
  }, [setIsSheetExpanded]);
  return <Toast style={{ paddingBottom }} />;
}

/** Refits the plan above the sheet. It mounts with the content, so the redraw cannot delay that. */
function CoveredHeight({ height }: Readonly<{ height: number }>): null {
  const { setBottomPanelHeight, setIsSheetOpen } = useCanvasScreenLayout();
  useEffect(
    () =>
      startTransition(() => {
        setBottomPanelHeight(height);
        setIsSheetOpen(true);
      }),
    [height, setBottomPanelHeight, setIsSheetOpen],
  );
  return null;
}

function SheetBackground({ style }: Readonly<BottomSheetBackgroundProps>): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

/** Includes the header, so that all of it drags the sheet. */
function SheetHandle(): ReactNode {
  const styles = useStyles();
  const { header, isExpanded } = use(HandleContext);
  const { expand, collapse, close } = useBottomSheet();
  return (
    <>
      <View testID="sheet-header" onAccessibilityEscape={() => close()} style={styles.header}>
        {header}
      </View>
      <Touchable
        aria-label={isExpanded ? "Collapse sheet" : "Expand sheet"}
        onPress={() => (isExpanded ? collapse() : expand())}
        style={styles.handleButton}
      >
        <View style={styles.handle} />
      </Touchable>
    </>
  );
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
  handleButton: {
    position: "absolute",
    top: 0,
    alignSelf: "center",
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
  },
  scrollArea: { flex: 1 },
  header: {
    paddingTop: SPACING.lg + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
