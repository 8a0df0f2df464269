import { getSegmentLength } from "@roomrose/core/geometry/segment";
import { getGuidedSurfaces, getGuidedWalls, type GuidedScan } from "@roomrose/core/scan/guidedScan";
import { solveHeightRatio } from "@roomrose/core/scan/standingPose";
import { formatLength } from "@roomrose/core/units/length";
import { createLengthField } from "@roomrose/core/units/lengthField";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useIsLargeText } from "../../hooks/layout/useIsLargeText";
import { useIsWideLayout } from "../../hooks/layout/useIsWideLayout";
import { useSettings } from "../../hooks/stores/useSettings";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { SPACING } from "../../styles/theme";
import { TrackedMiniPlan } from "../camera/TrackedMiniPlan";
import { Chip } from "../shared/controls/Chip";
import { InputDialog } from "../shared/dialogs/InputDialog";
import { MEASUREMENT_INPUT_PROPS } from "../shared/forms/TextField";
import { Row } from "../shared/layout/Row";
import { AppText } from "../shared/text/AppText";

interface Props {
  session: CameraSession;
  scan: GuidedScan;
  /** Receives the phone's real height over its assumed height. */
  onSubmit: (heightRatio: number) => void;
  onCancel: () => void;
}

/** Asks for one measured wall, which fixes the scale of a scan made without AR. */
export function WallLengthDialog({
  session,
  scan,
  onSubmit,
  onCancel,
}: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const isLargeText = useIsLargeText();
  // In landscape, choices below the field would be out of view.
  const areChoicesBeside = useIsWideLayout() && !isLargeText;
  const walls = getGuidedWalls(scan);
  const lengths = walls.map(getSegmentLength);
  const [wallIndex, setWallIndex] = useState(lengths.indexOf(Math.max(...lengths)));

  const estimate = formatLength(lengths[wallIndex], unit);
  const schema = createLengthField(unit)
    .transform((lengthM) => solveHeightRatio(walls[wallIndex], lengthM))
    .pipe(z.number(`That is far from the ${estimate} scanned. Check the wall and the unit.`));

  const choices = (
    <Row canWrap>
      <Chip label="Another wall" onPress={() => setWallIndex((wallIndex + 1) % walls.length)} />
      <Chip label="Keep the estimate" onPress={() => onSubmit(1)} />
    </Row>
  );

  return (
    <InputDialog
      title="How long is this wall?"
      illustration={
        <Row style={styles.illustration}>
          <TrackedMiniPlan
            session={session}
            size={96}
            surfaces={getGuidedSurfaces(scan, 0)}
            selectedWall={walls[wallIndex]}
          />
          <View style={styles.explanation}>
            <AppText color="secondary">{`It scanned as about ${estimate}. Its real length sets the plan's scale.`}</AppText>
            {areChoicesBeside && choices}
          </View>
        </Row>
      }
      field={{ ...MEASUREMENT_INPUT_PROPS, label: "Wall length" }}
      schema={schema}
      submitLabel="Use this length"
      onSubmit={onSubmit}
      onCancel={onCancel}
    >
      {!areChoicesBeside && choices}
    </InputDialog>
  );
}

const styles = StyleSheet.create({
  illustration: { columnGap: SPACING.md },
  explanation: { flex: 1 },
});
