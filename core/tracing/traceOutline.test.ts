import fc from "fast-check";
import { rotatePoint } from "../geometry/angle";
import { scalePoint, type Point } from "../geometry/point";
import { getPolygonEdges, isSimplePolygon } from "../geometry/polygon";
import { getDistanceToSegment, getSegmentMidpoint } from "../geometry/segment";
import { drawPicture, recolourPicture, type Colour } from "./testing/drawPicture";
import { getCornerError } from "./testing/cornerError";
import {
  analyzeStrokes,
  createFlat,
  createFlatWalls,
  FLAT,
  SHEET_SIZE,
  WALL_THICKNESS,
} from "./testing/flat";
import {
  createGap,
  createWalls,
  createWindow,
  fillWalls,
  parsePoints,
  parseSegment,
  transformStrokes,
} from "./testing/planStrokes";
import { analyzePicture, getWallLines, traceOutline } from "./tracer";

function expectCorners(analysis, expected, maxError = 2) {
  expect(getCornerError(analysis, expected)).toBeLessThan(maxError);
}

describe("traceOutline", () => {
  test("follows the outer faces of the walls, straight past doors and windows", () => {
    expectCorners(analyzeStrokes(createFlat()), FLAT.outline, 1);
  });

  test("finds the same corners at any rotation and size", () => {
    const centre = { x: 360, y: 360 };
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 3599 }),
        fc.integer({ min: 55, max: 100 }),
        (tenths, percent) => {
          const transform = (point: Point) =>
            scalePoint(rotatePoint(point, tenths / 10, centre), percent / 100);
          const strokes = transformStrokes(createFlat(), transform, percent / 100);
          expectCorners(analyzeStrokes(strokes), FLAT.outline.map(transform));
        },
      ),
      { numRuns: 8 },
    );
  });

  test("follows hollow walls whose inner face has a break", () => {
    const crack = createGap(parseSegment("500,180 503,180"), 2);
    const plot = createWalls(parsePoints("70,120 650,120 650,600 70,600"), 1.5);
    expectCorners(
      analyzeStrokes([...plot, ...fillWalls(createFlatWalls(), 255), crack]),
      FLAT.outline,
    );
  });

  test("gives corners in the pixels of a picture that it had to scale down", () => {
    const enlarge = (point: Point) => scalePoint(point, 2);
    const picture = drawPicture(
      { width: 2200, height: 1200 },
      transformStrokes(createFlat(), enlarge, 2),
    );
    expectCorners(analyzePicture(picture), FLAT.outline.map(enlarge));
  });

  test.each([
    ["a cut corner", "220,170 600,170 600,550 120,550 120,270"],
    ["a wall 2° out of square", "120,170 587,170 600,550 120,550"],
    ["a wing turned 45°", "120,170 500,170 500,300 620,420 500,540 380,420 120,420"],
    ["an open courtyard", "120,170 280,170 280,330 440,330 440,170 600,170 600,550 120,550"],
  ])("keeps %s", (_, corners) => {
    const outline = parsePoints(corners);
    expectCorners(analyzeStrokes(createWalls(outline, WALL_THICKNESS)), outline);
  });

  test.each([
    ["hollow walls", createFlat(fillWalls(createFlatWalls(), 255))],
    ["thick hollow walls", fillWalls(createWalls(FLAT.outline, 20), 255)],
    ["grey walls with black faces", createFlat(fillWalls(createFlatWalls(), 170))],
    ["pale grey walls", createFlat(createWalls(FLAT.outline, WALL_THICKNESS, 180))],
    ["walls drawn as single lines", createWalls(FLAT.outline, 1.5)],
  ])("traces %s", (_, strokes) => {
    expectCorners(analyzeStrokes(strokes), FLAT.outline);
  });

  test.each([
    ["a window as wide as its room", createWindow(parseSegment("120,530 120,190"), WALL_THICKNESS)],
    [
      "a doorway with nothing drawn in it",
      [createGap(parseSegment("120,420 120,330"), WALL_THICKNESS)],
    ],
    [
      "a window around a corner",
      ["540,170 600,170", "600,171 600,260"].flatMap((face) =>
        createWindow(parseSegment(face), WALL_THICKNESS),
      ),
    ],
  ])("does not leak through %s", (_, strokes) => {
    expectCorners(analyzeStrokes([...createFlat(), ...strokes]), FLAT.outline);
  });

  test.each([
    ["a roof line", createWalls(parsePoints("95,145 625,145 625,425 425,425 425,575 95,575"), 0.6)],
    ["a terrace", createWalls(parsePoints("400,400 600,400 600,550 400,550"), 0.6)],
    ["a bold sheet border", createWalls(parsePoints("20,20 700,20 700,700 20,700"), 5)],
    ["a scale bar", [{ segment: parseSegment("120,620 200,620"), width: 8 }]],
    [
      "a dimension line",
      ["120,170 120,120", "120,130 600,130", "600,170 600,120"].map((line) => ({
        segment: parseSegment(line),
        width: 1,
      })),
    ],
  ])("leaves out %s", (_, strokes) => {
    expectCorners(analyzeStrokes([...strokes, ...createFlat()]), FLAT.outline);
  });

  it.each<[string, (tone: number, position: Point) => Colour]>([
    ["black lines on a transparent background", (tone) => [0, 0, 0, 255 - tone]],
    ["white lines on blue", (tone) => [255 - tone, 255 - 0.8 * tone, 255 - 0.5 * tone, 255]],
    [
      "unevenly lit paper",
      (tone, { x }) => {
        const lit = (40 + 0.8 * tone) * (1 - x / 1600);
        return [lit, lit, 0.8 * lit, 255];
      },
    ],
    [
      "a sheet on a dark table",
      (tone, { x, y }) =>
        x < 60 || x > 680 || y < 90 || y > 640 ? [110, 70, 40, 255] : [tone, tone, tone, 255],
    ],
  ])("reads %s", (_, getColour) => {
    const picture = recolourPicture(drawPicture(SHEET_SIZE, createFlat()), getColour);
    expectCorners(analyzePicture(picture), FLAT.outline);
  });

  test("traces walls that touch the picture's edges", () => {
    const outline = parsePoints("0,0 400,0 400,300 0,300");
    const picture = drawPicture({ width: 400, height: 300 }, createWalls(outline, WALL_THICKNESS));
    expectCorners(analyzePicture(picture), outline);
  });

  test.each([
    [300, 200],
    [1, 1],
    [4096, 1],
  ])("finds nothing in a blank picture of %i by %i pixels", (width, height) => {
    const analysis = analyzePicture(drawPicture({ width, height }, []));
    expect(traceOutline(analysis)).toEqual({
      polygon: null,
      balconyOutlines: null,
      isConfident: false,
    });
  });

  test("gives a simple polygon or none for any scribble", () => {
    const point = fc.record({ x: fc.nat(200), y: fc.nat(200) });
    const stroke = fc.record({
      segment: fc.tuple(point, point),
      width: fc.integer({ min: 1, max: 12 }),
    });
    fc.assert(
      fc.property(fc.array(stroke, { minLength: 1, maxLength: 12 }), (strokes) => {
        const { polygon } = traceOutline(
          analyzePicture(drawPicture({ width: 200, height: 200 }, strokes)),
        );
        return polygon === null || isSimplePolygon(polygon);
      }),
      { numRuns: 8 },
    );
  });
});

