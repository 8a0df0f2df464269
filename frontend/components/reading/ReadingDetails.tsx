import { getLayerEntries } from "@roomrose/core/layers/layerEntries";
import type { Layer } from "@roomrose/core/layers/layerTypes";
import type { ReadyReading } from "@roomrose/core/reading/readingTypes";
import type { TermId } from "@roomrose/core/reading/terms";
import { formatMountain } from "@roomrose/core/reading/wording";
import type { ReactNode } from "react";
import { usePersonalLayer } from "../../hooks/stores/useHousehold";
import { EntryList } from "../layers/EntryList";
import { Banner } from "../shared/feedback/Banner";
import { Deferred } from "../shared/layout/Deferred";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";
import { IconLine } from "../shared/text/IconLine";
import { DivisionStrip } from "./DivisionStrip";
import { LocationRow } from "./LocationRow";
import { PointsCard } from "./PointsCard";
import { ReadingNotes } from "./ReadingNotes";
import { TermLinks } from "./TermLinks";
import { UnlockCard } from "./UnlockCard";
import { useIsUnlocked } from "./useIsUnlocked";

const FREE_TERM_IDS: readonly TermId[] = ["mountain", "trueNorth"];
const TERM_IDS: readonly TermId[] = [
  "mountain",
  "trigram",
  "fineDivision",
  "voidLine",
  "facing",
  "trueNorth",
];

interface Props {
  reading: ReadyReading;
  layer: Layer | null;
  onSelectMountain: (mountainIndex: number) => void;
}

export function ReadingDetails({ reading, layer, onSelectMountain }: Readonly<Props>): ReactNode {
  const { mountain, bearingText, details } = reading;
  const isUnlocked = useIsUnlocked(mountain);
  const personalLayer = usePersonalLayer();

  if (!isUnlocked) {
    const benefits = [
      `Favourable and unfavourable points for ${mountain.name}`,
      "Its trigram, fine divisions and void lines",
      "Your own directions, Flying Stars and the year",
    ];
    return (
      <>
        <UnlockCard benefits={benefits} />
        <TermLinks termIds={FREE_TERM_IDS} />
      </>
    );
  }

  return (
    <>
      {details.cornerAim && (
        <Banner tone="warning" icon="arrow-top-left" message={details.cornerAim.text} />
      )}
      {layer && <EntryList title={layer.title} entries={getLayerEntries(layer, reading)} />}
      <DivisionStrip
        key={bearingText}
        divisions={details.divisions}
        currentIndex={details.division?.index}
      />
      <PointsCard details={details} />
      <Deferred>
        {details.advice !== null && (
          <Section>
            <IconLine icon="lightbulb-outline" color="action" text={details.advice} />
          </Section>
        )}
        {details.location && (
          <LocationRow location={details.location} onSelectMountain={onSelectMountain} />
        )}
        {personalLayer && layer?.kind !== "personal" && (
          <EntryList
            title={personalLayer.title}
            entries={getLayerEntries(personalLayer, reading)}
          />
        )}
        <ReadingNotes details={details} />
        <Section title={`About ${formatMountain(mountain)}`}>
          <AppText>{details.summary}</AppText>
          <AppText variant="caption" color="secondary">
            {details.attributesText}
          </AppText>
        </Section>
        <TermLinks termIds={TERM_IDS} />
      </Deferred>
    </>
  );
}
