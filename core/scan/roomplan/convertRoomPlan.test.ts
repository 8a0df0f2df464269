import fc from "fast-check";
import { getPolygonArea, isSimplePolygon } from "../../geometry/polygon";
import { getElementPosition } from "../../plan/elementGeometry";
import type { PlanLayout } from "../../plan/layout";
import { spaceDocumentSchema } from "../../space/documentSchema";
import { createTestDocument, RECTANGLE_OUTLINE } from "../../testing/planFixtures";
import {
  CAPTURED_FLOOR_HEIGHT,
  convertToLayout,
  createCapturedFloor,
  createCapturedSurface,
  createCapturedWalls,
} from "../../testing/roomPlanFixtures";
import { MAX_JSON_LENGTH, MAX_LIST_LENGTH } from "./capturedRoom";
import { convertRoomPlan } from "./convertRoomPlan";

const walls = createCapturedWalls(RECTANGLE_OUTLINE);
const dividedWalls = [...walls, createCapturedSurface(2.5, 0, 2.5, 3)];

function convertCapture(capture: object) {
  return convertRoomPlan(JSON.stringify(capture));
}

function createSection(label: string, x: number, y: number) {
  return { label, center: [x, 0, -y] };
}

function getElements(layout: PlanLayout, type: string) {
  return layout.elements.filter((element) => element.type === type);
}

function getRoomNames(capture: object) {
  return convertToLayout(capture).plan.rooms.map(({ name }) => name);
}

describe("status", () => {
  test("is complete for closed walls", () => {
    expect(convertCapture({ walls })).toMatchObject({
      status: "complete",
      wallCoverage: 1,
      floorHeight: CAPTURED_FLOOR_HEIGHT,
      layout: { plan: { kind: "mesh3d" } },
    });
  });

  test("is complete for three walls of a rectangle", () => {
    expect(convertCapture({ walls: walls.slice(1) })).toMatchObject({
      status: "complete",
      wallCoverage: expect.closeTo(10 / 14),
    });
  });

  test.each([
    ["adjacent", [walls[0], walls[1]]],
    ["opposite", [walls[0], walls[2]]],
  ])("is partial for two %s walls", (_, twoWalls) => {
    expect(convertCapture({ walls: twoWalls }).status).toBe("partial");
  });

  test("is insufficient for a floor with no walls", () => {
    const floors = [createCapturedFloor(RECTANGLE_OUTLINE)];
    expect(convertCapture({ walls: [], floors })).toEqual({ status: "insufficient" });
  });

  test.each([0, 1])("is insufficient for %i walls", (wallCount) => {
    expect(convertCapture({ walls: walls.slice(0, wallCount) })).toEqual({
      status: "insufficient",
    });
  });

  test.each([
    ["truncated JSON", '{"walls": [', /SyntaxError/],
    ["no walls field", "{}", /walls/],
    [
      "a short transform",
      JSON.stringify({ walls: [{ ...walls[0], transform: [1] }] }),
      /transform/,
    ],
    ["too many walls", JSON.stringify({ walls: Array(MAX_LIST_LENGTH + 1).fill(walls[0]) }), /300/],
  ])("is invalid for %s", (_, json, reason) => {
    expect(convertRoomPlan(json)).toEqual({
      status: "invalid",
      reason: expect.stringMatching(reason),
    });
  });
});

test("oversized JSON is invalid", () => {
  expect(convertRoomPlan(" ".repeat(MAX_JSON_LENGTH + 1))).toEqual({
    status: "invalid",
    reason: "json length 20000001 exceeds 20000000",
  });
});

test("a capture with too many crossing walls is invalid", () => {
  const offsets = Array.from({ length: 25 }, (_, index) => index + 1);
  const crossingWalls = offsets.flatMap((offset) => [
    createCapturedSurface(0, offset, 26, offset),
    createCapturedSurface(offset, 0, offset, 26),
  ]);
  expect(convertCapture({ walls: crossingWalls })).toEqual({
    status: "invalid",
    reason: "625 crossings exceed 600",
  });
});

