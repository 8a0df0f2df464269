import {
  convertAccelerometer,
  convertDeviceMotion,
  convertMagnetometer,
  getDeclination,
} from "./sensorConversion";

/** An upright phone that accelerates to its right, with `alpha` at 180°/s. */
const MOTION = {
  acceleration: { x: 2, y: 0, z: 0, timestamp: 12.5 },
  accelerationIncludingGravity: { x: 2, y: -9.8, z: 0, timestamp: 12.5 },
  rotationRate: { alpha: 180, beta: 90, gamma: 0, timestamp: 12.5 },
};

describe("convertDeviceMotion", () => {
  test.each(["ios", "android"])("returns upward gravity without hand motion on %s", (platform) => {
    expect(convertDeviceMotion(MOTION, platform).acceleration).toEqual([0, 9.8, 0]);
  });

  test("reads alpha as the z axis on iOS", () => {
    expect(convertDeviceMotion(MOTION, "ios").rotationRate).toEqual([0, Math.PI / 2, Math.PI]);
  });

  test("reads alpha as the x axis on Android", () => {
    expect(convertDeviceMotion(MOTION, "android").rotationRate).toEqual([Math.PI, Math.PI / 2, 0]);
  });

  test("converts the timestamp from seconds", () => {
    expect(convertDeviceMotion(MOTION, "ios").timestampMs).toBe(12_500);
  });

  test.each(Object.keys(MOTION))("returns null for an event without %s", (key) => {
    expect(convertDeviceMotion({ ...MOTION, [key]: undefined }, "android")).toBeNull();
  });
});

describe("convertAccelerometer", () => {
  test.each([
    ["ios", -1],
    ["android", 1],
  ])("points out of the screen of a phone lying face up on %s", (platform, z) => {
    const { acceleration } = convertAccelerometer({ x: 0, y: 0, z, timestamp: 1 }, platform);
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
    ["west across north on iOS", 3, 353, -10],
    ["west across north on Android", 3, -7, -10],
    ["no fix", 100, -1, null],
    ["an invalid magnetic heading", -1, 100, null],
  ])("handles %s", (_case, magHeading, trueHeading, expected) => {
    expect(getDeclination({ magHeading, trueHeading, accuracy: 3 })).toBe(expected);
  });
});
