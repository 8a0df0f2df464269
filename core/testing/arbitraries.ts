import fc from "fast-check";
import { getUnitVector } from "../geometry/angle";
import { scalePoint, type Point } from "../geometry/point";

/** Whole tenths of a degree in [0, 360). */
export const angleArbitrary: fc.Arbitrary<number> = fc
  .integer({ min: 0, max: 3599 })
  .map((tenths) => tenths / 10);

/** Simple star-shaped polygons with 4 to 12 vertices, convex or not. */
export const outlineArbitrary: fc.Arbitrary<Point[]> = fc
  .array(fc.integer({ min: 200, max: 800 }), { minLength: 4, maxLength: 12 })
  .map((radiiCm) =>
    radiiCm.map((radiusCm, index) =>
      scalePoint(getUnitVector((360 * index) / radiiCm.length), radiusCm / 100),
    ),
  );
