import type { ReactNode } from "react";
import { useAnnouncement } from "../../../hooks/interaction/useAnnouncement";
import { AppText } from "../text/AppText";

export function FieldError({ message }: Readonly<{ message: string | undefined }>): ReactNode {
  useAnnouncement(message ?? null);
  if (message === undefined) return null;
  return (
    <AppText role="alert" variant="caption" color="error">
      {message}
    </AppText>
  );
}
