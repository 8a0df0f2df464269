import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, useTheme } from "../../../styles/theme";
import { AppText } from "../text/AppText";
import { Icon, type IconName } from "../text/Icon";
import { TONE_COLORS, type Tone } from "./tones";

interface Props {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Badge({ label, icon, tone }: Readonly<Props>): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={15} color={foreground} />
      <AppText variant="captionBold" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADII.dialog,
  },
  label: { flexShrink: 1, fontVariant: ["tabular-nums"] },
});
