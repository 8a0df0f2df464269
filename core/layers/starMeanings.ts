import { wrapStar } from "./charts/luoShu";
import type { LayerTone } from "./layerTypes";

interface StarMeaning {
  readonly name: string;
  /** Completes a sentence whose subject is the star. */
  readonly description: string;
  /** The tone outside the star's own period and the period before it. */
  readonly baseTone: LayerTone;
}

const STAR_MEANINGS: readonly StarMeaning[] = [
  { name: "One White", description: "favours clear thought", baseTone: "neutral" },
  { name: "Two Black", description: "is slow and heavy", baseTone: "unfavourable" },
  { name: "Three Jade", description: "is brisk and outspoken", baseTone: "neutral" },
  { name: "Four Green", description: "favours study and the arts", baseTone: "neutral" },
  { name: "Five Yellow", description: "is forceful when stirred", baseTone: "unfavourable" },
  { name: "Six White", description: "favours order and duty", baseTone: "neutral" },
  { name: "Seven Red", description: "is talkative and sharp", baseTone: "neutral" },
  { name: "Eight White", description: "favours steady effort", baseTone: "neutral" },
  { name: "Nine Purple", description: "favours warmth and company", baseTone: "neutral" },
];

export function getStarName(star: number): string {
  return STAR_MEANINGS[star - 1].name;
}

/** The stars of the current and the next period are in season, and favourable. */
export function getStarTone(star: number, currentPeriod: number): LayerTone {
  const isInSeason = star === currentPeriod || star === wrapStar(currentPeriod + 1);
  return isInSeason ? "favourable" : STAR_MEANINGS[star - 1].baseTone;
}

/** Such as "favours clear thought, and is coming into season". */
export function describeStar(star: number, currentPeriod: number): string {
  const { description } = STAR_MEANINGS[star - 1];
  if (getStarTone(star, currentPeriod) !== "favourable") return description;
  return `${description}, and is ${star === currentPeriod ? "in" : "coming into"} season`;
}
