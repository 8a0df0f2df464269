import { getSelectedElement } from "@roomrose/core/plan/editor/editorState";
import { getReviewedSuggestion } from "@roomrose/core/plan/editor/suggestions";
import type { ComponentProps, ReactNode } from "react";
import { CentrePanel } from "./CentrePanel";
import { ElementPanel } from "./ElementPanel";
import { NewOpeningPanel } from "./NewOpeningPanel";
import { NewRoomPanel } from "./NewRoomPanel";
import { RegionPanel } from "./RegionPanel";
import { SuggestionPanel } from "./SuggestionPanel";
import { TracePanel } from "./TracePanel";

/** The panel for the editor's mode. A selection that no longer exists shows the region's panel. */
export function ModePanel(props: ComponentProps<typeof RegionPanel>): ReactNode {
  const { editor } = props;
  const { mode } = editor.state;
  if (mode.kind === "trace") return <TracePanel editor={editor} trace={mode} />;
  if (mode.kind === "newRoom") return <NewRoomPanel editor={editor} newRoom={mode} />;
  if (mode.kind === "newOpening") return <NewOpeningPanel editor={editor} type={mode.type} />;
  if (mode.kind === "centre") return <CentrePanel editor={editor} />;

  const element = getSelectedElement(editor.state);
  if (element) return <ElementPanel editor={editor} element={element} />;
  const suggestion = getReviewedSuggestion(editor.state, editor.pendingSuggestions);
  if (suggestion) return <SuggestionPanel editor={editor} suggestion={suggestion} />;
  return <RegionPanel {...props} />;
}
