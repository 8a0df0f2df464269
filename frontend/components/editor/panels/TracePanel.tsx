import type { TraceMode } from "@roomrose/core/plan/editor/editorState";
import {
  closeTrace,
  setTracedCorners,
  traceRectangle,
} from "@roomrose/core/plan/editor/regionActions";
import { formatCount } from "@roomrose/core/text/format";
import type { ReactNode } from "react";
import type { Editor } from "../usePlanEditor";
import { createExitButton, createSnapTool } from "./commonTools";
import { ToolPanel } from "./ToolPanel";

interface Props {
  editor: Editor;
  trace: TraceMode;
}

function getHint({ corners, purpose }: TraceMode): string {
  if (corners.length >= 3) return "Keep going round, then tap the first corner again.";
  if (corners.length > 0) return "Now tap the next one. Drag a corner to place it exactly.";
  return `Go round the ${purpose === "room" ? "room" : "walls"} in order, either way. Pinch to zoom in.`;
}

export function TracePanel({ editor, trace }: Readonly<Props>): ReactNode {
  const { state, commitEdit } = editor;
  const { corners } = trace;
  return (
    <ToolPanel
      title={corners.length === 0 ? "Tap the first corner" : formatCount(corners.length, "corner")}
      hint={getHint(trace)}
      warning={editor.refusal}
      tools={[
        {
          label: "Remove last",
          icon: "backspace-outline",
          isDisabled: corners.length === 0,
          onPress: () => commitEdit(setTracedCorners(state, trace, corners.slice(0, -1))),
        },
        {
          label: "Use a rectangle",
          icon: "vector-rectangle",
          isDisabled: corners.length > 0,
          onPress: () => commitEdit(traceRectangle(state, trace)),
        },
        createSnapTool(editor),
      ]}
      buttons={[
        createExitButton(editor, "Cancel"),
        {
          label: "Close outline",
          isDisabled: corners.length < 3,
          onPress: () => commitEdit(closeTrace(state, trace)),
        },
      ]}
    />
  );
}
