import fc from "fast-check";
import { difference, intersection } from "polyclip-ts";
import { getBoxCorners } from "../../geometry/box";
import { addPoints, getDistance, scalePoint } from "../../geometry/point";
import { getFacingVector } from "../../plan/elementGeometry";
import { furnishedRoomArbitrary } from "../../testing/furnitureArbitraries";
import {
  createFurnishedBedroom,
  createFurnishedLayout,
  createTestItem,
  createTestOpening,
} from "../../testing/furnitureFixtures";
import { createTestDocument, toPoints } from "../../testing/planFixtures";
import { upsertItem } from "../editing/layoutEdits";
import { getItemFindings } from "../findings";
import { getChairs, getFootprint } from "../footprint";
import { furnitureItemSchema } from "../furnitureSchema";
import { getItemDirection } from "../itemReading";
import { isDrawback } from "../rules/finding";
import { describePlace, summarizeSuggestions } from "./describeSuggestions";
import { suggestPlaces } from "./suggestPlaces";

function createRectangle(width, depth) {
  // prettier-ignore
  return toPoints([[0, 0], [width, 0], [width, depth], [0, depth]]);
}

/** Searches for the first piece of `layout`. */
function runSearch(layout, kua = null, source = "manual") {
  const document = createTestDocument({ layout, north: { planNorthAngleDeg: 0, source } });
  const [item] = document.furniture;
  const suggestions = suggestPlaces(document, item, kua);
  return {
    ...suggestions,
    document,
    item,
    summary: summarizeSuggestions(suggestions, document, item),
  };
}

function toGeometry(polygons) {
  return polygons.map((polygon) => [polygon.map(({ x, y }) => [x, y])]);
}

function getItemGeometry(item) {
  return toGeometry([getFootprint(item), ...getChairs(item)].map(getBoxCorners));
}

describe("in random rooms, every suggestion", () => {
  const searches = fc
    .sample(furnishedRoomArbitrary, 40)
    .map(({ outline, openings, furniture }) =>
      runSearch(createFurnishedLayout(outline, openings, furniture)),
    );
  const cases = searches.flatMap(({ document, places }) =>
    places.map((place) => ({ document, place })),
  );

  test("is a valid stored item", () => {
    expect(cases.length).toBeGreaterThan(80);
    for (const { place } of cases) {
      expect(furnitureItemSchema.parse(place.item)).toEqual(place.item);
    }
  });

  test("is inside the room", () => {
    for (const { document, place } of cases) {
      expect(difference(getItemGeometry(place.item), toGeometry([document.plan.outline]))).toEqual(
        [],
      );
    }
  });

  test("overlaps no other piece", () => {
    for (const { document, place } of cases) {
      const others = document.furniture.slice(1).map(getItemGeometry);
      expect(others.flatMap((other) => intersection(getItemGeometry(place.item), other))).toEqual(
        [],
      );
    }
  });

  test("leaves the floor inside each door clear", () => {
    for (const { document, place } of cases) {
      const clearances = document.elements
        .filter(({ type }) => type === "door")
        .map((door) => {
          const [start, end] = door.geometry;
          const inset = scalePoint(getFacingVector(door), -0.89);
          return [start, end, addPoints(end, inset), addPoints(start, inset)];
        });
      expect(
        clearances.flatMap((clearance) =>
          intersection(getItemGeometry(place.item), toGeometry([clearance])),
        ),
      ).toEqual([]);
    }
  });

  test("has the findings that the piece gets once it is moved there", () => {
    for (const { document, place } of cases) {
      const expected = getItemFindings(upsertItem(document, place.item), place.item);
      expect(place.findings).toEqual(expected);
    }
  });

  test("is at least 1 m from each better one", () => {
    for (const { places } of searches) {
      const pairs = places.flatMap((place, index) =>
        places.slice(0, index).map((better) => [better, place]),
      );
      for (const [better, place] of pairs) {
        expect(better.penalty).toBeLessThanOrEqual(place.penalty);
        expect(getDistance(better.item.centre, place.item.centre)).toBeGreaterThanOrEqual(1);
      }
    }
  });
});

describe("in the L-shaped bedroom", () => {
  const { document, item, places } = runSearch(createFurnishedBedroom());

  test("the first place has no drawback", () => {
    expect(getItemFindings(document, places[0].item).filter(isDrawback)).toEqual([]);
  });

  test("the first place gives its reasons", () => {
    expect(describePlace(places[0], { document, item, unit: "m", personName: null })).toEqual({
      title: "1.6 m along the same wall",
      reasons: [
        "Clear of sharp corners.",
        "Commanding position: you see the door without being in its line.",
        "Solid wall behind the headboard.",
        "Room to get in on both sides.",
      ],
      drawbacks: [],
    });
  });

  test("a bed in the first place is reported as well placed", () => {
    expect(runSearch(upsertItem(document, places[0].item)).summary).toBe(
      "The bed is already in one of the best places.",
    );
  });
});

describe("the summary", () => {
  const bed = createTestItem("bed", [1, 1], 0);

  test("says when nothing fits", () => {
    const layout = createFurnishedLayout(
      createRectangle(2.2, 2.2),
      [createTestOpening("door", [1, 0])],
      [bed],
    );
    expect(runSearch(layout)).toMatchObject({
      places: [],
      summary: expect.stringContaining("fits nowhere"),
    });
  });

  test("says when every place has a drawback", () => {
    const layout = createFurnishedLayout(
      createRectangle(2.8, 3.6),
      [createTestOpening("door", [1.4, 0])],
      [bed],
    );
    expect(runSearch(layout).summary).toBe(
      "Every place in this room has a drawback. These have the mildest.",
    );
  });

  test("asks for walls on an untraced plan", () => {
    expect(runSearch(createFurnishedLayout([], [], [bed])).summary).toContain("Trace the walls");
  });
});

describe("a person's directions", () => {
  const door = createTestOpening("door", [3.5, 0]);
  const bed = createTestItem("bed", [3.5, 3], 0);
  const room = createFurnishedLayout(createRectangle(7, 5), [door], [bed]);

  test.each([
    [9, 90],
    [6, 270],
    [4, 0],
  ])("turn the head of the bed to the best direction for Kua %i", (kua, expectedBearingDeg) => {
    const { document, places } = runSearch(room, kua);
    expect(getItemDirection(places[0].item, document.compassMark).bearingDeg).toBe(
      expectedBearingDeg,
    );
  });

  test("rank below the form rules", () => {
    const eastWindow = createTestOpening("window", [7, 2.5], 5);
    const [best] = runSearch(
      createFurnishedLayout(createRectangle(7, 5), [door, eastWindow], [bed]),
      9,
    ).places;
    expect(best).toMatchObject({ penalty: 0, mansion: { name: "Yan Nian" } });
  });

  test("are ignored while north is only magnetic", () => {
    expect(runSearch(room, 9, "magnetic").places[0].mansion).toBeNull();
  });
});
