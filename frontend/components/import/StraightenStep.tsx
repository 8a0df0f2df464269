import { moveQuadCorner } from "@roomrose/core/imaging/adjustment";
import { convertBoundsToQuad, type Quad } from "@roomrose/core/imaging/quad";
import { useState, type ReactNode } from "react";
import type { ImportDraft } from "../../lib/import/importDraft";
import { PanelHeading } from "../editor/PanelHeading";
import { ButtonRow } from "../shared/controls/ButtonRow";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { Panel } from "../shared/panels/Panel";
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
    moveCorner: moveQuadCorner,
    onChange: setCorners,
  };

  return (
    <CanvasScreen header={header}>
      <CornerCanvas picture={draft.original} {...editing} />
      <Panel
        footer={
          <ButtonRow
            buttons={[
              { label: "Keep original", onPress: () => onDone(null) },
              { label: "Straighten", onPress: () => onDone(corners) },
            ]}
          />
        }
      >
        {draft.slantCorners ? (
          <PanelHeading
            title="This picture looks slanted"
            hint="That skews the bearings. The corners are placed to square it up."
          />
        ) : (
          <PanelHeading
            title="Mark a rectangle"
            hint="Put the corners on something rectangular, such as the sheet or its frame."
          />
        )}
        <CornerControls stepRatio={0.0025} {...editing} />
      </Panel>
    </CanvasScreen>
  );
}
