import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode, RefObject } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { useScreenPadding } from "../../hooks/layout/useScreenPadding";
import {
  createThemedStyles,
  LIGHT_THEME,
  SIZES,
  SPACING,
  ThemeContext,
  useTheme,
  type Theme,
} from "../../styles/theme";
import { RingIllustration } from "../canvas/RingIllustration";
import { IconButton } from "../shared/controls/IconButton";
import { useRevealedAction } from "./useRevealedAction";

const MIN_RING_SIZE = 104;
/** The height of everything but the ring, on a phone. */
const CONTENT_HEIGHT = 615;
const BANNER_HEIGHT = 80;

/** The usual north marker is lacquer red, which the hero's background would hide. */
const HERO_THEME: Theme = {
  ...LIGHT_THEME,
  palette: { ...LIGHT_THEME.palette, northMarker: LIGHT_THEME.colors.brass },
};

interface Props {
  /** Stays in view below the scrolling content. */
  banner: ReactElement | null;
  /** The control in `children` that `banner` must not cover. */
  actionRef: RefObject<View | null>;
  onClose: () => void;
  children: ReactNode;
}

/** The ring on lacquer, above `children` or, in a wide window, beside them. */
export function PaywallLayout({
  banner,
  actionRef,
  onClose,
  children,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const padding = useScreenPadding();
  const { width, height, fontScale } = useWindowDimensions();
  const statusBarHeight = useSafeAreaInsets().top;
  const isWide = useIsWideLayout();
  const { contentRef, scrollViewProps } = useRevealedAction(actionRef, banner !== null);
  const contentHeight = (CONTENT_HEIGHT + (banner ? BANNER_HEIGHT : 0)) * fontScale;
  const ringSize = isWide
    ? Math.min(width * 0.4, height * 0.75)
    : Math.min(width * 0.58, Math.max(MIN_RING_SIZE, height - contentHeight));
  const columnStyle = [padding, styles.content, isWide && styles.besideHero];

  const hero = (
    <LinearGradient
      colors={[colors.lacquerDeep, colors.lacquer]}
      locations={[0.25, 1]}
      style={[styles.hero, isWide && styles.half, { paddingTop: padding.paddingTop }]}
    >
      <ThemeContext value={HERO_THEME}>
        <RingIllustration size={ringSize} />
      </ThemeContext>
      <View style={[styles.closeButton, { top: padding.paddingTop, left: padding.paddingLeft }]}>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
    </LinearGradient>
  );

  return (
    <View style={styles.screen}>
      {!isWide && <StatusBar style="light" />}
      {isWide && hero}
      <View style={styles.half}>
        <ScrollView
          bounces={false}
          contentContainerStyle={styles.scrollContent}
          {...scrollViewProps}
        >
          <View ref={contentRef} collapsable={false} style={styles.scrollContent}>
            {!isWide && hero}
            <View style={columnStyle}>{children}</View>
          </View>
        </ScrollView>
        {banner && <View style={[columnStyle, styles.banner]}>{banner}</View>}
      </View>
      {/* Keeps the light status bar legible when the page scrolls under it. */}
      {!isWide && <View style={[styles.statusBarBackdrop, { height: statusBarHeight }]} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  half: { flex: 1 },
  scrollContent: { flexGrow: 1, justifyContent: "center" },
  hero: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingBottom: SPACING.lg },
  content: {
    alignSelf: "center",
    width: "100%",
    maxWidth: SIZES.dialogWidth + SPACING.xxl * 2,
    gap: SPACING.md,
    paddingTop: SPACING.xl,
  },
  banner: { paddingTop: SPACING.sm },
  besideHero: { paddingLeft: SPACING.xl },
  statusBarBackdrop: { position: "absolute", width: "100%", backgroundColor: colors.lacquerDeep },
  closeButton: { position: "absolute" },
}));
