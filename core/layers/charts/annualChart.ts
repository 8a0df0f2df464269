import {
  getOffsetMountain,
  getOppositeMountain,
  MOUNTAINS,
  type Mountain,
} from "../../compass/mountains";
import {
  BRANCH_COUNT,
  getStemBranch,
  STEM_COUNT,
  type StemBranch,
} from "../../compass/stemsAndBranches";
import { getFlownStar, PALACES, wrapStar, type Palace } from "./luoShu";

/** A Jia Zi year, the first of the sexagenary cycle. */
const CYCLE_START_YEAR = 4;
/** The middle mountain of San Sha for the water, metal, fire and wood trines: Wu, Mao, Zi, You. */
const SAN_SHA_MIDDLE_INDEXES = [12, 6, 0, 18];

export interface AnnualChart {
  readonly solarYear: number;
  readonly stemBranch: StemBranch;
  /** In the order of `PALACES`. Five Yellow is the palace whose star is 5. */
  readonly palaces: readonly { readonly palace: Palace; readonly star: number }[];
  readonly taiSui: Mountain;
  readonly suiPo: Mountain;
  /** Three branch mountains, clockwise. */
  readonly sanSha: readonly Mountain[];
}

export function getAnnualChart(solarYear: number): AnnualChart {
  const cycleYear = solarYear - CYCLE_START_YEAR;
  const branchIndex = cycleYear % BRANCH_COUNT;
  const taiSui = MOUNTAINS[branchIndex * 2];
  // The branches of a trine are four apart.
  const sanShaMiddleIndex = SAN_SHA_MIDDLE_INDEXES[branchIndex % 4];
  const flight = { centreStar: wrapStar(11 - solarYear), isAscending: true };
  return {
    solarYear,
    stemBranch: getStemBranch(cycleYear % STEM_COUNT, branchIndex),
    palaces: PALACES.map((palace) => ({ palace, star: getFlownStar(flight, palace) })),
    taiSui,
    suiPo: getOppositeMountain(taiSui.index),
    sanSha: [-2, 0, 2].map((offset) => getOffsetMountain(sanShaMiddleIndex, offset)),
  };
}
