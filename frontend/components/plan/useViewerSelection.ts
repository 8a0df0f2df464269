import { isReadingBlocked } from "@roomrose/core/reading/directionReading";
import type { ReadingSubject } from "@roomrose/core/reading/readingTypes";
import type { SpaceDocument, SpaceElement } from "@roomrose/core/space/documentSchema";
import { useState } from "react";

interface ViewerSelection {
  readonly roomId: string | null;
  readonly subject: ReadingSubject | null;
  readonly element: SpaceElement | undefined;
  /** The selected sector, or the mountain that the selected element faces. */
  readonly mountainIndex: number | undefined;
  readonly selectRoom: (roomId: string | null) => void;
  readonly selectSubject: (subject: ReadingSubject | null) => void;
}

/** A selection is ignored once an edit or a sync has removed its room or element. */
export function useViewerSelection({
  plan,
  elements,
  compassMark,
}: SpaceDocument): ViewerSelection {
  const [roomId, setRoomId] = useState<string | null>(null);
  const [subject, setSubject] = useState<ReadingSubject | null>(null);
  const element =
    subject?.kind === "element" ? elements.find(({ id }) => id === subject.elementId) : undefined;
  const facingMountainIndex = isReadingBlocked(compassMark) ? undefined : element?.mountainIndex;

  return {
    roomId: plan.rooms.some(({ id }) => id === roomId) ? roomId : null,
    subject: subject?.kind === "sector" || element ? subject : null,
    element,
    mountainIndex: subject?.kind === "sector" ? subject.mountainIndex : facingMountainIndex,
    selectRoom(nextRoomId) {
      setRoomId(nextRoomId);
      setSubject(null);
    },
    selectSubject: setSubject,
  };
}
