import { drawFacingArrow } from "@roomrose/core/drawing/drawSelection";
import type { Shape } from "@roomrose/core/drawing/shapes";
import { toScreenPoint, type Viewport } from "@roomrose/core/drawing/viewport";
import { getPlanAngle } from "@roomrose/core/geometry/angle";
import { getRightNormal, getSegmentMidpoint, type Segment } from "@roomrose/core/geometry/segment";
import { getNorthFromWall } from "@roomrose/core/plan/manualNorth";
import {
  getReferenceLines,
  orientOutward,
  reverseSegment,
  type ReferenceLine,
} from "@roomrose/core/plan/referenceLines";
import { useMemo, useState, type ReactNode } from "react";
import { ButtonRow } from "../editor/ButtonRow";
import { LineCanvas } from "../editor/LineCanvas";
import { PanelHeading } from "../editor/PanelHeading";
import { StepButtons } from "../editor/StepButtons";
import { CanvasScreen } from "../shared/CanvasScreen";
import { Panel } from "../shared/Panel";
import { ScreenHeader } from "../shared/ScreenHeader";
import type { NorthMethodProps } from "./northMethod";
import { WallBearingDialog } from "./WallBearingDialog";

function drawWallFacing(wall: Segment, viewport: Viewport): Shape[] {
  const midpoint = toScreenPoint(getSegmentMidpoint(wall), viewport);
  return drawFacingArrow(midpoint, getPlanAngle(getRightNormal(wall)));
}

/** Takes north from the bearing of one wall, which need not have been traced. */
export function KnownWallNorth({
  layout,
  onMeasured,
  onCancel,
}: Readonly<NorthMethodProps>): ReactNode {
  const walls = useMemo(() => getReferenceLines(layout), [layout]);
  const [wall, setWall] = useState<ReferenceLine | null>(null);
  const [isEntering, setIsEntering] = useState(false);

  function selectLine(line: ReferenceLine): void {
    const isDrawn = line.name === null;
    setWall(isDrawn ? { ...line, segment: orientOutward(line.segment, layout.plan.centre) } : line);
  }

  function flipSide(): void {
    setWall(wall && { ...wall, segment: reverseSegment(wall.segment) });
  }

  const buttons = [
    { label: "Flip side", isDisabled: !wall, onPress: flipSide },
    { label: "Enter its bearing", isDisabled: !wall, onPress: () => setIsEntering(true) },
  ];
  return (
    <CanvasScreen header={<ScreenHeader title="Known wall" onBack={onCancel} />}>
      <LineCanvas
        layout={layout}
        options={walls}
        segment={wall?.segment}
        onChange={selectLine}
        drawDecoration={drawWallFacing}
      />
      <Panel footer={<ButtonRow buttons={buttons} />}>
        <PanelHeading
          title={wall ? (wall.name ?? "Your wall") : "Choose a wall"}
          hint={
            wall
              ? "The arrow shows the way it faces."
              : "Tap a wall whose bearing you know, or drag along it."
          }
        >
          <StepButtons
            noun="wall"
            items={walls}
            index={walls.findIndex((option) => option === wall)}
            onSelect={setWall}
          />
        </PanelHeading>
      </Panel>
      {isEntering && wall && (
        <WallBearingDialog
          onSubmit={(bearing) => onMeasured(getNorthFromWall(wall.segment, bearing))}
          onCancel={() => setIsEntering(false)}
        />
      )}
    </CanvasScreen>
  );
}
