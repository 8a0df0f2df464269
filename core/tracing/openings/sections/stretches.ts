import { clampNumber } from "../../../math/scalar";
import { compareWithWall, type Section } from "./sections";
import { PROFILE_SPACING } from "./strips";
import type { Wall } from "./walls";

/** A section with this difference from the wall counts for neither side, and in full `margin` away. */
const DIFFERENCE = { neutral: 0.27, margin: 0.12 };
/** In columns of clear evidence, for each end of a stretch. */
const END_COST = { atJamb: 4, withoutJamb: 26, atCorner: 20 };
/** Keeps a stretch out of a corner, where there is no evidence, when all else is equal. */
const CORNER_EVIDENCE = -0.003;

/** Columns `start` to `end` (exclusive) of a wall. */
export interface Stretch {
  readonly wall: Wall;
  readonly start: number;
  readonly end: number;
}

/** A division of a wall so far. Stretches start at even indexes of `columns`, and end at odd ones. */
interface Division {
  readonly score: number;
  readonly columns: readonly number[];
}

/** For each section of `wall`, from -1 if it matches one of `plainSections` to 1 if it clearly doesn't. */
export function weighSections(wall: Wall, plainSections: readonly Section[]): number[] {
  return wall.sections.map((section) => {
    const difference = Math.min(...plainSections.map((plain) => compareWithWall(section, plain)));
    return clampNumber((difference - DIFFERENCE.neutral) / DIFFERENCE.margin, -1, 1);
  });
}

export function getSections({ wall, start, end }: Stretch): Section[] {
  return wall.sections.filter(({ column }) => column >= start && column < end);
}

/** The better of going on with `current` and switching over from `other` at `column`. */
function chooseDivision(
  current: Division,
  other: Division,
  column: number,
  cost: number,
): Division {
  const score = other.score - cost;
  return score > current.score ? { score, columns: [...other.columns, column] } : current;
}

/**
 * The stretches of `wall` that are unlike `plainSections`. The Viterbi algorithm takes in the most
 * evidence for the fewest ends, so marks that cross a wall neither make a stretch nor split one.
 */
export function findStretches(wall: Wall, plainSections: readonly Section[]): Stretch[] {
  const { atJamb, withoutJamb, atCorner } = END_COST;
  let plain: Division = { score: 0, columns: [] };
  let odd: Division = { score: -atCorner, columns: [0] };
  weighSections(wall, plainSections).forEach((weight, index) => {
    const column = PROFILE_SPACING * index;
    const cost = withoutJamb + (atJamb - withoutJamb) * wall.jambShares[column];
    const centre = wall.sections[index].column;
    const evidence = centre < wall.start || centre > wall.end ? CORNER_EVIDENCE : weight;
    const { score, columns } = chooseDivision(odd, plain, column, cost);
    plain = chooseDivision(plain, odd, column, cost);
    odd = { score: score + PROFILE_SPACING * evidence, columns };
  });
  const { columns } = chooseDivision(plain, odd, wall.face.points.length, atCorner);
  return columns.flatMap((start, index) =>
    index % 2 === 0 ? [{ wall, start, end: columns[index + 1] }] : [],
  );
}
