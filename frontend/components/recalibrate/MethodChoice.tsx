import {
  applyDeclinationOverride,
  isMeasuredMagneticMark,
} from "@roomrose/core/north/recalibration";
import type { NorthMeasurement } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useScene } from "../../hooks/plan/useScene";
import { formatRelativeTime } from "../../lib/formatRelativeTime";
import { SPACING } from "../../styles/theme";
import { ScenePreview } from "../canvas/ScenePreview";
import { NorthSourceBadge } from "../plan/NorthSourceBadge";
import { IconCard } from "../shared/controls/IconCard";
import { FigurePage } from "../shared/pages/FigurePage";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { AppText } from "../shared/text/AppText";
import { DeclinationCard } from "./DeclinationCard";
import { OnSiteCards, type OnSiteMethod } from "./OnSiteCards";

export type RecalibrationMethod = OnSiteMethod | "manual";

/** The header, the summary and three cards. */
const RESERVED_HEIGHT = 600;

interface Props {
  document: SpaceDocument;
  onSelect: (method: RecalibrationMethod) => void;
  onMeasured: (north: NorthMeasurement) => void;
}

export function MethodChoice({ document, onSelect, onMeasured }: Readonly<Props>): ReactNode {
  const { compassMark } = document;
  const scene = useScene(document, null);
  const isMagnetic = compassMark.source === "magnetic";
  const manualCard = (
    <IconCard
      icon="gesture-tap"
      title="By hand"
      message="Turn the ring, or enter a bearing that you know."
      onPress={() => onSelect("manual")}
    />
  );

  return (
    <FigurePage
      header={<ScreenHeader title="Recalibrate" />}
      renderFigure={(size) => <ScenePreview scene={scene} size={size} />}
      reservedHeight={RESERVED_HEIGHT}
    >
      <View style={styles.summary}>
        <NorthSourceBadge north={compassMark} />
        <AppText color="secondary" isCentred>
          {isMagnetic
            ? "Readings need true north. Choose a way to set it."
            : `Last set ${formatRelativeTime(new Date(compassMark.capturedAt), new Date())}.\nNothing changes until you confirm.`}
        </AppText>
      </View>
      {isMeasuredMagneticMark(compassMark) && (
        <DeclinationCard
          onSubmit={(declinationDeg) =>
            onMeasured(applyDeclinationOverride(compassMark, declinationDeg))
          }
        />
      )}
      {/* Both on-site methods need location, which a magnetic scan did not have. */}
      {isMagnetic && manualCard}
      <OnSiteCards onSelect={onSelect} />
      {!isMagnetic && manualCard}
    </FigurePage>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: "center", gap: SPACING.sm } });
