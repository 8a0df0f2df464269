import type { LayerKind } from "@roomrose/core/layers/layerTypes";
import type { TermId } from "@roomrose/core/reading/terms";

interface LayerDescription {
  readonly label: string;
  readonly title: string;
  readonly benefits: readonly string[];
  readonly termIds: readonly TermId[];
}

export const LAYER_KINDS: readonly LayerKind[] = ["personal", "stars", "year"];

export const LAYER_DESCRIPTIONS: Record<LayerKind, LayerDescription> = {
  personal: {
    label: "Personal",
    title: "Your own directions",
    benefits: ["Four favourable and four unfavourable directions for each person at home"],
    termIds: ["kua", "trigram", "liChun"],
  },
  stars: {
    label: "Stars",
    title: "Flying Stars",
    benefits: ["This home's own chart, drawn on the plan", "Where to rest and where to be busy"],
    termIds: ["flyingStars", "palace", "sitting"],
  },
  year: {
    label: "This year",
    title: "This year",
    benefits: ["The visiting stars of this year and next", "Where to put off building work"],
    termIds: ["flyingStars", "palace", "liChun"],
  },
};
