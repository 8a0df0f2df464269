import { summarizeSuggestions } from "@roomrose/core/furniture/suggestions/describeSuggestions";
import type { ReactNode } from "react";
import { MemberChips } from "../../household/MemberChips";
import { ReadingFooter } from "../../reading/ReadingFooter";
import { Banner } from "../../shared/feedback/Banner";
import { Section } from "../../shared/lists/Section";
import { AppText } from "../../shared/text/AppText";
import { FurnitureUnlockCard } from "../FurnitureUnlockCard";
import type { ItemProps } from "../useFurnitureEditor";
import { PlaceCard } from "./PlaceCard";

export function PlacesTab({ editor, item }: Readonly<ItemProps>): ReactNode {
  const { document, suggestions } = editor;
  if (!suggestions) return <FurnitureUnlockCard />;

  const summary = summarizeSuggestions(suggestions, document, item);
  return (
    <>
      {summary !== null && <Banner tone="info" message={summary} />}
      {suggestions.places.map((place, index) => (
        <PlaceCard key={index} editor={editor} item={item} place={place} index={index} />
      ))}
      {suggestions.places.some(({ mansion }) => mansion !== null) && (
        <Section title="Who uses it?">
          <AppText color="secondary">
            Their directions decide between places that are otherwise equal.
          </AppText>
          <MemberChips />
        </Section>
      )}
      <ReadingFooter />
    </>
  );
}
