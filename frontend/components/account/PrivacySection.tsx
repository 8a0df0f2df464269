import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

const ITEMS = [
  {
    icon: "cloud-outline",
    title: "In your backup",
    text: "Each space's name, plan, north, furniture and picture, and the scan or PDF it came from.",
  },
  {
    icon: "cellphone-lock",
    title: "Never sent to Roomrose",
    text: "Your location, the camera's map of each room, birth details and settings.",
  },
] as const;

export function PrivacySection(): ReactNode {
  return (
    <Section title="What goes where" variant="card">
      {ITEMS.map(({ icon, title, text }) => (
        <View key={title} style={styles.item}>
          <Icon name={icon} color="secondary" />
          <View style={styles.text}>
            <AppText variant="label">{title}</AppText>
            <AppText color="secondary">{text}</AppText>
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: "row", gap: SPACING.md },
  text: { flex: 1 },
});
