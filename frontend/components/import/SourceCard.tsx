import type { ReactNode } from "react";
import { View } from "react-native";
import { useAsyncAction } from "../../hooks/useAsyncAction";
import { createThemedStyles, RADII, SPACING } from "../../styles/theme";
import { AppText } from "../shared/AppText";
import { Icon, type IconName } from "../shared/Icon";
import { Touchable } from "../shared/Touchable";

interface Props {
  icon: IconName;
  label: string;
  detail: string;
  onPress: () => Promise<void>;
}

export function SourceCard({ icon, label, detail, onPress }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const { runAction } = useAsyncAction(onPress);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={detail}
      onPress={() => runAction()}
      style={styles.card}
    >
      <View style={styles.disc}>
        <Icon name={icon} size={26} />
      </View>
      <View style={styles.text}>
        <AppText variant="subtitle">{label}</AppText>
        <AppText variant="caption" color="secondary">
          {detail}
        </AppText>
      </View>
      <Icon name="chevron-right" color="secondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.dialog,
    backgroundColor: colors.surface,
  },
  disc: { padding: SPACING.md, borderRadius: RADII.round, backgroundColor: colors.actionTint },
  text: { flex: 1, gap: 2 },
}));
