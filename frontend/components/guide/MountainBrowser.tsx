import { getOffsetMountain } from "@roomrose/core/compass/mountains";
import { getSectorReading } from "@roomrose/core/reading/sectorReading";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useChangeAnnouncement } from "../../hooks/interaction/useAnnouncement";
import { useIsLargeText } from "../../hooks/layout/useIsLargeText";
import { PointsCard } from "../reading/PointsCard";
import { ReadingFooter } from "../reading/ReadingFooter";
import { useIsUnlocked } from "../reading/useIsUnlocked";
import { IconButton } from "../shared/controls/IconButton";
import { Row } from "../shared/layout/Row";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";

interface Props {
  mountainIndex: number;
  onSelect: (mountainIndex: number) => void;
}

export function MountainBrowser({ mountainIndex, onSelect }: Readonly<Props>): ReactNode {
  const { mountain, bearingText, details } = getSectorReading(mountainIndex);
  // Large text would otherwise wrap in the middle of the range.
  const separator = useIsLargeText() ? "\n" : " · ";
  const isUnlocked = useIsUnlocked(mountain);
  useChangeAnnouncement(`${mountain.name}, ${bearingText}. ${details.summary}`);

  return (
    <>
      <Section variant="card">
        <Row>
          <IconButton
            icon="chevron-left"
            label="Previous mountain"
            variant="filled"
            onPress={() => onSelect(getOffsetMountain(mountainIndex, -1).index)}
          />
          <View style={styles.title}>
            <AppText
              role="heading"
              variant="title"
              isCentred
            >{`${mountain.name}${separator}${bearingText}`}</AppText>
            <AppText variant="caption" color="secondary" isCentred>
              {details.attributesText}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label="Next mountain"
            variant="filled"
            onPress={() => onSelect(getOffsetMountain(mountainIndex, 1).index)}
          />
        </Row>
        <AppText variant="lead">{details.summary}</AppText>
        <AppText variant="caption" color="secondary">
          {details.trigramText}
        </AppText>
      </Section>
      {isUnlocked && <PointsCard variant="card" details={details} />}
      <ReadingFooter />
    </>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
