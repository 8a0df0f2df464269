import { getElementName } from "../plan/elements";
import { addOpening } from "../plan/openings";
import { createBedroomLayout, createTestDocument } from "../testing/planFixtures";
import { getAdjacentSubject, getElementsInReadingOrder } from "./subjects";

test("each wall is followed by its openings, clockwise", () => {
  const layout = addOpening(createBedroomLayout(), {
    type: "door",
    roomId: null,
    position: { x: 0.6, y: 5 },
    width: 0.8,
  });
  const document = createTestDocument({ layout });

  const names = getElementsInReadingOrder(document, null).map((element) =>
    getElementName(element, document.elements),
  );

  expect(names.slice(0, 7).join(", ")).toBe(
    "Corner 1, Wall 1, Door 2, Window 1, Corner 2, Wall 2, Window 2",
  );
});

test("the element before the first is the last", () => {
  const document = createTestDocument();
  const { elements } = document;
  expect(getAdjacentSubject(document, { kind: "element", elementId: elements[0].id }, -1)).toEqual({
    kind: "element",
    elementId: elements[elements.length - 1].id,
  });
});

test("the sector after Ren is Zi", () => {
  expect(
    getAdjacentSubject(createTestDocument(), { kind: "sector", mountainIndex: 23 }, 1),
  ).toEqual({
    kind: "sector",
    mountainIndex: 0,
  });
});
