import fc from "fast-check";
import { furnitureItemSchema } from "../furniture/furnitureSchema";
import { interpolatePoints, ORIGIN, type Point } from "../geometry/point";
import { getPolygonEdges, type Polygon } from "../geometry/polygon";
import { outlineArbitrary } from "./arbitraries";
import { createTestItem, createTestOpening } from "./furnitureFixtures";
import { toPoints } from "./planFixtures";

/** A prime denominator keeps generated geometry off the rules' exact thresholds. */
const ratioArbitrary = fc.noBias(fc.integer({ min: 1, max: 9972 })).map((value) => value / 9973);

/** Rectangles and L shapes that contain the origin. */
const squareRoomArbitrary = fc
  .tuple(fc.array(ratioArbitrary, { minLength: 4, maxLength: 4 }), fc.boolean())
  .map(([[widthRatio, depthRatio, notchX, notchY], hasNotch]) => {
    const [x, y] = [1.5 + widthRatio * 2.5, 1.5 + depthRatio * 2.5];
    // prettier-ignore
    return toPoints(
      hasNotch
        ? [[-x, -y], [x, -y], [x, notchY], [notchX, notchY], [notchX, y], [-x, y]]
        : [[-x, -y], [x, -y], [x, y], [-x, y]],
    );
  });

/** The point at `ratio` of the way round `outline`, counting each wall equally. */
function getBoundaryPoint(outline: Polygon, ratio: number): Point {
  const position = ratio * outline.length;
  return interpolatePoints(...getPolygonEdges(outline)[Math.floor(position)], position % 1);
}

/** Square and irregular rooms, with a door, up to two more openings, and one to four pieces. */
export const furnishedRoomArbitrary = fc
  .record({
    outline: fc.oneof(squareRoomArbitrary, outlineArbitrary),
    openings: fc.array(fc.tuple(fc.constantFrom("door", "window"), ratioArbitrary), {
      minLength: 1,
      maxLength: 3,
    }),
    furniture: fc.array(
      fc.tuple(
        fc.constantFrom(...furnitureItemSchema.shape.kind.options),
        ratioArbitrary,
        ratioArbitrary,
        ratioArbitrary,
      ),
      { minLength: 1, maxLength: 4 },
    ),
  })
  .map(({ outline, openings, furniture }) => ({
    outline,
    openings: openings.map(([type, ratio], index) => {
      const { x, y } = getBoundaryPoint(outline, ratio);
      return createTestOpening(index === 0 ? "door" : type, [x, y], 0.83 + index * 0.141);
    }),
    furniture: furniture.map(([kind, boundaryRatio, distanceRatio, turnRatio]) => {
      const { x, y } = interpolatePoints(
        ORIGIN,
        getBoundaryPoint(outline, boundaryRatio),
        distanceRatio,
      );
      return createTestItem(kind, [x, y], turnRatio * 360);
    }),
  }));
