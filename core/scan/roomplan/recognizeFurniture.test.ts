import fc from "fast-check";
import { getAngleDifference } from "../../geometry/angle";
import { angleArbitrary } from "../../testing/arbitraries";
import { RECTANGLE_OUTLINE } from "../../testing/planFixtures";
import {
  convertToLayout,
  createCapturedBox,
  createCapturedWalls,
} from "../../testing/roomPlanFixtures";

function createObject(
  category: string,
  dimensions: number[],
  { x = 2, y = 1.5, frontDeg = 0, attributes = {} } = {},
) {
  return {
    ...createCapturedBox({ x, y }, frontDeg, dimensions),
    category: { [category]: {} },
    attributes,
  };
}

function createChair(x: number, y: number, frontDeg: number, chairType = "dining") {
  return createObject("chair", [0.5, 0.9, 0.5], {
    x,
    y,
    frontDeg,
    attributes: { ChairType: chairType },
  });
}

function getFurniture(objects: object[]) {
  return convertToLayout({ walls: createCapturedWalls(RECTANGLE_OUTLINE), objects }).furniture;
}

const table = createObject("table", [1.4, 0.75, 0.8]);
const diningTable = { ...table, attributes: { TableType: "dining" } };
const diningChairs = [createChair(2, 1, 0), createChair(2, 2, 180), createChair(1.2, 1.5, 90)];

test("a bed keeps its position and size", () => {
  expect(getFurniture([createObject("bed", [1.6, 0.6, 2.1])])).toMatchObject([
    { kind: "bed", centre: { x: 2, y: 1.5 }, width: 1.6, depth: 2.1 },
  ]);
});

test("a circular dining table is round", () => {
  const attributes = { TableType: "dining", TableShapeType: "circularElliptic" };
  expect(getFurniture([{ ...table, attributes }])[0].isRound).toBe(true);
});

test("a bed faces along its local +z", () => {
  fc.assert(
    fc.property(angleArbitrary, (frontDeg) => {
      const [bed] = getFurniture([createObject("bed", [1.6, 0.6, 2.1], { frontDeg })]);
      expect(getAngleDifference(bed.rotationDeg, frontDeg)).toBeCloseTo(0);
    }),
  );
});

test.each([
  ["a sofa", "sofa", [createObject("sofa", [2, 0.9, 0.9])]],
  ["a single-seat sofa", "chair", [createObject("sofa", [0.8, 0.9, 0.9])]],
  ["a chair on its own", "chair", [createChair(1, 1, 0)]],
  ["a stove", "stove", [createObject("stove", [0.6, 0.1, 0.6])]],
  ["a table with no chair", "desk", [table]],
  ["a table with one chair", "desk", [table, diningChairs[0]]],
  ["a dining table with a swivel chair", "desk", [diningTable, createChair(2, 1, 0, "swivel")]],
  ["a dining table", "diningTable", [diningTable]],
  ["a table with three chairs", "diningTable", [table, ...diningChairs]],
])("%s is one %s", (_, expectedKind, objects) => {
  expect(getFurniture(objects).map(({ kind }) => kind)).toEqual([expectedKind]);
});

test.each([
  ["a coffee table", createObject("table", [1.3, 0.45, 0.8])],
  ["a side table", createObject("table", [0.6, 0.72, 0.6])],
  ["a console table", createObject("table", [1.2, 0.8, 0.35])],
  ["a stool", createChair(1, 1, 0, "stool")],
  ["a cupboard", createObject("storage", [1.2, 2, 0.6])],
  ["a bed outside the outline", createObject("bed", [1.6, 0.6, 2.1], { x: 7 })],
])("%s is left out", (_, object) => {
  expect(getFurniture([object])).toEqual([]);
});

test("the front of a desk is the side where its chair stands", () => {
  expect(getFurniture([table, createChair(1.2, 1.5, 90)])).toMatchObject([
    { rotationDeg: expect.closeTo(270), width: 0.8, depth: 1.4 },
  ]);
});
