import {
  CAPTURED_FLOOR_HEIGHT,
  CAPTURED_WALL_HEIGHT,
  createCapturedSurface,
} from "../../testing/roomPlanFixtures";
import { parseLiveRoom } from "./liveRoom";

const surface = createCapturedSurface(0, 1, 4, 1);

test("a wall ahead of the camera, at negative z, has positive floor y", () => {
  const transform = [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 1, 0, -3, 1];
  const room = parseLiveRoom(JSON.stringify({ walls: [{ dimensions: [4, 2, 0], transform }] }));
  expect(room?.surfaces[0].segment).toEqual([
    { x: -1, y: 3 },
    { x: 3, y: 3 },
  ]);
});

test("heights are in world y", () => {
  expect(parseLiveRoom(JSON.stringify({ walls: [surface] }))).toMatchObject({
    floorHeight: CAPTURED_FLOOR_HEIGHT,
    surfaces: [
      { bottom: CAPTURED_FLOOR_HEIGHT, top: CAPTURED_FLOOR_HEIGHT + CAPTURED_WALL_HEIGHT },
    ],
  });
});

test("each list gives its own kind of surface", () => {
  const capture = { walls: [surface], doors: [surface], windows: [surface], openings: [surface] };
  const kinds = parseLiveRoom(JSON.stringify(capture))?.surfaces.map(({ kind }) => kind);
  expect(kinds).toEqual(["wall", "door", "window", "opening"]);
});

test("the floor height is unknown before the first wall", () => {
  expect(parseLiveRoom('{"walls": []}')).toEqual({ surfaces: [], floorHeight: null });
});

test("invalid JSON gives null", () => {
  expect(parseLiveRoom("{")).toBeNull();
});
