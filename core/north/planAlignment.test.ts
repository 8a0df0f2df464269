import fc from "fast-check";
import { getAngleDifference, getPlanAngle, getUnitVector } from "../geometry/angle";
import { ORIGIN } from "../geometry/point";
import { convertFloorToPlan } from "../scan/floor";
import { angleArbitrary } from "../testing/arbitraries";
import { toPoints } from "../testing/planFixtures";
import { alignBySavedWorld, alignByWall, convertNorthToPlan } from "./planAlignment";

const RIGHT_WALL = toPoints([
  [4, 0],
  [4, 3],
]);

describe("convertNorthToPlan", () => {
  test("gives the faced wall the bearing that the phone had", () => {
    fc.assert(
      fc.property(angleArbitrary, angleArbitrary, (floorNorthDeg, bearingDeg) => {
        const alignment = alignByWall(RIGHT_WALL, floorNorthDeg + bearingDeg);
        const north = convertNorthToPlan(
          { planNorthAngleDeg: floorNorthDeg, source: "true" },
          alignment,
        );
        expect(getAngleDifference(bearingDeg, 90 - north.planNorthAngleDeg)).toBeCloseTo(0);
      }),
    );
  });

  test("turns north as the saved world's anchor turns the floor", () => {
    const anchor = { rotationDeg: 70, offset: ORIGIN, floorHeight: -1.4 };
    const north = convertNorthToPlan(
      { planNorthAngleDeg: 310, source: "true" },
      alignBySavedWorld(anchor),
    );
    expect(north.planNorthAngleDeg).toBeCloseTo(
      getPlanAngle(convertFloorToPlan(getUnitVector(310), anchor)),
    );
  });

  test("adds the alignment's uncertainty to the compass's", () => {
    const north = convertNorthToPlan(
      { planNorthAngleDeg: 0, source: "true", accuracyDeg: 4 },
      { rotationDeg: 0, accuracyDeg: 3 },
    );
    expect(north.accuracyDeg).toBe(5);
  });
});
