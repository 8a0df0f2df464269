import { isReadingBlocked } from "../reading/directionReading";
import type { SpaceDocument } from "../space/documentSchema";
import { getSolarYear } from "./charts/solarYear";
import type { HouseholdMember } from "./household/householdSchema";
import type { Layer, LayerKind } from "./layerTypes";
import { createPersonalLayer } from "./personalLayer";
import { createStarsLayer } from "./starsLayer";
import { createYearLayer } from "./yearLayer";

export interface LayerInputs {
  readonly document: SpaceDocument;
  readonly member: HouseholdMember | null;
  readonly now: Date;
  /** For the year layer: 0 for the current solar year, 1 for the next. */
  readonly yearOffset: number;
}

/** Null when the layer lacks an input: true north, a person, or the home's facing and year. */
export function createLayer(
  kind: LayerKind,
  { document, member, now, yearOffset }: LayerInputs,
): Layer | null {
  if (isReadingBlocked(document.compassMark)) return null;
  switch (kind) {
    case "personal":
      return member && createPersonalLayer(member);
    case "stars":
      return createStarsLayer(document, getSolarYear(now));
    case "year":
      return createYearLayer(getSolarYear(now) + yearOffset);
  }
}
