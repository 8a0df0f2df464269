import fc from "fast-check";
import { angleArbitrary } from "../testing/arbitraries";
import { PHOTO_SIZE, projectSheet } from "../testing/photoFixtures";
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
