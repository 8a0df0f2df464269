import type { Layer } from "@roomrose/core/layers/layerTypes";
import type { ReactNode } from "react";
import { ReadingFooter } from "../reading/ReadingFooter";
import { TermLinks } from "../reading/TermLinks";
import { AppText } from "../shared/AppText";
import { IconButton } from "../shared/IconButton";
import { PanelTitle } from "../shared/PanelTitle";
import { Section } from "../shared/Section";
import { Sheet } from "../shared/Sheet";
import { EntryList } from "./EntryList";
import { LAYER_DESCRIPTIONS } from "./layerDescriptions";
import { NineSquares } from "./NineSquares";

interface Props {
  layer: Layer;
  onClose: () => void;
}

export function LayerSheet({ layer, onClose }: Readonly<Props>): ReactNode {
  const header = (
    <PanelTitle title={layer.title} subtitle={layer.subtitle}>
      <IconButton icon="close" label="Close details" variant="filled" onPress={onClose} />
    </PanelTitle>
  );
  return (
    <Sheet header={header} onClose={onClose}>
      <NineSquares layer={layer} />
      <EntryList entries={layer.highlights} />
      <EntryList title="Direction by direction" entries={layer.squares.map(({ entry }) => entry)} />
      <Section title="Where schools differ">
        <AppText color="secondary">{layer.conventions}</AppText>
      </Section>
      <TermLinks termIds={LAYER_DESCRIPTIONS[layer.kind].termIds} />
      <ReadingFooter />
    </Sheet>
  );
}
