import { drawPlan } from "@roomrose/core/drawing/drawPlan";
import { describeRegion } from "@roomrose/core/plan/describeRegion";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { getPlanBounds } from "@roomrose/core/plan/planBounds";
import { useState, type ReactNode } from "react";
import { useEditHistory } from "../../hooks/useEditHistory";
import { useSettings } from "../../hooks/useSettings";
import { DrawingLayer } from "../canvas/DrawingLayer";
import { PaperLayer } from "../canvas/PaperLayer";
import { PlanCanvas } from "../canvas/PlanCanvas";
import { CanvasScreen } from "../shared/CanvasScreen";
import { Panel } from "../shared/Panel";
import { ButtonRow } from "./ButtonRow";
import { PanelHeading } from "./PanelHeading";
import { ScaleEditor } from "./ScaleEditor";
import { UndoButtons } from "./UndoButtons";

interface Props {
  /** The starting layout, read on mount. */
  layout: PlanLayout;
  /** Called for each finished edit, undo and redo. */
  onChange: (layout: PlanLayout) => void;
  onConfirm: (layout: PlanLayout) => unknown;
  confirmLabel: string;
  renderHeader: (actions: ReactNode) => ReactNode;
}

export function PlanEditor({
  layout: initialLayout,
  onChange,
  onConfirm,
  confirmLabel,
  renderHeader,
}: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const history = useEditHistory(initialLayout, { onChange });
  const [isScaling, setIsScaling] = useState(false);
  const layout = history.value;

  function applyScale(scaledLayout: PlanLayout): void {
    history.updateValue(() => scaledLayout);
    setIsScaling(false);
  }

  if (isScaling)
    return (
      <ScaleEditor layout={layout} onConfirm={applyScale} onCancel={() => setIsScaling(false)} />
    );
  const buttons = [
    { label: "Scale", onPress: () => setIsScaling(true) },
    { label: confirmLabel, onPress: () => onConfirm(layout) },
  ];
  return (
    <CanvasScreen header={renderHeader(<UndoButtons history={history} />)}>
      <PlanCanvas
        plan={layout.plan}
        bounds={getPlanBounds(layout.plan)}
        accessibilityLabel="Floor plan to edit"
      >
        <PaperLayer plan={layout.plan} />
        <DrawingLayer draw={({ viewport }) => drawPlan(layout, viewport)} />
      </PlanCanvas>
      <Panel footer={<ButtonRow buttons={buttons} />}>
        <PanelHeading title="Whole plan" hint={describeRegion(layout, null, unit)} />
      </Panel>
    </CanvasScreen>
  );
}
