import fc from "fast-check";
import { outlineArbitrary } from "../testing/arbitraries";
import { RECTANGLE_OUTLINE, toPoints } from "../testing/planFixtures";
import { getPolygonCentroid, isCounterClockwise, isSimplePolygon } from "./polygon";

describe("isSimplePolygon", () => {
  // prettier-ignore
  test.each([
    ["crossing edges", [[0, 0], [2, 2], [2, 0], [0, 2]]],
    ["collinear vertices", [[0, 0], [1, 0], [2, 0]]],
    ["a repeated vertex", [[0, 0], [2, 0], [2, 0], [2, 2]]],
    ["a vertex on another edge", [[0, 0], [4, 0], [4, 4], [2, 0], [0, 4]]],
    ["two vertices", [[0, 0], [1, 1]]],
  ])("rejects %s", (_, pairs) => {
    expect(isSimplePolygon(toPoints(pairs))).toBe(false);
  });

  test("accepts star-shaped polygons", () => {
    fc.assert(fc.property(outlineArbitrary, (outline) => isSimplePolygon(outline)));
  });
});

test("isCounterClockwise assumes +y up", () => {
  expect(isCounterClockwise(RECTANGLE_OUTLINE)).toBe(true);
});

test("getPolygonCentroid weights by area, not by vertex count", () => {
  const outline = [...RECTANGLE_OUTLINE, { x: 0, y: 2 }, { x: 0, y: 1 }];
  expect(getPolygonCentroid(outline)).toEqual({ x: 2, y: 1.5 });
});
