import { createOpening } from "@roomrose/core/plan/editor/elementActions";
import type { OpeningType } from "@roomrose/core/plan/openings";
import { getRegion } from "@roomrose/core/plan/regions";
import type { ReactNode } from "react";
import { ELEMENT_ICONS } from "../../plan/elementIcons";
import type { Editor } from "../usePlanEditor";
import { createExitButton, createOpeningTools } from "./commonTools";
import { ToolPanel } from "./ToolPanel";

interface Props {
  editor: Editor;
  type: OpeningType;
}

export function NewOpeningPanel({ editor, type }: Readonly<Props>): ReactNode {
  const { state } = editor;
  const { centre } = getRegion(state.layout.plan, state.roomId);
  const typeTools = createOpeningTools((option) =>
    editor.setMode({ kind: "newOpening", type: option }),
  );
  return (
    <ToolPanel
      title={`Tap where the ${type} is`}
      hint="It goes on the blue outline. You can slide and resize it afterwards."
      warning={editor.refusal}
      tools={[
        ...typeTools.map((tool) => ({ ...tool, isOn: tool.icon === ELEMENT_ICONS[type] })),
        {
          label: "Place for me",
          icon: "auto-fix",
          onPress: () => editor.commitEdit(createOpening(state, type, centre)),
        },
      ]}
      buttons={[createExitButton(editor, "Cancel")]}
    />
  );
}
