import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../styles/theme";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

export interface SegmentOption<Value> {
  readonly value: Value;
  readonly label: string;
  readonly icon?: IconName;
}

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Readonly<Props<Value>>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const contentColor = isSelected ? "onAction" : "text";
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={contentColor} />}
            <AppText variant="label" color={contentColor}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: 2,
    borderRadius: RADII.control,
    backgroundColor: colors.chip,
  },
  segment: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.inset,
  },
  selected: { backgroundColor: colors.action },
}));
