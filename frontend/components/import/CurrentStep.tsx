import { NO_ADJUSTMENT, type Adjustment } from "@roomrose/core/imaging/adjustment";
import type { ReactNode } from "react";
import { adjustDraft, setDraftLayout, type ImportDraft } from "../../lib/import/importDraft";
import { openPage, openPickedFile, type ImportState } from "../../lib/import/importSteps";
import type { ImportTask } from "../../lib/import/importTask";
import { PlanEditor } from "../editor/PlanEditor";
import { NorthEditor } from "../northEditor/NorthEditor";
import { AdjustStep } from "./AdjustStep";
import type { HeaderControls } from "./ImportHeader";
import { NameStep } from "./NameStep";
import { PageStep } from "./PageStep";
import { SourceStep } from "./SourceStep";
import { StraightenStep } from "./StraightenStep";

interface Props {
  state: ImportState;
  hasTaskFailed: boolean;
  renderHeader: (controls?: HeaderControls) => ReactNode;
  setState: (state: ImportState) => void;
  /** Shows progress while `work` runs, then moves to the state that it returns. */
  runTask: (work: (task: ImportTask) => Promise<ImportState>) => void;
  onOpenTraceChange: (hasOpenTrace: boolean) => void;
  onSaved: (spaceId: string) => void;
}

export function CurrentStep({
  state,
  hasTaskFailed,
  renderHeader,
  setState,
  runTask,
  onOpenTraceChange,
  onSaved,
}: Readonly<Props>): ReactNode {
  function applyAdjustment(
    step: "straighten" | "adjust",
    draft: ImportDraft,
    adjustment: Adjustment,
  ): void {
    // A task that fails or is cancelled returns to this state, with the corners where they were.
    setState({ step, draft, adjustment });
    runTask(async (task) => ({ step: "north", draft: await adjustDraft(task, draft, adjustment) }));
  }

  switch (state.step) {
    case "source":
      return (
        <SourceStep
          header={renderHeader()}
          onPick={(file) => runTask((task) => openPickedFile(task, file))}
        />
      );
    case "page":
      return (
        <PageStep
          header={renderHeader()}
          source={state.source}
          isFirstPageOffered={!hasTaskFailed}
          onSelect={(pageNumber) => runTask((task) => openPage(task, state.source, pageNumber))}
        />
      );
    case "straighten":
      return (
        <StraightenStep
          header={renderHeader()}
          draft={state.draft}
          initialCorners={state.adjustment.corners}
          onDone={(corners) =>
            applyAdjustment(
              "straighten",
              state.draft,
              corners ? { ...NO_ADJUSTMENT, corners } : NO_ADJUSTMENT,
            )
          }
        />
      );
    case "adjust":
    case "adjustCorners":
      return (
        <AdjustStep
          header={renderHeader()}
          draft={state.draft}
          initialAdjustment={state.adjustment}
          isStraightening={state.step === "adjustCorners"}
          onStraighteningChange={(isStraightening) =>
            setState({ ...state, step: isStraightening ? "adjustCorners" : "adjust" })
          }
          onApply={(adjustment) => applyAdjustment("adjust", state.draft, adjustment)}
          onCancel={() => setState({ step: "north", draft: state.draft })}
        />
      );
    case "north": {
      const { draft } = state;
      const openAdjustStep = (): void =>
        setState({ step: "adjust", draft, adjustment: draft.adjustment });
      return (
        <NorthEditor
          layout={draft.layout}
          north={draft.north}
          renderHeader={(actions) => renderHeader({ actions })}
          onCrop={openAdjustStep}
          onChange={(north) => setState({ step: "north", draft: { ...draft, north } })}
          onConfirm={(north) => setState({ step: "trace", draft: { ...draft, north } })}
        />
      );
    }
    case "trace":
      return (
        <PlanEditor
          layout={state.draft.layout}
          confirmLabel="Continue"
          onOpenTraceChange={onOpenTraceChange}
          renderHeader={(actions) => renderHeader({ actions })}
          onChange={(layout) =>
            setState({ step: "trace", draft: setDraftLayout(state.draft, layout) })
          }
          onConfirm={(layout) =>
            setState({ step: "name", draft: setDraftLayout(state.draft, layout) })
          }
        />
      );
    case "name":
      return (
        state.draft.north && (
          <NameStep
            header={renderHeader()}
            draft={state.draft}
            north={state.draft.north}
            onNameChange={(name) => setState({ ...state, draft: { ...state.draft, name } })}
            onSaved={onSaved}
          />
        )
      );
  }
}
