export const STEM_COUNT = 10;
export const BRANCH_COUNT = 12;

const STEM_CHARACTERS = "甲乙丙丁戊己庚辛壬癸";
const STEM_NAMES = "Jia Yi Bing Ding Wu Ji Geng Xin Ren Gui".split(" ");
const BRANCH_CHARACTERS = "子丑寅卯辰巳午未申酉戌亥";
const BRANCH_NAMES = "Zi Chou Yin Mao Chen Si Wu Wei Shen You Xu Hai".split(" ");

/** A term of the sexagenary cycle, which names both fine divisions and years. */
export interface StemBranch {
  /** Such as "Jia Zi". */
  readonly name: string;
  /** Such as "甲子". Identical in traditional and simplified script. */
  readonly characters: string;
}

export function getStemBranch(stemIndex: number, branchIndex: number): StemBranch {
  return {
    name: `${STEM_NAMES[stemIndex]} ${BRANCH_NAMES[branchIndex]}`,
    characters: STEM_CHARACTERS[stemIndex] + BRANCH_CHARACTERS[branchIndex],
  };
}
