import type { RgbaPicture } from "../tracing/types";
import { isBlankPicture } from "./isBlankPicture";

const WIDTH = 1000;
const HEIGHT = 700;

type GetLevel = (x: number, y: number, channel: number) => number;

function drawPicture(getLevel: GetLevel): RgbaPicture {
  const data = new Uint8Array(4 * WIDTH * HEIGHT).map((_, index) =>
    getLevel((index >> 2) % WIDTH, Math.floor(index / 4 / WIDTH), index % 4),
  );
  return { data, width: WIDTH, height: HEIGHT };
}

/** A square of 40 pixels, in a line one pixel wide. */
function isOnSmallRoom(x: number, y: number): boolean {
  return Math.max(Math.abs(x - 500), Math.abs(y - 300)) === 20;
}

test.each<[string, GetLevel]>([
  ["white", () => 255],
  ["black", () => 0],
  ["shaded paper with grain", (x, y) => 150 + x / 10 + ((x * y) % 5)],
  ["paper with a few specks", (x, y) => (x % 300 === 99 && y % 300 === 99 ? 0 : 255)],
])("%s is blank", (_, getLevel) => {
  expect(isBlankPicture(drawPicture(getLevel))).toBe(true);
});

test.each<[string, GetLevel]>([
  ["faint pencil", (x, y) => (isOnSmallRoom(x, y) ? 240 : 255)],
  ["yellow", (x, y, channel) => (isOnSmallRoom(x, y) && channel === 2 ? 0 : 255)],
  ["white on black", (x, y) => (isOnSmallRoom(x, y) ? 255 : 0)],
])("one small room in %s is not blank", (_, getLevel) => {
  expect(isBlankPicture(drawPicture(getLevel))).toBe(false);
});
