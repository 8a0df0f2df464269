import { getUnitVector } from "../../geometry/angle";
import { MAX_ELEMENTS } from "../../space/documentSchema";
import { createTestLayout, RECTANGLE_OUTLINE, toPoints } from "../../testing/planFixtures";
import { addRoom } from "../outline";
import { MAX_OUTLINE_CORNERS, MAX_ROOMS } from "../planSchema";
import { findLayoutProblem, findOutlineProblem } from "./layoutProblems";

const layout = addRoom(createTestLayout(), "Study", RECTANGLE_OUTLINE);

// prettier-ignore
test.each([
  ["two corners", [[0, 0], [1, 0]], "at least three corners"],
  ["a bow tie", [[0, 0], [1, 1], [1, 0], [0, 1]], "cross"],
  ["three corners in a line", [[0, 0], [1, 0], [2, 0]], "overlap"],
])("an outline of %s is refused", (_, pairs, expected) => {
  expect(findOutlineProblem(toPoints(pairs))).toContain(expected);
});

test("an outline past the corner limit is refused", () => {
  const outline = Array.from({ length: MAX_OUTLINE_CORNERS + 1 }, (_, index) =>
    getUnitVector(index / 3),
  );
  expect(findOutlineProblem(outline)).toContain("up to 1000 corners");
});

test.each([
  [MAX_ROOMS, null],
  [MAX_ROOMS + 1, "A plan can have up to 200 rooms."],
])("a plan with %d rooms gives the problem %s", (count, expected) => {
  const plan = { ...layout.plan, rooms: Array(count).fill(layout.plan.rooms[0]) };
  expect(findLayoutProblem({ ...layout, plan }, null)).toBe(expected);
});

test("a plan past the element limit is refused", () => {
  const elements = Array(MAX_ELEMENTS + 1).fill(layout.elements[0]);
  expect(findLayoutProblem({ ...layout, elements }, null)).toContain("up to 5000");
});
