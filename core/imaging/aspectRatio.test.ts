import fc from "fast-check";
import { getUnitVector } from "../geometry/angle";
import { addPoints, scalePoint } from "../geometry/point";
import { angleArbitrary } from "../testing/arbitraries";
import { PHOTO_SIZE, projectSheet } from "../testing/photoFixtures";
import { moveQuadCorner } from "./adjustment";
import { estimateAspectRatio } from "./aspectRatio";

test("recovers a sheet's proportions from any viewpoint of a typical camera", () => {
  const widthArbitrary = fc.integer({ min: 50, max: 200 });
  fc.assert(
    fc.property(widthArbitrary, fc.nat(45), angleArbitrary, (width, tiltDeg, tiltAxisDeg) => {
      const corners = projectSheet({ width, height: 100 }, { tiltDeg, tiltAxisDeg });
      expect(estimateAspectRatio(corners, PHOTO_SIZE)).toBeCloseTo(width / 100, 2);
    }),
  );
});

test("recovers the proportions under a 2× zoom when both pairs of sides converge", () => {
  const camera = { tiltDeg: 30, tiltAxisDeg: 25, focalLengthMm: 52 };
  const corners = projectSheet({ width: 150, height: 100 }, camera);
  expect(Math.abs(estimateAspectRatio(corners, PHOTO_SIZE) / 1.5 - 1)).toBeLessThan(0.005);
});

test("a corner misplaced by 1% of the photo, a slip of a finger, changes the proportions by less than 3%", () => {
  const corners = projectSheet({ width: 150, height: 100 }, { tiltDeg: 30, tiltAxisDeg: 0 });
  fc.assert(
    fc.property(fc.nat(3), angleArbitrary, (cornerIndex, angleDeg) => {
      const target = addPoints(corners[cornerIndex], scalePoint(getUnitVector(angleDeg), 0.01));
      const aspectRatio = estimateAspectRatio(
        moveQuadCorner(corners, cornerIndex, target),
        PHOTO_SIZE,
      );
      expect(Math.abs(aspectRatio / 1.5 - 1)).toBeLessThan(0.03);
    }),
  );
});
