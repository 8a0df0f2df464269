import { rotatePoint } from "../../geometry/angle";
import { transformLayout } from "../../plan/edits/transformLayout";
import {
  createFurnishedLayout,
  createTestItem,
  createTestOpening,
} from "../../testing/furnitureFixtures";
import { toPoints } from "../../testing/planFixtures";
import { createPiece } from "../room/piece";
import { getSurroundings } from "../room/roomModel";
import { createAccessTest } from "./access";

// prettier-ignore
const CORRIDOR = toPoints([[0, 0], [2.8, 0], [2.8, 8], [0, 8]]);
const NEAR_DOOR = createTestOpening("door", [1.4, 0]);
const FAR_DOOR = createTestOpening("door", [1.4, 8]);
const FAR_CHAIR = createTestItem("chair", [1.4, 7.55], 180);

/** A bed across the corridor that leaves `gap` metres beside it. */
function createBarrier(gap) {
  return createTestItem("bed", [(2.8 - gap) / 2, 4], 90, { depth: 2.8 - gap });
}

describe.each([0, 37])("in a room rotated by %i°", (angleDeg) => {
  test.each([
    ["a chair beyond a 65 cm gap", [NEAR_DOOR], [FAR_CHAIR, createBarrier(0.65)], true],
    ["a chair beyond a 45 cm gap", [NEAR_DOOR], [FAR_CHAIR, createBarrier(0.45)], false],
    ["a bed that cuts off a chair", [NEAR_DOOR], [createBarrier(0.45), FAR_CHAIR], false],
    ["a bed that cuts off a door", [NEAR_DOOR, FAR_DOOR], [createBarrier(0.45)], false],
    ["a bed that cuts off only empty floor", [NEAR_DOOR], [createBarrier(0.45)], true],
    ["a chair that faces a wall", [NEAR_DOOR], [{ ...FAR_CHAIR, rotationDeg: 0 }], false],
    [
      "a bed with no room on either side",
      [NEAR_DOOR],
      [createTestItem("bed", [1.4, 7], 180, { width: 2 })],
      false,
    ],
    ["a chair in a room with no door", [], [FAR_CHAIR], true],
  ])("access to %s", (_, doors, furniture, expected) => {
    const layout = transformLayout(createFurnishedLayout(CORRIDOR, doors, furniture), (point) =>
      rotatePoint(point, angleDeg),
    );
    const [item] = layout.furniture;
    expect(createAccessTest(getSurroundings(layout, item))(createPiece(item))).toBe(expected);
  });
});
