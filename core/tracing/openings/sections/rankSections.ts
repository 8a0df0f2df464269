import { getSum } from "../../../math/statistics";
import { compareWithWall, countPanes, type Section } from "./sections";
import type { Wall } from "./walls";

/** Every sample is compared with every other, so their number is limited. */
const SAMPLES = { minStride: 3, maxCount: 400, cornerClearance: 3 };
const ALIKE = { maxThicknessDifference: 4, maxDifference: 0.2, textureNoise: 4 };
/** Few windows reach a corner. */
const CORNER = { maxDistance: 22, weight: 3 };
/** Hatched sections match each other less often than they should. */
const HATCHING = { bonusPerTexture: 0.04, maxBonus: 0.8 };
const PENALTY_PER_PANE = 0.5;

function areAlike(a: Section, b: Section): boolean {
  return (
    Math.abs(a.thickness - b.thickness) <= ALIKE.maxThicknessDifference &&
    Math.abs(a.texture - b.texture) < Math.max(a.texture, b.texture) / 2 + ALIKE.textureNoise &&
    compareWithWall(a, b) < ALIKE.maxDifference
  );
}

function getPriorWeight(section: Section): number {
  const bonus = Math.min(HATCHING.maxBonus, HATCHING.bonusPerTexture * section.texture);
  return (1 + bonus) / (1 + PENALTY_PER_PANE * countPanes(section));
}

/** A sample of the sections, from the likeliest to show a plain wall to the least likely. */
export function rankSections(walls: readonly Wall[]): Section[] {
  const sectionCount = getSum(walls.map(({ sections }) => sections.length));
  const stride = Math.max(SAMPLES.minStride, Math.ceil(sectionCount / SAMPLES.maxCount));
  const samples = walls.flatMap(({ sections, start, end }) =>
    sections.flatMap((section, index) => {
      const cornerDistance = Math.min(section.column - start, end - section.column);
      if (index % stride !== 0 || cornerDistance <= SAMPLES.cornerClearance) return [];
      return [{ section, weight: cornerDistance < CORNER.maxDistance ? CORNER.weight : 1 }];
    }),
  );
  return samples
    .map(({ section }) => {
      const matches = samples.filter((sample) => areAlike(sample.section, section));
      const voteCount = getSum(matches.map(({ weight }) => weight));
      return { section, score: voteCount * getPriorWeight(section) };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ section }) => section);
}
