import type { ReactNode } from "react";
import type { UndoControls } from "../../../hooks/interaction/useEditHistory";
import { IconButton } from "./IconButton";

/** Header actions. Redo appears only when it applies, which leaves room for the title. */
export function UndoButtons({ history }: Readonly<{ history: UndoControls }>): ReactNode {
  return (
    <>
      {history.canRedo && <IconButton icon="redo" label="Redo" onPress={history.redo} />}
      <IconButton icon="undo" label="Undo" isDisabled={!history.canUndo} onPress={history.undo} />
    </>
  );
}
