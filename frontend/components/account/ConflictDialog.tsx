import { useIsFocused } from "@react-navigation/native";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { isConflictCopy } from "@roomrose/core/sync/conflict";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useRuntime } from "../../hooks/runtime/useRuntime";
import { Button } from "../shared/controls/Button";
import { Dialog } from "../shared/dialogs/Dialog";

const WINNER_TEXT = {
  title: "Both versions are kept",
  message:
    "Two edits to this space couldn't be combined. This is the newest version, and the other is in your list as a copy.",
};
const COPY_TEXT = {
  title: "This is a copy",
  message:
    "The original space was changed or deleted before this edit could reach it, so the edit is kept here.",
};

/** Mount it while `document` has a conflict. It closes even if the dismissal cannot be saved. */
export function ConflictDialog({ document }: Readonly<{ document: SpaceDocument }>): ReactNode {
  const { library } = useRuntime();
  const isFocused = useIsFocused();
  const dismissal = useMutation({ mutationFn: () => library.dismissConflict(document.space.id) });
  const closeDialog = (): void => dismissal.mutate();
  if (!isFocused || !dismissal.isIdle) return null;
  return (
    <Dialog {...(isConflictCopy(document) ? COPY_TEXT : WINNER_TEXT)} onClose={closeDialog}>
      <Button label="OK" onPress={closeDialog} />
    </Dialog>
  );
}
