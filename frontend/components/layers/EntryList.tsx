import type { LayerEntry } from "@roomrose/core/layers/layerTypes";
import type { ReactNode } from "react";
import { TONE_ICONS } from "../reading/toneStyles";
import { Section } from "../shared/lists/Section";
import { IconLine } from "../shared/text/IconLine";

interface Props {
  title?: string;
  entries: readonly LayerEntry[];
}

export function EntryList({ title, entries }: Readonly<Props>): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Section title={title}>
      {entries.map((entry, index) => (
        <IconLine key={index} {...TONE_ICONS[entry.tone]} title={entry.title} text={entry.text} />
      ))}
    </Section>
  );
}
