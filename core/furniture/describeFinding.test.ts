import { setElementLabel } from "../plan/elements";
import { createBedroomLayout } from "../testing/planFixtures";
import { describeFinding } from "./describeFinding";
import { getRoomFindings } from "./findings";

test.each([
  [null, "The door is in line with Window 1."],
  ["eBay door", "eBay door is in line with Window 1."],
])("a door labelled %j starts a sentence as “%s”", (label, expected) => {
  const bedroom = createBedroomLayout();
  const door = bedroom.elements.find(({ type }) => type === "door");
  const layout = setElementLabel(bedroom, door.id, label);
  const [finding] = getRoomFindings(layout, null);
  expect(describeFinding(finding, layout, "m").text).toBe(expected);
});
