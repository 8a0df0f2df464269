import type { ReactNode } from "react";
import { usePanelFocusRef } from "../shared/panels/PanelFocusScope";
import { AppText } from "../shared/text/AppText";

/** Names the subject of a reading that has no editable label. */
export function ReadingCaption({ caption }: Readonly<{ caption: string }>): ReactNode {
  const focusRef = usePanelFocusRef();
  return (
    <AppText ref={focusRef} variant="label" color="secondary" numberOfLines={2}>
      {caption}
    </AppText>
  );
}
