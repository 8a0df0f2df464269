import { describePlace } from "@roomrose/core/furniture/suggestions/describeSuggestions";
import type { RatedCandidate } from "@roomrose/core/furniture/suggestions/rateCandidate";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../../../hooks/layout/useIsLargeText";
import { useSelectedMember } from "../../../hooks/stores/useHousehold";
import { useSettings } from "../../../hooks/stores/useSettings";
import { createThemedStyles, RADII, SIZES, SPACING } from "../../../styles/theme";
import { TONE_ICONS } from "../../reading/toneStyles";
import { Button } from "../../shared/controls/Button";
import { Touchable } from "../../shared/controls/Touchable";
import { Row } from "../../shared/layout/Row";
import { Section } from "../../shared/lists/Section";
import { AppText } from "../../shared/text/AppText";
import { IconLine } from "../../shared/text/IconLine";
import type { ItemProps } from "../useFurnitureEditor";

interface Props extends ItemProps {
  place: RatedCandidate;
  index: number;
}

/** One suggested place. Its title highlights the outline on the plan, and its button moves the piece. */
export function PlaceCard({ editor, item, place, index }: Readonly<Props>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { unit } = useSettings();
  const personName = useSelectedMember()?.name ?? null;
  const { document, activePlaceIndex, suggestions } = editor;
  const isRecommended = index === activePlaceIndex && !suggestions?.currentBest;
  const { title, reasons, drawbacks } = describePlace(place, { document, item, unit, personName });
  return (
    <Section>
      <Row style={isLargeText && styles.stacked}>
        <Touchable
          aria-label={`Place ${index + 1}: ${title}`}
          onPress={() => editor.selectPlace(index)}
          style={styles.heading}
        >
          <View style={styles.badge}>
            <AppText variant="label" color="surface" allowFontScaling={false}>
              {index + 1}
            </AppText>
          </View>
          <AppText variant="label" style={styles.title}>
            {title}
          </AppText>
        </Touchable>
        <Button
          label="Move here"
          accessibilityLabel={`Move here, place ${index + 1}`}
          variant={isRecommended ? "primary" : "secondary"}
          style={!isLargeText && styles.button}
          onPress={() => editor.moveToPlace(place.item)}
        />
      </Row>
      {reasons.map((text) => (
        <IconLine key={text} {...TONE_ICONS.favourable} text={text} />
      ))}
      {drawbacks.map((text) => (
        <IconLine key={text} {...TONE_ICONS.unfavourable} text={text} />
      ))}
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stacked: { flexDirection: "column", alignItems: "stretch", rowGap: SPACING.sm },
  heading: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
  },
  badge: {
    minWidth: 28,
    alignItems: "center",
    padding: SPACING.xs,
    borderRadius: RADII.round,
    backgroundColor: colors.favourable,
  },
  title: { flex: 1 },
  button: { minHeight: SIZES.touchTarget, maxWidth: "45%" },
}));
