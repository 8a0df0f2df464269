import type { PaidFeature } from "@roomrose/core/space/tiers";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAutoFocus } from "../../hooks/interaction/useAutoFocus";
import { useIsLargeText } from "../../hooks/layout/useIsLargeText";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { SPACING } from "../../styles/theme";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";
import { Icon } from "../shared/text/Icon";

interface Benefit {
  readonly feature?: PaidFeature;
  readonly text: string;
}

const BENEFITS: readonly Benefit[] = [
  { feature: "multipleSpaces", text: "As many spaces as you need" },
  { feature: "fullReading", text: "Full readings with fine divisions" },
  { text: "Personal directions and Flying Stars" },
  { text: "Suggested places for your furniture" },
  { feature: "export", text: "PDF reports and PNG plans to share" },
];

interface Props {
  /** The feature that the user was trying to use, which is set in bold. */
  requestedFeature: PaidFeature | null;
  /** The offer. At a large text size, the benefits that were not requested move below it. */
  children: ReactNode;
}

export function Benefits({ requestedFeature, children }: Readonly<Props>): ReactNode {
  const focusRef = useAutoFocus();
  const isShort = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const [plainVariant, boldVariant] = isShort
    ? (["body", "label"] as const)
    : (["lead", "subtitle"] as const);
  const isBelowOffer = ({ feature }: Benefit): boolean =>
    isLargeText && feature !== requestedFeature;

  function renderBenefit({ feature, text }: Benefit): ReactNode {
    return (
      <Row key={text}>
        <Icon name="check-circle" size={20} color="favourable" />
        <AppText
          variant={feature === requestedFeature ? boldVariant : plainVariant}
          style={styles.text}
        >
          {text}
        </AppText>
      </Row>
    );
  }

  const limitNote = requestedFeature === "multipleSpaces" && (
    <AppText color="secondary">
      The free version holds one space at a time, which you can delete to start again.
    </AppText>
  );
  return (
    <>
      <View style={styles.list}>
        <AppText ref={focusRef} role="heading" variant="display">
          Roomrose Plus
        </AppText>
        {!isLargeText && limitNote}
        {BENEFITS.filter((benefit) => !isBelowOffer(benefit)).map(renderBenefit)}
      </View>
      {children}
      {isLargeText && (
        <View style={styles.list}>
          {BENEFITS.filter(isBelowOffer).map(renderBenefit)}
          {limitNote}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: 6, marginBottom: SPACING.xs }, text: { flex: 1 } });
