import type { LayerEntry } from "@roomrose/core/layers/layerTypes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { STATUS_TONES, TONE_ICONS } from "../reading/toneStyles";
import { Badge } from "../shared/feedback/Badge";

interface Props {
  highlights: readonly LayerEntry[];
}

export function HighlightBadges({ highlights }: Readonly<Props>): ReactNode {
  if (highlights.length === 0) return null;
  return (
    <View style={styles.badges}>
      {highlights.map(({ title, tone }) => (
        <Badge key={title} label={title} icon={TONE_ICONS[tone].icon} tone={STATUS_TONES[tone]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
