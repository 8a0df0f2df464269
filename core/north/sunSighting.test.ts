import { getSunPosition, getSunVisibility, resolveSunSighting } from "./sunSighting";

const LONDON = { latitude: 51.5, longitude: 0 };
const JUNE_NOON = new Date("2026-06-21T12:02:00Z");

describe("getSunPosition", () => {
  test("is due south at solar noon in London, at the solstice's altitude", () => {
    expect(getSunPosition(LONDON, JUNE_NOON)).toEqual({
      azimuthDeg: expect.closeTo(180, 0),
      altitudeDeg: expect.closeTo(90 - 51.5 + 23.44, 1),
    });
  });

  test("is due west at the equator on an equinox afternoon", () => {
    expect(
      getSunPosition({ latitude: 0, longitude: 60 }, new Date("2026-03-20T12:00:00Z")).azimuthDeg,
    ).toBeCloseTo(270, 0);
  });
});

describe("getSunVisibility", () => {
  test.each([
    ["usable", LONDON],
    ["overhead", { latitude: 22, longitude: 0 }],
    ["down", { latitude: 22, longitude: 180 }],
  ])("is %s at %j", (expected, position) => {
    expect(getSunVisibility(getSunPosition(position, JUNE_NOON))).toBe(expected);
  });
});

describe("resolveSunSighting", () => {
  const sighting = { target: "shadow", pointingDeg: 40, position: LONDON, date: JUNE_NOON };

  test.each([
    ["shadow", 40],
    ["sun", 220],
  ])("finds north from the noon %s", (target, expectedDeg) => {
    expect(resolveSunSighting({ ...sighting, target }, JUNE_NOON).planNorthAngleDeg).toBeCloseTo(
      expectedDeg,
      0,
    );
  });

  test("puts north a quarter turn clockwise of a western sun", () => {
    const date = new Date("2026-03-20T16:00:00Z");
    const western = {
      target: "sun",
      pointingDeg: 40,
      position: { latitude: 0, longitude: 0 },
      date,
    };
    expect(resolveSunSighting(western, date).planNorthAngleDeg).toBeCloseTo(130, 0);
  });

  test("loses accuracy while the gyroscope carries the sighting", () => {
    const later = new Date(JUNE_NOON.getTime() + 120_000);
    expect(resolveSunSighting(sighting, later).accuracyDeg).toBeGreaterThan(
      2 * resolveSunSighting(sighting, JUNE_NOON).accuracyDeg,
    );
  });
});
