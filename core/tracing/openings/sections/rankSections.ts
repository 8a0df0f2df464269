import { getSum } from "../../../math/statistics";
import { containsPoint, type Mask } from "../../raster/mask";
import { movePoint } from "../../vectors";
import { compareWithWall, countPanes, type Section } from "./sections";
import { EDGE_ROW } from "./strips";
import type { Wall } from "./walls";

/** Every sample is compared with every other, so their number is limited. */
const SAMPLES = { minStride: 3, maxCount: 400, cornerClearance: 3 };
const ALIKE = { maxThicknessDifference: 4, maxDifference: 0.2, textureNoise: 4 };
/** Few windows reach a corner. */
const CORNER = { maxDistance: 22, weight: 3 };
/** A partition ends on a wall, and never on a window, a railing or a dimension line. */
const JUNCTION = { probeDistances: [8, 18, 28, 38], maxDistance: 14, weight: 8 };
/** Hatched sections match each other less often than they should. */
const HATCHING = { bonusPerTexture: 0.04, maxBonus: 0.8 };
const PENALTY_PER_PANE = 0.2;

interface Sample {
  readonly section: Section;
  readonly weight: number;
}

function areAlike(a: Section, b: Section): boolean {
  return (
    Math.abs(a.thickness - b.thickness) <= ALIKE.maxThicknessDifference &&
    Math.abs(a.texture - b.texture) < Math.max(a.texture, b.texture) / 2 + ALIKE.textureNoise &&
    compareWithWall(a, b, ALIKE.maxDifference) < ALIKE.maxDifference
  );
}

function getPriorWeight(section: Section): number {
  const bonus = Math.min(HATCHING.maxBonus, HATCHING.bonusPerTexture * section.texture);
  return (1 + bonus) / (1 + PENALTY_PER_PANE * countPanes(section));
}

/** The columns at which a partition meets the wall. */
function findJunctionColumns(wall: Wall, partitions: Mask): number[] {
  const { face, faceRow, thickness, start, end } = wall;
  const depths = JUNCTION.probeDistances.map(
    (distance) => faceRow - EDGE_ROW + thickness + distance,
  );
  return face.points.flatMap((point, column) => {
    const isJunction =
      Math.min(column - start, end - column) > JUNCTION.maxDistance &&
      depths.every((depth) => containsPoint(partitions, movePoint(point, face.normal, depth)));
    return isJunction ? [column] : [];
  });
}

function sampleWall(wall: Wall, stride: number, partitions: Mask): Sample[] {
  const junctions = findJunctionColumns(wall, partitions);
  return wall.sections.flatMap((section, index) => {
    const { column } = section;
    const cornerDistance = Math.min(column - wall.start, wall.end - column);
    if (index % stride !== 0 || cornerDistance <= SAMPLES.cornerClearance) return [];
    if (junctions.some((junction) => Math.abs(junction - column) < JUNCTION.maxDistance)) {
      return [{ section, weight: JUNCTION.weight }];
    }
    return [{ section, weight: cornerDistance < CORNER.maxDistance ? CORNER.weight : 1 }];
  });
}

/** A sample of the sections, from the likeliest to show a plain wall to the least likely. */
export function rankSections(walls: readonly Wall[], partitions: Mask): Section[] {
  const sectionCount = getSum(walls.map(({ sections }) => sections.length));
  const stride = Math.max(SAMPLES.minStride, Math.ceil(sectionCount / SAMPLES.maxCount));
  const samples = walls.flatMap((wall) => sampleWall(wall, stride, partitions));
  return samples
    .map(({ section }) => {
      const matches = samples.filter((sample) => areAlike(sample.section, section));
      const voteCount = getSum(matches.map(({ weight }) => weight));
      return { section, score: voteCount * getPriorWeight(section) };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ section }) => section);
}
