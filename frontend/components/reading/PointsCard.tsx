import type { ReadingDetails } from "@roomrose/core/reading/readingTypes";
import { capitalizeText } from "@roomrose/core/text/format";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/theme";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";
import { IconLine } from "../shared/text/IconLine";
import { TONE_ICONS } from "./toneStyles";

const TONES = ["favourable", "unfavourable"] as const;

interface Props extends Pick<ComponentProps<typeof Section>, "variant"> {
  details: ReadingDetails;
}

export function PointsCard({ details, variant }: Readonly<Props>): ReactNode {
  return (
    <Section variant={variant}>
      {TONES.map((tone) => (
        <View key={tone} style={styles.list}>
          <AppText role="heading" variant="label" color={tone}>
            {capitalizeText(tone)}
          </AppText>
          {details[tone].map((point, index) => (
            <IconLine key={index} {...TONE_ICONS[tone]} text={point} />
          ))}
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.xs } });
