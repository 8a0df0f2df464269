import fc from "fast-check";
import { getDistance } from "../../geometry/point";
import { outlineArbitrary } from "../../testing/arbitraries";
import { getElementNear, toPairs } from "../../testing/editorFixtures";
import {
  createBedroomLayout,
  createTestLayout,
  RECTANGLE_OUTLINE,
} from "../../testing/planFixtures";
import { getElementPosition, getFacingVector, isOpening } from "../elementGeometry";
import { getRegionElements, setElementLabel } from "../elements";
import { addOpening } from "../openings";
import { findLayoutProblem } from "./layoutProblems";
import { deleteCorner, insertCorner, moveCorner, moveWall } from "./outlineEdits";

function getVertices(layout) {
  return toPairs(layout.plan.outline).sort();
}

function findById(layout, { id }) {
  return layout.elements.find((element) => element.id === id);
}

function createLayoutWithBottomWindows(...xs) {
  return xs
    .map((x) => ({ type: "window", roomId: null, position: { x, y: 0 }, width: 1 }))
    .reduce(addOpening, createTestLayout());
}

describe("moveWall", () => {
  test("every element keeps its id, however far the wall goes", () => {
    const layout = createTestLayout();
    const moved = moveWall(layout, getElementNear(layout, "wall", 4, 1), 20);
    expect(moved.elements.map(({ id }) => id)).toEqual(layout.elements.map(({ id }) => id));
  });

  test("a window travels with its wall", () => {
    const layout = createLayoutWithBottomWindows(2);
    const moved = moveWall(layout, getElementNear(layout, "wall", 1, 0), 5);
    expect(toPairs(moved.elements.filter(isOpening).map(getElementPosition))).toEqual([[2, -5]]);
  });

  // prettier-ignore
  test.each([
    ["slide together", -1.5, [0.5, 1.5, 1.5, 2.5]],
    ["shrink once they no longer fit", -3, [0, 0.5, 0.5, 1]],
  ])("windows in a shortened wall %s", (_, distance, expectedXs) => {
    const layout = createLayoutWithBottomWindows(2, 3.4);
    const moved = moveWall(layout, getElementNear(layout, "wall", 4, 1), distance);
    const ends = moved.elements.filter(isOpening).flatMap(({ geometry }) => geometry);
    expect(toPairs(ends).map(([x]) => x)).toEqual(expectedXs);
  });

  test("half of a split wall steps out on a new wall", () => {
    const room = createTestLayout();
    const layout = insertCorner(room, getElementNear(room, "wall", 1, 0), { x: 2, y: 0 });
    const moved = moveWall(layout, getElementNear(layout, "wall", 3, 0), 1);
    // prettier-ignore
    expect(getVertices(moved)).toEqual([[0, 0], [0, 3], [2, -1], [2, 0], [4, -1], [4, 3]]);
  });

  test("a step moved flush disappears", () => {
    const layout = createBedroomLayout();
    const moved = moveWall(layout, getElementNear(layout, "wall", 4.4, 2), 2);
    // prettier-ignore
    expect(getVertices(moved)).toEqual([[0, 0], [0, 5], [5.4, 0], [5.4, 5]]);
  });

  test("a small move changes no wall's bearing", () => {
    fc.assert(
      fc.property(
        outlineArbitrary,
        fc.nat(),
        fc.integer({ min: -10, max: 10 }),
        (outline, index, distanceCm) => {
          const layout = createTestLayout(outline);
          const walls = getRegionElements(layout.elements, null, "wall");
          const moved = moveWall(layout, walls[index % walls.length], distanceCm / 100);
          for (const wall of walls) {
            expect(
              getDistance(getFacingVector(findById(moved, wall)), getFacingVector(wall)),
            ).toBeCloseTo(0, 6);
          }
        },
      ),
    );
  });

  test("a wall dragged past the opposite one is a problem", () => {
    const layout = createTestLayout();
    const moved = moveWall(layout, getElementNear(layout, "wall", 4, 1), -6);
    expect(findLayoutProblem(moved, null)).toContain("cross");
  });
});

describe("moveCorner", () => {
  const layout = createTestLayout();
  const corner = getElementNear(layout, "corner", 4, 3);

  test("the corner keeps its id", () => {
    const moved = moveCorner(layout, corner, { x: 0.5, y: 9 });
    expect(getElementPosition(findById(moved, corner))).toEqual({ x: 0.5, y: 9 });
  });

  test("a corner moved onto its neighbour merges with it", () => {
    // prettier-ignore
    expect(getVertices(moveCorner(layout, corner, { x: 4, y: 0 }))).toEqual([[0, 0], [0, 3], [4, 0]]);
  });
});

describe("insertCorner and deleteCorner", () => {
  test("deleting an inserted corner restores every element", () => {
    fc.assert(
      fc.property(outlineArbitrary, fc.nat(), (outline, index) => {
        const layout = createTestLayout(outline);
        const walls = getRegionElements(layout.elements, null, "wall");
        const { id } = walls[index % walls.length];
        const labelled = setElementLabel(layout, id, "Garden");
        const wall = findById(labelled, { id });
        const { x, y } = getElementPosition(wall);
        const split = insertCorner(labelled, wall, { x, y });
        expect(deleteCorner(split, getElementNear(split, "corner", x, y)).elements).toEqual(
          labelled.elements,
        );
      }),
    );
  });

  test("splitting a wall between two windows moves neither", () => {
    const layout = createLayoutWithBottomWindows(3, 1);
    const split = insertCorner(layout, getElementNear(layout, "wall", 2, 0), { x: 2, y: 0 });
    expect(split.elements.filter(isOpening)).toEqual(layout.elements.filter(isOpening));
  });

  test("the joined wall takes the openings of both walls", () => {
    const layout = createLayoutWithBottomWindows(2);
    const joined = deleteCorner(layout, getElementNear(layout, "corner", 4, 0));
    expect(toPairs(joined.elements.filter(isOpening).map(getFacingVector))).toEqual([[0.6, -0.8]]);
  });

  test("edits work on an outline that was traced clockwise", () => {
    const layout = createTestLayout([...RECTANGLE_OUTLINE].reverse());
    const edited = deleteCorner(layout, getElementNear(layout, "corner", 4, 3));
    expect(findLayoutProblem(edited, null)).toBeNull();
  });
});
