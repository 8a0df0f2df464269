import type { ReactNode } from "react";
import { AppText } from "../shared/AppText";
import { usePanelFocusRef } from "../shared/PanelFocusScope";

/** Names the subject of a reading that has no editable label. */
export function ReadingCaption({ caption }: Readonly<{ caption: string }>): ReactNode {
  const focusRef = usePanelFocusRef();
  return (
    <AppText ref={focusRef} variant="label" color="secondary" numberOfLines={2}>
      {caption}
    </AppText>
  );
}
