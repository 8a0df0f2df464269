import { getSegmentLength } from "@roomrose/core/geometry/segment";
import { getGuidedSurfaces, getGuidedWalls, type GuidedScan } from "@roomrose/core/scan/guidedScan";
import { solveHeightRatio } from "@roomrose/core/scan/standingPose";
import { formatLength } from "@roomrose/core/units/length";
import { createLengthField } from "@roomrose/core/units/lengthField";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { z } from "zod";
import { useSettings } from "../../hooks/useSettings";
import type { CameraSession } from "../../lib/scanner/cameraSession";
import { TrackedMiniPlan } from "../camera/TrackedMiniPlan";
import { Button } from "../shared/Button";
import { InputDialog } from "../shared/InputDialog";
import { Row } from "../shared/Row";
import { MEASUREMENT_INPUT_PROPS } from "../shared/TextField";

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
  const walls = getGuidedWalls(scan);
  const lengths = walls.map(getSegmentLength);
  const [wallIndex, setWallIndex] = useState(lengths.indexOf(Math.max(...lengths)));

  const estimate = formatLength(lengths[wallIndex], unit);
  const schema = createLengthField(unit)
    .transform((lengthM) => solveHeightRatio(walls[wallIndex], lengthM))
    .pipe(z.number(`That is far from the ${estimate} scanned. Check the wall and the unit.`));

  return (
    <InputDialog
      title="How long is this wall?"
      message={`The highlighted wall scanned as about ${estimate}. Its real length sets the scale of the plan.`}
      field={{ ...MEASUREMENT_INPUT_PROPS, label: "Wall length", placeholder: estimate }}
      schema={schema}
      submitLabel="Use this length"
      onSubmit={onSubmit}
      onCancel={onCancel}
    >
      <Row>
        <TrackedMiniPlan
          session={session}
          size={104}
          surfaces={getGuidedSurfaces(scan, 0)}
          selectedWall={walls[wallIndex]}
        />
        <View style={styles.choices}>
          <Button
            label="Another wall"
            variant="text"
            onPress={() => setWallIndex((wallIndex + 1) % walls.length)}
          />
          <Button label="Keep the estimate" variant="text" onPress={() => onSubmit(1)} />
        </View>
      </Row>
    </InputDialog>
  );
}

const styles = StyleSheet.create({ choices: { flex: 1 } });
