import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SPACING } from "../../../styles/theme";
import { AppText } from "../text/AppText";

interface Props {
  title?: string;
  /** `inset` goes inside a sheet or dialog; `card` goes on a page. */
  variant?: "inset" | "card";
  children: ReactNode;
}

export function Section({ title, variant = "inset", children }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles[variant]}>
      {title !== undefined && (
        <AppText role="heading" variant={variant === "card" ? "subtitle" : "label"}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  inset: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.control,
    backgroundColor: colors.inset,
  },
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
