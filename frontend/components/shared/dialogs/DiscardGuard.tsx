import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { ConfirmDialog } from "./ConfirmDialog";

interface Props {
  hasUnsavedWork: boolean;
  /** Says what would be lost. */
  message: string;
}

/** Actions that the back button and the back gesture dispatch. */
const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

/** Confirms going back. After a save, leave with `replace` or `popTo`, which are not confirmed. */
export function DiscardGuard({ hasUnsavedWork, message }: Readonly<Props>): ReactNode {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedWork, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) setPendingAction(action);
    else navigation.dispatch(action);
  });

  if (!pendingAction) return null;
  return (
    <ConfirmDialog
      title="Leave without saving?"
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep working"
      onConfirm={() => {
        setPendingAction(null);
        navigation.dispatch(pendingAction);
      }}
      onCancel={() => setPendingAction(null)}
    />
  );
}
