import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { useIsWideLayout } from "../../hooks/useIsWideLayout";
import { useScreenPadding } from "../../hooks/useScreenPadding";
import {
  createThemedStyles,
  LIGHT_THEME,
  SIZES,
  SPACING,
  ThemeContext,
  useTheme,
} from "../../styles/theme";
import { RingIllustration } from "../canvas/RingIllustration";
import { IconButton } from "../shared/IconButton";

interface Props {
  onClose: () => void;
  children: ReactNode;
}

/** The ring on lacquer, above `children` or, in a wide window, beside them. */
export function PaywallLayout({ onClose, children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const padding = useScreenPadding();
  const { width, height } = useWindowDimensions();
  const isWide = useIsWideLayout();
  const ringSize = isWide
    ? Math.min(width * 0.4, height * 0.75)
    : Math.min(width * 0.58, height * 0.32);

  const hero = (
    <LinearGradient
      colors={[colors.lacquerDeep, colors.lacquer]}
      style={[styles.hero, isWide && styles.half, { paddingTop: padding.paddingTop }]}
    >
      <ThemeContext value={LIGHT_THEME}>
        <RingIllustration size={ringSize} />
      </ThemeContext>
    </LinearGradient>
  );

  return (
    <View style={styles.screen}>
      {!isWide && <StatusBar style="light" />}
      {isWide && hero}
      <ScrollView bounces={false} style={styles.half} contentContainerStyle={styles.scrollContent}>
        {!isWide && hero}
        <View style={[padding, styles.content]}>{children}</View>
      </ScrollView>
      <View style={[styles.closeButton, { top: padding.paddingTop, left: padding.paddingLeft }]}>
        <IconButton icon="close" label="Close" onPress={onClose} />
      </View>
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
  closeButton: { position: "absolute" },
}));
