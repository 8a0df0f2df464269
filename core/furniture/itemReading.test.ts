import { createFurnishedLayout, createTestItem } from "../testing/furnitureFixtures";
import { createTestDocument, RECTANGLE_OUTLINE } from "../testing/planFixtures";
import { getItemReading } from "./itemReading";

function getLastItemReading(furniture, source = "manual") {
  const layout = createFurnishedLayout(RECTANGLE_OUTLINE, [], furniture);
  const document = createTestDocument({ layout, north: { planNorthAngleDeg: 30, source } });
  return getItemReading(document, furniture.at(-1), null);
}

test.each([
  ["bed", "Bed · head to", 240],
  ["desk", "Desk · you face", 240],
  ["sofa", "Sofa · you face", 60],
  ["stove", "Stove · knobs face", 60],
])("reads a %s whose front is to plan east, with north at 30°", (kind, caption, bearingDeg) => {
  expect(getLastItemReading([createTestItem(kind, [1, 1.5], 90)])).toMatchObject({
    caption,
    bearingDeg,
  });
});

test("gives the mountain that the piece lies in", () => {
  const { details } = getLastItemReading([createTestItem("chair", [2, 2.5], 90)]);
  expect(details.location).toMatchObject({ bearingDeg: 330, mountain: { name: "Hai" } });
});

test("numbers pieces of the same kind", () => {
  const chairs = [1, 3].map((x) => createTestItem("chair", [x, 1], 0));
  expect(getLastItemReading(chairs).name).toBe("Chair 2");
});

test("is blocked while north is only magnetic", () => {
  expect(getLastItemReading([createTestItem("bed", [1, 1], 0)], "magnetic").status).toBe("blocked");
});
