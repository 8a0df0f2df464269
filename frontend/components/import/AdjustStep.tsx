import { getBounds } from "@roomrose/core/geometry/bounds";
import {
  moveCropCorner,
  NO_ADJUSTMENT,
  turnAdjustment,
  type Adjustment,
} from "@roomrose/core/imaging/adjustment";
import { convertBoundsToQuad, UNIT_BOUNDS, type Quad } from "@roomrose/core/imaging/quad";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsShortWindow } from "../../hooks/layout/useIsShortWindow";
import { useUncroppedPicture } from "../../hooks/queries/importQueries";
import type { ImportDraft } from "../../lib/import/importDraft";
import { ActionButton } from "../shared/controls/ActionButton";
import { Button } from "../shared/controls/Button";
import { LoadingView } from "../shared/feedback/LoadingView";
import { Row } from "../shared/layout/Row";
import { CanvasScreen, useCanvasScreenLayout } from "../shared/pages/CanvasScreen";
import { Panel } from "../shared/panels/Panel";
import { PanelTitle } from "../shared/panels/PanelTitle";
import { CornerCanvas } from "./CornerCanvas";
import { CornerControls, type CornerEditing } from "./CornerControls";
import { PictureErrorPage } from "./PictureErrorPage";
import { StraightenStep } from "./StraightenStep";

interface Props {
  header: ReactNode;
  draft: ImportDraft;
  initialAdjustment: Adjustment;
  isStraightening: boolean;
  onStraighteningChange: (isStraightening: boolean) => void;
  onApply: (adjustment: Adjustment) => void;
  onCancel: () => void;
}

export function AdjustStep({
  header,
  draft,
  initialAdjustment,
  isStraightening,
  onStraighteningChange,
  onApply,
  onCancel,
}: Readonly<Props>): ReactNode {
  const [adjustment, setAdjustment] = useState(initialAdjustment);
  const [lastRenderedAdjustment, setLastRenderedAdjustment] = useState<Adjustment | null>(null);
  const [selectedIndex, setSelectedIndex] = useState(0);
  const isShortWindow = useIsShortWindow();
  const picture = useUncroppedPicture(draft, adjustment);

  function changePicture(nextAdjustment: Adjustment): void {
    if (picture.isSuccess) setLastRenderedAdjustment(adjustment);
    setAdjustment(nextAdjustment);
  }

  function finishStraightening(corners: Quad | null): void {
    if (corners !== adjustment.corners) {
      changePicture({ ...adjustment, corners, crop: UNIT_BOUNDS });
    }
    onStraighteningChange(false);
  }

  if (isStraightening) {
    return (
      <StraightenStep
        header={header}
        draft={draft}
        initialCorners={adjustment.corners}
        onDone={finishStraightening}
      />
    );
  }

  if (picture.isError) {
    return (
      <PictureErrorPage
        header={header}
        error={picture.error}
        onRetry={() => picture.refetch()}
        onUndo={lastRenderedAdjustment && (() => setAdjustment(lastRenderedAdjustment))}
        onCancel={onCancel}
      />
    );
  }

  const editing: CornerEditing = {
    corners: convertBoundsToQuad(adjustment.crop),
    selectedIndex,
    onSelect: setSelectedIndex,
    moveCorner: moveCropCorner,
    onChange: (corners) => setAdjustment({ ...adjustment, crop: getBounds(corners) }),
  };
  return (
    <CanvasScreen header={header}>
      {picture.isFetching && <PicturePlaceholder />}
      {picture.isSuccess && <CornerCanvas picture={picture.data} {...editing} />}
      <Panel footer={<Button label="Done" onPress={() => onApply(adjustment)} />}>
        <PanelTitle
          title="Crop to your home"
          subtitle={isShortWindow ? undefined : "Drag the corners, or move them with the arrows."}
        />
        <CornerControls stepRatio={0.01} {...editing} />
        <Row canWrap>
          <ActionButton
            icon="rotate-right"
            label="Turn"
            onPress={() => changePicture(turnAdjustment(adjustment))}
          />
          <ActionButton
            icon="perspective-less"
            label="Straighten"
            onPress={() => onStraighteningChange(true)}
          />
          <ActionButton
            icon="restore"
            label="Reset"
            isDisabled={adjustment === NO_ADJUSTMENT}
            onPress={() => setAdjustment(NO_ADJUSTMENT)}
          />
        </Row>
      </Panel>
    </CanvasScreen>
  );
}

function PicturePlaceholder(): ReactNode {
  const { coveredEdges } = useCanvasScreenLayout();
  return (
    <View style={[StyleSheet.absoluteFill, coveredEdges]}>
      <LoadingView label="Preparing the picture…" />
    </View>
  );
}