describe("openings", () => {
  const surface = createCapturedSurface(0.5, 3, 1.5, 3);

  test.each([
    ["doors", "door", undefined],
    ["windows", "window", undefined],
    ["openings", "door", true],
  ])("one of the %s becomes a %s at its position", (key, type, isOpenPassage) => {
    const elements = getElements(convertToLayout({ walls, [key]: [surface] }), type);
    expect(elements.map(getElementPosition)).toEqual([
      { x: expect.closeTo(1), y: expect.closeTo(3) },
    ]);
    expect(elements[0].isOpenPassage).toBe(isOpenPassage);
  });

  test("an inner door belongs to both of its rooms", () => {
    const layout = convertToLayout({
      walls: dividedWalls,
      doors: [createCapturedSurface(2.5, 1, 2.5, 2)],
    });
    const roomIds = layout.plan.rooms.map(({ id }) => id);
    expect(getElements(layout, "door").map(({ roomId }) => roomId)).toEqual([
      roomIds[0],
      roomIds[1],
    ]);
  });

  test("an outer window belongs to the plan and to its room", () => {
    const layout = convertToLayout({ walls: dividedWalls, windows: [surface] });
    const roomIds = getElements(layout, "window").map(({ roomId }) => roomId);
    expect(roomIds).toEqual([null, layout.plan.rooms[0].id]);
  });

  test("a door in a partly captured inner wall is kept", () => {
    const layout = convertToLayout({
      walls: [...walls, createCapturedSurface(2, 0, 2, 1.6)],
      doors: [createCapturedSurface(2, 0.3, 2, 1.1)],
    });
    expect(getElements(layout, "door")).toHaveLength(2);
  });

  test("a door far from every wall is left out", () => {
    const layout = convertToLayout({ walls, doors: [createCapturedSurface(8, 0, 9, 0)] });
    expect(getElements(layout, "door")).toEqual([]);
  });
});

describe("rooms", () => {
  test("an undivided plan has none", () => {
    expect(getRoomNames({ walls, sections: [createSection("bedroom", 1, 1)] })).toEqual([]);
  });

  test.each([
    ["livingRoom", "bathroom", ["Living room", "Bathroom"]],
    ["bedroom", "bedroom", ["Bedroom 1", "Bedroom 2"]],
    ["unidentified", "kitchen", ["Room", "Kitchen"]],
  ])("sections %s and %s are named %j", (leftLabel, rightLabel, expected) => {
    const sections = [createSection(leftLabel, 1, 1), createSection(rightLabel, 3, 1)];
    expect(getRoomNames({ walls: dividedWalls, sections })).toEqual(expected);
  });

  test("an open-plan room takes the names of both its sections", () => {
    const sections = [createSection("diningRoom", 1, 1), createSection("kitchen", 1, 2)];
    expect(getRoomNames({ walls: dividedWalls, sections })[0]).toBe("Kitchen and dining room");
  });

  test("a long, narrow room is a hallway", () => {
    const hallwayWall = createCapturedSurface(0, 1, 4, 1);
    expect(getRoomNames({ walls: [...walls, hallwayWall] })).toEqual(["Room", "Hallway"]);
  });

  test("rooms on both sides of an uncaptured corridor share one outline", () => {
    const otherWalls = createCapturedWalls(RECTANGLE_OUTLINE.map(({ x, y }) => ({ x: x + 5, y })));
    const { plan } = convertToLayout({ walls: [...walls, ...otherWalls] });
    expect(getPolygonArea(plan.outline)).toBeCloseTo(27);
  });
});

test("any walls and doors give either no plan or one that can be saved", () => {
  const coordinate = fc.integer({ min: 0, max: 60 }).map((value) => value / 10);
  const surfaces = fc.array(
    fc
      .tuple(coordinate, coordinate, coordinate, coordinate)
      .map((item) => createCapturedSurface(...item)),
    { maxLength: 6 },
  );
  fc.assert(
    fc.property(surfaces, surfaces, (randomWalls, doors) => {
      const result = convertCapture({ walls: randomWalls, doors });
      fc.pre(result.status !== "insufficient");
      const layout = convertToLayout({ walls: randomWalls, doors });
      expect(isSimplePolygon(layout.plan.outline)).toBe(true);
      expect(spaceDocumentSchema.safeParse(createTestDocument({ layout })).error).toBeUndefined();
    }),
    { numRuns: 30 },
  );
});
