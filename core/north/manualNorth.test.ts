import fc from "fast-check";
import { getVectorDirection } from "../compass/bearing";
import { getUnitVector } from "../geometry/angle";
import { ORIGIN } from "../geometry/point";
import { getRightNormal, reverseSegment } from "../geometry/segment";
import { angleArbitrary } from "../testing/arbitraries";
import { createImageLayout } from "../testing/editorFixtures";
import { createManualNorth, getNorthFromArrow, getNorthFromWall } from "./manualNorth";
import { getReferenceLines, orientOutward } from "./referenceLines";

const RIGHT_WALL = [
  { x: 4, y: 0 },
  { x: 4, y: 3 },
];

test.each([
  [-1, 359],
  [359.97, 0],
  [30.04, 30],
])("createManualNorth(%d) stores %d", (angleDeg, expected) => {
  expect(createManualNorth(angleDeg)).toEqual({ planNorthAngleDeg: expected, source: "manual" });
});

test("an arrow that points to the upper left puts north at 315°", () => {
  expect(getNorthFromArrow([ORIGIN, { x: -1, y: 1 }]).planNorthAngleDeg).toBe(315);
});

test.each([
  ["a true bearing", 60, null, 30],
  ["a magnetic bearing with an east declination", 50, 10, 30],
  ["a magnetic bearing with a west declination", 2, -5, 93],
])("the right wall with %s", (_, bearingDeg, declinationDeg, expected) => {
  expect(
    getNorthFromWall(RIGHT_WALL, { bearingDeg, declinationDeg }).planNorthAngleDeg,
  ).toBeCloseTo(expected);
});

test("a wall at any angle then reads the bearing that was entered", () => {
  fc.assert(
    fc.property(fc.nat(359_999), angleArbitrary, (thousandths, bearingDeg) => {
      const wall = [ORIGIN, getUnitVector(thousandths / 1000)];
      const { planNorthAngleDeg } = getNorthFromWall(wall, { bearingDeg, declinationDeg: null });
      expect(getVectorDirection(getRightNormal(wall), planNorthAngleDeg).bearingDeg).toBe(
        bearingDeg,
      );
    }),
  );
});

test("a wall drawn in either direction faces away from the centre", () => {
  expect(
    [RIGHT_WALL, reverseSegment(RIGHT_WALL)].map((wall) => orientOutward(wall, ORIGIN)),
  ).toEqual([RIGHT_WALL, RIGHT_WALL]);
});

test("a plan with no outline offers the edges of its image, facing outward", () => {
  const bearings = getReferenceLines(createImageLayout([])).map(
    ({ name, segment }) => `${name} ${getVectorDirection(getRightNormal(segment), 0).bearingDeg}`,
  );
  expect(bearings).toEqual([
    "Top of plan 0",
    "Left of plan 270",
    "Bottom of plan 180",
    "Right of plan 90",
  ]);
});
