import type { ReactNode } from "react";
import { useAsyncAction } from "../../hooks/interaction/useAsyncAction";
import { useSave } from "../../hooks/interaction/useSave";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { RoomPicker } from "../plan/RoomPicker";
import { IconButton } from "../shared/controls/IconButton";
import { DiscardGuard } from "../shared/dialogs/DiscardGuard";
import { SaveFailedBanner } from "../shared/feedback/SaveFailedBanner";
import { CanvasScreen } from "../shared/pages/CanvasScreen";
import { ScreenHeader } from "../shared/pages/ScreenHeader";
import { FloatingUndo } from "./canvas/FloatingUndo";
import { FurnitureCanvas } from "./canvas/FurnitureCanvas";
import { ItemPanel } from "./panels/ItemPanel";
import { RoomPanel } from "./panels/RoomPanel";
import { useFurnitureEditor, type FurnitureEditorInput } from "./useFurnitureEditor";

interface Props extends FurnitureEditorInput {
  /** Called once any changes are saved. */
  onDone: () => void;
}

export function FurnitureEditor({ onDone, ...input }: Readonly<Props>): ReactNode {
  const { library } = useRuntime();
  const editor = useFurnitureEditor(input);
  const { original, draft, document, hasChanges, history, item } = editor;
  const { runSave, hasSaveFailed } = useSave();

  const { runAction: saveFurniture, isPending } = useAsyncAction(() =>
    runSave(async () => {
      if (hasChanges) await library.saveDraft(original, draft);
      onDone();
    }),
  );

  const header = (
    <ScreenHeader
      title="Furniture"
      actions={
        <IconButton icon="check" label="Save" isDisabled={isPending} onPress={saveFurniture} />
      }
    >
      <RoomPicker layout={document} roomId={editor.roomId} onChange={editor.selectRoom} />
      {hasSaveFailed && <SaveFailedBanner />}
    </ScreenHeader>
  );
  return (
    <CanvasScreen header={header}>
      <FurnitureCanvas editor={editor} />
      <FloatingUndo history={history} />
      {item ? (
        <ItemPanel key={item.id} editor={editor} item={item} />
      ) : (
        <RoomPanel editor={editor} />
      )}
      <DiscardGuard
        hasUnsavedWork={hasChanges}
        message="Your changes to the furniture will be lost."
      />
    </CanvasScreen>
  );
}
