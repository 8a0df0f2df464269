import { normalizeAngle } from "../geometry/angle";
import { FENJIN_SPAN_DEG } from "./bearing";
import { MOUNTAINS } from "./mountains";
import { getStemBranch, type StemBranch } from "./stemsAndBranches";

/** In order: 旺相, 孤, 虛 and 龜甲空亡. */
export type FenjinGrade = "thriving" | "solitary" | "hollow" | "tortoiseShell";

/** One of the 120 fine divisions. */
export interface Fenjin extends StemBranch {
  /** 0 to 4, clockwise within the mountain. */
  readonly index: number;
  readonly grade: FenjinGrade;
  readonly isUsable: boolean;
  /** The range is [startDeg, endDeg), and wraps past north for the middle division of Zi. */
  readonly startDeg: number;
  readonly centreDeg: number;
  readonly endDeg: number;
}

function getGrade(fenjinIndex: number, isYangBranch: boolean): FenjinGrade {
  if (fenjinIndex === 1 || fenjinIndex === 3) return "thriving";
  if (fenjinIndex === 2) return "tortoiseShell";
  return isYangBranch ? "solitary" : "hollow";
}

export function getFenjin(mountainIndex: number, fenjinIndex: number): Fenjin {
  // Branches are the even mountains. Each odd mountain repeats the branch before it.
  const branchIndex = Math.floor(mountainIndex / 2);
  const isYangBranch = branchIndex % 2 === 0;
  // A yang branch pairs with the five even stems, and a yin branch with the five odd ones.
  const stemIndex = 2 * fenjinIndex + (isYangBranch ? 0 : 1);
  const grade = getGrade(fenjinIndex, isYangBranch);
  const startDeg = MOUNTAINS[mountainIndex].startDeg + fenjinIndex * FENJIN_SPAN_DEG;
  return {
    ...getStemBranch(stemIndex, branchIndex),
    index: fenjinIndex,
    grade,
    isUsable: grade === "thriving",
    startDeg: normalizeAngle(startDeg),
    centreDeg: normalizeAngle(startDeg + FENJIN_SPAN_DEG / 2),
    endDeg: normalizeAngle(startDeg + FENJIN_SPAN_DEG),
  };
}
