import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import type { AppNavigation } from "../../app/navigation/routes";
import { showToast } from "../../hooks/stores/useToast";
import {
  doesBackDiscardWork,
  getPreviousState,
  INITIAL_IMPORT_STATE,
  type ImportState,
} from "../../lib/import/importSteps";
import { ConfirmDialog } from "../shared/dialogs/ConfirmDialog";
import { CurrentStep } from "./CurrentStep";
import { ImportHeader, type HeaderControls } from "./ImportHeader";
import { ProgressStep } from "./ProgressStep";
import { useImportTask } from "./useImportTask";

export function ImportFlow(): ReactNode {
  const navigation = useNavigation<AppNavigation>();
  const [state, setState] = useState(INITIAL_IMPORT_STATE);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const [hasOpenTrace, setHasOpenTrace] = useState(false);
  const { progress, failureCause, runTask, resetTask } = useImportTask<ImportState>(setState);

  function leaveStep(): void {
    const previousState = getPreviousState(state);
    setIsConfirmingDiscard(false);
    if (previousState) setState(previousState);
    else navigation.goBack();
  }

  function handleBack(): void {
    resetTask();
    if (progress) return;
    if (doesBackDiscardWork(state)) setIsConfirmingDiscard(true);
    else leaveStep();
  }

  // The system's back button and gesture act like the header's. Only saving replaces the screen.
  usePreventRemove(state.step !== "source", ({ data: { action } }) => {
    if (action.type === "REPLACE") navigation.dispatch(action);
    else if (hasOpenTrace) showToast("Finish or cancel the outline first.");
    else handleBack();
  });

  const renderHeader = (controls?: HeaderControls): ReactNode => (
    <ImportHeader
      step={state.step}
      failureCause={progress ? null : failureCause}
      {...controls}
      onBack={handleBack}
    />
  );

  if (progress) {
    return <ProgressStep header={renderHeader()} progress={progress} onCancel={resetTask} />;
  }
  return (
    <>
      <CurrentStep
        state={state}
        hasTaskFailed={failureCause !== null}
        renderHeader={renderHeader}
        setState={setState}
        runTask={runTask}
        onOpenTraceChange={setHasOpenTrace}
        onSaved={(spaceId) => navigation.replace("Viewer", { spaceId })}
      />
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard this plan?"
          message="It hasn't been saved. Its north and anything you traced will be lost."
          confirmLabel="Discard"
          cancelLabel="Keep working"
          onConfirm={leaveStep}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
}
