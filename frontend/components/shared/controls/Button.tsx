import type { ReactNode, Ref } from "react";
import { ActivityIndicator, type StyleProp, type View, type ViewStyle } from "react-native";
import { useAsyncAction } from "../../../hooks/interaction/useAsyncAction";
import { createThemedStyles, RADII, SIZES, SPACING, useTheme } from "../../../styles/theme";
import { AppText } from "../text/AppText";
import { Icon, type IconName } from "../text/Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  /** While a returned promise is pending, the button shows a spinner and ignores presses. */
  onPress: () => unknown;
  variant?: "primary" | "secondary" | "text";
  icon?: IconName;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  accessibilityLabel,
  style,
  ref,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { runAction, isPending } = useAsyncAction(onPress);
  const contentColor = variant === "primary" ? "onAction" : "action";
  return (
    <Touchable
      ref={ref}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isPending}
      disabled={isDisabled}
      onPress={() => runAction()}
      style={[styles.button, styles[variant], style]}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isPending && icon && <Icon name={icon} size={20} color={contentColor} />}
      <AppText variant="subtitle" color={contentColor} isCentred style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  primary: { backgroundColor: colors.action },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  text: { minHeight: SIZES.touchTarget },
  label: { flexShrink: 1 },
}));
