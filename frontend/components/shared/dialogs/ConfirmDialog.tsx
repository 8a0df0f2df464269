import { useState, type ReactNode } from "react";
import { Button } from "../controls/Button";
import { DoubleTapGuard } from "../controls/DoubleTapGuard";
import { Banner } from "../feedback/Banner";
import { Dialog } from "./Dialog";

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Displayed when `onConfirm` rejects. */
  failureMessage?: string;
  onConfirm: () => unknown;
  onCancel: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  failureMessage = "That didn't work. Try again.",
  onConfirm,
  onCancel,
}: Readonly<Props>): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);

  async function confirmAction(): Promise<void> {
    try {
      await onConfirm();
    } catch (error) {
      console.warn("onConfirm failed", error);
      setHasFailed(true);
    }
  }

  return (
    <Dialog title={title} message={message} onClose={onCancel}>
      {hasFailed && <Banner tone="error" message={failureMessage} />}
      <Button label={confirmLabel} onPress={confirmAction} />
      <Button label={cancelLabel} variant="text" onPress={onCancel} />
      <DoubleTapGuard />
    </Dialog>
  );
}
