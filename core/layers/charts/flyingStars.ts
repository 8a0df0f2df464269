import { getOffsetMountain, getOppositeMountain, type Mountain } from "../../compass/mountains";
import { getLuoShuTrigram, getMountainTrigram } from "../../compass/trigrams";
import { CENTRE_NUMBER, getFlownStar, PALACES, wrapStar, type Flight, type Palace } from "./luoShu";

const FIRST_PERIOD_YEAR = 1864;
const PERIOD_YEARS = 20;
const DRAGON_OFFSETS: Record<Mountain["dragon"], number> = { earth: -1, heaven: 0, human: 1 };

export interface PalaceStars {
  readonly palace: Palace;
  readonly mountainStar: number;
  readonly waterStar: number;
  readonly periodStar: number;
}

/** In order: 旺山旺向, 上山下水, 雙星到向 and 雙星到坐. Only a replacement chart can be irregular. */
export type ChartType = "thriving" | "reversed" | "doubleFacing" | "doubleSitting" | "irregular";

export interface ChartSelection {
  readonly facing: Mountain;
  /** True for a replacement chart (替卦), and false for an ordinary one (下卦). */
  readonly isReplacement: boolean;
}

export interface StarChart extends ChartSelection {
  readonly period: number;
  readonly sitting: Mountain;
  readonly type: ChartType;
  /** In the order of `PALACES`. */
  readonly palaces: readonly PalaceStars[];
}

export function getPeriod(solarYear: number): number {
  return wrapStar(Math.floor((solarYear - FIRST_PERIOD_YEAR) / PERIOD_YEARS) + 1);
}

/** The flight that starts from the period star in the palace of `mountain`. */
function getSeededFlight(periodFlight: Flight, mountain: Mountain, isReplacement: boolean): Flight {
  const seed = getFlownStar(periodFlight, getMountainTrigram(mountain.index));
  // 5 has no trigram, so it takes the polarity of `mountain` and is never replaced.
  if (seed === CENTRE_NUMBER) {
    return { centreStar: seed, isAscending: mountain.polarity === "yang" };
  }
  const middleMountainIndex = getLuoShuTrigram(seed).index * 3;
  const seedMountain = getOffsetMountain(middleMountainIndex, DRAGON_OFFSETS[mountain.dragon]);
  return {
    centreStar: isReplacement ? seedMountain.replacementStar : seed,
    isAscending: seedMountain.polarity === "yang",
  };
}

function getChartType(period: number, front: PalaceStars, back: PalaceStars): ChartType {
  if (back.mountainStar === period && front.waterStar === period) return "thriving";
  if (front.mountainStar === period && back.waterStar === period) return "reversed";
  if (front.mountainStar === period && front.waterStar === period) return "doubleFacing";
  if (back.mountainStar === period && back.waterStar === period) return "doubleSitting";
  return "irregular";
}

export function getStarChart(period: number, { facing, isReplacement }: ChartSelection): StarChart {
  const sitting = getOppositeMountain(facing.index);
  const periodFlight = { centreStar: period, isAscending: true };
  const mountainFlight = getSeededFlight(periodFlight, sitting, isReplacement);
  const waterFlight = getSeededFlight(periodFlight, facing, isReplacement);
  const palaces = PALACES.map((palace) => ({
    palace,
    mountainStar: getFlownStar(mountainFlight, palace),
    waterStar: getFlownStar(waterFlight, palace),
    periodStar: getFlownStar(periodFlight, palace),
  }));
  const front = palaces[getMountainTrigram(facing.index).index];
  const back = palaces[getMountainTrigram(sitting.index).index];
  const type = getChartType(period, front, back);
  return { period, facing, sitting, isReplacement, type, palaces };
}
