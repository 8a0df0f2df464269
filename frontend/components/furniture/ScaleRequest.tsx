import { applyLayout } from "@roomrose/core/space/document";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { useState, type ReactNode } from "react";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { ScaleEditor } from "../editor/ScaleEditor";
import { Button } from "../shared/controls/Button";
import { StatusView } from "../shared/feedback/StatusView";
import { Page } from "../shared/pages/Page";
import { ScreenHeader } from "../shared/pages/ScreenHeader";

/** Asks for one known length of a plan that has no scale, and saves the rescaled plan. */
export function ScaleRequest({ document }: Readonly<{ document: SpaceDocument }>): ReactNode {
  const { library } = useRuntime();
  const [original, setOriginal] = useState<SpaceDocument | null>(null);

  if (original) {
    return (
      <ScaleEditor
        layout={original}
        onConfirm={(layout) => library.saveDraft(original, applyLayout(original, layout))}
        onCancel={() => setOriginal(null)}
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
        <Button label="Set the scale" onPress={() => setOriginal(document)} />
      </StatusView>
    </Page>
  );
}
