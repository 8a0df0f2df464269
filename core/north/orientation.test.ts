import fc from "fast-check";
import { getAngleDifference } from "../geometry/angle";
import { angleArbitrary } from "../testing/arbitraries";
import { createOrientation } from "../testing/syntheticWalk";
import { composeRotations, getPointingAngle, isLyingFlat } from "./orientation";

function expectPointing(orientation, expectedDeg) {
  expect(getAngleDifference(expectedDeg, getPointingAngle(orientation))).toBeCloseTo(0, 4);
}

describe("getPointingAngle", () => {
  test("does not change with tilt, from flat through upright to past the horizon", () => {
    fc.assert(
      fc.property(angleArbitrary, fc.integer({ min: -100, max: 90 }), (yawDeg, pitchDeg) =>
        expectPointing(createOrientation(yawDeg, pitchDeg), yawDeg),
      ),
    );
  });

  test("follows the camera in landscape and upside down", () => {
    fc.assert(
      fc.property(
        angleArbitrary,
        fc.integer({ min: -74, max: 74 }),
        fc.constantFrom(90, -90, 180),
        (yawDeg, pitchDeg, rollDeg) =>
          expectPointing(createOrientation(yawDeg, pitchDeg, rollDeg), yawDeg),
      ),
    );
  });

  test("does not change when a raised phone is held askew", () => {
    expectPointing(createOrientation(70, -45, 20), 70);
  });

  test("does not change when a flat phone leans to one side", () => {
    expectPointing(composeRotations([0, 0.08, 0, 1], createOrientation(70, -90)), 70);
  });
});

describe("isLyingFlat", () => {
  test.each([
    [-90, true],
    [-80, true],
    [-70, false],
    [0, false],
    [90, false],
  ])("at a pitch of %d° is %s", (pitchDeg, expected) => {
    expect(isLyingFlat(createOrientation(40, pitchDeg))).toBe(expected);
  });
});
