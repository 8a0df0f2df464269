import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SHADOWS, SIZES, SPACING } from "../../../styles/theme";
import { AppText } from "../text/AppText";
import { Icon, type IconName } from "../text/Icon";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is one option of a choice; otherwise it is a button. */
  isSelected?: boolean;
  /** For a chip over the canvas. */
  isFloating?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isFloating = false,
  accessibilityLabel,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const contentColor = isSelected ? "onAction" : "text";
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={contentColor} />}
        <AppText variant="caption" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    maxWidth: "100%",
    justifyContent: "center",
    paddingVertical: SPACING.xs,
  },
  chip: {
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.round,
    backgroundColor: colors.chip,
  },
  floating: { backgroundColor: colors.surface, ...SHADOWS.floating },
  selected: { backgroundColor: colors.action },
  label: { flexShrink: 1 },
}));
