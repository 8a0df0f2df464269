import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../../styles/theme";
import { AppText } from "../text/AppText";
import { Icon, type IconName } from "../text/Icon";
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

  function renderSegment(option: SegmentOption<Value>): ReactNode {
    const isSelected = option.value === value;
    const contentColor = isSelected ? "action" : "text";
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
  }

  // Segments wrap in pairs, so that four make two rows of two.
  const pairs = options.flatMap((_, index) =>
    index % 2 === 0 ? [options.slice(index, index + 2)] : [],
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {pairs.map((pair) => (
        <View key={pair[0].label} style={[styles.pair, { flexGrow: pair.length }]}>
          {pair.map(renderSegment)}
        </View>
      ))}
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
  pair: { maxWidth: "100%", flexDirection: "row", flexWrap: "wrap" },
  segment: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.inset,
    borderWidth: 1,
    borderColor: colors.chip,
  },
  // Outlined, because a filled segment would look like the main button beside it.
  selected: { borderColor: colors.action, backgroundColor: colors.surface },
}));
