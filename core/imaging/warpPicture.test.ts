import { convertBoundsToQuad, UNIT_QUAD } from "./quad";
import { warpPicture } from "./warpPicture";

const toPixels = (greys: number[]) =>
  Uint8ClampedArray.from(greys.flatMap((grey) => [grey, grey, grey, 255]));
const SOURCE = { width: 3, height: 1, data: toPixels([0, 200, 200]) };

function warpRow(left: number, right: number, width: number) {
  const quad = convertBoundsToQuad({ min: { x: left, y: 0 }, max: { x: right, y: 1 } });
  return warpPicture(SOURCE, { quad, size: { width, height: 1 } });
}

test("the unit quad copies the source", () => {
  expect(warpPicture(SOURCE, { quad: UNIT_QUAD, size: SOURCE })).toEqual(SOURCE.data);
});

test("interpolates between neighbouring pixels", () => {
  expect(warpRow(0, 2 / 3, 1)).toEqual(toPixels([100]));
});

test("fills what lies outside the source with its median colour", () => {
  expect(warpRow(-1 / 3, 1 / 3, 2)).toEqual(toPixels([200, 0]));
});