describe("isConfident", () => {
  test("is true for one building with walls all round", () => {
    expect(traceOutline(analyzeStrokes(createFlat())).isConfident).toBe(true);
  });

  test.each([
    [
      "two storeys on one sheet",
      ["40,200 340,200 340,500 40,500", "400,200 680,200 680,500 400,500"].flatMap((corners) =>
        createWalls(parsePoints(corners), WALL_THICKNESS),
      ),
    ],
    ["a building with one side missing", createWalls(FLAT.outline, WALL_THICKNESS).slice(1)],
    [
      "a walled yard that windows face",
      [
        ...createWalls(parsePoints("388,388 600,388 600,550 388,550"), WALL_THICKNESS),
        ...createFlat(),
        ...["540,400 460,400", "400,440 400,510"].flatMap((face) =>
          createWindow(parseSegment(face), WALL_THICKNESS),
        ),
      ],
    ],
    ["a single line, which may be a plot boundary", createWalls(FLAT.outline, 1.5)],
  ])("is false for %s", (_, strokes) => {
    expect(traceOutline(analyzeStrokes(strokes)).isConfident).toBe(false);
  });
});

describe("getWallLines", () => {
  const lines = getWallLines(
    analyzeStrokes([
      ...createFlatWalls(),
      { segment: parseSegment("120,130 600,130"), width: 0.6 },
    ]),
  );
  const getDistanceToLines = (point: Point) =>
    Math.min(...lines.map((line) => getDistanceToSegment(point, line)));

  test("has a line on both faces of every wall and partition", () => {
    for (const face of [FLAT.outline, FLAT.westRoom, FLAT.eastRoom].flatMap(getPolygonEdges)) {
      expect(getDistanceToLines(getSegmentMidpoint(face))).toBeLessThan(1);
    }
  });

  test("has none on a dimension line", () => {
    expect(getDistanceToLines({ x: 360, y: 130 })).toBeGreaterThan(30);
  });
});
