import type { FindingText } from "@roomrose/core/furniture/describeFinding";
import { memo, type ReactNode } from "react";
import { TONE_ICONS } from "../reading/toneStyles";
import { Section } from "../shared/lists/Section";
import { IconLine } from "../shared/text/IconLine";

/** Memoized, because a drag keeps recreating the findings and rarely changes their text. */
const FindingLine = memo(function FindingLine({ text, remedy }: FindingText): ReactNode {
  return remedy === null ? (
    <IconLine {...TONE_ICONS.favourable} text={text} />
  ) : (
    <IconLine {...TONE_ICONS.unfavourable} title={text} text={remedy} />
  );
});

interface Props {
  title?: string;
  lines: readonly FindingText[];
}

/** Renders nothing when `lines` is empty. */
export function FindingList({ title, lines }: Readonly<Props>): ReactNode {
  if (lines.length === 0) return null;
  return (
    <Section title={title}>
      {lines.map(({ text, remedy }, index) => (
        <FindingLine key={index} text={text} remedy={remedy} />
      ))}
    </Section>
  );
}
