import { getVectorDirection } from "@roomrose/core/compass/bearing";
import { getOffsetMountain } from "@roomrose/core/compass/mountains";
import { getSectorReading } from "@roomrose/core/reading/sectorReading";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useChangeAnnouncement } from "../../hooks/useAnnouncement";
import { useSettings } from "../../hooks/useSettings";
import { PointsCard } from "../reading/PointsCard";
import { ReadingFooter } from "../reading/ReadingFooter";
import { useIsUnlocked } from "../reading/useIsUnlocked";
import { AppText } from "../shared/AppText";
import { IconButton } from "../shared/IconButton";
import { Row } from "../shared/Row";
import { Section } from "../shared/Section";
import { drawMountainFigure } from "./figureShapes";
import { ShapeFigure } from "./ShapeFigure";

/** A touch that moves further than this, in points, scrolls the page instead. */
const TAP_SLOP = 8;

interface Props {
  size: number;
}

export function MountainBrowser({ size }: Readonly<Props>): ReactNode {
  const { labelLanguage } = useSettings();
  const [mountainIndex, setMountainIndex] = useState(0);
  const { mountain, bearingText, details } = getSectorReading(mountainIndex);
  const isUnlocked = useIsUnlocked(mountain);
  useChangeAnnouncement(`${mountain.name}, ${bearingText}. ${details.summary}`);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TAP_SLOP)
    .onStart(({ x, y }) => {
      const offset = { x: x - size / 2, y: size / 2 - y };
      setMountainIndex(getVectorDirection(offset, 0).mountainIndex);
    });

  return (
    <>
      <GestureDetector gesture={tap} touchAction="pan-y">
        <View collapsable={false} style={styles.ring}>
          <ShapeFigure shapes={drawMountainFigure(mountainIndex, labelLanguage)} width={size} />
        </View>
      </GestureDetector>
      <Section variant="card">
        <Row>
          <IconButton
            icon="chevron-left"
            label="Previous mountain"
            variant="filled"
            onPress={() => setMountainIndex(getOffsetMountain(mountainIndex, -1).index)}
          />
          <View style={styles.title}>
            <AppText
              role="heading"
              variant="title"
              isCentred
            >{`${mountain.name} · ${bearingText}`}</AppText>
            <AppText variant="caption" color="secondary" isCentred>
              {details.attributesText}
            </AppText>
          </View>
          <IconButton
            icon="chevron-right"
            label="Next mountain"
            variant="filled"
            onPress={() => setMountainIndex(getOffsetMountain(mountainIndex, 1).index)}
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

const styles = StyleSheet.create({ ring: { alignSelf: "center" }, title: { flex: 1 } });
