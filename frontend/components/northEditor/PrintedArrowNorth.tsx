import { formatBearing } from "@roomrose/core/compass/bearing";
import { drawFacingArrow } from "@roomrose/core/drawing/drawSelection";
import type { Shape } from "@roomrose/core/drawing/shapes";
import { toScreenPoint, type Viewport } from "@roomrose/core/drawing/viewport";
import type { Segment } from "@roomrose/core/geometry/segment";
import { getNorthFromArrow } from "@roomrose/core/north/manualNorth";
import { useState, type ReactNode } from "react";
import { LineCanvas } from "../editor/LineCanvas";
import { PanelHeading } from "../editor/PanelHeading";
import { Button } from "../shared/controls/Button";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { Panel } from "../shared/panels/Panel";
import type { NorthMethodProps } from "./northMethod";

function drawArrowTip(arrow: Segment, viewport: Viewport): Shape[] {
  const tip = toScreenPoint(arrow[1], viewport);
  return drawFacingArrow(tip, getNorthFromArrow(arrow).planNorthAngleDeg);
}

/** Takes north from a line drawn along the north arrow that is printed on the plan. */
export function PrintedArrowNorth({
  layout,
  onMeasured,
  onCancel,
}: Readonly<NorthMethodProps>): ReactNode {
  const [arrow, setArrow] = useState<Segment>();
  // A traced outline could cover the arrow.
  const imageOnlyLayout = {
    ...layout,
    plan: { ...layout.plan, outline: [], rooms: [] },
    elements: [],
  };
  const north = arrow && getNorthFromArrow(arrow);
  return (
    <CanvasScreen header={<ScreenHeader title="North arrow" onBack={onCancel} />}>
      <LineCanvas
        layout={imageOnlyLayout}
        segment={arrow}
        onChange={({ segment }) => setArrow(segment)}
        drawDecoration={drawArrowTip}
      />
      <Panel
        footer={
          <Button
            label="Use this arrow"
            isDisabled={!north}
            onPress={() => north && onMeasured(north)}
          />
        }
      >
        {north ? (
          <PanelHeading
            title={`North is at ${formatBearing(north.planNorthAngleDeg)}`}
            hint="Drag either end to adjust it. The further you zoom in, the more exact it gets."
          />
        ) : (
          <PanelHeading
            title="Follow the printed arrow"
            hint="Zoom in on it, then drag from its tail to its tip, or tap one and then the other."
          />
        )}
      </Panel>
    </CanvasScreen>
  );
}
