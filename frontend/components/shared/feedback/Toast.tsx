import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { useToast } from "../../../hooks/stores/useToast";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../../styles/theme";
import { FadeIn } from "../layout/FadeIn";
import { AppText } from "../text/AppText";

/** The current toast, if any. Each screen layout renders one where it covers none of its buttons. */
export function Toast({ style }: Readonly<{ style?: StyleProp<ViewStyle> }>): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  if (!toast) return null;
  return (
    <View style={[styles.container, style]}>
      <FadeIn role="status" style={styles.toast}>
        <AppText color="page">{toast.message}</AppText>
      </FadeIn>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: "center",
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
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
