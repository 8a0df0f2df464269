import type { ReadingSubject } from "@roomrose/core/reading/readingTypes";
import type { SpaceDocument } from "@roomrose/core/space/documentSchema";
import { Activity, useState, type ReactNode } from "react";
import { useDelayedFlag } from "../../hooks/interaction/useDelayedFlag";
import { ReadingSheet } from "./ReadingSheet";

/** Lets the plan be drawn first. */
const PRELOAD_DELAY_MS = 300;
/** A hidden sheet that stayed would render on each layout change, and Reanimated warns of that. */
const UNLOAD_DELAY_MS = 1300;

function ignoreEvent(): void {}

interface Props {
  document: SpaceDocument;
  isReadingOpen: boolean;
}

/**
 * Renders a hidden reading in the background, so that the first tap need not load the sheet's modules.
 * A hidden `Activity` runs no effects, so it neither takes the focus nor is announced.
 */
export function ReadingPreloader({ document, isReadingOpen }: Readonly<Props>): ReactNode {
  const [hasReadingOpened, setHasReadingOpened] = useState(false);
  if (isReadingOpen && !hasReadingOpened) setHasReadingOpened(true);
  const hasStarted = useDelayedFlag(!hasReadingOpened, PRELOAD_DELAY_MS);
  const hasFinished = useDelayedFlag(!hasReadingOpened, UNLOAD_DELAY_MS);
  if (!hasStarted || hasFinished) return null;

  const element = document.elements.at(0);
  const subject: ReadingSubject = element
    ? { kind: "element", elementId: element.id }
    : { kind: "sector", mountainIndex: 0 };
  return (
    <Activity mode="hidden">
      <ReadingSheet
        document={document}
        subject={subject}
        roomId={null}
        onSelect={ignoreEvent}
        onClose={ignoreEvent}
      />
    </Activity>
  );
}
