import type { ReadingDetails, ReadingNote } from "@roomrose/core/reading/readingTypes";
import type { ReactNode } from "react";
import { Section } from "../shared/lists/Section";
import type { IconName } from "../shared/text/Icon";
import { IconLine } from "../shared/text/IconLine";

const NOTE_ICONS: Record<ReadingNote["kind"], IconName> = {
  voidLine: "vector-line",
  accuracy: "plus-minus-variant",
  magnetic: "magnet",
};

interface Props {
  details: ReadingDetails;
}

/** The notes on an exact bearing. Renders nothing for a sector. */
export function ReadingNotes({ details: { division, notes } }: Readonly<Props>): ReactNode {
  if (!division) return null;
  return (
    <Section>
      <IconLine icon="ruler" color="secondary" title="This division" text={division.text} />
      {notes.map(({ kind, title, text }) => (
        <IconLine key={kind} icon={NOTE_ICONS[kind]} color="secondary" title={title} text={text} />
      ))}
    </Section>
  );
}
