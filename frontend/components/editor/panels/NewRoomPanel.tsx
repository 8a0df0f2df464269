import type { NewRoomMode } from "@roomrose/core/plan/editor/editorState";
import { createRoom, replaceOutline } from "@roomrose/core/plan/editor/regionActions";
import { useState, type ReactNode } from "react";
import type { Editor } from "../usePlanEditor";
import { createExitButton } from "./commonTools";
import { RoomNameDialog } from "./RoomNameDialog";
import { ToolPanel } from "./ToolPanel";

interface Props {
  editor: Editor;
  newRoom: NewRoomMode;
}

function getHeading({ editor, newRoom }: Props): { title: string; hint: string } {
  if (newRoom.outline) {
    return { title: "Room traced", hint: "Add it as a named room, then adjust it if you need to." };
  }
  if (editor.newRoomOutline) {
    return {
      title: "Room found",
      hint: "Add it as a named room, or tap a different one.",
    };
  }
  return {
    title: editor.roomTrace.isFetching ? "Finding the room…" : "Tap inside a room",
    hint: "Roomrose traces its walls. Each room gets its own centre and readings.",
  };
}

function getTraceWarning({ roomTrace }: Editor): string | null {
  if (roomTrace.isError) return "Automatic tracing stopped. Tap again, or trace the room by hand.";
  return roomTrace.data === null
    ? "No walls enclose that spot. Tap elsewhere, or trace by hand."
    : null;
}

export function NewRoomPanel(props: Readonly<Props>): ReactNode {
  const { editor } = props;
  const { state, newRoomOutline: outline, commitEdit } = editor;
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <ToolPanel
        {...getHeading(props)}
        warning={editor.refusal ?? getTraceWarning(editor)}
        tools={[
          {
            label: "Trace by hand",
            icon: "vector-polyline-edit",
            onPress: () => editor.setMode({ kind: "trace", purpose: "room", corners: [] }),
          },
          {
            label: "Use as whole space",
            icon: "fit-to-page-outline",
            isDisabled: !outline,
            onPress: () => outline && commitEdit(replaceOutline(state, null, outline)),
          },
        ]}
        buttons={[
          createExitButton(editor, "Cancel"),
          { label: "Add this room", isDisabled: !outline, onPress: () => setIsNaming(true) },
        ]}
      />
      {isNaming && outline && (
        <RoomNameDialog
          rooms={state.layout.plan.rooms}
          onSubmit={(name) => {
            setIsNaming(false);
            commitEdit(createRoom(state, name, outline));
          }}
          onCancel={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
