import { applyDeclinationOverride } from "@roomrose/core/north/recalibration";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { formatDeclination } from "@roomrose/core/units/angleField";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useScene } from "../../hooks/useScene";
import { useSettings } from "../../hooks/useSettings";
import { formatRelativeTime } from "../../lib/formatRelativeTime";
import { SPACING } from "../../styles/theme";
import { ScenePreview } from "../canvas/ScenePreview";
import { NorthSourceBadge } from "../plan/NorthSourceBadge";
import { AppText } from "../shared/AppText";
import { IconCard } from "../shared/IconCard";
import { Page } from "../shared/Page";
import { ScreenHeader } from "../shared/ScreenHeader";
import { OnSiteCards, type OnSiteMethod } from "./OnSiteCards";

export type RecalibrationMethod = OnSiteMethod | "manual";

const PREVIEW_HEIGHT_RATIO = 0.3;
/** In a shorter window the preview would push the methods off the screen. */
const MIN_PREVIEW_WINDOW_HEIGHT = 700;

interface Props {
  document: SpaceDocument;
  onSelect: (method: RecalibrationMethod) => void;
  onMeasured: (north: NorthMeasurement) => void;
}

export function MethodChoice({ document, onSelect, onMeasured }: Readonly<Props>): ReactNode {
  const { compassMark } = document;
  const scene = useScene(document, null);
  const { height } = useWindowDimensions();
  const { declinationOverrideDeg: overrideDeg } = useSettings();
  const correctedNorth = overrideDeg !== null && applyDeclinationOverride(compassMark, overrideDeg);

  return (
    <Page header={<ScreenHeader title="Recalibrate" />}>
      <View style={styles.summary}>
        {height >= MIN_PREVIEW_WINDOW_HEIGHT && (
          <ScenePreview scene={scene} size={Math.round(height * PREVIEW_HEIGHT_RATIO)} />
        )}
        <NorthSourceBadge north={compassMark} />
        <AppText color="secondary" isCentred>
          {compassMark.source === "magnetic"
            ? "Readings need true north. Choose a way to set it."
            : `Last set ${formatRelativeTime(new Date(compassMark.capturedAt), new Date())}. Nothing changes until you confirm.`}
        </AppText>
      </View>
      {correctedNorth && (
        <IconCard
          icon="angle-acute"
          title="Your declination"
          message={`Correct this scan by ${formatDeclination(overrideDeg)}, from your settings.`}
          onPress={() => onMeasured(correctedNorth)}
        />
      )}
      <OnSiteCards onSelect={onSelect} />
      <IconCard
        icon="gesture-tap"
        title="By hand"
        message="Turn the ring, or enter a bearing that you know."
        onPress={() => onSelect("manual")}
      />
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: "center", gap: SPACING.sm } });
