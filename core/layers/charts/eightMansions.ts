import { getDirection } from "../../compass/bearing";
import { getLuoShuTrigram, getMountainTrigram, type Trigram } from "../../compass/trigrams";
import { CENTRE_NUMBER, wrapStar } from "./luoShu";

export const KUA_NUMBERS: readonly number[] = [1, 2, 3, 4, 6, 7, 8, 9];
const EAST_GROUP_KUAS: readonly number[] = [1, 3, 4, 9];

export type Sex = "female" | "male";

/** What one of the eight directions means for one Kua number. */
export interface Mansion {
  readonly name: string;
  readonly meaning: string;
  /** From 4 (the best) to 1 when favourable, and from -1 to -4 (the worst) when unfavourable. */
  readonly score: number;
  /** The lines in which the direction's trigram differs from the Kua's, as in `Trigram.lines`. */
  readonly changedLines: number;
  readonly advice: string;
}

const MANSIONS: readonly Mansion[] = [
  {
    name: "Sheng Qi",
    meaning: "Vitality",
    score: 4,
    changedLines: 0b001,
    advice: "The best of the eight. Face it at a desk, or use a door on this side.",
  },
  {
    name: "Tian Yi",
    meaning: "Renewal",
    score: 3,
    changedLines: 0b110,
    advice: "The usual first choice for the head of the bed, and good to face at meals.",
  },
  {
    name: "Yan Nian",
    meaning: "Harmony",
    score: 2,
    changedLines: 0b111,
    advice: "Favours getting on with others. Suits a shared bed or a sofa.",
  },
  {
    name: "Fu Wei",
    meaning: "Stability",
    score: 1,
    changedLines: 0b000,
    advice: "Quiet and steady. Suits reading, study and meditation.",
  },
  {
    name: "Huo Hai",
    meaning: "Setback",
    score: -1,
    changedLines: 0b100,
    advice: "Only mildly unfavourable. Accept it when the room allows nothing better.",
  },
  {
    name: "Liu Sha",
    meaning: "Unrest",
    score: -2,
    changedLines: 0b101,
    advice: "Held to scatter attention. Better for a bathroom or passage than a desk.",
  },
  {
    name: "Wu Gui",
    meaning: "Friction",
    score: -3,
    changedLines: 0b011,
    advice: "Held to fray tempers. Fine for short tasks, less so for a favourite seat.",
  },
  {
    name: "Jue Ming",
    meaning: "Drain",
    score: -4,
    changedLines: 0b010,
    advice: "The least favoured of the eight. Give it to storage, and turn the bed elsewhere.",
  },
];

/** The usual formulas take the year's digital root, which equals the year modulo 9. */
export function getKua(solarYear: number, sex: Sex): number {
  const kua = wrapStar(sex === "male" ? 11 - solarYear : 4 + solarYear);
  if (kua !== CENTRE_NUMBER) return kua;
  return sex === "male" ? 2 : 8;
}

export function getKuaGroup(kua: number): "east" | "west" {
  return EAST_GROUP_KUAS.includes(kua) ? "east" : "west";
}

export function getMansion(kua: number, direction: Trigram): Mansion {
  const changedLines = getLuoShuTrigram(kua).lines ^ direction.lines;
  const mansion = MANSIONS.find((candidate) => candidate.changedLines === changedLines);
  if (!mansion) throw new Error(`changedLines ${changedLines} matches no mansion`);
  return mansion;
}

/** Ranks a true bearing for a person. */
export function getMansionAtBearing(kua: number, bearingDeg: number): Mansion {
  return getMansion(kua, getMountainTrigram(getDirection(bearingDeg).mountainIndex));
}
