import { drawFacingArrow } from "@roomrose/core/drawing/drawSelection";
import type { Shape } from "@roomrose/core/drawing/shapes";
import { toScreenPoint, type Viewport } from "@roomrose/core/drawing/viewport";
import { getPlanAngle } from "@roomrose/core/geometry/angle";
import {
  getRightNormal,
  getSegmentLength,
  getSegmentMidpoint,
  reverseSegment,
  type Segment,
} from "@roomrose/core/geometry/segment";
import {
  getReferenceLines,
  orientOutward,
  type ReferenceLine,
} from "@roomrose/core/north/referenceLines";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { useMemo, useState, type ReactNode } from "react";
import { LineCanvas } from "../editor/LineCanvas";
import { WallChoicePanel } from "../editor/WallChoicePanel";
import { ButtonRow } from "../shared/controls/ButtonRow";
import { CanvasScreen } from "../shared/pages/CanvasScreen";

interface Props {
  header: ReactNode;
  layout: PlanLayout;
  isPreselected?: boolean;
  getHint: (hasSelection: boolean) => string;
  confirmLabel: string;
  /** `wall` faces along its right normal. */
  onConfirm: (wall: Segment) => void;
}

function drawWallFacing(wall: Segment, viewport: Viewport): Shape[] {
  const midpoint = toScreenPoint(getSegmentMidpoint(wall), viewport);
  return drawFacingArrow(midpoint, getPlanAngle(getRightNormal(wall)));
}

/** A long wall is easier to face squarely. */
function findFirstLongWall(walls: readonly ReferenceLine[]): ReferenceLine | undefined {
  const maxLength = Math.max(...walls.map(({ segment }) => getSegmentLength(segment)));
  return walls.find(({ segment }) => getSegmentLength(segment) >= maxLength / 2);
}

/** A full screen on which the user chooses one wall, which need not have been traced. */
export function WallPicker({
  header,
  layout,
  isPreselected = false,
  getHint,
  confirmLabel,
  onConfirm,
}: Readonly<Props>): ReactNode {
  const walls = useMemo(() => getReferenceLines(layout), [layout]);
  const [wall, setWall] = useState(isPreselected ? findFirstLongWall(walls) : undefined);

  function selectLine(line: ReferenceLine): void {
    const isDrawn = line.name === null;
    setWall(isDrawn ? { ...line, segment: orientOutward(line.segment, layout.plan.centre) } : line);
  }

  function flipSide(): void {
    setWall(wall && { ...wall, segment: reverseSegment(wall.segment) });
  }

  const buttons = [
    { label: "Flip side", isDisabled: !wall, onPress: flipSide },
    { label: confirmLabel, isDisabled: !wall, onPress: () => wall && onConfirm(wall.segment) },
  ];

  return (
    <CanvasScreen header={header}>
      <LineCanvas
        layout={layout}
        options={walls}
        segment={wall?.segment}
        onChange={selectLine}
        drawDecoration={drawWallFacing}
      />
      <WallChoicePanel
        title={wall ? (wall.name ?? "Your wall") : "Choose a wall"}
        hint={getHint(wall !== undefined)}
        plan={layout.plan}
        walls={walls}
        selectedLine={wall}
        onSelect={setWall}
        footer={<ButtonRow buttons={buttons} />}
      />
    </CanvasScreen>
  );
}
