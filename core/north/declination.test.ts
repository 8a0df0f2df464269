import { getVectorDirection } from "../compass/bearing";
import { getUnitVector } from "../geometry/angle";
import { resolveNorth } from "./declination";

const ESTIMATE = { magneticNorthAngleDeg: 3, accuracyDeg: 2 };

describe("resolveNorth", () => {
  it.each([
    ["east", 12, 12],
    ["west", -4.5, 355.5],
  ])("gives magnetic north its true bearing under %s declination", (_side, angleDeg, expected) => {
    const north = resolveNorth(ESTIMATE, { angleDeg, source: "device", latitude: null });
    expect(getVectorDirection(getUnitVector(3), north.planNorthAngleDeg).bearingDeg).toBe(expected);
  });

  it("is magnetic without a declination", () => {
    expect(resolveNorth(ESTIMATE, null)).toEqual({
      planNorthAngleDeg: 3,
      source: "magnetic",
      accuracyDeg: 2,
    });
  });

  it.each([
    ["device", "true"],
    ["override", "manual"],
  ])("labels a declination of zero from the %s as %s", (source, expected) => {
    expect(resolveNorth(ESTIMATE, { angleDeg: 0, source, latitude: null }).source).toBe(expected);
  });

  it("keeps only whole degrees of latitude", () => {
    expect(
      resolveNorth(ESTIMATE, { angleDeg: 1, source: "device", latitude: 22.3193 }).latitude,
    ).toBe(22);
  });
});
