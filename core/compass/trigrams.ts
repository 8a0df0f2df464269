import type { LabelLanguage } from "../settings/settingsSchema";

const TRIGRAM_COUNT = 8;
export const TRIGRAM_SPAN_DEG = 45;

export type DirectionCode = "N" | "NE" | "E" | "SE" | "S" | "SW" | "W" | "NW";

/** One of the five elements (wu xing), as distinct from an element of a plan. */
export type FiveElement = "wood" | "fire" | "earth" | "metal" | "water";

export interface Trigram {
  /** 0 (north) to 7, clockwise. The trigram is centred on `index * TRIGRAM_SPAN_DEG`. */
  readonly index: number;
  readonly code: DirectionCode;
  readonly directionName: string;
  readonly name: string;
  readonly traditional: string;
  readonly simplified: string;
  readonly element: FiveElement;
  /** The trigram's number in the Luo Shu square, which is also its Kua and star number. */
  readonly luoShuNumber: number;
  /** The bottom, middle and top lines as bits, from high to low. A set bit is an unbroken line. */
  readonly lines: number;
}

/** The Later Heaven arrangement, clockwise from north. */
// prettier-ignore
export const TRIGRAMS: readonly Trigram[] = [
  { index: 0, code: "N", directionName: "north", name: "Kan", traditional: "坎", simplified: "坎", element: "water", luoShuNumber: 1, lines: 0b010 },
  { index: 1, code: "NE", directionName: "north-east", name: "Gen", traditional: "艮", simplified: "艮", element: "earth", luoShuNumber: 8, lines: 0b001 },
  { index: 2, code: "E", directionName: "east", name: "Zhen", traditional: "震", simplified: "震", element: "wood", luoShuNumber: 3, lines: 0b100 },
  { index: 3, code: "SE", directionName: "south-east", name: "Xun", traditional: "巽", simplified: "巽", element: "wood", luoShuNumber: 4, lines: 0b011 },
  { index: 4, code: "S", directionName: "south", name: "Li", traditional: "離", simplified: "离", element: "fire", luoShuNumber: 9, lines: 0b101 },
  { index: 5, code: "SW", directionName: "south-west", name: "Kun", traditional: "坤", simplified: "坤", element: "earth", luoShuNumber: 2, lines: 0b000 },
  { index: 6, code: "W", directionName: "west", name: "Dui", traditional: "兌", simplified: "兑", element: "metal", luoShuNumber: 7, lines: 0b110 },
  { index: 7, code: "NW", directionName: "north-west", name: "Qian", traditional: "乾", simplified: "乾", element: "metal", luoShuNumber: 6, lines: 0b111 },
];

/** Each trigram holds three mountains, and mountain 0 is the middle one of trigram 0. */
export function getMountainTrigram(mountainIndex: number): Trigram {
  return TRIGRAMS[Math.round(mountainIndex / 3) % TRIGRAM_COUNT];
}

/** Throws for 5, which belongs to the centre and has no trigram. */
export function getLuoShuTrigram(luoShuNumber: number): Trigram {
  const trigram = TRIGRAMS.find((candidate) => candidate.luoShuNumber === luoShuNumber);
  if (!trigram) throw new Error(`luoShuNumber ${luoShuNumber} has no trigram`);
  return trigram;
}

export function getTrigramCharacter(trigram: Trigram, labelLanguage: LabelLanguage): string {
  return labelLanguage === "simplified" ? trigram.simplified : trigram.traditional;
}
