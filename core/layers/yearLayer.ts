import { MOUNTAINS, type Mountain } from "../compass/mountains";
import { getMountainTrigram } from "../compass/trigrams";
import { formatMountain } from "../reading/wording";
import { capitalizeText, formatList } from "../text/format";
import { getAnnualChart, type AnnualChart } from "./charts/annualChart";
import { getPeriod } from "./charts/flyingStars";
import type { Palace } from "./charts/luoShu";
import type { Layer, LayerEntry, LayerSquare } from "./layerTypes";
import { describeStar, getStarName, getStarTone } from "./starMeanings";

const FIVE_YELLOW = 5;

const CONVENTIONS =
  "The year turns at Li Chun, about 4 February. San Sha is marked on its three branch " +
  "mountains, where some include the two between them.";

/** A sector in which tradition avoids building work for one year. */
interface Affliction {
  readonly name: string;
  readonly mountains: readonly Mountain[];
  readonly text: string;
}

function getAfflictions({ taiSui, suiPo, sanSha }: AnnualChart): Affliction[] {
  return [
    {
      name: "Tai Sui",
      mountains: [taiSui],
      text: "The seat of the year's own animal. Custom leaves it undisturbed, so put off drilling or digging here.",
    },
    {
      name: "Sui Po",
      mountains: [suiPo],
      text: "The Year Breaker, opposite Tai Sui. Live in it as usual, and save alterations for another year.",
    },
    {
      name: "San Sha",
      mountains: sanSha,
      text: "The side at odds with the year's element. Tradition avoids starting building work here.",
    },
  ];
}

function getAfflictionEntry({ name, mountains, text }: Affliction): LayerEntry {
  const title = `${name}: ${formatList(mountains.map(formatMountain), "and")}`;
  return { tone: "unfavourable", title, text };
}

function getSquare(palace: Palace, star: number, period: number): LayerSquare {
  const title = `${capitalizeText(palace.directionName)}: ${getStarName(star)}`;
  if (star === FIVE_YELLOW) {
    const text =
      "The star that tradition most likes left alone. Keep noise and building work away for the year.";
    return { palace, rows: ["5", "Yellow"], entry: { tone: "unfavourable", title, text } };
  }
  const text = `The year's visiting star ${describeStar(star, period)}.`;
  return { palace, rows: [String(star)], entry: { tone: getStarTone(star, period), title, text } };
}

export function createYearLayer(solarYear: number): Layer {
  const chart = getAnnualChart(solarYear);
  const period = getPeriod(solarYear);
  const squares = chart.palaces.map(({ palace, star }) => getSquare(palace, star, period));
  const fiveYellowSquare = squares[chart.palaces.findIndex(({ star }) => star === FIVE_YELLOW)];
  const afflictions = getAfflictions(chart);

  function getAfflictionsAt(mountain: Mountain): Affliction[] {
    return afflictions.filter(({ mountains }) => mountains.includes(mountain));
  }

  return {
    kind: "year",
    title: `${solarYear}, year of the ${chart.taiSui.zodiacAnimal}`,
    subtitle: `${chart.stemBranch.characters} · Feb ${solarYear} to Feb ${solarYear + 1}`,
    highlights: [...afflictions.map(getAfflictionEntry), fiveYellowSquare.entry],
    squares,
    legend: "Each number is the star that visits that palace for the year.",
    markers: MOUNTAINS.map((mountain) => ({
      mountain,
      names: getAfflictionsAt(mountain).map(({ name }) => name),
    })).filter(({ names }) => names.length > 0),
    conventions: CONVENTIONS,
    getEntries: ({ location }) => {
      if (!location) return [];
      const { entry } = squares[getMountainTrigram(location.index).index];
      return [...getAfflictionsAt(location).map(getAfflictionEntry), entry];
    },
  };
}
