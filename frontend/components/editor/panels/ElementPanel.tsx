import { describeElementSize } from "@roomrose/core/plan/editor/descriptions";
import { createElementMode } from "@roomrose/core/plan/editor/editorState";
import { deleteElement } from "@roomrose/core/plan/editor/elementActions";
import { getElementName, getRegionElements } from "@roomrose/core/plan/elements";
import type { ElementType, PlanElement } from "@roomrose/core/plan/planSchema";
import type { ReactNode } from "react";
import { useSettings } from "../../../hooks/stores/useSettings";
import type { ButtonSpec } from "../../shared/controls/ButtonRow";
import { StepButtons } from "../StepButtons";
import type { Editor } from "../usePlanEditor";
import { createExitButton } from "./commonTools";
import { createElementTools } from "./elementTools";
import { createElementItems } from "./listItems";
import { NUDGE_DISTANCES_M } from "./nudgeTools";
import { ToolPanel } from "./ToolPanel";

const OPENING_HINT = "Drag it, or either end.";
const HINTS: Record<ElementType, string> = {
  corner: "Drag it to move it.",
  wall: "Drag it in or out.",
  door: OPENING_HINT,
  window: OPENING_HINT,
};

interface Props {
  editor: Editor;
  element: PlanElement;
}

export function ElementPanel({ editor, element }: Readonly<Props>): ReactNode {
  const { unit } = useSettings();
  const { state } = editor;
  const elements = getRegionElements(state.layout.elements, state.roomId);
  const details = [
    element.isMainDoor && "Main door",
    describeElementSize(state.layout.plan, element, unit),
  ];
  const detail = details.filter(Boolean).join(" · ");
  const deleteButton: ButtonSpec = {
    label: "Delete",
    icon: "delete-outline",
    onPress: () => editor.commitEdit(deleteElement(state, element)),
  };

  return (
    <ToolPanel
      title={getElementName(element, elements)}
      hint={`${detail}\n${HINTS[element.type]}`.trim()}
      warning={editor.refusal}
      getItems={() => createElementItems(editor, unit)}
      tools={createElementTools(editor, element, NUDGE_DISTANCES_M[unit])}
      buttons={[
        ...(element.type === "wall" ? [] : [deleteButton]),
        createExitButton(editor, "Done"),
      ]}
    >
      <StepButtons
        noun="element"
        items={elements}
        index={elements.indexOf(element)}
        onSelect={(item) => editor.setMode(createElementMode(item))}
      />
    </ToolPanel>
  );
}
