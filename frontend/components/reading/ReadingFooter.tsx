import { READING_FOOTER } from "@roomrose/core/reading/wording";
import type { ReactNode } from "react";
import { AppText } from "../shared/text/AppText";

export function ReadingFooter(): ReactNode {
  return (
    <AppText variant="caption" color="secondary" isCentred>
      {READING_FOOTER}
    </AppText>
  );
}
