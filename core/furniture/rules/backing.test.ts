import {
  createFurnishedLayout,
  createTestItem,
  createTestOpening,
} from "../../testing/furnitureFixtures";
import { RECTANGLE_OUTLINE } from "../../testing/planFixtures";
import { getItemFindings } from "../findings";

/** Its headboard is at the bottom wall, from x = 1.25 to 2.75. */
const BED = createTestItem("bed", [2, 1.03], 0);

test.each([
  ["a bed at a wall", BED, [], ["solidBacking"]],
  ["a scanned bed 5 cm into its wall", createTestItem("bed", [2, 0.95], 0), [], ["solidBacking"]],
  ["a bed 40 cm from a wall", createTestItem("bed", [2, 1.4], 0), [], ["solidBacking"]],
  ["a bed 50 cm from a wall", createTestItem("bed", [2, 1.5], 0), [], ["noBacking"]],
  ["a bed with its foot at the wall", { ...BED, rotationDeg: 180 }, [], ["noBacking"]],
  ["a bed under a window", BED, [createTestOpening("window", [2, 0])], ["windowBehind"]],
  ["a bed 10 cm under a window", BED, [createTestOpening("window", [3.1, 0])], ["solidBacking"]],
  ["a bed with a window at its side", BED, [createTestOpening("window", [0, 1])], ["solidBacking"]],
  [
    "a sofa 90 cm from a window",
    createTestItem("sofa", [2, 1.35], 0),
    [createTestOpening("window", [2, 0])],
    ["windowBehind"],
  ],
  [
    "a sofa 110 cm from a window",
    createTestItem("sofa", [2, 1.55], 0),
    [createTestOpening("window", [2, 0])],
    ["noBacking"],
  ],
  [
    "a bed at a cupboard door",
    BED,
    [{ ...createTestOpening("door", [2, 0]), isCupboardDoor: true }],
    ["noBacking"],
  ],
  [
    "a desk with its chair at the wall",
    createTestItem("desk", [2, 1.5], 180),
    [],
    ["solidBacking"],
  ],
  ["a desk that faces the wall", createTestItem("desk", [2, 0.33], 0), [], ["noBacking"]],
  [
    "a stove under a window",
    createTestItem("stove", [2, 0.33], 0),
    [createTestOpening("window", [2, 0])],
    ["windowBehind"],
  ],
  ["a dining table, which has no back", createTestItem("diningTable", [2, 1.5], 0), [], []],
])("the backing of %s", (_, item, openings, expectedTypes) => {
  const findings = getItemFindings(
    createFurnishedLayout(RECTANGLE_OUTLINE, openings, [item]),
    item,
  );
  expect(findings.map(({ type }) => type)).toEqual(expectedTypes);
});
