import { acceptSuggestions, dismissSuggestions } from "@roomrose/core/plan/editor/suggestions";
import type { SuggestedOpening } from "@roomrose/core/tracing/types";
import type { ReactNode } from "react";
import { ELEMENT_ICONS } from "../../plan/elementIcons";
import { StepButtons } from "../StepButtons";
import type { Editor } from "../usePlanEditor";
import { createExitButton } from "./commonTools";
import { createSuggestionItems } from "./listItems";
import { ToolPanel } from "./ToolPanel";

interface Props {
  editor: Editor;
  suggestion: SuggestedOpening;
}

/** Each answer removes `suggestion` from the pending ones, which brings up the next. */
export function SuggestionPanel({ editor, suggestion }: Readonly<Props>): ReactNode {
  const { state, pendingSuggestions, commitEdit } = editor;
  const otherKind = suggestion.kind === "door" ? "window" : "door";
  return (
    <ToolPanel
      title={`Is this a ${suggestion.kind}?`}
      hint={`Look in the blue frame.\n${pendingSuggestions.length} left to check.`}
      warning={editor.refusal}
      getItems={() => createSuggestionItems(editor)}
      tools={[
        {
          label: "Yes",
          icon: "check",
          onPress: () => commitEdit(acceptSuggestions(state, [suggestion])),
        },
        {
          label: `It's a ${otherKind}`,
          icon: ELEMENT_ICONS[otherKind],
          onPress: () => commitEdit(acceptSuggestions(state, [{ ...suggestion, kind: otherKind }])),
        },
        {
          label: "Neither",
          icon: "close",
          onPress: () => commitEdit(dismissSuggestions(state, [suggestion])),
        },
      ]}
      buttons={[
        {
          label: "Dismiss all",
          onPress: () => commitEdit(dismissSuggestions(state, pendingSuggestions)),
        },
        createExitButton(editor, "Done"),
      ]}
    >
      <StepButtons
        noun="suggestion"
        items={pendingSuggestions}
        index={pendingSuggestions.indexOf(suggestion)}
        onSelect={(_, suggestionIndex) => editor.setMode({ kind: "review", suggestionIndex })}
      />
    </ToolPanel>
  );
}
