import { createImageLayout, getElementNear } from "../../testing/editorFixtures";
import { createBedroomLayout } from "../../testing/planFixtures";
import { describeElementSize, describeSuggestions, getUnusedRoomName } from "./descriptions";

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
