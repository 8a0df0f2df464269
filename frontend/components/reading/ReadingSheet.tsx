import { getReading } from "@roomrose/core/reading/reading";
import type { ReadingSubject } from "@roomrose/core/reading/readingTypes";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import type { ReactNode } from "react";
import { AppText } from "../shared/AppText";
import { Sheet } from "../shared/Sheet";

interface Props {
  document: SpaceDocument;
  subject: ReadingSubject;
  onSelect: (subject: ReadingSubject) => void;
  onClose: () => void;
}

export function ReadingSheet({ document, subject, onClose }: Readonly<Props>): ReactNode {
  const reading = getReading(document, subject);
  return (
    <Sheet header={<AppText variant="title">{reading.name}</AppText>} onClose={onClose}>
      {reading.status === "ready" && <AppText>{reading.bearingText}</AppText>}
    </Sheet>
  );
}
