import { createFurnishedBedroom, createTestItem } from "../testing/furnitureFixtures";
import { describeItem } from "./describeItem";
import { isCornerFinding } from "./findings";

const BEDROOM = createFurnishedBedroom();
const [BED, DESK] = BEDROOM.furniture;

test.each([
  ["A sharp corner points at the bed, 1.6 m away.", BED],
  ["The chair is outside the room.", createTestItem("chair", [4.5, 1], 0)],
  ["The chair goes through a wall.", createTestItem("chair", [0.1, 1], 0)],
  ["The chair overlaps the bed.", createTestItem("chair", [1, 3], 0)],
  ["The chair is in the way of a door.", createTestItem("chair", [2.5, 0.6], 0)],
])("the first line is “%s”", (text, item) => {
  expect(describeItem(BEDROOM, item, "m")[0]).toEqual({ text, remedy: expect.any(String) });
});

test("gives distances in the user's unit", () => {
  expect(describeItem(BEDROOM, BED, "ft")[0].text).toContain("5′ 3″ away");
});

test("omits the findings that the filter excludes", () => {
  expect(describeItem(BEDROOM, DESK, "m", isCornerFinding)).toEqual([
    { text: "No sharp corner points at the desk.", remedy: null },
  ]);
});

test("checks nothing on a plan that has no scale", () => {
  const layout = { ...BEDROOM, plan: { ...BEDROOM.plan, kind: "image2d" } };
  expect(describeItem(layout, BED, "m").map(({ text }) => text)).toEqual([
    "This plan has no scale.",
  ]);
});
