import { createImageLayout, getElementNear } from "../../testing/editorFixtures";
import { createBedroomLayout, createTestLayout } from "../../testing/planFixtures";
import {
  describeElementSize,
  describePosition,
  describeSuggestions,
  getUnusedRoomName,
} from "./descriptions";

test.each([
  ["corner", 0, 0, "90.0° inside"],
  ["corner", 3.4, 2, "270.0° inside"],
  ["wall", 0, 2, "5 m long"],
  ["door", 2.5, 0, "0.9 m wide"],
])("the %s at (%d, %d) is %s", (type, x, y, expected) => {
  const layout = createBedroomLayout();
  expect(describeElementSize(layout.plan, getElementNear(layout, type, x, y), "m")).toBe(expected);
});

test("a plan with no scale shows no length", () => {
  const layout = createImageLayout();
  expect(describeElementSize(layout.plan, getElementNear(layout, "wall", 0, 2), "m")).toBeNull();
});

test("describeSuggestions counts each kind", () => {
  const suggestions = ["window", "door", "window"].map((kind) => ({ kind }));
  expect(describeSuggestions(suggestions)).toBe("1 door and 2 windows");
});

test("getUnusedRoomName numbers a repeated name", () => {
  expect(getUnusedRoomName([{ name: "Bedroom" }, { name: "Bedroom 2" }], "Bedroom")).toBe(
    "Bedroom 3",
  );
});

test.each([
  [0, 3, "Top left"],
  [2, 3, "Top"],
  [4, 1.5, "Right"],
  [2, 1.5, "Middle"],
  [4, 0, "Bottom right"],
])("the point (%d, %d) of a 4 by 3 m outline is described as %s", (x, y, expected) => {
  expect(describePosition({ x, y }, createTestLayout().plan.outline)).toBe(expected);
});
