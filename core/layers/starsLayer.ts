import { getMountainTrigram } from "../compass/trigrams";
import { formatMountain } from "../reading/wording";
import type { SpaceDocument } from "../space/documentSchema";
import { capitalizeText } from "../text/format";
import { getChartHighlights } from "./chartHighlights";
import { selectChart } from "./charts/chartSelection";
import { getPeriod, getStarChart, type PalaceStars, type StarChart } from "./charts/flyingStars";
import type { Palace } from "./charts/luoShu";
import type { Layer, LayerSquare, LayerTone } from "./layerTypes";
import { describeStar, getStarTone } from "./starMeanings";

const CONVENTIONS =
  "Follows Xuan Kong. The period comes from the year of completion, where some use the year of " +
  "moving in. A facing leans outside the middle 9° of its mountain, and replacement stars are " +
  "from the Shen table. Palaces are 45° sectors from the centre.";

/** The tone and use of a palace, by the tone of its mountain star and then of its water star. */
const PALACE_USES: Record<LayerTone, Record<LayerTone, readonly [LayerTone, string]>> = {
  favourable: {
    favourable: ["favourable", "good for rest and activity"],
    neutral: ["favourable", "good for a bed or a quiet seat"],
    unfavourable: ["favourable", "good for rest, if kept quiet"],
  },
  neutral: {
    favourable: ["favourable", "good for a door or a busy room"],
    neutral: ["neutral", "fine for everyday use"],
    unfavourable: ["unfavourable", "best kept quiet"],
  },
  unfavourable: {
    favourable: ["favourable", "good for activity, less so for sleep"],
    neutral: ["unfavourable", "not a first choice for a bed"],
    unfavourable: ["unfavourable", "best given to storage"],
  },
};

function getRole({ facing, sitting }: StarChart, palace: Palace): LayerSquare["role"] {
  if (palace === getMountainTrigram(facing.index)) return "facing";
  return palace === getMountainTrigram(sitting.index) ? "sitting" : undefined;
}

function getSquare(chart: StarChart, stars: PalaceStars, currentPeriod: number): LayerSquare {
  const { palace, mountainStar, waterStar, periodStar } = stars;
  const mountainTone = getStarTone(mountainStar, currentPeriod);
  const [tone, use] = PALACE_USES[mountainTone][getStarTone(waterStar, currentPeriod)];
  return {
    palace,
    rows: [`${mountainStar}–${waterStar}`, String(periodStar)],
    role: getRole(chart, palace),
    entry: {
      tone,
      title: `${capitalizeText(palace.directionName)}: ${use}`,
      text:
        `Mountain star ${mountainStar}, for rest, ${describeStar(mountainStar, currentPeriod)}. ` +
        `Water star ${waterStar}, for activity, ${describeStar(waterStar, currentPeriod)}.`,
    },
  };
}

/** Null until the home has a facing and a year. `solarYear` decides which stars are in season. */
export function createStarsLayer(document: SpaceDocument, solarYear: number): Layer | null {
  const { facingElementId, builtYear } = document.home;
  const facingDeg = document.elements.find(({ id }) => id === facingElementId)?.facingBearingDeg;
  if (facingDeg === undefined || builtYear === null) return null;

  const { accuracyDeg } = document.compassMark;
  const chart = getStarChart(getPeriod(builtYear), selectChart(facingDeg));
  const squares = chart.palaces.map((stars) => getSquare(chart, stars, getPeriod(solarYear)));
  return {
    kind: "stars",
    title: `Period ${chart.period} Flying Stars`,
    subtitle: `Sitting ${formatMountain(chart.sitting)}, facing ${formatMountain(chart.facing)}`,
    highlights: getChartHighlights(chart, { facingDeg, accuracyDeg, builtYear }),
    squares,
    legend:
      "The mountain star is on the left, the water star on the right and the period star below.",
    markers: [],
    conventions: CONVENTIONS,
    getEntries: ({ location }) =>
      location ? [squares[getMountainTrigram(location.index).index].entry] : [],
  };
}
