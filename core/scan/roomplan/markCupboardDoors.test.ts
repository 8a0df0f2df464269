import {
  createFurnishedLayout,
  createTestItem,
  createTestOpening,
} from "../../testing/furnitureFixtures";
import { RECTANGLE_OUTLINE } from "../../testing/planFixtures";
import { markCupboardDoors } from "./markCupboardDoors";

const NARROW_DOOR = createTestOpening("door", [1, 0], 0.8);
const WIDE_DOOR = createTestOpening("door", [2, 3], 1.8);

test.each([
  ["a bedroom's wide second door", "bed", [NARROW_DOOR, WIDE_DOOR], [false, true]],
  ["a bedroom's only door", "bed", [WIDE_DOOR], [false]],
  ["an open passage", "bed", [NARROW_DOOR, { ...WIDE_DOOR, isOpenPassage: true }], [false, false]],
  ["a living room's wide door", "sofa", [NARROW_DOOR, WIDE_DOOR], [false, false]],
])("%s", (_, kind, doors, expected) => {
  const { elements } = markCupboardDoors(
    createFurnishedLayout(RECTANGLE_OUTLINE, doors, [createTestItem(kind, [2, 1.5], 90)]),
  );
  expect(
    elements
      .filter(({ type }) => type === "door")
      .map(({ isCupboardDoor = false }) => isCupboardDoor),
  ).toEqual(expected);
});
