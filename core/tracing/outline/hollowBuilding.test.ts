import { getIntersectionOverUnion } from "../../testing/overlap";
import { getCornerError } from "../testing/cornerError";
import type { Stroke } from "../testing/drawPicture";
import { analyzeEnlargedStrokes, createFlatWalls, enlargePoint, FLAT } from "../testing/flat";
import {
  createDeck,
  createLine,
  createWalls,
  createWindow,
  fillWalls,
  parsePoints,
  parseSegment,
} from "../testing/planStrokes";
import { traceOutline } from "../tracer";

const FACE_WIDTH = 1.5;
const HOLLOW_WALLS = fillWalls(createFlatWalls(), 255);

function createFaceLines(...ends: string[]): Stroke[] {
  return ends.map((line) => createLine(line, FACE_WIDTH));
}

function measureError(strokes: readonly Stroke[], outline = FLAT.outline): number {
  return getCornerError(analyzeEnlargedStrokes(strokes), outline.map(enlargePoint));
}

describe("the outline of walls that are drawn by their faces", () => {
  test.each([
    [
      "two rows of dimensions",
      createFaceLines("112,120 608,120", "112,131 608,131", "121,112 121,170", "599,112 599,170"),
    ],
    ["a canopy", createFaceLines("200,156 320,156", "200,156 200,170", "320,156 320,170")],
    [
      "a flight of steps",
      [
        ...createDeck("440,400 520,460", FACE_WIDTH),
        ...createFaceLines("440,400 440,460", "520,400 520,460"),
      ],
    ],
  ])("leaves out %s in lines as bold as the faces", (_, lines) => {
    expect(measureError([...lines, ...HOLLOW_WALLS])).toBeLessThan(4);
  });

  test("follows an outer face that has breaks in it", () => {
    const breaks = ["200,168 200,174", "300,546 300,552", "596,300 602,300"];
    const erasures = breaks.map((ends) => createLine(ends, 3, 255));
    expect(measureError([...HOLLOW_WALLS, ...erasures])).toBeLessThan(4);
  });

  test("follows the outer faces of thick masonry", () => {
    expect(measureError(fillWalls(createWalls(FLAT.outline, 28), 255))).toBeLessThan(4);
  });

  test("follows the outer face of a slanted wall", () => {
    const outline = parsePoints("120,170 600,170 600,350 400,550 120,550");
    expect(measureError(fillWalls(createWalls(outline, 12), 255), outline)).toBeLessThan(4);
  });

  test("takes in a slanted wing with thick walls and windows", () => {
    const outline = parsePoints("40,100 340,100 610,200 545,385 310,300 40,300");
    const walls = [...createWalls(outline, 20), createLine("338,104 310,296", 12)];
    const window = createWindow(parseSegment("421,130 529,170"), 20);
    const { polygon } = traceOutline(analyzeEnlargedStrokes([...fillWalls(walls, 255), ...window]));
    expect(getIntersectionOverUnion(polygon, outline.map(enlargePoint))).toBeGreaterThan(0.98);
  });

  test("follows faint walls between black columns and a black lift shaft", () => {
    const faintWalls = fillWalls(createWalls(FLAT.outline, 12, 170), 255);
    const shaft = createWalls(parsePoints("500,300 600,300 600,400 500,400"), 10);
    const columns = parsePoints("120,178 340,178 560,178 120,360 120,542 360,542").map(({ x, y }) =>
      createLine(`${x},${y} ${x + 40},${y}`, 16),
    );
    expect(measureError([...faintWalls, ...shaft, ...columns])).toBeLessThan(4);
  });

  test("is that of the larger of two storeys that extension lines join", () => {
    const outline = parsePoints("40,150 340,150 340,520 40,520");
    const storeys = [outline, parsePoints("400,150 620,150 620,520 400,520")];
    const walls = storeys.flatMap((storey) => fillWalls(createWalls(storey, 10), 255));
    const lines = ["340,151 400,151", "340,519 400,519"].map((ends) => createLine(ends));
    expect(measureError([...lines, ...walls], outline)).toBeLessThan(4);
  });

  test("does not take the shadow of a fold for a wall", () => {
    const shadow = Array.from({ length: 20 }, (_, step) =>
      createLine("260,100 260,600", 50 - 2 * step, 252 - 4 * step),
    );
    expect(measureError([...shadow, ...HOLLOW_WALLS])).toBeLessThan(4);
  });
});
