import fc from "fast-check";
import { rotatePoint } from "../geometry/angle";
import { getDistance } from "../geometry/point";
import { angleArbitrary } from "../testing/arbitraries";
import { L_SHAPED_OUTLINE } from "../testing/planFixtures";
import { anchorByCorners, anchorByStandingCorners } from "./cornerAnchor";
import { convertPlanToFloor, rotateAnchor } from "./floor";
import { correctForHeight, STANDING_FLOOR_HEIGHT } from "./standingPose";

const WALL = [L_SHAPED_OUTLINE[5], L_SHAPED_OUTLINE[4]] as const;
const anchorArbitrary = angleArbitrary.map((rotationDeg) => ({
  rotationDeg,
  offset: { x: 2.5, y: 3 },
  floorHeight: -1.2,
}));

function expectSamePlacement(actual, expected) {
  expect(actual.floorHeight).toBeCloseTo(expected.floorHeight);
  for (const corner of L_SHAPED_OUTLINE) {
    expect(
      getDistance(convertPlanToFloor(corner, actual), convertPlanToFloor(corner, expected)),
    ).toBeCloseTo(0);
  }
}

describe("anchorByCorners", () => {
  test("places every corner of the plan from two of them", () => {
    fc.assert(
      fc.property(anchorArbitrary, (expected) => {
        const marked = WALL.map((corner) => convertPlanToFloor(corner, expected));
        expectSamePlacement(anchorByCorners(WALL, marked, expected.floorHeight), expected);
      }),
    );
  });

  test("rejects the corners of a much shorter wall", () => {
    expect(anchorByCorners(WALL, [L_SHAPED_OUTLINE[0], L_SHAPED_OUTLINE[1]], 0)).toBeNull();
  });
});

describe("anchorByStandingCorners", () => {
  test("places the plan although the phone is lower than assumed", () => {
    fc.assert(
      fc.property(anchorArbitrary, (expected) => {
        const marked = WALL.map((corner) =>
          correctForHeight(
            convertPlanToFloor(corner, expected),
            STANDING_FLOOR_HEIGHT / expected.floorHeight,
          ),
        );
        expectSamePlacement(anchorByStandingCorners(WALL, marked), expected);
      }),
    );
  });

  test("rejects the same corner marked twice", () => {
    expect(anchorByStandingCorners(WALL, [WALL[0], WALL[0]])).toBeNull();
  });
});

describe("rotateAnchor", () => {
  test("moves the plan with floor coordinates that have turned", () => {
    const pivot = { x: 1, y: -2 };
    fc.assert(
      fc.property(anchorArbitrary, angleArbitrary, (anchor, angleDeg) => {
        const actual = convertPlanToFloor(WALL[1], rotateAnchor(anchor, angleDeg, pivot));
        const expected = rotatePoint(convertPlanToFloor(WALL[1], anchor), angleDeg, pivot);
        expect(getDistance(actual, expected)).toBeCloseTo(0);
      }),
    );
  });
});
