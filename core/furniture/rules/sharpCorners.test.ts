import { getUnitVector } from "../../geometry/angle";
import { addRoom } from "../../plan/outline";
import { createFurnishedLayout, createTestItem } from "../../testing/furnitureFixtures";
import { toPoints } from "../../testing/planFixtures";
import { getItemFindings, isCornerFinding } from "../findings";

// prettier-ignore
const OUTLINES = {
  // The corner at the origin points to plan angle 315°.
  lShape: toPoints([[-6, -6], [0, -6], [0, 0], [6, 0], [6, 6], [-6, 6]]),
  square: toPoints([[-6, -6], [6, -6], [6, 6], [-6, 6]]),
  chamfered: toPoints([[-6, -6], [0, -6], [0, -0.3], [0.3, 0], [6, 0], [6, 6], [-6, 6]]),
  stepped: toPoints([[-6, -0.05], [0, -0.05], [0, 0], [6, 0], [6, 6], [-6, 6]]),
  partitioned: toPoints([[-6, -6], [0, -6], [0, 0], [6, 0], [6, 6], [-6, 6], [-6, 0.8], [3, 0.8], [3, 0.7], [-6, 0.7]]),
};

/** A chair whose front edge is centred `distance` from the origin, at `angleDeg`. */
function createChairAt(distance, angleDeg) {
  const { x, y } = getUnitVector(angleDeg);
  return createTestItem(
    "chair",
    [x * (distance + 0.4), y * (distance + 0.4)],
    (angleDeg + 180) % 360,
  );
}

/** A chair whose side lies along the ray from the origin at `angleDeg`, clockwise of it. */
function createChairBeside(angleDeg) {
  const { x, y } = getUnitVector(angleDeg);
  return createTestItem("chair", [x * 2 + y * 0.4, y * 2 - x * 0.4], angleDeg);
}

function findCorners(outline, item, others = []) {
  const layout = createFurnishedLayout(outline, [], [item, ...others]);
  return getItemFindings(layout, item).filter(isCornerFinding);
}

describe("a wall corner", () => {
  test.each([
    ["on the bisector", "lShape", createChairAt(2, 315), 1],
    ["just inside the cone", "lShape", createChairBeside(315 + 14.5), 1],
    ["just outside the cone", "lShape", createChairBeside(315 + 15.5), 0],
    ["just within reach", "lShape", createChairAt(2.95, 315), 1],
    ["just beyond reach", "lShape", createChairAt(3.05, 315), 0],
    ["behind a wall", "partitioned", createChairAt(2, 315), 0],
    ["on the diagonal of an ordinary room corner", "square", createChairAt(6, 315), 0],
    ["facing a chamfer", "chamfered", createChairAt(2, 337.5), 0],
    ["facing a 5 cm step", "stepped", createChairAt(2, 315), 0],
  ])("with a seat %s", (_, outlineName, chair, expectedCount) => {
    expect(findCorners(OUTLINES[outlineName], chair)).toHaveLength(expectedCount);
  });

  test.each(["bed", "desk", "sofa", "diningTable", "stove"])("is reported for a %s", (kind) => {
    expect(findCorners(OUTLINES.lShape, createTestItem(kind, [-1.5, 1.5], 135))).toHaveLength(1);
  });

  test("is measured to the nearest edge of the seat", () => {
    expect(findCorners(OUTLINES.lShape, createChairAt(1.7, 315))[0].line.length).toBeCloseTo(1.7);
  });

  test("is screened by a piece that covers the cone", () => {
    const sofa = createTestItem("sofa", [-0.8, 0.8], 315);
    expect(findCorners(OUTLINES.lShape, createChairAt(2.4, 315), [sofa])).toEqual([]);
  });

  test("is not screened by a piece that covers half of the cone", () => {
    const sofa = createTestItem("sofa", [0, 1.6], 315);
    expect(findCorners(OUTLINES.lShape, createChairAt(2.4, 315), [sofa])).toHaveLength(1);
  });

  test("includes the outside of a named room", () => {
    const chair = createChairAt(2, 315);
    // prettier-ignore
    const bathroom = toPoints([[0, -6], [6, -6], [6, 0], [0, 0]]);
    const layout = addRoom(
      createFurnishedLayout(OUTLINES.square, [], [chair]),
      "Bathroom",
      bathroom,
    );
    expect(getItemFindings(layout, chair).filter(isCornerFinding)).toHaveLength(1);
  });
});

describe("a table corner", () => {
  // One of its corners is at the origin.
  const table = createTestItem("diningTable", [0.7, -0.4], 0);

  test.each([
    ["on the bisector", table, createChairAt(1.45, 315), 1],
    ["just beyond reach", table, createChairAt(1.55, 315), 0],
    ["beside the table's edge", table, createTestItem("chair", [0.7, 1], 180), 0],
    ["by a round table", { ...table, isRound: true }, createChairAt(1, 315), 0],
    ["by a bed, whose corners are soft", { ...table, kind: "bed" }, createChairAt(1, 315), 0],
  ])("with a seat %s", (_, source, chair, expectedCount) => {
    expect(findCorners(OUTLINES.square, chair, [source])).toHaveLength(expectedCount);
  });

  test("is also among the findings of the table", () => {
    const chair = createChairAt(1, 315);
    expect(findCorners(OUTLINES.square, table, [chair])).toMatchObject([{ item: chair, table }]);
  });

  test("does not point at the table's own chairs", () => {
    expect(findCorners(OUTLINES.square, table)).toEqual([]);
  });
});
