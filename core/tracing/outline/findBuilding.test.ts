import { interpolatePoints } from "../../geometry/point";
import { getIntersectionOverUnion } from "../../testing/overlap";
import { getCornerError } from "../testing/cornerError";
import {
  analyzeEnlargedStrokes,
  analyzeStrokes,
  createFlatWalls,
  enlargePoint,
  FLAT,
} from "../testing/flat";
import {
  createDeck,
  createLine,
  createWalls,
  createWindow,
  fillWalls,
  parsePoints,
} from "../testing/planStrokes";
import { traceOutline } from "../tracer";

describe("the outline of hollow walls", () => {
  test.each([
    ["a deck", [...createDeck("400,400 580,530", 0.8), createLine("580,400 580,530", 0.8)]],
    ["the eaves", createWalls(parsePoints("111,161 609,161 609,409 409,409 409,559 111,559"), 0.8)],
  ])("leaves out %s in lighter lines", (_, lines) => {
    const analysis = analyzeEnlargedStrokes([...lines, ...fillWalls(createFlatWalls(), 255)]);
    expect(getCornerError(analysis, FLAT.outline.map(enlargePoint))).toBeLessThan(4);
  });
});

describe("the outline of solid walls", () => {
  test("leaves out the eaves of a long, narrow house with thin walls", () => {
    const outline = parsePoints("60,300 660,300 660,400 60,400");
    const eaves = createWalls(parsePoints("51,291 669,291 669,409 51,409"), 0.8);
    const windows = [100, 220, 340, 460, 560].flatMap((x) => [
      ...createWindow(
        [
          { x, y: 300 },
          { x: x + 70, y: 300 },
        ],
        6,
      ),
      ...createWindow(
        [
          { x: x + 70, y: 400 },
          { x, y: 400 },
        ],
        6,
      ),
    ]);
    const analysis = analyzeStrokes([...eaves, ...createWalls(outline, 6), ...windows]);
    expect(getCornerError(analysis, outline)).toBeLessThan(2);
  });

  test("takes in a slanted wing whose windows have only short piers between them", () => {
    const outline = parsePoints("60,100 400,100 400,230 620,450 520,550 320,350 60,350");
    const windows = [2, 4].flatMap((index) =>
      [0.07, 0.52].flatMap((start) => {
        const [from, to] = [start, start + 0.41].map((ratio) =>
          interpolatePoints(outline[index], outline[index + 1], ratio),
        );
        return createWindow([from, to], 14);
      }),
    );
    const { polygon, isConfident } = traceOutline(
      analyzeStrokes([...createWalls(outline, 14), ...windows]),
    );
    expect(getIntersectionOverUnion(polygon, outline)).toBeGreaterThan(0.97);
    expect(isConfident).toBe(true);
  });
});

describe("the outline of single-line walls", () => {
  test("is not that of a bed whose frame is a pair of edges", () => {
    const bed = ["180,250 340,250 340,380 180,380", "196,266 324,266 324,364 196,364"];
    const strokes = [FLAT.outline, ...bed.map(parsePoints)].flatMap((polygon) =>
      createWalls(polygon, 1.5),
    );
    expect(getCornerError(analyzeStrokes(strokes), FLAT.outline)).toBeLessThan(3);
  });
});
