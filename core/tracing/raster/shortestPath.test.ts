import fc from "fast-check";
import { createMask, fillRun, invertMask, setPixel } from "./mask";
import { findShortestPath } from "./shortestPath";

const SIZE = { width: 40, height: 40 };
const EVERY_PIXEL = invertMask(createMask(SIZE));

function createTarget(x: number, y: number) {
  const target = createMask(SIZE);
  setPixel(target, { x, y });
  return target;
}

describe("findShortestPath", () => {
  test("takes the Manhattan distance where there is no obstacle", () => {
    const coordinate = fc.integer({ min: 0, max: 39 });
    fc.assert(
      fc.property(coordinate, coordinate, (x, y) => {
        const path = findShortestPath(EVERY_PIXEL, { x: 0, y: 0 }, createTarget(x, y), Infinity);
        expect(path).toHaveLength(x + y + 1);
      }),
      { numRuns: 20 },
    );
  });

  test("goes around an obstacle", () => {
    const obstacle = createMask(SIZE);
    fillRun(obstacle, 1, 0, 10);
    const path = findShortestPath(
      invertMask(obstacle),
      { x: 0, y: 0 },
      createTarget(0, 2),
      Infinity,
    );
    expect(path).toContainEqual({ x: 10, y: 1 });
  });

  test("returns null when the target is beyond maxLength", () => {
    expect(findShortestPath(EVERY_PIXEL, { x: 0, y: 0 }, createTarget(5, 0), 4)).toBeNull();
  });
});
