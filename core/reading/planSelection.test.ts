import type { FurnitureItem } from "../furniture/furnitureSchema";
import { createTestDocument, createTestLayout } from "../testing/planFixtures";
import { findSelectionAt } from "./planSelection";

const TOLERANCE_M = 0.4;
/** Against the left wall of the 4 m by 3 m room. */
const BED: FurnitureItem = {
  id: "bed",
  kind: "bed",
  centre: { x: 1, y: 1.5 },
  width: 1.5,
  depth: 2,
  rotationDeg: 90,
  label: null,
};

const document = createTestDocument({
  layout: { ...createTestLayout(), furniture: [BED] },
  north: { planNorthAngleDeg: 30, source: "manual" },
});

test.each([
  ["near a wall selects the wall", 3.7, { kind: "element", elementId: document.elements[3].id }],
  ["on a piece near a wall selects the piece", 0.3, { kind: "item", itemId: "bed" }],
  [
    "on the wall behind a piece selects the wall",
    0.1,
    { kind: "element", elementId: document.elements[7].id },
  ],
  ["on open floor selects the sector", 3, { kind: "sector", mountainIndex: 4 }],
  ["outside the ring selects nothing", 9, null],
])("a tap %s", (_case, x, expected) => {
  expect(findSelectionAt(document, null, { x, y: 1.5 }, TOLERANCE_M)).toEqual(expected);
});
