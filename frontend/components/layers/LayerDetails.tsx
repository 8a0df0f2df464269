import type { Layer } from "@roomrose/core/layers/layerTypes";
import type { ReactNode } from "react";
import { ReadingFooter } from "../reading/ReadingFooter";
import { TermLinks } from "../reading/TermLinks";
import { Section } from "../shared/lists/Section";
import { AppText } from "../shared/text/AppText";
import { EntryList } from "./EntryList";
import { LAYER_DESCRIPTIONS } from "./layerDescriptions";
import { NineSquares } from "./NineSquares";

export function LayerDetails({ layer }: Readonly<{ layer: Layer }>): ReactNode {
  return (
    <>
      <NineSquares layer={layer} />
      <EntryList entries={layer.highlights} />
      <EntryList title="Direction by direction" entries={layer.squares.map(({ entry }) => entry)} />
      <Section title="Where schools differ">
        <AppText color="secondary">{layer.conventions}</AppText>
      </Section>
      <TermLinks termIds={LAYER_DESCRIPTIONS[layer.kind].termIds} />
      <ReadingFooter />
    </>
  );
}
