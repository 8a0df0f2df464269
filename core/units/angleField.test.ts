import fc from "fast-check";
import { formatBearing } from "../compass/bearing";
import { angleArbitrary } from "../testing/arbitraries";
import { bearingField, declinationField, formatDeclination } from "./angleField";

describe("bearingField", () => {
  test.each([
    "30.5",
    "30,5°",
    " 30.5 º",
    "３０．５",
    "30。5度",
    "30.5 degrees",
    "30° 30′",
    "30度30分0秒",
    "٣٠٫٥",
    "۳۰٫۵",
    "-329.5",
  ])("%j is 30.5", (text) => {
    expect(bearingField.parse(text)).toBeCloseTo(30.5);
  });

  test("a superscript zero is a degree sign and not a digit", () => {
    expect(bearingField.parse("30⁰")).toBe(30);
  });

  test.each(["135° SE", "135se", "SE 135°"])("the compass reading %j is 135", (text) => {
    expect(bearingField.parse(text)).toBe(135);
  });

  test.each(["30° W", "S 30 E", "SE"])("%j, which may mean another angle, is rejected", (text) => {
    expect(bearingField.safeParse(text).success).toBe(false);
  });

  test("360 wraps to 0", () => {
    expect(bearingField.parse("360")).toBe(0);
  });

  test.each(["", "north", "361", "30.5.1", "30 5", "1e2", "30° 75'", "3²"])(
    "%j is rejected",
    (text) => {
      expect(bearingField.safeParse(text).success).toBe(false);
    },
  );

  test("parses the output of formatBearing", () => {
    fc.assert(fc.property(angleArbitrary, (deg) => bearingField.parse(formatBearing(deg)) === deg));
  });
});

describe("declinationField", () => {
  test.each(["-4.5", "−4,5°", "4.5 W", "w 4.5", "4°30'W", "－４．５", "4.5 degrees west"])(
    "%j is -4.5",
    (text) => {
      expect(declinationField.parse(text)).toBe(-4.5);
    },
  );

  test.each(["4.5", "+4.5", "4,5° E", "4.5 degree"])("%j is 4.5", (text) => {
    expect(declinationField.parse(text)).toBe(4.5);
  });

  test("a sign combined with W is reported as ambiguous", () => {
    expect(() => declinationField.parse("-4.5 W")).toThrow("not both");
  });

  test.each(["", "4.5 N", "120"])("%j is rejected", (text) => {
    expect(declinationField.safeParse(text).success).toBe(false);
  });

  test("parses the output of formatDeclination", () => {
    const declinationArbitrary = fc.integer({ min: -900, max: 900 }).map((tenths) => tenths / 10);
    fc.assert(
      fc.property(
        declinationArbitrary,
        (deg) => declinationField.parse(formatDeclination(deg)) === deg,
      ),
    );
  });
});
