import { getVectorDirection } from "../compass/bearing";
import { getUnitVector } from "../geometry/angle";
import { resolveNorth } from "./declination";

const ESTIMATE = { magneticNorthAngleDeg: 3, accuracyDeg: 2 };

describe("resolveNorth", () => {
  test.each([
    ["east", 12, 12],
    ["west", -4.5, 355.5],
  ])("gives magnetic north its true bearing under %s declination", (_side, angleDeg, expected) => {
    const north = resolveNorth(ESTIMATE, { angleDeg, source: "device", latitude: null });
    expect(getVectorDirection(getUnitVector(3), north.planNorthAngleDeg).bearingDeg).toBe(expected);
  });

  test("is magnetic without a declination", () => {
    expect(resolveNorth(ESTIMATE, null)).toEqual({
      planNorthAngleDeg: 3,
      source: "magnetic",
      accuracyDeg: 2,
    });
  });

  test.each([
    ["device", "true"],
    ["override", "manual"],
  ])("labels a declination of zero from the %s as %s", (source, expected) => {
    expect(resolveNorth(ESTIMATE, { angleDeg: 0, source, latitude: null }).source).toBe(expected);
  });

  test("keeps only whole degrees of latitude", () => {
    expect(
      resolveNorth(ESTIMATE, { angleDeg: 1, source: "device", latitude: 22.3193 }).latitude,
    ).toBe(22);
  });
});
