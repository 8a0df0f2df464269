import { createTestDocument } from "../testing/planFixtures";
import {
  applyDeclinationOverride,
  compareNorth,
  isMeasuredMagneticMark,
  replaceNorth,
} from "./recalibration";

const LATER = new Date("2027-02-01T10:00:00Z");
const SITE_FACTS = {
  declinationDeg: -4.5,
  latitude: 22,
  worldAnchor: {
    fileName: `${"a".repeat(64)}.worldmap`,
    rotationDeg: 5,
    offset: { x: 1, y: 2 },
    floorHeight: -1.4,
  },
};
const SAVED = createTestDocument({
  north: { planNorthAngleDeg: 358, source: "true", accuracyDeg: 3, ...SITE_FACTS },
});

describe("replaceNorth", () => {
  const replaced = replaceNorth(SAVED, { planNorthAngleDeg: 28, source: "manual" }, LATER);

  test("records the new angle, source and time, without the old accuracy", () => {
    expect(replaced.compassMark).toMatchObject({
      planNorthAngleDeg: 28,
      source: "manual",
      accuracyDeg: null,
      capturedAt: LATER.toISOString(),
    });
  });

  test("keeps the saved world and the site's declination", () => {
    expect(replaced.compassMark).toMatchObject(SITE_FACTS);
  });
});

describe("applyDeclinationOverride", () => {
  test("makes a magnetic mark manual", () => {
    const { compassMark } = createTestDocument({
      north: { planNorthAngleDeg: 27.5, source: "magnetic", accuracyDeg: 2 },
    });
    expect(applyDeclinationOverride(compassMark, -4.5)).toMatchObject({
      planNorthAngleDeg: 32,
      source: "manual",
      accuracyDeg: 2,
    });
  });
});

describe("isMeasuredMagneticMark", () => {
  test.each([
    ["magnetic", 2, true],
    ["magnetic", null, false],
    ["true", 2, false],
    ["manual", 2, false],
  ])("for source %s and accuracy %s is %s", (source, accuracyDeg, expected) => {
    expect(isMeasuredMagneticMark({ ...SAVED.compassMark, source, accuracyDeg })).toBe(expected);
  });
});

describe("compareNorth", () => {
  test("gives the difference between the two displayed angles", () => {
    const document = createTestDocument({ north: { planNorthAngleDeg: 31.26, source: "manual" } });
    const { changeDeg } = compareNorth(document, { planNorthAngleDeg: 31.94, source: "manual" });
    expect(changeDeg).toBeCloseTo(31.9 - 31.3);
  });

  test("measures the change across 0°", () => {
    expect(compareNorth(SAVED, { planNorthAngleDeg: 2, source: "manual" }).changeDeg).toBe(4);
  });

  test.each([
    [2, 0],
    [20, 8],
  ])("lists the elements that change mountain with north at %d°", (planNorthAngleDeg, expected) => {
    expect(
      compareNorth(SAVED, { planNorthAngleDeg, source: "manual" }).mountainChanges,
    ).toHaveLength(expected);
  });

  test.each([
    [0, 2, "agree"],
    [0, 8, "lessAccurate"],
    [10, 2, "disagree"],
    [10, null, null],
  ])("judges %d° ±%s° as %s", (planNorthAngleDeg, accuracyDeg, expected) => {
    expect(compareNorth(SAVED, { planNorthAngleDeg, source: "true", accuracyDeg }).verdict).toBe(
      expected,
    );
  });

  test("gives no verdict against a magnetic mark, which measures another direction", () => {
    const magnetic = createTestDocument({
      north: { planNorthAngleDeg: 20, source: "magnetic", accuracyDeg: 2 },
    });
    expect(
      compareNorth(magnetic, { planNorthAngleDeg: 32, source: "true", accuracyDeg: 2 }).verdict,
    ).toBeNull();
  });
});
