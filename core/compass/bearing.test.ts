import fc from "fast-check";
import { angleArbitrary } from "../testing/arbitraries";
import { formatBearing, getClosestBoundary, getDirection, getVectorDirection } from "./bearing";

describe("getDirection", () => {
  test.each([
    [0, 0, 0, 2],
    [90, 90, 6, 2],
    [7.4, 7.4, 0, 4],
    [7.5, 7.5, 1, 0],
    [352.4, 352.4, 23, 4],
    [352.46, 352.5, 0, 0],
    [359.96, 0, 0, 2],
    [-90, 270, 18, 2],
  ])("%d° is %d°, mountain %d, division %d", (input, bearingDeg, mountainIndex, fenjinIndex) => {
    expect(getDirection(input)).toEqual({ bearingDeg, mountainIndex, fenjinIndex });
  });

  test("the rounded bearing gives the same direction as the raw one", () => {
    fc.assert(
      fc.property(fc.double({ min: -720, max: 720, noNaN: true }), (rawDeg) => {
        const direction = getDirection(rawDeg);
        expect(getDirection(direction.bearingDeg)).toEqual(direction);
      }),
    );
  });

  test("adding 15° advances one mountain and keeps the division", () => {
    fc.assert(
      fc.property(angleArbitrary, (bearingDeg) => {
        const { mountainIndex, fenjinIndex } = getDirection(bearingDeg);
        expect(getDirection(bearingDeg + 15)).toMatchObject({
          mountainIndex: (mountainIndex + 1) % 24,
          fenjinIndex,
        });
      }),
    );
  });
});

describe("getVectorDirection", () => {
  test("plan-east reads 60°, Yin, with north at 30°", () => {
    expect(getVectorDirection({ x: 1, y: 0 }, 30)).toMatchObject({
      bearingDeg: 60,
      mountainIndex: 4,
    });
  });
});

describe("getClosestBoundary", () => {
  test("352.4° is near the boundary of Ren and Zi", () => {
    expect(getClosestBoundary(352.4)).toEqual({
      bearingDeg: 352.5,
      distanceDeg: 0.1,
      mountainIndexes: [23, 0],
      isNear: true,
    });
  });

  test.each([
    [6.4, false],
    [6.5, true],
    [8.5, true],
    [8.6, false],
  ])("isNear at %d° is %s", (bearingDeg, expected) => {
    expect(getClosestBoundary(bearingDeg).isNear).toBe(expected);
  });
});

test("formatBearing wraps 359.96° to 0.0°", () => {
  expect(formatBearing(359.96)).toBe("0.0°");
});
