import { MOUNTAINS, type Mountain } from "../compass/mountains";
import { getMountainTrigram } from "../compass/trigrams";
import { capitalizeText } from "../text/format";
import { getFenjinReadings } from "./fenjinReading";
import type { ReadyReading } from "./readingTypes";
import { formatBearingRange, formatMountainDirection } from "./wording";

const KIND_NAMES: Record<Mountain["kind"], string> = {
  stem: "Heavenly stem",
  branch: "Earthly branch",
  trigram: "Corner trigram",
};

/** The reading of a whole mountain. The reading of a bearing extends it. */
export function getSectorReading(mountainIndex: number): ReadyReading {
  const mountain = MOUNTAINS[mountainIndex];
  const trigram = getMountainTrigram(mountainIndex);
  const name = `Sector ${mountain.code}`;
  return {
    status: "ready",
    name,
    caption: `${name} · spans`,
    mountain,
    bearingDeg: null,
    bearingText: formatBearingRange(mountain),
    accuracyText: null,
    boundaryNote: null,
    details: {
      trigramText: [formatMountainDirection(mountain), `${trigram.name} trigram`, trigram.element]
        .map(capitalizeText)
        .join(" · "),
      attributesText: [
        mountain.pinyin,
        KIND_NAMES[mountain.kind],
        capitalizeText(mountain.element),
      ].join(" · "),
      summary: mountain.summary,
      advice: null,
      favourable: mountain.favourable,
      unfavourable: mountain.unfavourable,
      divisions: getFenjinReadings(mountainIndex),
      division: null,
      notes: [],
      location: null,
      cornerAim: null,
    },
  };
}
