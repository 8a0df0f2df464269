import type { PlanLayout } from "@roomrose/core/plan/layout";
import { useState, type ReactNode } from "react";
import { CanvasScreen } from "../shared/CanvasScreen";
import { EditorCanvas } from "./EditorCanvas";
import { ModePanel } from "./panels/ModePanel";
import { ScaleEditor } from "./ScaleEditor";
import { UndoButtons } from "./UndoButtons";
import { usePlanEditor } from "./usePlanEditor";

interface Props {
  /** The starting layout, read on mount. */
  layout: PlanLayout;
  /** Called for each finished edit, undo and redo. */
  onChange: (layout: PlanLayout) => void;
  onConfirm: (layout: PlanLayout) => unknown;
  confirmLabel: string;
  renderHeader: (actions: ReactNode) => ReactNode;
}

/** A full screen that edits a plan. It requires an `ImageWorkerProvider` ancestor. */
export function PlanEditor({
  layout: initialLayout,
  onChange,
  onConfirm,
  confirmLabel,
  renderHeader,
}: Readonly<Props>): ReactNode {
  const editor = usePlanEditor(initialLayout, onChange);
  const [isSettingScale, setIsSettingScale] = useState(false);
  const { layout } = editor.state;

  if (isSettingScale) {
    return (
      <ScaleEditor
        layout={layout}
        onConfirm={(scaledLayout) => {
          editor.commitLayout(scaledLayout);
          setIsSettingScale(false);
        }}
        onCancel={() => setIsSettingScale(false)}
      />
    );
  }
  return (
    <CanvasScreen header={renderHeader(<UndoButtons history={editor.history} />)}>
      <EditorCanvas editor={editor} />
      <ModePanel
        editor={editor}
        confirmButton={{ label: confirmLabel, onPress: () => onConfirm(layout) }}
        onSetScale={() => setIsSettingScale(true)}
      />
    </CanvasScreen>
  );
}
