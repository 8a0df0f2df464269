import { toPoints } from "../testing/planFixtures";
import { clipPolygon } from "./clipPolygon";

const BOUNDS = { min: { x: 0, y: 0 }, max: { x: 4, y: 4 } };

// prettier-ignore
test.each([
  ["on the bounds is unchanged", [[0, 0], [4, 0], [4, 4]], [[0, 0], [4, 0], [4, 4]]],
  ["across the bounds is cut", [[2, 1], [6, 2], [2, 3]], [[2, 1], [4, 1.5], [4, 2.5], [2, 3]]],
  ["outside the bounds is removed", [[5, 0], [6, 0], [6, 1]], []],
])("a polygon %s", (_, vertices, expectedVertices) => {
  expect(clipPolygon(toPoints(vertices), BOUNDS)).toEqual(toPoints(expectedVertices));
});
