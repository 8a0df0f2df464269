import type { ReactNode } from "react";
import { describeImportError } from "../../lib/import/importErrors";
import { Button } from "../shared/controls/Button";
import { StatusView } from "../shared/feedback/StatusView";
import { Page } from "../shared/pages/Page";

interface Props {
  header: ReactNode;
  error: Error;
  onRetry: () => void;
  /** Null when no earlier picture can be returned to. */
  onUndo: (() => void) | null;
  onCancel: () => void;
}

/** Replaces the crop screen when its turned or straightened picture fails to render. */
export function PictureErrorPage({
  header,
  error,
  onRetry,
  onUndo,
  onCancel,
}: Readonly<Props>): ReactNode {
  return (
    <Page header={header}>
      <StatusView
        icon="image-broken-variant"
        title="Couldn't adjust the picture"
        message={describeImportError(error)}
      >
        <Button label="Try again" icon="refresh" onPress={onRetry} />
        {onUndo ? (
          <Button label="Undo this change" variant="secondary" onPress={onUndo} />
        ) : (
          <Button label="Leave it as it is" variant="secondary" onPress={onCancel} />
        )}
      </StatusView>
    </Page>
  );
}
