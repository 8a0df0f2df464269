import {
  convertAndroidMotion,
  convertIosMotion,
  convertMagnetometer,
  getDeclination,
} from "./sensorConversion";

/** An upright phone that accelerates to its right, with `alpha` at 180°/s. */
const MOTION = {
  acceleration: { x: 2, y: 0, z: 0, timestamp: 12.5 },
  accelerationIncludingGravity: { x: 2, y: -9.8, z: 0, timestamp: 12.5 },
  rotationRate: { alpha: 180, beta: 90, gamma: 0, timestamp: 12.5 },
};

describe("convertIosMotion", () => {
  test("returns upward gravity without hand motion", () => {
    expect(convertIosMotion(MOTION).acceleration).toEqual([0, 9.8, 0]);
  });

  test("reads alpha as the z axis", () => {
    expect(convertIosMotion(MOTION).rotationRate).toEqual([0, Math.PI / 2, Math.PI]);
  });

  test("converts the timestamp from seconds", () => {
    expect(convertIosMotion(MOTION).timestampMs).toBe(12_500);
  });

  test.each(["acceleration", "rotationRate"])("returns null for an event without %s", (key) => {
    expect(convertIosMotion({ ...MOTION, [key]: null })).toBeNull();
  });
});

describe("convertAndroidMotion", () => {
  test("points out of the screen of a phone lying face up", () => {
    const { acceleration } = convertAndroidMotion({ x: 0, y: 0, z: 1, timestamp: 1 }, null);
    expect(acceleration[2]).toBeCloseTo(9.81, 2);
  });
});

describe("convertMagnetometer", () => {
  test("keeps the axes and the unit", () => {
    expect(convertMagnetometer({ x: 0, y: 20, z: -40, timestamp: 1 })).toEqual([0, 20, -40]);
  });

  test("returns null for an uncalibrated, all-zero field", () => {
    expect(convertMagnetometer({ x: 0, y: 0, z: 0, timestamp: 1 })).toBeNull();
  });
});

describe("getDeclination", () => {
  test.each([
    ["east", 100, 112, 12],
    ["west", 100, 95.5, -4.5],
    ["east across north", 355, 7, 12],
    ["west across north", 3, 353, -10],
    ["no fix", 100, -1, null],
    ["an invalid magnetic heading", -1, 100, null],
  ])("handles %s", (_case, magHeading, trueHeading, expected) => {
    expect(getDeclination({ magHeading, trueHeading, accuracy: 3 })).toBe(expected);
  });
});
