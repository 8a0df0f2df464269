import { renameSpace } from "@roomrose/core/space/document";
import type { Space } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { NameDialog } from "../shared/dialogs/NameDialog";

interface Props {
  space: Pick<Space, "id" | "name">;
  onClose: () => void;
}

export function RenameSpaceDialog({ space, onClose }: Readonly<Props>): ReactNode {
  const { library } = useRuntime();

  async function saveName(name: string): Promise<void> {
    if (name !== space.name) {
      await library.updateSpace(space.id, (document) => renameSpace(document, name));
    }
    onClose();
  }

  return (
    <NameDialog
      title="Rename space"
      initialName={space.name}
      onSubmit={saveName}
      onCancel={onClose}
    />
  );
}
