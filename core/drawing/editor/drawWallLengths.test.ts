import { ORIGIN } from "../../geometry/point";
import { createBedroomLayout } from "../../testing/planFixtures";
import type { TextShape } from "../shapes";
import { createViewport } from "../viewport";
import { drawWallLengths } from "./drawWallLengths";

function drawLengths(scale: number): TextShape[] {
  return drawWallLengths(createBedroomLayout(), null, createViewport(ORIGIN, ORIGIN, scale), "m");
}

test("writes the length of every wall", () => {
  expect(
    drawLengths(50)
      .map(({ text }) => text)
      .sort(),
  ).toEqual(["2 m", "2 m", "3 m", "3.4 m", "5 m", "5.4 m"]);
});

test("omits the walls that are shorter on the screen than their text", () => {
  expect(
    drawLengths(10)
      .map(({ text }) => text)
      .sort(),
  ).toEqual(["5 m", "5.4 m"]);
});

test("writes the bottom wall's length below it and upright", () => {
  const label = drawLengths(50).find(({ text }) => text === "3.4 m");
  expect(label?.position.y).toBeGreaterThan(0);
  expect(label?.rotationDeg).toBeCloseTo(0);
});
