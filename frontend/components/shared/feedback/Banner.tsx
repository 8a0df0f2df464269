import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../../hooks/interaction/useAnnouncement";
import { useIsLargeText } from "../../../hooks/layout/useIsLargeText";
import { RADII, SIZES, SPACING, useTheme } from "../../../styles/theme";
import { FadeIn } from "../layout/FadeIn";
import { AppText } from "../text/AppText";
import { Icon, type IconName } from "../text/Icon";
import { TONE_COLORS, type Tone } from "./tones";

interface Props {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** A control at the trailing edge, or below large text. */
  children?: ReactNode;
}

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: "information-outline",
  info: "information",
  success: "check-circle",
  warning: "alert",
  error: "alert-circle",
};

export function Banner({ tone, title, message, icon, children }: Readonly<Props>): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement([title, message].filter(Boolean).join(". "));
  return (
    <FadeIn style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} color={foreground} />
      <View role="alert" style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText>{message}</AppText>}
        {isLargeText && <View style={styles.stackedControl}>{children}</View>}
      </View>
      {!isLargeText && children}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    width: "100%",
    maxWidth: SIZES.readableWidth,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.control,
  },
  stackedControl: { alignItems: "flex-end" },
  text: { flex: 1, paddingVertical: SPACING.md },
});
