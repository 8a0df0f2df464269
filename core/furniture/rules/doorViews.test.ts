import {
  createFurnishedLayout,
  createTestItem,
  createTestOpening,
} from "../../testing/furnitureFixtures";
import { L_SHAPED_OUTLINE } from "../../testing/planFixtures";
import { getItemFindings } from "../findings";

const DOOR = createTestOpening("door", [2.5, 0]);
const VIEW_TYPES = ["commanding", "doorBehind", "doorHidden"];

test.each([
  ["a bed diagonally opposite", createTestItem("bed", [1, 3.97], 180), [DOOR], ["commanding"]],
  [
    "a desk with a wall behind its chair",
    createTestItem("desk", [1, 3.9], 0),
    [DOOR],
    ["commanding"],
  ],
  ["a bed in line with the door", createTestItem("bed", [2.5, 3.97], 180), [DOOR], []],
  ["a chair with no wall behind", createTestItem("chair", [1, 3], 180), [DOOR], []],
  [
    "a bed under a window",
    createTestItem("bed", [1, 3.97], 180),
    [DOOR, createTestOpening("window", [1, 5])],
    [],
  ],
  [
    "a desk that faces the far wall",
    createTestItem("desk", [1, 4.67], 180),
    [DOOR],
    ["doorBehind"],
  ],
  [
    "a chair with the door 125° round",
    createTestItem("chair", [0.5, 1.66], 0),
    [DOOR],
    ["doorBehind"],
  ],
  [
    "a chair with the door 115° round",
    createTestItem("chair", [0.5, 1.19], 0),
    [DOOR],
    ["doorHidden"],
  ],
  ["a chair round the corner", createTestItem("chair", [4.97, 2.6], 270), [DOOR], ["doorHidden"]],
  [
    "a chair with a wall between its back and the door",
    createTestItem("chair", [4.5, 2.43], 0),
    [DOOR],
    ["doorHidden"],
  ],
  [
    "a chair between two doors",
    createTestItem("chair", [1, 3], 180),
    [DOOR, createTestOpening("door", [2, 5])],
    ["doorBehind"],
  ],
  ["a room with no door", createTestItem("bed", [1, 3.97], 180), [], []],
  ["a stove, which has no occupant", createTestItem("stove", [1, 4.67], 180), [DOOR], []],
])("the view of the door for %s", (_, item, openings, expectedTypes) => {
  const findings = getItemFindings(createFurnishedLayout(L_SHAPED_OUTLINE, openings, [item]), item);
  expect(findings.map(({ type }) => type).filter((type) => VIEW_TYPES.includes(type))).toEqual(
    expectedTypes,
  );
});
