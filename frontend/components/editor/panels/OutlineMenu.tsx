import { createElementMode } from "@roomrose/core/plan/editor/editorState";
import { replaceOutline } from "@roomrose/core/plan/editor/regionActions";
import { isSameOutline } from "@roomrose/core/plan/editor/suggestions";
import { getRegionElements } from "@roomrose/core/plan/elements";
import type { ReactNode } from "react";
import { MenuDialog, type MenuItem } from "../../shared/dialogs/MenuDialog";
import type { Editor } from "../usePlanEditor";

/** The automatic outlines other than the one in use. */
function createTracedItems({ state, planTrace, commitEdit }: Editor): MenuItem[] {
  const { polygon, balconyOutlines } = planTrace.data?.outline ?? {};
  if (!polygon) return [];
  const choices = balconyOutlines
    ? [
        { label: "Include the balcony or terrace", outline: balconyOutlines.included },
        { label: "Leave out the balcony or terrace", outline: balconyOutlines.excluded },
      ]
    : [{ label: "Use the automatic outline", outline: polygon }];
  return choices
    .filter(({ outline }) => !isSameOutline(state.layout.plan.outline, outline))
    .map(({ label, outline }) => ({
      label,
      icon: balconyOutlines ? "balcony" : "auto-fix",
      onPress: () => commitEdit(replaceOutline(state, null, outline)),
    }));
}

/** The items that only the whole plan of an import has. */
function createImageItems(editor: Editor): MenuItem[] {
  const { state, planTrace, commitEdit, setMode } = editor;
  const { outline } = state.layout.plan;
  const items: MenuItem[] = [
    {
      label: "Use just one room",
      detail: "Tap inside it, then make it the whole space",
      icon: "gesture-tap",
      onPress: () => setMode({ kind: "newRoom" }),
    },
    ...createTracedItems(editor),
  ];
  if (planTrace.isError) {
    items.push({
      label: "Try automatic tracing again",
      icon: "refresh",
      onPress: planTrace.refetch,
    });
  }
  if (outline.length > 0) {
    items.push({
      label: "Remove the outline",
      icon: "delete-outline",
      onPress: () => commitEdit(replaceOutline(state, null, [])),
    });
  }
  return items;
}

interface Props {
  editor: Editor;
  onClose: () => void;
}

export function OutlineMenu({ editor, onClose }: Readonly<Props>): ReactNode {
  const { layout, roomId } = editor.state;
  const [firstElement] = getRegionElements(layout.elements, roomId);
  const adjustItem: MenuItem = {
    label: "Adjust with buttons",
    detail: "Step through corners, walls, doors and windows",
    icon: "cursor-move",
    onPress: () => editor.setMode(createElementMode(firstElement)),
  };
  const traceItem: MenuItem = {
    label: "Trace by hand",
    detail: "Tap each corner in turn",
    icon: "vector-polyline-edit",
    onPress: () => editor.setMode({ kind: "trace", purpose: "outline", corners: [] }),
  };
  const items = [
    ...(firstElement ? [adjustItem] : []),
    traceItem,
    ...(roomId === null && layout.plan.imagePath !== null ? createImageItems(editor) : []),
  ];
  return <MenuDialog title="Outline" items={items} onClose={onClose} />;
}
