import { TERMS, type TermId } from "@roomrose/core/reading/terms";
import type { ReactNode } from "react";
import { Section } from "../shared/lists/Section";
import { IconLine } from "../shared/text/IconLine";

export function TermDefinitions({ termIds }: Readonly<{ termIds: readonly TermId[] }>): ReactNode {
  return (
    <Section>
      {termIds.map((termId) => (
        <IconLine
          key={termId}
          icon="book-open-outline"
          color="secondary"
          title={TERMS[termId].name}
          text={TERMS[termId].definition}
        />
      ))}
    </Section>
  );
}
