import { addOpening } from "../plan/openings";
import { addRoom } from "../plan/outline";
import { createTestLayout, toPoints } from "../testing/planFixtures";
import { drawPlan, drawRoomNames } from "./drawPlan";

// prettier-ignore
const ROOM_OUTLINES = [
  toPoints([[0, 0], [2, 0], [2, 3], [0, 3]]),
  toPoints([[2, 0], [4, 0], [4, 3], [2, 3]]),
];

test("a door that two rooms share has one swing", () => {
  const divided = ROOM_OUTLINES.reduce(
    (layout, outline) => addRoom(layout, "Room", outline),
    createTestLayout(),
  );
  const layout = divided.plan.rooms
    .map(({ id }) => ({ type: "door", roomId: id, position: { x: 2, y: 1.5 }, width: 0.8 }))
    .reduce(addOpening, divided);
  const paths = drawPlan(layout, { scale: 50, originX: 0, originY: 0 }).map(({ path }) => path);

  expect(layout.elements.filter(({ type }) => type === "door")).toHaveLength(2);
  expect(paths.join("").match(/A/g)).toHaveLength(1);
});

describe("a room's name", () => {
  const viewport = { scale: 50, originX: 0, originY: 0 };
  const { rooms } = addRoom(createTestLayout(), "Hall", ROOM_OUTLINES[0]).plan;
  const getPosition = (ringCentre) => drawRoomNames(rooms, viewport, ringCentre).at(-1).position;
  const { x, y } = getPosition(undefined);

  test("moves below the ring's centre when that is just above it", () => {
    expect(getPosition({ x, y: y - 2 })).toEqual({ x, y: y + 12 });
  });

  test("moves above the ring's centre when that is just below it", () => {
    expect(getPosition({ x, y: y + 2 })).toEqual({ x, y: y - 12 });
  });

  test("stays in place when the ring's centre is to one side", () => {
    expect(getPosition({ x: x + 60, y })).toEqual({ x, y });
  });
});
