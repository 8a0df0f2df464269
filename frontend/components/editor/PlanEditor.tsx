import { OVERVIEW_MODE } from "@roomrose/core/plan/editor/editorState";
import type { PlanLayout } from "@roomrose/core/plan/layout";
import { useState, type ReactNode } from "react";
import { UndoButtons } from "../shared/controls/UndoButtons";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { EditorCanvas } from "./EditorCanvas";
import { ModePanel } from "./panels/ModePanel";
import { ScaleEditor } from "./ScaleEditor";
import { usePlanEditor, type EditorListeners } from "./usePlanEditor";

interface Props extends EditorListeners {
  /** The starting layout, read on mount. */
  layout: PlanLayout;
  onConfirm: (layout: PlanLayout) => unknown;
  confirmLabel: string;
  renderHeader: (actions: ReactNode) => ReactNode;
}

/** A full screen that edits a plan. It requires an `ImageWorkerProvider` ancestor. */
export function PlanEditor({
  layout: initialLayout,
  onConfirm,
  confirmLabel,
  renderHeader,
  ...listeners
}: Readonly<Props>): ReactNode {
  const editor = usePlanEditor(initialLayout, listeners);
  const [isSettingScale, setIsSettingScale] = useState(false);
  const { layout, mode } = editor.state;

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

  const actions = <UndoButtons history={editor.history} />;
  // Back leaves only the trace, which Undo can restore, and not the whole screen.
  const traceHeader = (
    <ScreenHeader
      title="Trace by hand"
      actions={actions}
      onBack={() => editor.setMode(OVERVIEW_MODE)}
    />
  );
  return (
    <CanvasScreen header={mode.kind === "trace" ? traceHeader : renderHeader(actions)}>
      {/* The zoom is held in metres, so undoing a change of scale has to reset it. */}
      <EditorCanvas key={layout.plan.scalePxPerM} editor={editor} />
      <ModePanel
        editor={editor}
        confirmButton={{ label: confirmLabel, onPress: () => onConfirm(layout) }}
        onSetScale={() => setIsSettingScale(true)}
      />
    </CanvasScreen>
  );
}
