import { formatBearing } from "../compass/bearing";
import { getMountainTrigram } from "../compass/trigrams";
import { formatAccuracy } from "../reading/accuracyNote";
import { formatMountain } from "../reading/wording";
import { formatList } from "../text/format";
import { findAlternativeCharts, findLeanTarget } from "./charts/chartSelection";
import { getKuaGroup } from "./charts/eightMansions";
import { getPeriod, type ChartType, type StarChart } from "./charts/flyingStars";
import type { LayerEntry } from "./layerTypes";

const MAX_LISTED_CHARTS = 3;

export interface HomeInputs {
  readonly facingDeg: number;
  readonly accuracyDeg: number | null;
  readonly builtYear: number;
}

const CHART_TYPE_ENTRIES: Record<ChartType, LayerEntry> = {
  thriving: {
    tone: "favourable",
    title: "Thriving mountain, thriving water",
    text: "The most prized type of chart. It suits quiet rooms at the back and open space in front.",
  },
  reversed: {
    tone: "unfavourable",
    title: "Reversed mountain and water",
    text: "This type of chart turns the usual layout round: it prefers quiet in front and activity at the back.",
  },
  doubleFacing: {
    tone: "neutral",
    title: "Double stars at the facing",
    text: "Both of the period's own stars are at the front, which suits open space with something solid beyond it.",
  },
  doubleSitting: {
    tone: "neutral",
    title: "Double stars at the sitting",
    text: "Both of the period's own stars are at the back, which suits a garden or well-used room there.",
  },
  irregular: {
    tone: "neutral",
    title: "Irregular chart",
    text: "This replacement chart is none of the four classic types, so read it palace by palace.",
  },
};

function getHouseEntry({ sitting }: StarChart, { facingDeg, builtYear }: HomeInputs): LayerEntry {
  const { name, directionName, luoShuNumber } = getMountainTrigram(sitting.index);
  const group = getKuaGroup(luoShuNumber);
  return {
    tone: "neutral",
    title: `${name} house`,
    text:
      `Built in ${builtYear} and facing ${formatBearing(facingDeg)}. A home takes the trigram at its back, ` +
      `here the ${directionName}, which is said to suit people of the ${group} group.`,
  };
}

function getLeanEntry(chart: StarChart, { facingDeg }: HomeInputs): LayerEntry | null {
  const target = findLeanTarget(facingDeg);
  if (!target) return null;
  const lean = `At ${formatBearing(facingDeg)} the facing leans towards ${formatMountain(target)}`;
  if (chart.isReplacement) {
    const text = `${lean}, so the replacement chart is used instead of the ordinary one.`;
    return { tone: "neutral", title: "Replacement chart", text };
  }
  const text = `${lean}, which shares its trigram and polarity, so the ordinary chart stands. Some schools would use the replacement chart.`;
  return { tone: "neutral", title: "Leaning facing", text };
}

function getAccuracyEntry(chart: StarChart, inputs: HomeInputs): LayerEntry | null {
  if (inputs.accuracyDeg === null) return null;
  const names = findAlternativeCharts(chart.period, inputs.facingDeg, inputs.accuracyDeg).map(
    ({ facing, isReplacement }) =>
      `the ${isReplacement ? "replacement" : "ordinary"} chart facing ${facing.name}`,
  );
  if (names.length === 0) return null;
  const others =
    names.length > MAX_LISTED_CHARTS ? "several other charts" : formatList(names, "and");
  return {
    tone: "unfavourable",
    title: "Another chart is possible",
    text: `North is known to ${formatAccuracy(inputs.accuracyDeg)}, which also allows ${others}. Recalibrate to be sure.`,
  };
}

function getPeriodEntry(chart: StarChart, { builtYear }: HomeInputs): LayerEntry | null {
  if (getPeriod(builtYear - 1) === chart.period) return null;
  return {
    tone: "neutral",
    title: `Period ${chart.period} began in ${builtYear}`,
    text: `If the home was finished before about 4 February that year, enter ${builtYear - 1} instead.`,
  };
}

export function getChartHighlights(chart: StarChart, inputs: HomeInputs): LayerEntry[] {
  return [
    CHART_TYPE_ENTRIES[chart.type],
    getLeanEntry(chart, inputs),
    getAccuracyEntry(chart, inputs),
    getPeriodEntry(chart, inputs),
    getHouseEntry(chart, inputs),
  ].filter((entry) => entry !== null);
}
