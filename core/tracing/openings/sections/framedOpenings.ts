import type { Point } from "../../../geometry/point";
import { isBounded, isCluttered, sampleWindow } from "./classifyWalls";
import { countPanes, type Section } from "./sections";
import { findStretches, type Stretch } from "./stretches";
import type { Wall } from "./walls";

const MIN_LENGTH = 24;
const MIN_JAMB_SHARE = 0.6;

export interface FramedOpening {
  /** On the wall's face. */
  readonly centre: Point;
  readonly isGlazed: boolean;
}

function isFramed(stretch: Stretch): boolean {
  const { wall, start, end } = stretch;
  return (
    end - start >= MIN_LENGTH &&
    isBounded(stretch) &&
    !isCluttered(stretch) &&
    [start, end].every((column) => wall.jambShares[column] > MIN_JAMB_SHARE)
  );
}

/** The openings that lie between two jambs in a wall whose section is `usual`. */
export function findFramedOpenings(walls: readonly Wall[], usual: Section): FramedOpening[] {
  return walls
    .flatMap((wall) => findStretches(wall, [usual]))
    .filter(isFramed)
    .map((stretch) => ({
      centre: stretch.wall.face.points[Math.floor((stretch.start + stretch.end) / 2)],
      isGlazed: sampleWindow(stretch).some(({ lineCount }) => lineCount > countPanes(usual)),
    }));
}
