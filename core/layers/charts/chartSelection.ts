import { getClosestBoundary } from "../../compass/bearing";
import { getMountainAtBearing, MOUNTAINS, type Mountain } from "../../compass/mountains";
import { getStarChart, type ChartSelection, type StarChart } from "./flyingStars";

/** A facing leans (兼向) when it is outside the middle 9° of its mountain. */
const LEAN_BAND_DEG = 3;
/** Narrower than `LEAN_BAND_DEG`, so that sampling cannot skip a chart. */
const MAX_SAMPLE_STEP_DEG = 2;

/** The neighbouring mountain that `facingDeg` leans towards, or null. */
export function findLeanTarget(facingDeg: number): Mountain | null {
  const { distanceDeg, mountainIndexes } = getClosestBoundary(facingDeg);
  if (distanceDeg >= LEAN_BAND_DEG) return null;
  const [first, second] = mountainIndexes.map((index) => MOUNTAINS[index]);
  return first === getMountainAtBearing(facingDeg) ? second : first;
}

/**
 * Every lean takes the replacement chart, except one between a heaven and a human mountain, which
 * share their trigram and polarity.
 */
export function selectChart(facingDeg: number): ChartSelection {
  const facing = getMountainAtBearing(facingDeg);
  const target = findLeanTarget(facingDeg);
  const isReplacement = target !== null && (facing.dragon === "earth" || target.dragon === "earth");
  return { facing, isReplacement };
}

function getStarsKey({ palaces }: StarChart): string {
  return palaces.map(({ mountainStar, waterStar }) => `${mountainStar}${waterStar}`).join();
}

/** The charts within `accuracyDeg` of `facingDeg` whose stars differ from those of its own. */
export function findAlternativeCharts(
  period: number,
  facingDeg: number,
  accuracyDeg: number,
): StarChart[] {
  const maxErrorDeg = Math.min(accuracyDeg, 180);
  const stepCount = Math.ceil(maxErrorDeg / MAX_SAMPLE_STEP_DEG);
  const seenKeys = new Set([getStarsKey(getStarChart(period, selectChart(facingDeg)))]);
  const alternatives: StarChart[] = [];
  for (let step = 1; step <= stepCount; step++) {
    const errorDeg = (maxErrorDeg * step) / stepCount;
    for (const sampleDeg of [facingDeg - errorDeg, facingDeg + errorDeg]) {
      const chart = getStarChart(period, selectChart(sampleDeg));
      const key = getStarsKey(chart);
      if (!seenKeys.has(key)) alternatives.push(chart);
      seenKeys.add(key);
    }
  }
  return alternatives;
}
