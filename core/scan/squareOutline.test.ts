import fc from "fast-check";
import { rotatePoint } from "../geometry/angle";
import { addPoints, getDistance } from "../geometry/point";
import { getPolygonEdges, isSimplePolygon } from "../geometry/polygon";
import { angleArbitrary, outlineArbitrary } from "../testing/arbitraries";
import { L_SHAPED_OUTLINE, toPoints } from "../testing/planFixtures";
import { squareOutline } from "./squareOutline";
import { getAxisDeviation, getDominantAxis } from "../geometry/wallAxis";

const errorArbitrary = fc.integer({ min: -4, max: 4 }).map((errorCm) => errorCm / 100);
const cornerErrorsArbitrary = fc.array(fc.record({ x: errorArbitrary, y: errorArbitrary }), {
  minLength: 6,
  maxLength: 6,
});
const tappedRoomArbitrary = fc
  .tuple(angleArbitrary, cornerErrorsArbitrary)
  .map(([angleDeg, errors]) =>
    L_SHAPED_OUTLINE.map((corner, index) =>
      rotatePoint(addPoints(corner, errors[index]), angleDeg),
    ),
  );

describe("squareOutline", () => {
  test("makes every angle of a roughly tapped L a right angle", () => {
    fc.assert(
      fc.property(tappedRoomArbitrary, (corners) => {
        const walls = getPolygonEdges(squareOutline(corners));
        const axisDeg = getDominantAxis(walls);
        walls.forEach((wall) => expect(getAxisDeviation(wall, axisDeg)).toBeCloseTo(0, 6));
      }),
    );
  });

  test("moves no corner much further than it was mis-tapped", () => {
    fc.assert(
      fc.property(tappedRoomArbitrary, (corners) => {
        squareOutline(corners).forEach((corner, index) =>
          expect(getDistance(corner, corners[index])).toBeLessThan(0.1),
        );
      }),
    );
  });

  // prettier-ignore
  test.each([
    ["a cut corner", [[0, 0], [4, 0], [4, 2], [3, 3], [0, 3]]],
    ["a wall 10° out of square", [[0, 0], [5, 0], [5.7, 4], [0, 4]]],
    ["a shallow bay", [[0, 0], [6, 0], [6, 4], [4, 4.6], [2, 4.6], [0, 4]]],
  ] as const)("leaves %s as it is", (_name, pairs) => {
    const outline = toPoints(pairs);
    const squared = squareOutline(outline);
    outline.forEach((corner, index) => expect(getDistance(corner, squared[index])).toBeCloseTo(0));
  });

  test("removes a tap in the middle of a straight wall", () => {
    // prettier-ignore
    expect(squareOutline(toPoints([[0, 0], [2, 0.04], [4, 0], [4, 3], [0, 3]]))).toHaveLength(4);
  });

  test("always returns a simple polygon", () => {
    fc.assert(fc.property(outlineArbitrary, (outline) => isSimplePolygon(squareOutline(outline))));
  });
});
