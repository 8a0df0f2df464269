import { toGreyscale } from "../picture/greyscale";
import { extractInk } from "../picture/ink";
import { drawPicture, type Stroke } from "../testing/drawPicture";
import { FLAT, SHEET_SIZE } from "../testing/flat";
import {
  createCaption,
  createDeck,
  createLine,
  createWalls,
  fillWalls,
} from "../testing/planStrokes";
import { findPairedWalls, type PairedWalls } from "./pairedWalls";
import { createDrawing } from "./strokes";

const HOLLOW_WALLS = fillWalls(createWalls(FLAT.outline, 20), 255);

function readWalls(strokes: readonly Stroke[], blur = 1): PairedWalls | null {
  const ink = extractInk(toGreyscale(drawPicture(SHEET_SIZE, strokes), 1));
  return findPairedWalls(createDrawing(ink, blur));
}

describe("findPairedWalls", () => {
  test("measures the outer walls, not the partitions", () => {
    const partitions = fillWalls(
      [createLine("260,190 260,530", 9), createLine("480,190 480,380", 9)],
      255,
    );
    expect(readWalls([...HOLLOW_WALLS, ...partitions])?.thickness).toBe(20);
  });

  test.each([
    ["lettering", createCaption("200,300")],
    ["the treads of a stair", createDeck("200,260 280,340", 1.5)],
  ])("finds one band for each wall, and none in %s", (_, strokes) => {
    expect(readWalls([...HOLLOW_WALLS, ...strokes])?.bands).toHaveLength(FLAT.outline.length);
  });

  test("takes a broad line for a wall only in a sharp picture", () => {
    const lines = createWalls(FLAT.outline, 7);
    expect(readWalls(lines, 1)?.thickness).toBe(7);
    expect(readWalls(lines, 3)).toBeNull();
  });
});
