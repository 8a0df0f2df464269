import { rotatePoint } from "../../geometry/angle";
import { addPoints } from "../../geometry/point";
import { addRoom } from "../../plan/outline";
import { findRoomIdAt } from "../../plan/roomLookup";
import { createFurnishedLayout, createTestItem } from "../../testing/furnitureFixtures";
import {
  createBedroomLayout,
  createTestDocument,
  RECTANGLE_OUTLINE,
  toPoints,
} from "../../testing/planFixtures";
import { describeItem } from "../describeItem";
import { getItemDirection } from "../itemReading";
import { getSurroundings } from "../room/roomModel";
import { findItemAt } from "./hitTest";
import { createHandleDrag, createMoveDrag, getHandlePoints } from "./itemDrag";
import { resizeItem, setItemBearing } from "./itemEdits";
import { createPlacedItem, upsertItem } from "./layoutEdits";
import { createSizeField } from "./sizeField";
import { backOntoWall } from "./snapToWalls";

const TOLERANCE = 0.5;
const CHAIR = createTestItem("chair", [2, 1.5], 0);
const LAYOUT = createFurnishedLayout(RECTANGLE_OUTLINE, [], [CHAIR]);

function expectPose({ centre, rotationDeg }, expectedPose) {
  expect([centre.x, centre.y, rotationDeg]).toEqual(
    expectedPose.map((value) => expect.closeTo(value)),
  );
}

describe("a move", () => {
  test.each([
    ["follows the finger on open floor", 90, { x: 1.5, y: 1.2 }, [1.5, 1.2, 90]],
    ["snaps to a nearby wall", 90, { x: 1.5, y: 0.55 }, [1.5, 0.43, 90]],
    ["stops at a wall", 90, { x: 1.5, y: 0.1 }, [1.5, 0.43, 90]],
    ["snaps into a corner", 90, { x: 3.5, y: 2.45 }, [3.57, 2.57, 90]],
    ["squares a slightly turned piece", 95, { x: 1.5, y: 0.55 }, [1.5, 0.43, 90]],
    ["keeps a deliberate angle", 45, { x: 1.5, y: 0.55 }, [1.5, 0.596, 45]],
  ])("%s", (_, rotationDeg, end, expectedPose) => {
    expectPose(
      createMoveDrag(LAYOUT, { ...CHAIR, rotationDeg }, CHAIR.centre, TOLERANCE)(end),
      expectedPose,
    );
  });
});

describe("the handles", () => {
  const { turn, resize } = getHandlePoints(CHAIR, TOLERANCE);

  test.each([
    [30, 30],
    [87, 90],
  ])("a turn by %i° gives %i°", (turnDeg, expectedDeg) => {
    const drag = createHandleDrag(LAYOUT, CHAIR, turn, TOLERANCE);
    expectPose(drag(rotatePoint(turn, turnDeg, CHAIR.centre)), [2, 1.5, expectedDeg]);
  });

  test("a resize keeps the opposite corner fixed", () => {
    const resized = createHandleDrag(
      LAYOUT,
      CHAIR,
      resize,
      TOLERANCE,
    )(addPoints(resize, { x: 0.41, y: 0.19 }));
    expect(resized).toMatchObject({ width: expect.closeTo(1.2), depth: expect.closeTo(1) });
    expectPose(resized, [2.2, 1.6, 0]);
  });

  test("the middle of a piece smaller than a fingertip is not a handle", () => {
    expect(createHandleDrag(LAYOUT, CHAIR, CHAIR.centre, 3)).toBeNull();
  });
});

test("backOntoWall turns the back to the closest wall", () => {
  const chair = createTestItem("chair", [3, 1.5], 10);
  expectPose(backOntoWall(chair, getSurroundings(LAYOUT, chair).walls), [3.57, 1.5, 270]);
});

test("resizeItem keeps the back edge fixed", () => {
  expectPose(resizeItem(CHAIR, { depth: 1.2 }), [2, 1.7, 0]);
});

test.each(["bed", "desk", "sofa"])("setItemBearing sets the reading of a %s", (kind) => {
  const { compassMark } = createTestDocument({
    north: { planNorthAngleDeg: 24, source: "manual" },
  });
  const item = setItemBearing(createTestItem(kind, [0, 0], 77), 350, compassMark);
  expect(getItemDirection(item, compassMark).bearingDeg).toBe(350);
});

test("new pieces do not collide while there is free floor", () => {
  const layout = ["bed", "desk", "sofa", "chair", "stove"].reduce(
    (current, kind) => upsertItem(current, createPlacedItem(current, null, kind)),
    createBedroomLayout(),
  );
  const lines = layout.furniture.flatMap((item) => describeItem(layout, item, "m", () => false));
  expect(lines.filter(({ remedy }) => remedy !== null)).toEqual([]);
});

test.each([
  ["bed", "Main bedroom"],
  ["stove", "Hall"],
])("a %s added to the whole plan goes in the room named %s", (kind, expectedName) => {
  // prettier-ignore
  const withHall = addRoom(createBedroomLayout(), "Hall", toPoints([[0, 0], [3, 0], [3, 5], [0, 5]]));
  // prettier-ignore
  const layout = addRoom(withHall, "Main bedroom", toPoints([[3, 2], [5.4, 2], [5.4, 5], [3, 5]]));
  const roomId = findRoomIdAt(layout.plan, createPlacedItem(layout, null, kind).centre);
  expect(layout.plan.rooms.find(({ id }) => id === roomId).name).toBe(expectedName);
});

test("findItemAt prefers the smaller of two overlapping pieces", () => {
  expect(findItemAt([createTestItem("bed", [2, 1.5], 0), CHAIR], CHAIR.centre)).toBe(CHAIR);
});

test("a typed size outside the limits names them", () => {
  expect(createSizeField("m").safeParse("15").error.issues[0].message).toBe(
    "Enter a size from 0.3 m to 6 m.",
  );
});
