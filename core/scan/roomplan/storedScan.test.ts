import { describeItem } from "../../furniture/describeItem";
import { createPlacedItem } from "../../furniture/editing/layoutEdits";
import { getEnvelope } from "../../furniture/footprint";
import { suggestPlaces } from "../../furniture/suggestions/suggestPlaces";
import { doBoxesOverlap } from "../../geometry/box";
import { getDistance } from "../../geometry/point";
import { moveWall } from "../../plan/edits/outlineEdits";
import { getElementPosition } from "../../plan/elementGeometry";
import { createTestItem } from "../../testing/furnitureFixtures";
import { toPoints } from "../../testing/planFixtures";
import {
  createCapturedBox,
  createCapturedSurface,
  createCapturedWalls,
} from "../../testing/roomPlanFixtures";
import { saveTestScan } from "../../testing/saveTestScan";
import { locateFixedObjects, parseStoredScan } from "./storedScan";

function createObject(category, [x, y], frontDeg, dimensions, bottomHeight = 0) {
  const box = createCapturedBox({ x, y }, frontDeg, dimensions);
  box.transform[13] += bottomHeight;
  return { ...box, category: { [category]: {} } };
}

// prettier-ignore
const WALLS = createCapturedWalls(toPoints([[0, 0], [5, 0], [5, 4], [0, 4]]));
const DOOR = createCapturedSurface(0.2, 0, 1, 0);
const BED = createObject("bed", [1.05, 2.6], 90, [1.5, 0.6, 2]);
const WARDROBE = createObject("storage", [4.7, 2], 270, [2, 2.1, 0.6]);
const DOOR_TO_WARDROBE_M = Math.hypot(4.7 - 0.6, 2);

function saveBedroom(objects, { northAngleDeg = 0, doors = [DOOR] } = {}) {
  return saveTestScan(JSON.stringify({ walls: WALLS, doors, objects }), northAngleDeg);
}

function openBedroom(objects) {
  const { scan, document } = saveBedroom(objects);
  return { ...document, fixedObjects: locateFixedObjects(scan, document) };
}

function getDistanceFromDoor({ elements }, { footprint }) {
  const door = elements.find(({ type }) => type === "door");
  return getDistance(getElementPosition(door), footprint.centre);
}

test.each([0, 90, 180, 270])("locates a wardrobe on a plan turned by %d°", (northAngleDeg) => {
  const { scan, document } = saveBedroom([WARDROBE], { northAngleDeg });
  const [wardrobe] = locateFixedObjects(scan, document);
  expect(getDistanceFromDoor(document, wardrobe)).toBeCloseTo(DOOR_TO_WARDROBE_M);
});

test("moving any one wall leaves the wardrobe where it was", () => {
  const { scan, document } = saveBedroom([WARDROBE], { northAngleDeg: 180 });
  for (const wall of document.elements.filter(({ type }) => type === "wall")) {
    expect(locateFixedObjects(scan, moveWall(document, wall, 0.4))).toEqual(
      locateFixedObjects(scan, document),
    );
  }
});

test("locates nothing when a half turn fits the plan equally well", () => {
  const { scan, document } = saveBedroom([WARDROBE], { doors: [] });
  expect(locateFixedObjects(scan, document)).toEqual([]);
});

test("a file that is not a scan gives null", () => {
  expect(parseStoredScan("{")).toBeNull();
});

test.each([
  ["a bedside table", createObject("storage", [0.3, 1.5], 90, [0.5, 0.6, 0.4])],
  ["a wall cupboard", createObject("storage", [4.8, 2], 270, [1.2, 0.7, 0.3], 1.4)],
  ["drawers under the bed", createObject("storage", [1.2, 2.6], 90, [1.2, 0.3, 0.8])],
  ["a television", createObject("television", [4.9, 2], 270, [1.2, 0.7, 0.1])],
])("%s is not a fixed object", (_name, object) => {
  expect(openBedroom([BED, object]).fixedObjects).toEqual([]);
});

describe("in a bedroom with a wardrobe", () => {
  const document = openBedroom([BED, WARDROBE]);
  const [bed] = document.furniture;
  const [{ footprint }] = document.fixedObjects;
  const isOnWardrobe = ({ item }) => doBoxesOverlap(getEnvelope(item), footprint);

  test("the place that the wardrobe takes is not suggested", () => {
    const emptyRoom = { ...document, fixedObjects: [] };
    expect(suggestPlaces(emptyRoom, bed, null).places.some(isOnWardrobe)).toBe(true);
    expect(suggestPlaces(document, bed, null).places.map(isOnWardrobe)).toEqual([
      false,
      false,
      false,
    ]);
  });

  test("a new piece is put clear of it", () => {
    expect(isOnWardrobe({ item: createPlacedItem(document, null, "sofa") })).toBe(false);
  });

  test("a piece that is dragged onto it says so", () => {
    const chair = createTestItem("chair", [footprint.centre.x - 0.3, footprint.centre.y], 0);
    expect(describeItem(document, chair, "m")[0].text).toBe(
      "The chair overlaps a cupboard or shelves.",
    );
  });
});

test("a stove may stand in a kitchen unit", () => {
  const document = openBedroom([
    createObject("storage", [4.7, 2], 270, [2, 0.9, 0.6]),
    createObject("stove", [4.7, 2], 270, [0.6, 0.1, 0.55], 0.85),
  ]);
  expect(document.fixedObjects).toHaveLength(1);
  expect(describeItem(document, document.furniture[0], "m")[0].text).not.toContain("overlaps");
});
