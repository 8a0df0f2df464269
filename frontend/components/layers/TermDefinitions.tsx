import { TERMS, type TermId } from "@roomrose/core/reading/terms";
import type { ReactNode } from "react";
import { IconLine } from "../shared/IconLine";
import { Section } from "../shared/Section";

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
