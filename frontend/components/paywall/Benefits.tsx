import type { PaidFeature } from "@roomrose/core/space/tiers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAutoFocus } from "../../hooks/useAutoFocus";
import { useIsShortWindow } from "../../hooks/useIsShortWindow";
import { SPACING } from "../../styles/theme";
import { AppText } from "../shared/AppText";
import { Icon } from "../shared/Icon";
import { Row } from "../shared/Row";

const BENEFITS: readonly { feature?: PaidFeature; text: string }[] = [
  { feature: "multipleSpaces", text: "As many spaces as you need" },
  { feature: "fullReading", text: "Full readings with fine divisions" },
  { text: "Personal directions and Flying Stars" },
  { text: "Suggested places for your furniture" },
  { feature: "export", text: "PDF reports and PNG plans to share" },
];

/** `requestedFeature`, which the user was trying to use, is set in bold. */
export function Benefits({
  requestedFeature,
}: Readonly<{ requestedFeature: PaidFeature | null }>): ReactNode {
  const focusRef = useAutoFocus();
  const isShort = useIsShortWindow();
  const [plainVariant, boldVariant] = isShort
    ? (["body", "label"] as const)
    : (["lead", "subtitle"] as const);
  return (
    <View style={styles.list}>
      <AppText ref={focusRef} role="heading" variant="display">
        Roomrose Plus
      </AppText>
      {requestedFeature === "multipleSpaces" && (
        <AppText color="secondary">
          The free version holds one space at a time, which you can delete to start again.
        </AppText>
      )}
      {BENEFITS.map(({ feature, text }) => (
        <Row key={text}>
          <Icon name="check-circle" size={20} color="favourable" />
          <AppText
            variant={feature === requestedFeature ? boldVariant : plainVariant}
            style={styles.text}
          >
            {text}
          </AppText>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: 6, marginBottom: SPACING.xs }, text: { flex: 1 } });
