import { hasOpenings, type EditorState } from "@roomrose/core/plan/editor/editorState";
import { acceptSuggestions, getPendingSuggestions } from "@roomrose/core/plan/editor/suggestions";
import { getRegion } from "@roomrose/core/plan/regions";
import { useState, type ReactNode } from "react";
import { useSuggestedOpenings } from "../../../hooks/queries/tracingQueries";
import { useSettings } from "../../../hooks/stores/useSettings";
import type { ButtonSpec } from "../../shared/controls/ButtonRow";
import type { Editor } from "../usePlanEditor";
import { createOpeningTools } from "./commonTools";
import { createElementItems, createSuggestionItems } from "./listItems";
import { OutlineMenu } from "./OutlineMenu";
import { getRegionHeading } from "./regionHeading";
import { RoomMenu } from "./RoomMenu";
import { ToolPanel, type Tool } from "./ToolPanel";

interface Props {
  editor: Editor;
  confirmButton: ButtonSpec;
  onSetScale: () => void;
}

/** True in a room, while the whole plan has suggested doors and windows and none has been added. */
function useHasHiddenSuggestions(state: EditorState): boolean {
  const { plan } = state.layout;
  const { data: suggestions = [] } = useSuggestedOpenings(plan, plan.outline);
  const wholePlanState = { ...state, roomId: null };
  return (
    state.roomId !== null &&
    !hasOpenings(wholePlanState) &&
    getPendingSuggestions(wholePlanState, suggestions).length > 0
  );
}

/** The main action is the next thing that the region lacks. Confirming is always possible. */
function createButtons(editor: Editor, confirmButton: ButtonSpec): ButtonSpec[] {
  const { state, pendingSuggestions, commitEdit, setMode } = editor;
  const { plan } = state.layout;
  if (plan.outline.length === 0 && plan.rooms.length === 0) {
    const startTrace = (): void => setMode({ kind: "trace", purpose: "outline", corners: [] });
    return [confirmButton, { label: "Trace by hand", onPress: startTrace }];
  }
  if (pendingSuggestions.length === 0) return [confirmButton];

  const reviewButton = {
    label: "Review",
    onPress: () => setMode({ kind: "review", suggestionIndex: 0 }),
  };
  const addAllButton = {
    label: "Add all",
    onPress: () => commitEdit(acceptSuggestions(state, pendingSuggestions)),
  };
  if (hasOpenings(state)) return [reviewButton, addAllButton, confirmButton];
  return [
    reviewButton,
    { ...addAllButton, variant: "primary" },
    { ...confirmButton, variant: "secondary" },
  ];
}

function createTools({ editor, onSetScale }: Props): Tool[] {
  const { state, setMode } = editor;
  const { plan } = state.layout;
  const hasImage = plan.imagePath !== null;
  const hasOutline = getRegion(plan, state.roomId).outline.length > 0;
  const openingTools = createOpeningTools((type) => setMode({ kind: "newOpening", type }));
  const scaleTool: Tool = { label: "Scale", icon: "ruler", onPress: onSetScale };
  return [
    ...openingTools.map((tool) => ({ ...tool, isDisabled: !hasOutline })),
    {
      label: "Room",
      icon: "floor-plan",
      accessibilityLabel: "Add room",
      onPress: () =>
        setMode(hasImage ? { kind: "newRoom" } : { kind: "trace", purpose: "room", corners: [] }),
    },
    // A scan is measured in metres already.
    ...(hasImage ? [scaleTool] : []),
    { label: "Centre", icon: "target", onPress: () => setMode({ kind: "centre" }) },
  ];
}

/** The editor's first panel: the whole plan or one room, with nothing selected. */
export function RegionPanel(props: Readonly<Props>): ReactNode {
  const { editor, confirmButton } = props;
  const { unit } = useSettings();
  const [isOutlineMenuOpen, setIsOutlineMenuOpen] = useState(false);
  const heading = getRegionHeading(editor, unit);
  // Confirming from a room would leave out the main door unseen, so the whole plan comes first.
  const hasHiddenSuggestions = useHasHiddenSuggestions(editor.state);
  const leaveRoomButton = {
    label: "Done",
    onPress: () => editor.commitEdit({ ...editor.state, roomId: null }),
  };
  return (
    <>
      <ToolPanel
        {...heading}
        warning={editor.refusal ?? heading.warning}
        getItems={() => [...createSuggestionItems(editor), ...createElementItems(editor, unit)]}
        tools={[
          { label: "Outline", icon: "vector-polygon", onPress: () => setIsOutlineMenuOpen(true) },
          ...createTools(props),
        ]}
        buttons={createButtons(editor, hasHiddenSuggestions ? leaveRoomButton : confirmButton)}
      >
        <RoomMenu editor={editor} />
      </ToolPanel>
      {isOutlineMenuOpen && (
        <OutlineMenu editor={editor} onClose={() => setIsOutlineMenuOpen(false)} />
      )}
    </>
  );
}
