import type { ReactNode } from "react";
import type { SubscriptionPlan } from "../../lib/billing/billing";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

interface Props {
  plan: SubscriptionPlan;
  isSelected: boolean;
  onPress: () => void;
}

export function PlanOption({ plan, isSelected, onPress }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? "radiobox-marked" : "radiobox-blank"} />
      <AppText variant="subtitle" style={styles.title}>
        {plan.title}
      </AppText>
      <AppText>{`${plan.price} a ${plan.period}`}</AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.action },
  title: { flexGrow: 1 },
}));
