import fc from "fast-check";
import { rotatePoint } from "../geometry/angle";
import { scalePoint } from "../geometry/point";
import type { Polygon } from "../geometry/polygon";
import { setElementLabel } from "../plan/elements";
import type { PlanLayout } from "../plan/layout";
import { addOpening } from "../plan/openings";
import { addRoom } from "../plan/outline";
import type { SpaceDocument } from "../space/documentSchema";
import { angleArbitrary, outlineArbitrary } from "../testing/arbitraries";
import {
  createBedroomLayout,
  createTestDocument,
  createTestLayout,
  toPoints,
} from "../testing/planFixtures";
import { getReading } from "./reading";
import type { ReadyReading } from "./readingTypes";

function createSpace(layout: PlanLayout, planNorthAngleDeg = 0) {
  return createTestDocument({ layout, north: { planNorthAngleDeg, source: "manual" } });
}

function readElements(document: SpaceDocument) {
  return document.elements.map(
    ({ id }) => getReading(document, { kind: "element", elementId: id }) as ReadyReading,
  );
}

function readElement(document: SpaceDocument, name: string) {
  return readElements(document).find((reading) => reading.name === name)!;
}

/** Sorted and without names, because numbering starts from the top left of the plan. */
function summarizeReadings(outline: Polygon, planNorthAngleDeg: number) {
  return readElements(createSpace(createTestLayout(outline), planNorthAngleDeg))
    .map(({ bearingText, details }) =>
      [bearingText, details.advice, details.location?.text, details.cornerAim?.text].join(),
    )
    .sort();
}

test("with north at 0°, a plan-east wall reads 90.0°, Mao, fine division 2", () => {
  expect(readElement(createSpace(createTestLayout()), "Wall 2")).toMatchObject({
    caption: "Wall 2 · faces",
    bearingText: "90.0°",
    mountain: { name: "Mao" },
    details: {
      trigramText: "East 2 · Zhen trigram · Wood",
      division: { title: "Fine division 2 · Ji Mao", rangeText: "88.5°–91.5°" },
    },
  });
});

test("with north at 30°, a plan-east wall reads 60.0°, Yin", () => {
  expect(readElement(createSpace(createTestLayout(), 30), "Wall 2")).toMatchObject({
    bearingText: "60.0°",
    mountain: { name: "Yin" },
  });
});

test("three doors in one wall face one mountain and lie in three", () => {
  const layout = [1, 2, 3].reduce(
    (current, x) =>
      addOpening(current, { type: "door", roomId: null, position: { x, y: 0 }, width: 0.8 }),
    createTestLayout(),
  );
  const doors = readElements(createSpace(layout)).slice(-3);

  expect(doors.map(({ mountain }) => mountain.name)).toEqual(["Wu", "Wu", "Wu"]);
  expect(doors.map(({ details }) => details.location?.mountain.name)).toEqual(["Wei", "Wu", "Si"]);
});

test("the advice is the line for the element's type", () => {
  const { mountain, details } = readElement(createSpace(createBedroomLayout()), "Window 1");
  expect(details.advice).toBe(mountain.facingAdvice.window);
});

test("only a reflex corner points, opposite to its facing", () => {
  const readings = readElements(createSpace(createBedroomLayout()));
  expect(readings.filter(({ details }) => details.cornerAim)).toMatchObject([
    {
      bearingText: "135.0°",
      details: { cornerAim: { bearingDeg: 315, mountain: { name: "Qian" } } },
    },
  ]);
});

test("a labelled element still states its type", () => {
  const layout = createTestLayout();
  const document = createSpace(setElementLabel(layout, layout.elements[1].id, "Bookcase"));
  expect(readElement(document, "Bookcase").caption).toBe("Bookcase · Wall · faces");
});

describe("a room's wall", () => {
  const layout = addRoom(
    createTestLayout(),
    "Kitchen",
    toPoints([
      [0, 0],
      [1, 0],
      [1, 3],
      [0, 3],
    ]),
  );
  const document = createSpace(layout);
  const wall = document.elements.find(
    ({ roomId, facingBearingDeg }) => roomId !== null && facingBearingDeg === 90,
  )!;

  test.each([
    ["the room", wall.roomId, "Wall 2 · faces", 90],
    ["the whole plan", null, "Kitchen · Wall 2 · faces", 270],
  ])(
    "is located from the centre of %s when the ring is there",
    (_case, ringRoomId, caption, bearingDeg) => {
      expect(
        getReading(document, { kind: "element", elementId: wall.id }, ringRoomId),
      ).toMatchObject({ caption, details: { location: { bearingDeg } } });
    },
  );
});

test("a sector reads as a range with no single fine division", () => {
  expect(getReading(createTestDocument(), { kind: "sector", mountainIndex: 0 })).toMatchObject({
    bearingText: "352.5°–7.5°",
    details: { division: null, location: null },
  });
});

test("magnetic north blocks the readings of elements and sectors", () => {
  const document = createTestDocument({ north: { planNorthAngleDeg: 0, source: "magnetic" } });
  const readings = [
    ...readElements(document),
    getReading(document, { kind: "sector", mountainIndex: 0 }),
  ];
  expect(new Set(readings.map(({ status }) => status))).toEqual(new Set(["blocked"]));
});

test("rotating plan and north together changes no reading", () => {
  fc.assert(
    fc.property(outlineArbitrary, angleArbitrary, (outline, rotationDeg) => {
      const rotated = outline.map((point) => rotatePoint(point, rotationDeg));
      expect(summarizeReadings(rotated, rotationDeg)).toEqual(summarizeReadings(outline, 0));
    }),
  );
});

test("reversing and scaling the outline changes no reading", () => {
  fc.assert(
    fc.property(outlineArbitrary, angleArbitrary, (outline, northDeg) => {
      const transformed = outline.map((point) => scalePoint(point, 2.5)).reverse();
      expect(summarizeReadings(transformed, northDeg)).toEqual(
        summarizeReadings(outline, northDeg),
      );
    }),
  );
});
