import type { Polygon } from "../../geometry/polygon";
import { getIntersectionOverUnion } from "../../testing/overlap";
import type { Stroke } from "../testing/drawPicture";
import { analyzeEnlargedStrokes, enlargePoint, FLAT, WALL_THICKNESS } from "../testing/flat";
import {
  createDeck,
  createLine,
  createWalls,
  fillWalls,
  parsePoints,
} from "../testing/planStrokes";
import { traceRoom } from "../tracer";

const PARTITION = "320,176 320,544";
const WEST_ROOM = parsePoints("132,182 314,182 314,538 132,538");
const WEST_TAP = { x: 220, y: 480 };

function createHollowFlat(...partitions: string[]): Stroke[] {
  const innerWalls = partitions.map((ends) => createLine(ends, WALL_THICKNESS));
  return fillWalls([...createWalls(FLAT.outline, WALL_THICKNESS), ...innerWalls], 255);
}

function measureWestRoom(strokes: readonly Stroke[], expected: Polygon = WEST_ROOM): number {
  const room = traceRoom(analyzeEnlargedStrokes(strokes), enlargePoint(WEST_TAP));
  return getIntersectionOverUnion(room, expected.map(enlargePoint));
}

describe("a room whose walls are drawn by their faces", () => {
  test("ends at a partition as thick as the outer walls", () => {
    expect(measureWestRoom(createHollowFlat(PARTITION))).toBeGreaterThan(0.97);
  });

  test("ends at a partition that has breaks in its faces", () => {
    const erasures = ["312,300 318,300", "322,420 328,420"].map((ends) => createLine(ends, 3, 255));
    expect(measureWestRoom([...createHollowFlat(PARTITION), ...erasures])).toBeGreaterThan(0.97);
  });

  test("ends at a pier between two doorways", () => {
    const flat = createHollowFlat("320,176 320,300", "320,345 320,385", "320,430 320,544");
    expect(measureWestRoom(flat)).toBeGreaterThan(0.97);
  });

  test("follows the slanted part of a partition", () => {
    const flat = createHollowFlat("250,176 250,303", "248,298 322,372", "320,367 320,544");
    const expected = parsePoints("132,182 244,182 244,302 314,372 314,538 132,538");
    expect(measureWestRoom(flat, expected)).toBeGreaterThan(0.97);
  });

  test("leaves out a solid column", () => {
    const column = createLine("274,202 314,202", 40);
    const expected = parsePoints("132,182 274,182 274,222 314,222 314,538 132,538");
    expect(measureWestRoom([...createHollowFlat(PARTITION), column], expected)).toBeGreaterThan(
      0.98,
    );
  });

  test("includes a bed with a bold rim, where the partitions are much thicker", () => {
    const bed = createWalls(parsePoints("131,260 230,260 230,330 131,330"), 2.5);
    const flat = createHollowFlat(PARTITION, "460,176 460,394", "320,290 594,290");
    expect(measureWestRoom([...bed, ...flat])).toBeGreaterThan(0.97);
  });

  test.each([
    [
      "a pair of thin lines",
      ["132,350 314,350", "132,361 314,361"].map((ends) => createLine(ends)),
    ],
    ["a free-standing bench", fillWalls([createLine("200,350 245,350", WALL_THICKNESS)], 255)],
    ["a flight of stairs", createDeck("132,300 180,400", 1.5)],
  ])("includes %s", (_, strokes) => {
    expect(measureWestRoom([...strokes, ...createHollowFlat(PARTITION)])).toBeGreaterThan(0.97);
  });
});
