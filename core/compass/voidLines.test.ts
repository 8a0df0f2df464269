import { findVoidLine } from "./voidLines";

const TRIGRAM_OFFSETS_DEG = [0, 45, 90, 135, 180, 225, 270, 315];

test.each([
  [22.5, "major"],
  [7.5, "minor"],
  [37.5, "minor"],
])("every line at %f° plus a multiple of 45° is %s", (firstLineDeg, kind) => {
  const kinds = TRIGRAM_OFFSETS_DEG.map((offset) => findVoidLine(firstLineDeg + offset)?.kind);
  expect(kinds).toEqual(Array(8).fill(kind));
});

test.each([
  [21, true],
  [24, true],
  [20.9, false],
  [24.1, false],
])("a void line extends 1.5° on each side: %f° is %s", (bearingDeg, isVoid) => {
  expect(findVoidLine(bearingDeg) !== null).toBe(isVoid);
});
