import { addOpening } from "../plan/openings";
import { addRoom } from "../plan/outline";
import { createTestLayout, toPoints } from "../testing/planFixtures";
import { drawPlan } from "./drawPlan";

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
