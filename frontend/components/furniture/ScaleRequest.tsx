import { applyLayout } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import { useRuntime } from "../../hooks/useRuntime";
import { ScaleEditor } from "../editor/ScaleEditor";
import { Button } from "../shared/Button";
import { Page } from "../shared/Page";
import { ScreenHeader } from "../shared/ScreenHeader";
import { StatusView } from "../shared/StatusView";

/** Asks for one known length of a plan that has no scale, and saves the rescaled plan. */
export function ScaleRequest({ document }: Readonly<{ document: SpaceDocument }>): ReactNode {
  const { library } = useRuntime();
  const [draft, setDraft] = useState<SpaceDocument | null>(null);

  if (draft) {
    return (
      <ScaleEditor
        layout={draft}
        onConfirm={(layout) => library.saveDraft(applyLayout(draft, layout))}
        onCancel={() => setDraft(null)}
      />
    );
  }
  return (
    <Page header={<ScreenHeader title="Furniture" />}>
      <StatusView
        icon="ruler"
        title="One length first"
        message="Furniture is drawn at its real size. Mark one length that you know, such as a wall or a printed dimension."
      >
        <Button label="Set the scale" onPress={() => setDraft(document)} />
      </StatusView>
    </Page>
  );
}
