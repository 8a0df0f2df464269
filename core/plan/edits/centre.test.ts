import { getElementNear } from "../../testing/editorFixtures";
import { createTestLayout, toPoints } from "../../testing/planFixtures";
import { isCentreOutside } from "../regions";
import { moveCentre, resetCentre } from "./centre";
import { moveWall } from "./outlineEdits";

const layout = createTestLayout();
const moved = moveCentre(layout, null, { x: 1, y: 1 });

test("a moved centre stays when the outline changes", () => {
  expect(moveWall(moved, getElementNear(moved, "wall", 4, 1), 2).plan.centre).toEqual({
    x: 1,
    y: 1,
  });
});

test("resetCentre undoes moveCentre", () => {
  expect(resetCentre(moved, null)).toEqual(layout);
});

// prettier-ignore
test.each([
  ["a U", [[0, 0], [5, 0], [5, 5], [4, 5], [4, 1], [1, 1], [1, 5], [0, 5]], true],
  ["a triangle", [[0, 0], [5, 0], [5, 5]], false],
  ["no outline", [], false],
])("isCentreOutside for %s", (_, pairs, expected) => {
  expect(isCentreOutside(createTestLayout(toPoints(pairs)).plan)).toBe(expected);
});
