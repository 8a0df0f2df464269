import { getSegmentLength } from "@roomrose/core/geometry/segment";
import { getReferenceLines, type ReferenceLine } from "@roomrose/core/north/referenceLines";
import { setPlanScale } from "@roomrose/core/plan/edits/scale";
import { hasRealScale } from "@roomrose/core/plan/imagePlacement";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { formatLength } from "@roomrose/core/units/length";
import { createLengthField } from "@roomrose/core/units/lengthField";
import { useMemo, useState, type ReactNode } from "react";
import { useSettings } from "../../hooks/stores/useSettings";
import { Button } from "../shared/controls/Button";
import { InputDialog } from "../shared/dialogs/InputDialog";
import { MEASUREMENT_INPUT_PROPS } from "../shared/forms/TextField";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { LineCanvas } from "./LineCanvas";
import { WallChoicePanel } from "./WallChoicePanel";

interface Props {
  layout: PlanLayout;
  /** Receives the rescaled layout. When it rejects, the dialog reports a failed save. */
  onConfirm: (layout: PlanLayout) => unknown;
  onCancel: () => void;
}

/** A full screen that sets a plan's scale from one known length. */
export function ScaleEditor({ layout, onConfirm, onCancel }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const walls = useMemo(() => getReferenceLines(layout), [layout]);
  const [line, setLine] = useState<ReferenceLine | null>(null);
  const [isEntering, setIsEntering] = useState(false);

  function getHint(): string {
    if (!line) return "Tap a wall, or drag along a printed dimension.";
    if (!hasRealScale(layout.plan)) return "Drag either end to adjust it.";
    return `Now ${formatLength(getSegmentLength(line.segment), unit)}. Drag either end to adjust it.`;
  }

  return (
    <CanvasScreen header={<ScreenHeader title="Set the scale" onBack={onCancel} />}>
      <LineCanvas layout={layout} options={walls} segment={line?.segment} onChange={setLine} />
      <WallChoicePanel
        title={line ? (line.name ?? "Your line") : "Mark a length"}
        hint={getHint()}
        plan={layout.plan}
        walls={walls}
        selectedLine={line}
        onSelect={setLine}
        footer={
          <Button label="Enter its length" isDisabled={!line} onPress={() => setIsEntering(true)} />
        }
      />
      {isEntering && line && (
        <InputDialog
          title="How long is it?"
          field={{
            ...MEASUREMENT_INPUT_PROPS,
            label: "Length",
            hint: unit === "m" ? "Such as 3.2 m or 3200 mm." : `Such as 10' 6" or 10.5 ft.`,
          }}
          schema={createLengthField(unit)}
          submitLabel="Set scale"
          onSubmit={(lengthM) => onConfirm(setPlanScale(layout, line.segment, lengthM))}
          onCancel={() => setIsEntering(false)}
        />
      )}
    </CanvasScreen>
  );
}
