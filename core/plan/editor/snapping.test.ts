import fc from "fast-check";
import { rotatePoint } from "../../geometry/angle";
import { getDistance, ORIGIN } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import { getDominantAxis } from "../../geometry/wallAxis";
import { angleArbitrary, outlineArbitrary } from "../../testing/arbitraries";
import { toPairs } from "../../testing/editorFixtures";
import { RECTANGLE_OUTLINE, toPoints } from "../../testing/planFixtures";
import { snapPoint, snapWallDistance } from "./snapping";

const RADIUS = 0.2;

describe("snapPoint", () => {
  // prettier-ignore
  test.each([
    ["leaves a point that is near nothing", [3, 1], [[0, 0]], [], [3, 1]],
    ["levels a wall with its anchor", [3, 0.1], [[0, 0]], [], [3, 0]],
    ["squares a corner between two anchors", [3.9, 0.1], [[0, 0], [4, 3]], [], [4, 0]],
    ["lands on a detected wall", [2, 1.1], [], [[[0, 1], [5, 1]]], [2, 1]],
    ["finds a corner that detected walls stop short of", [5.1, 0.9], [], [[[0, 1], [4.9, 1]], [[5, 1.1], [5, 4]]], [5, 1]],
    ["ignores the extension of a distant wall", [9, 1.1], [], [[[0, 1], [5, 1]]], [9, 1.1]],
    ["keeps the true angle of a slanted wall", [3, 0], [[0, 0]], [[[0, 0], [6, 0.3]]], [2.992519, 0.149626]],
    ["stays on the same face of a thick wall", [3, 0.14], [[0, 0]], [[[1, 0.15], [6, 0.15]]], [3, 0]],
  ])("%s", (_, [x, y], anchors, wallLines, expected) => {
    const targets = { anchors: toPoints(anchors), axisDeg: 0, wallLines: wallLines.map(toPoints) };
    expect(toPairs([snapPoint({ x, y }, targets, RADIUS).point])).toEqual([expected]);
  });

  test("squares a corner on a plan turned by any angle", () => {
    fc.assert(
      fc.property(angleArbitrary, (angleDeg) => {
        const outline = RECTANGLE_OUTLINE.map((point) => rotatePoint(point, angleDeg));
        const axisDeg = getDominantAxis(getPolygonEdges(outline));
        const targets = { anchors: [outline[1], outline[3]], axisDeg, wallLines: [] };
        const { point } = snapPoint(rotatePoint({ x: 4.1, y: 2.9 }, angleDeg), targets, RADIUS);
        expect(getDistance(point, outline[2])).toBeCloseTo(0, 6);
      }),
    );
  });

  test("never moves a point further than the diagonal of the radius", () => {
    const coordinate = fc.integer({ min: -80, max: 80 }).map((value) => value / 10);
    fc.assert(
      fc.property(
        outlineArbitrary,
        fc.record({ x: coordinate, y: coordinate }),
        angleArbitrary,
        fc.nat(2),
        (outline, point, axisDeg, radius) => {
          const targets = { anchors: [ORIGIN], axisDeg, wallLines: getPolygonEdges(outline) };
          expect(getDistance(snapPoint(point, targets, radius).point, point)).toBeLessThanOrEqual(
            radius * Math.SQRT2,
          );
        },
      ),
    );
  });
});

// prettier-ignore
test.each([
  ["lines up with an anchor", [[9, -1]], [], 1],
  ["lands on a parallel wall", [], [[[1, -1], [3, -1]]], 1],
  ["ignores a wall at another angle", [], [[[2, -2], [2, 0]]], 0.9],
  ["ignores a parallel wall elsewhere on the plan", [], [[[8, -1], [9, -1]]], 0.9],
])("snapWallDistance %s", (_, anchors, wallLines, expected) => {
  const targets = { anchors: toPoints(anchors), wallLines: wallLines.map(toPoints) };
  expect(snapWallDistance(toPoints([[0, 0], [4, 0]]), 0.9, targets, RADIUS)).toBeCloseTo(expected, 6);
});
