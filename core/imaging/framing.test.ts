import { getDistance } from "../geometry/point";
import { getPolygonArea } from "../geometry/polygon";
import { PHOTO_SIZE, projectSheet } from "../testing/photoFixtures";
import { NO_ADJUSTMENT, turnAdjustment } from "./adjustment";
import { getFraming, splitFraming } from "./framing";
import { applyHomography, createQuadHomography } from "./homography";
import { convertBoundsToQuad, denormalizeQuad } from "./quad";

const PHOTO = { size: PHOTO_SIZE, isScalable: false };
const CROPPED = { ...NO_ADJUSTMENT, crop: { min: { x: 0.1, y: 0.2 }, max: { x: 0.4, y: 0.4 } } };

test("scales a large photo down to maxSidePx", () => {
  expect(getFraming(PHOTO, NO_ADJUSTMENT, 400).size).toEqual({ width: 400, height: 300 });
});

test("does not enlarge the crop of a photo", () => {
  expect(getFraming(PHOTO, CROPPED, 2000).size).toEqual({ width: 300, height: 150 });
});

test("enlarges the crop of a PDF page to maxSidePx", () => {
  const { size } = getFraming({ ...PHOTO, isScalable: true }, CROPPED, 2000);
  expect(size).toEqual({ width: 2000, height: 1000 });
});

test("a quarter turn shows the same crop with its bottom-left corner at the top left", () => {
  const before = getFraming(PHOTO, CROPPED, 2000);
  const after = getFraming(PHOTO, turnAdjustment(CROPPED), 2000);

  expect(after.size).toEqual({ width: 150, height: 300 });
  after.quad.forEach((corner, index) => {
    expect(getDistance(corner, before.quad[(index + 3) % 4])).toBeCloseTo(0, 9);
  });
});

test("a straightened sheet gets its true proportions", () => {
  const corners = projectSheet({ width: 297, height: 210 }, { tiltDeg: 35, tiltAxisDeg: 0 });
  const { size } = getFraming(PHOTO, { ...NO_ADJUSTMENT, corners }, 2000);
  expect(size.width / size.height).toBeCloseTo(297 / 210, 2);
});

describe("splitFraming", () => {
  const corners = projectSheet({ width: 297, height: 210 }, { tiltDeg: 25, tiltAxisDeg: 30 });

  test("the warp of the region shows the same part of the source", () => {
    const framing = getFraming(PHOTO, { ...CROPPED, corners }, 2000);
    const { region, warp } = splitFraming(PHOTO, framing);

    warp.quad.forEach((corner, index) => {
      const sourceCorner = applyHomography(createQuadHomography(region.quad), corner);
      expect(getDistance(sourceCorner, framing.quad[index])).toBeCloseTo(0, 9);
    });
  });

  test("the region of a PDF page has a pixel for each pixel of the image", () => {
    const page = { ...PHOTO, isScalable: true };
    const { region, warp } = splitFraming(page, getFraming(page, { ...CROPPED, corners }, 2000));

    const regionPixelCount = getPolygonArea(denormalizeQuad(warp.quad, region.size));
    expect(regionPixelCount / (warp.size.width * warp.size.height)).toBeCloseTo(1, 2);
  });

  test("a quad outside the source gets a region of one pixel", () => {
    const quad = convertBoundsToQuad({ min: { x: 1.1, y: -0.3 }, max: { x: 1.3, y: -0.1 } });
    const { region } = splitFraming(PHOTO, { quad, size: { width: 200, height: 150 } });
    expect(region.size).toEqual({ width: 1, height: 1 });
  });
});
