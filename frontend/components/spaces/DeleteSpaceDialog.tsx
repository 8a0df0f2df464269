import type { Space } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { useSession } from "../../hooks/stores/useSession";
import { ConfirmDialog } from "../shared/dialogs/ConfirmDialog";

interface Props {
  space: Pick<Space, "id" | "name">;
  onDeleted: () => void;
  onCancel: () => void;
}

export function DeleteSpaceDialog({ space, onDeleted, onCancel }: Readonly<Props>): ReactNode {
  const { library } = useRuntime();
  const locations = useSession() ? "this device and from your backup" : "this device";

  async function deleteSpace(): Promise<void> {
    await library.deleteSpace(space.id);
    onDeleted();
  }

  return (
    <ConfirmDialog
      title="Delete this space?"
      message={`“${space.name}” will be removed from ${locations}. This can't be undone.`}
      confirmLabel="Delete"
      failureMessage="Couldn't delete it. Nothing has changed."
      onConfirm={deleteSpace}
      onCancel={onCancel}
    />
  );
}
