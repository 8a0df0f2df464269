import type { PlanLayout } from "@roomrose/core/plan/layout";
import { applyLayout } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import { useSave } from "../../hooks/interaction/useSave";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { DiscardGuard } from "../shared/dialogs/DiscardGuard";
import { SaveFailedBanner } from "../shared/feedback/SaveFailedBanner";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { PlanEditor } from "./PlanEditor";

interface Props {
  document: SpaceDocument;
  onSaved: () => void;
}

export function SavedPlanEditor({ document, onSaved }: Readonly<Props>): ReactNode {
  const { library } = useRuntime();
  // Sync can replace `document`. Saving from the original lets it detect that as a conflict.
  const [originalDocument] = useState(document);
  const [hasChanges, setHasChanges] = useState(false);
  const [hasOpenTrace, setHasOpenTrace] = useState(false);
  const { runSave, hasSaveFailed } = useSave();

  function saveLayout(layout: PlanLayout): Promise<void> {
    return runSave(async () => {
      if (hasChanges) {
        await library.saveDraft(originalDocument, applyLayout(originalDocument, layout));
      }
      onSaved();
    });
  }

  return (
    <>
      <PlanEditor
        layout={originalDocument}
        onChange={(layout) => setHasChanges(layout !== originalDocument)}
        onOpenTraceChange={setHasOpenTrace}
        onConfirm={saveLayout}
        confirmLabel="Save"
        renderHeader={(actions) => (
          <ScreenHeader title="Edit plan" actions={actions}>
            {hasSaveFailed && <SaveFailedBanner />}
          </ScreenHeader>
        )}
      />
      <DiscardGuard
        hasUnsavedWork={hasChanges || hasOpenTrace}
        message="Your changes to this plan will be lost."
      />
    </>
  );
}
