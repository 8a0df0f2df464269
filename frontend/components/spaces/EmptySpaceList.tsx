import { clampNumber } from "@roomrose/core/math/scalar";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { useScreenPadding } from "../../hooks/layout/useScreenPadding";
import { SPACING } from "../../styles/theme";
import { SyncBanner } from "../account/SyncBanner";
import { RingIllustration } from "../canvas/RingIllustration";
import { StatusView } from "../shared/feedback/StatusView";
import { NewSpaceButtons } from "./NewSpaceButtons";

/** The height of the header, and of the text and buttons when they are below the illustration. */
const HEADER_HEIGHT = 110;
const TEXT_HEIGHT = 300;

export function EmptySpaceList(): ReactNode {
  const { width, height, fontScale } = useWindowDimensions();
  const { paddingBottom } = useScreenPadding();
  const isWide = useIsWideLayout();
  const availableSize = isWide
    ? Math.min(width * 0.4, height - HEADER_HEIGHT)
    : Math.min(width * 0.84, height - HEADER_HEIGHT - TEXT_HEIGHT * fontScale);
  return (
    <ScrollView contentContainerStyle={[styles.content, isWide && styles.wide, { paddingBottom }]}>
      <RingIllustration size={clampNumber(availableSize, 140, 480)} />
      <View style={styles.text}>
        <StatusView
          title="No spaces yet"
          message="Scan a room or import a floor plan, then tap any wall, door or window to read its direction."
        >
          <SyncBanner />
          <NewSpaceButtons spaceCount={0} />
        </StatusView>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.md,
  },
  wide: { flexDirection: "row", gap: SPACING.xl },
  text: { flexShrink: 1, maxWidth: "100%" },
});
