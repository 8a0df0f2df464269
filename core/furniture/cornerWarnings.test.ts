import fc from "fast-check";
import { isReflexCorner } from "../plan/elementGeometry";
import { addRoom } from "../plan/outline";
import { furnishedRoomArbitrary } from "../testing/furnitureArbitraries";
import { createFurnishedBedroom, createFurnishedLayout } from "../testing/furnitureFixtures";
import {
  describeCornerAim,
  getCornerCone,
  getCornerFindings,
  getCornerWarnings,
} from "./cornerWarnings";
import { getItemFindings, isCornerFinding } from "./findings";

const BEDROOM = createFurnishedBedroom();
const CORNER = BEDROOM.elements.find(isReflexCorner);
const WARNING = "A sharp corner points at the bed, 1.6 m away.";

test("a warning starts at its corner", () => {
  expect(getCornerWarnings(BEDROOM, "m")).toMatchObject([
    { text: WARNING, apex: { x: 3.4, y: 2 } },
  ]);
});

test("every piece that a wall's corner points at is among that corner's findings", () => {
  fc.assert(
    fc.property(furnishedRoomArbitrary, ({ outline, openings, furniture }) => {
      const layout = createFurnishedLayout(outline, openings, furniture);
      const expected = furniture
        .flatMap((item) => getItemFindings(layout, item))
        .filter((finding) => isCornerFinding(finding) && finding.table === null);
      const findings = layout.elements.flatMap(({ id }) => getCornerFindings(layout, id));
      expect(new Set(findings)).toEqual(new Set(expected));
    }),
  );
});

test("a jutting corner of an unfurnished room has a cone that starts at it", () => {
  expect(getCornerCone({ ...BEDROOM, furniture: [] }, CORNER)[0]).toEqual({ x: 3.4, y: 2 });
});

test("no other element has a cone", () => {
  const others = BEDROOM.elements.filter((element) => element !== CORNER);
  expect(others.flatMap((element) => getCornerCone(BEDROOM, element))).toEqual([]);
});

test.each([
  ["a corner that points at the bed", BEDROOM, CORNER, [WARNING]],
  [
    "the outline's copy of a room's corner",
    addRoom(BEDROOM, "Bedroom", BEDROOM.plan.outline),
    CORNER,
    [WARNING],
  ],
  [
    "a corner that points at nothing",
    { ...BEDROOM, furniture: BEDROOM.furniture.slice(1) },
    CORNER,
    ["This corner points at no bed or seat on the plan."],
  ],
  ["a corner of an unfurnished room", { ...BEDROOM, furniture: [] }, CORNER, []],
  ["an ordinary corner", BEDROOM, BEDROOM.elements[0], []],
])("describeCornerAim for %s", (_, layout, corner, expectedTexts) => {
  expect(describeCornerAim(layout, corner.id, "m").map(({ text }) => text)).toEqual(expectedTexts);
});
