import type { ReactNode } from "react";
import { useIsLargeText } from "../../hooks/layout/useIsLargeText";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import type { SubscriptionPlan } from "../../lib/billing/billing";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { Touchable } from "../shared/controls/Touchable";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

interface Props {
  plan: SubscriptionPlan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isShort = useIsShortWindow();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isShort && styles.compact, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? "radiobox-marked" : "radiobox-blank"} />
      <AppText variant="subtitle" style={styles.title}>
        {plan.title}
      </AppText>
      <AppText
        style={isLargeText && styles.stackedPrice}
      >{`${plan.price} a ${plan.period}`}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  compact: { paddingVertical: 10 },
  selected: { borderColor: colors.action },
  stackedPrice: { width: "100%" },
  title: { flexGrow: 1 },
}));
