import { formatBearing } from "@roomrose/core/compass/bearing";
import { describeRegion } from "@roomrose/core/plan/describeRegion";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSettings } from "../../hooks/useSettings";
import { SPACING } from "../../styles/theme";
import { ScenePreview } from "../canvas/ScenePreview";
import { AppText } from "../shared/AppText";

/** The height that the header, the summary and the name form need. The picture gets the rest. */
const RESERVED_HEIGHT = 360;
const MIN_PICTURE_SIZE = 140;
const MAX_PICTURE_SIZE = 480;

interface Props {
  layout: PlanLayout;
  northAngleDeg: number;
}

/** Memoized so that typing a name does not redraw the ring. */
export const DraftPreview = memo(function DraftPreview({
  layout,
  northAngleDeg,
}: Readonly<Props>): ReactNode {
  const { labelLanguage, showFenjin, unit } = useSettings();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_PICTURE_SIZE, width - 2 * SPACING.lg, height - RESERVED_HEIGHT);
  const scene = { layout, roomId: null, northAngleDeg, labelLanguage, showFenjin };
  return (
    <View style={styles.preview}>
      {size >= MIN_PICTURE_SIZE && <ScenePreview scene={scene} size={size} />}
      <AppText variant="subtitle" isCentred>
        North at {formatBearing(northAngleDeg)}
      </AppText>
      <AppText color="secondary" isCentred>
        {describeRegion(layout, null, unit) || "No outline yet. You can trace it later."}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ preview: { alignItems: "center", gap: SPACING.xs } });
