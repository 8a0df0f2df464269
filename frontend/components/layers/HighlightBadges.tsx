import type { Layer } from "@roomrose/core/layers/layerTypes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { STATUS_TONES, TONE_ICONS } from "../reading/toneStyles";
import { Badge } from "../shared/Badge";

interface Props {
  layer: Layer;
}

export function HighlightBadges({ layer }: Readonly<Props>): ReactNode {
  return (
    <View style={styles.badges}>
      {layer.highlights.map(({ title, tone }) => (
        <Badge key={title} label={title} icon={TONE_ICONS[tone].icon} tone={STATUS_TONES[tone]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
});
