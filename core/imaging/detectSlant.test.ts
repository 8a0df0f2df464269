import fc from "fast-check";
import sharp from "sharp";
import { getDistance } from "../geometry/point";
import { isPointInPolygon } from "../geometry/polygon";
import type { Size } from "../geometry/size";
import { angleArbitrary } from "../testing/arbitraries";
import {
  createPhoto,
  measureStraightenedSheet,
  PHOTO_SIZE,
  projectSheet,
} from "../testing/photoFixtures";
import { detectSlant } from "./detectSlant";
import { applyHomography, createQuadHomography } from "./homography";
import { denormalizeQuad } from "./quad";

const SHEET_SIZE = { width: 900, height: 600 };
const SQUARE_WALLS =
  "M150 100H750V500H400V420H150ZM150 280H750M480 100V280M580 280V500M300 280V420";
const CAMERA = { tiltDeg: 25, tiltAxisDeg: 20 };

async function rasterizeSvg(size: Size, background: string, content: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}">
    <rect width="100%" height="100%" fill="${background}"/>${content}</svg>`;
  return { ...size, data: await sharp(Buffer.from(svg)).raw().toBuffer() };
}

function drawSheet(wallPath: string) {
  const walls = `<path d="${wallPath}" fill="none" stroke="black" stroke-width="10"/>`;
  return rasterizeSvg(SHEET_SIZE, "white", walls);
}

test("squares the walls of a slanted photo within 0.5° when the sheet's edges are not in view", async () => {
  const sheet = await drawSheet(SQUARE_WALLS);
  const cameraArbitrary = fc.record({
    tiltDeg: fc.integer({ min: 10, max: 35 }),
    tiltAxisDeg: angleArbitrary,
    rollDeg: fc.integer({ min: -20, max: 20 }),
  });
  fc.assert(
    fc.property(cameraArbitrary, (camera) => {
      const sheetCorners = projectSheet(SHEET_SIZE, camera);
      const corners = detectSlant(createPhoto(sheet, sheetCorners));
      expect(measureStraightenedSheet(sheetCorners, corners!).maxSideErrorDeg).toBeLessThan(0.5);
    }),
    { numRuns: 5 },
  );
});

test("places the corners on the sheet's corners when it lies on a darker table", async () => {
  const sheetCorners = projectSheet(SHEET_SIZE, CAMERA);
  const points = denormalizeQuad(sheetCorners, PHOTO_SIZE).map(({ x, y }) => `${x},${y}`);
  const sheet = `<polygon points="${points.join(" ")}" fill="white"/>`;

  const corners = detectSlant(await rasterizeSvg(PHOTO_SIZE, "#654", sheet))!;

  sheetCorners.forEach((expected, index) => {
    expect(getDistance(corners[index], expected)).toBeLessThan(0.003);
  });
});

test("keeps the paper around the outer walls", async () => {
  const sheetCorners = projectSheet(SHEET_SIZE, CAMERA);
  const corners = detectSlant(createPhoto(await drawSheet(SQUARE_WALLS), sheetCorners))!;
  const pointInMargin = applyHomography(createQuadHomography(sheetCorners), { x: 0.95, y: 0.08 });
  expect(isPointInPolygon(pointInMargin, corners)).toBe(true);
});

test("ignores a photo that is only turned", async () => {
  const sheetCorners = projectSheet(SHEET_SIZE, { tiltDeg: 0, tiltAxisDeg: 0, rollDeg: 7 });
  expect(detectSlant(createPhoto(await drawSheet(SQUARE_WALLS), sheetCorners))).toBeNull();
});

test("ignores a flat drawing with one oblique wall", async () => {
  const sheet = await drawSheet("M150 100H720L750 500H150ZM150 280H733M480 100V500M300 280V500");
  expect(detectSlant(sheet)).toBeNull();
});

test("ignores a blank picture", async () => {
  expect(detectSlant(await drawSheet(""))).toBeNull();
});
