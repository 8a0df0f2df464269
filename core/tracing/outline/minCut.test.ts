import fc from "fast-check";
import { isPixelSet } from "../raster/mask";
import { findBestRegion, type CutProblem } from "./minCut";

const SIDE = 5;
const INNER_CELLS = [6, 7, 8, 11, 12, 13, 16, 17, 18];

function scoreRegion({ gains, borderCosts }: CutProblem, cells: number[]) {
  return cells.reduce((score, cell) => {
    const exposedSides = [-1, 1, -SIDE, SIDE].filter((offset) => !cells.includes(cell + offset));
    return score + gains[cell] - exposedSides.length * borderCosts[cell];
  }, 0);
}

describe("findBestRegion", () => {
  test("scores as high as the best of all possible regions", () => {
    const lengths = { minLength: SIDE ** 2, maxLength: SIDE ** 2 };
    const allRegions = Array.from({ length: 2 ** INNER_CELLS.length }, (_, bits) =>
      INNER_CELLS.filter((_, index) => bits & (1 << index)),
    );
    fc.assert(
      fc.property(
        fc.int32Array({ ...lengths, min: -20, max: 30 }),
        fc.int32Array({ ...lengths, min: 0, max: 10 }),
        (gains, borderCosts) => {
          const problem = { width: SIDE, height: SIDE, gains, borderCosts };
          const region = findBestRegion(problem);
          const cells = INNER_CELLS.filter((cell) =>
            isPixelSet(region, cell % SIDE, Math.floor(cell / SIDE)),
          );
          const bestScore = Math.max(...allRegions.map((other) => scoreRegion(problem, other)));
          expect(scoreRegion(problem, cells)).toBe(bestScore);
        },
      ),
    );
  });
});
