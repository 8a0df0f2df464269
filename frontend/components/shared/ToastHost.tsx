import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useScreenPadding } from "../../hooks/useScreenPadding";
import { hideToast, useToast } from "../../hooks/useToast";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../styles/theme";
import { AppText } from "./AppText";
import { FadeIn } from "./FadeIn";

const TOAST_DURATION_MS = 4000;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const padding = useScreenPadding();
  const toast = useToast();
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.container, padding]}>
      <FadeIn role="status" style={styles.toast}>
        <AppText color="page">{toast.message}</AppText>
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Raised by one control, so that it does not cover a screen's main button.
  container: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: SIZES.control + SPACING.xl,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: SIZES.dialogWidth,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.text,
    ...SHADOWS.floating,
  },
}));
