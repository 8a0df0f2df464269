import type { ReactNode } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII, SPACING } from "../../../styles/theme";
import { Section } from "../lists/Section";
import { AppText } from "../text/AppText";
import { Icon, type IconName } from "../text/Icon";
import { Touchable } from "./Touchable";

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Below the message. */
  badge?: ReactNode;
  /** Makes the card a button. */
  onPress?: () => void;
  /** Replaces the text as the button's name, and makes `message` its hint. */
  accessibilityLabel?: string;
}

export function IconCard({
  icon,
  title,
  message,
  badge,
  onPress,
  accessibilityLabel,
}: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const card = (
    <Section variant="card">
      <View style={styles.row}>
        <View style={styles.disc}>
          <Icon name={icon} size={26} />
        </View>
        <View style={styles.text}>
          <AppText variant="subtitle">{title}</AppText>
          <AppText color="secondary">{message}</AppText>
          {badge}
        </View>
        {onPress && <Icon name="chevron-right" color="secondary" />}
      </View>
    </Section>
  );
  if (!onPress) return card;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityLabel === undefined ? undefined : message}
      onPress={() => onPress()}
    >
      {card}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  disc: { padding: SPACING.md, borderRadius: RADII.round, backgroundColor: colors.actionTint },
  text: { flex: 1, alignItems: "flex-start", gap: SPACING.xs },
}));
