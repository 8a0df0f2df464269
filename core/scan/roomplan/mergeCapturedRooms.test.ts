import { getSegmentLength } from "../../geometry/segment";
import { RECTANGLE_OUTLINE } from "../../testing/planFixtures";
import {
  convertToLayout,
  createCapturedBox,
  createCapturedSurface,
  createCapturedWalls,
} from "../../testing/roomPlanFixtures";
import { convertRoomPlan } from "./convertRoomPlan";
import { parseLiveRoom } from "./liveRoom";
import { mergeCapturedRooms } from "./mergeCapturedRooms";

const walls = createCapturedWalls(RECTANGLE_OUTLINE);

function mergeCaptures(earlier: object, later: object) {
  return mergeCapturedRooms(JSON.stringify(earlier), JSON.stringify(later));
}

function createObject(category: string) {
  return { ...createCapturedBox({ x: 2, y: 1.5 }, 0, [1.6, 0.6, 2]), category: { [category]: {} } };
}

test("two overlapping parts of a room give the whole room", () => {
  const json = mergeCaptures({ walls: walls.slice(0, 3) }, { walls: walls.slice(2) });
  expect(convertRoomPlan(json)).toMatchObject({ status: "complete", wallCoverage: 1 });
});

test("a door in both captures is taken from the later one", () => {
  const json = mergeCaptures(
    { walls, doors: [createCapturedSurface(0.5, 0, 1.2, 0), createCapturedSurface(2, 0, 3, 0)] },
    { walls, doors: [createCapturedSurface(0.5, 0, 1.4, 0)] },
  );
  const doors = parseLiveRoom(json)!.surfaces.filter(({ kind }) => kind === "door");
  const widths = doors.map(({ segment }) => getSegmentLength(segment));
  expect(widths).toEqual([expect.closeTo(1), expect.closeTo(0.9)]);
});

test("an object replaces only one of its own category", () => {
  const json = mergeCaptures(
    { walls, objects: [createObject("bed"), createObject("sofa")] },
    { walls, objects: [createObject("bed")] },
  );
  expect(convertToLayout(JSON.parse(json)).furniture.map(({ kind }) => kind)).toEqual([
    "sofa",
    "bed",
  ]);
});

test.each(["{", '{"walls": []}'])("the capture %s is ignored on either side", (unusableJson) => {
  const json = JSON.stringify({ walls });
  expect(mergeCapturedRooms(json, unusableJson)).toBe(json);
  expect(mergeCapturedRooms(unusableJson, json)).toBe(json);
});
