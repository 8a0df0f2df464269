import fc from "fast-check";
import { outlineArbitrary } from "../testing/arbitraries";
import {
  createBedroomLayout,
  createTestLayout,
  RECTANGLE_OUTLINE,
  toPoints,
} from "../testing/planFixtures";
import { getElementPosition } from "./elementGeometry";
import { findElementAt, findPointIndexAt } from "./hitTest";
import { addOpening } from "./openings";
import { addRoom } from "./outline";

const TOLERANCE = 0.4;

describe("findElementAt", () => {
  test.each([
    ["on a wall", 0, 2.5, "wall"],
    ["just outside a wall", -0.3, 2.5, "wall"],
    ["on a wall beside a corner", 0, 0.15, "corner"],
    ["on a reflex corner", 3.3, 2.1, "corner"],
    ["beside a door", 2.5, 0.3, "door"],
    ["just past the end of a window", 1.7, 5, "window"],
    ["in the middle of the room", 2, 3, undefined],
  ])("a tap %s", (_, x, y, expectedType) => {
    expect(findElementAt(createBedroomLayout().elements, { x, y }, TOLERANCE)?.type).toBe(
      expectedType,
    );
  });

  test.each([
    [3.9, 0],
    [4.1, 1],
  ])("a tap at x = %d on a shared wall selects the wall of room %d", (x, roomIndex) => {
    const rightOutline = RECTANGLE_OUTLINE.map((point) => ({ ...point, x: point.x + 4 }));
    const { plan, elements } = addRoom(
      addRoom(createTestLayout([]), "Left", RECTANGLE_OUTLINE),
      "Right",
      rightOutline,
    );
    expect(findElementAt(elements, { x, y: 1.5 }, TOLERANCE).roomId).toBe(plan.rooms[roomIndex].id);
  });

  test("a narrow door in a corner can be hit when zoomed out", () => {
    const door = { type: "door", roomId: null, position: { x: 0.2, y: 0 }, width: 0.4 };
    const { elements } = addOpening(createTestLayout(), door);
    expect(findElementAt(elements, door.position, 1.2).type).toBe("door");
  });

  test("every wall and corner is hit at its own position, at any zoom", () => {
    fc.assert(
      fc.property(outlineArbitrary, fc.integer({ min: 1, max: 200 }), (outline, toleranceCm) => {
        const { elements } = createTestLayout(outline);
        for (const element of elements) {
          expect(findElementAt(elements, getElementPosition(element), toleranceCm / 100)).toBe(
            element,
          );
        }
      }),
    );
  });
});

test.each([
  [0.1, 0],
  [0.4, 1],
  [1, null],
])("findPointIndexAt at x = %d gives %s", (x, expected) => {
  // prettier-ignore
  expect(findPointIndexAt(toPoints([[0, 0], [0.5, 0]]), { x, y: 0 }, TOLERANCE)).toBe(expected);
});
