import { getElementNear, toPairs } from "../../testing/editorFixtures";
import { createTestLayout } from "../../testing/planFixtures";
import { getFacingVector } from "../elementGeometry";
import { addOpening } from "../openings";
import {
  getFreeWallPoint,
  moveOpeningEnd,
  placeOpening,
  setMainDoor,
  setOpeningWidth,
  slideOpening,
  switchOpeningType,
} from "./openingEdits";

function createDoor(x, y, width = 1) {
  return { type: "door", roomId: null, position: { x, y }, width };
}

// The bottom wall runs from x = 0 to 4, with doors at 0.5 to 1.5 and 2.5 to 3.5.
const layout = [createDoor(1, 0), createDoor(3, 0)].reduce(addOpening, createTestLayout());
const [leftDoor, rightDoor] = layout.elements.slice(-2);

function getLeftDoor({ elements }) {
  return elements.find(({ id }) => id === leftDoor.id);
}

function getExtent({ geometry }) {
  return toPairs(geometry).map(([x]) => x);
}

describe("placeOpening", () => {
  test("narrows an opening to the gap between its neighbours", () => {
    expect(getExtent(placeOpening(layout, createDoor(2.2, 0, 2)).elements.at(-1))).toEqual([
      1.5, 2.5,
    ]);
  });

  test("returns null when openings fill every wall", () => {
    const doors = [
      createDoor(2, 0, 9),
      createDoor(4, 1, 9),
      createDoor(2, 3, 9),
      createDoor(0, 1, 9),
    ];
    expect(placeOpening(doors.reduce(addOpening, createTestLayout()), createDoor(1, 0))).toBeNull();
  });
});

describe("slideOpening", () => {
  test.each([
    ["follows the point", 1.2, [0.7, 1.7]],
    ["stops at the end of the wall", 0.1, [0, 1]],
    ["stops at another opening", 2.4, [1.5, 2.5]],
  ])("%s", (_, x, expected) => {
    expect(getExtent(getLeftDoor(slideOpening(layout, leftDoor, { x, y: 0 })))).toEqual(expected);
  });

  test("an opening moved to another wall faces out of that wall", () => {
    const moved = getLeftDoor(slideOpening(layout, leftDoor, { x: 2, y: 2.9 }));
    expect(toPairs([getFacingVector(moved)])).toEqual([[0, 1]]);
  });
});

test.each([
  ["grows about the middle", 1.4, [0.3, 1.7]],
  ["fills the free stretch at most", 9, [0, 2.5]],
  ["keeps the minimum width", -1, [0.95, 1.05]],
])("setOpeningWidth %s", (_, width, expected) => {
  expect(getExtent(getLeftDoor(setOpeningWidth(layout, leftDoor, width)))).toEqual(expected);
});

test.each([
  ["leaves the other end", 0, 0.2, [0.2, 1.5]],
  ["stops at another opening", 1, 3, [0.5, 2.5]],
  ["does not pass the other end", 1, 0, [0.5, 0.6]],
])("moveOpeningEnd %s", (_, endIndex, x, expected) => {
  expect(getExtent(getLeftDoor(moveOpeningEnd(layout, leftDoor, endIndex, { x, y: 0.3 })))).toEqual(
    expected,
  );
});

test("getFreeWallPoint avoids openings", () => {
  expect(getFreeWallPoint(layout, getElementNear(layout, "wall", 2, 0))).toEqual({ x: 2, y: 0 });
});

test("a plan has one main door at most", () => {
  const { elements } = setMainDoor(setMainDoor(layout, leftDoor.id), rightDoor.id);
  expect(elements.filter(({ isMainDoor }) => isMainDoor).map(({ id }) => id)).toEqual([
    rightDoor.id,
  ]);
});

test("a main door switched to a window is no longer the main door", () => {
  const marked = setMainDoor(layout, leftDoor.id);
  expect(getLeftDoor(switchOpeningType(marked, getLeftDoor(marked)))).toEqual({
    ...leftDoor,
    type: "window",
  });
});
