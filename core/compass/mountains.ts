import { getCyclicItem } from "../math/cycle";
import type { ElementType } from "../plan/planSchema";
import type { LabelLanguage } from "../settings/settingsSchema";
import { getDirection, MOUNTAIN_COUNT } from "./bearing";
import mountainData from "./mountainData.json";
import type { FiveElement } from "./trigrams";

export interface Mountain {
  /** 0 (Zi, centred on north) to 23, clockwise. */
  readonly index: number;
  /** Pinyin without tone marks, such as "Zi". */
  readonly name: string;
  /** Identical in traditional and simplified script. */
  readonly character: string;
  readonly pinyin: string;
  /** The compass code, such as "N2". */
  readonly code: string;
  readonly trigramGroup: string;
  /** The range is [startDeg, endDeg), and wraps past north for Zi. */
  readonly startDeg: number;
  readonly endDeg: number;
  readonly kind: "stem" | "branch" | "trigram";
  /** The mountain's own element, which can differ from its trigram's. */
  readonly element: FiveElement;
  /** The position within the trigram, clockwise: earth, heaven, human. */
  readonly dragon: "earth" | "heaven" | "human";
  /** Xuan Kong polarity. San He polarity is a different system. */
  readonly polarity: "yin" | "yang";
  readonly zodiacAnimal: string | null;
  /** The star that seeds a replacement Flying Star chart, from the Shen table. */
  readonly replacementStar: number;
  /** When true, the text below is part of the subscriber's full reading. */
  readonly isPremium: boolean;
  readonly summary: string;
  readonly favourable: readonly string[];
  readonly unfavourable: readonly string[];
  /** One line for each type of element that faces this mountain. */
  readonly facingAdvice: Readonly<Record<ElementType, string>>;
}

// TypeScript widens the string unions of imported JSON; mountains.test.ts validates the values.
export const MOUNTAINS = mountainData as readonly Mountain[];

export function getMountainLabel(mountainIndex: number, labelLanguage: LabelLanguage): string {
  const mountain = MOUNTAINS[mountainIndex];
  if (labelLanguage === "pinyin") return mountain.name;
  return labelLanguage === "code" ? mountain.code : mountain.character;
}

export function getMountainAtBearing(bearingDeg: number): Mountain {
  return MOUNTAINS[getDirection(bearingDeg).mountainIndex];
}

/** The mountain `offset` steps clockwise from `mountainIndex`. */
export function getOffsetMountain(mountainIndex: number, offset: number): Mountain {
  return getCyclicItem(MOUNTAINS, mountainIndex + offset);
}

export function getOppositeMountain(mountainIndex: number): Mountain {
  return getOffsetMountain(mountainIndex, MOUNTAIN_COUNT / 2);
}
