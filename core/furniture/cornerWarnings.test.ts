import { isReflexCorner } from "../plan/elementGeometry";
import { addRoom } from "../plan/outline";
import { createFurnishedBedroom } from "../testing/furnitureFixtures";
import { describeCornerAim, getCornerWarnings } from "./cornerWarnings";

const BEDROOM = createFurnishedBedroom();
const CORNER = BEDROOM.elements.find(isReflexCorner);
const WARNING = "A sharp corner points at the bed, 1.6 m away.";

test("a warning starts at its corner", () => {
  expect(getCornerWarnings(BEDROOM, "m")).toMatchObject([
    { text: WARNING, apex: { x: 3.4, y: 2 } },
  ]);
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
