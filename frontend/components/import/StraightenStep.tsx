import { moveQuadCorner } from "@roomrose/core/imaging/adjustment";
import { convertBoundsToQuad, type Quad } from "@roomrose/core/imaging/quad";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { ImportDraft } from "../../lib/import/importDraft";
import { AppText } from "../shared/AppText";
import { Banner } from "../shared/Banner";
import { Button } from "../shared/Button";
import { CanvasScreen } from "../shared/CanvasScreen";
import { Panel } from "../shared/Panel";
import { Row } from "../shared/Row";
import { CornerCanvas } from "./CornerCanvas";
import { CornerControls, type CornerEditing } from "./CornerControls";

const DEFAULT_CORNERS = convertBoundsToQuad({ min: { x: 0.1, y: 0.1 }, max: { x: 0.9, y: 0.9 } });

interface Props {
  header: ReactNode;
  draft: ImportDraft;
  initialCorners: Quad | null;
  /** Receives null when the user chooses not to straighten. */
  onDone: (corners: Quad | null) => void;
}

export function StraightenStep({
  header,
  draft,
  initialCorners,
  onDone,
}: Readonly<Props>): ReactNode {
  const [corners, setCorners] = useState(initialCorners ?? draft.slantCorners ?? DEFAULT_CORNERS);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const editing: CornerEditing = {
    corners,
    selectedIndex,
    onSelect: setSelectedIndex,
    onMove: (index, target) => setCorners((current) => moveQuadCorner(current, index, target)),
  };

  return (
    <CanvasScreen header={header}>
      <CornerCanvas picture={draft.original} {...editing} />
      <Panel
        footer={
          <Row>
            <Button
              label="Keep original"
              variant="secondary"
              onPress={() => onDone(null)}
              style={styles.button}
            />
            <Button label="Straighten" onPress={() => onDone(corners)} style={styles.button} />
          </Row>
        }
      >
        {draft.slantCorners ? (
          <Banner
            tone="warning"
            icon="perspective-less"
            title="This photo was taken at a slant"
            message="That skews the bearings. The corners are placed to square it up."
          />
        ) : (
          <AppText color="secondary" isCentred>
            Put the corners on something rectangular, such as the sheet or its frame.
          </AppText>
        )}
        <CornerControls stepRatio={0.0025} {...editing} />
      </Panel>
    </CanvasScreen>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
