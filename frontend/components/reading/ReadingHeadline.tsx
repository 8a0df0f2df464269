import type { ReadyReading } from "@roomrose/core/reading/readingTypes";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../../hooks/interaction/useAnnouncement";
import { SPACING } from "../../styles/theme";
import { AppText } from "../shared/text/AppText";
import { CharacterTile } from "./CharacterTile";
import { useIsUnlocked } from "./useIsUnlocked";

interface Props {
  reading: ReadyReading;
}

export function ReadingHeadline({ reading }: Readonly<Props>): ReactNode {
  const { caption, mountain, bearingText, accuracyText, details } = reading;
  const isUnlocked = useIsUnlocked(mountain);
  useAnnouncement(`${caption} ${bearingText}, ${mountain.name}`);
  return (
    <View style={styles.headline}>
      <CharacterTile character={mountain.character} size={56} />
      <View style={styles.text}>
        <View style={styles.bearing}>
          <AppText role="heading" variant="headline">{`${bearingText} · ${mountain.name}`}</AppText>
          {accuracyText !== null && <AppText color="secondary">{accuracyText}</AppText>}
        </View>
        {isUnlocked && (
          <AppText variant="caption" color="secondary">
            {details.trigramText}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  text: { flex: 1 },
  bearing: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
  },
});
