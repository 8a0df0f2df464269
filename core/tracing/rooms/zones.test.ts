import { getIntersectionOverUnion } from "../../testing/overlap";
import { analyzeStrokes, WALL_THICKNESS } from "../testing/flat";
import { createCaption, createLine, createWalls, parsePoints } from "../testing/planStrokes";
import { traceRoom } from "../tracer";

const WALLS = [
  ...createWalls(parsePoints("120,200 600,200 600,460 120,460"), WALL_THICKNESS),
  createLine("450,206 450,290", 4),
];
const WHOLE_FLOOR = parsePoints("132,212 588,212 588,448 132,448");
const KITCHEN = parsePoints("450,212 588,212 588,448 450,448");
const LIVING_CAPTION = createCaption("260,320");
const KITCHEN_CAPTION = createCaption("500,320");

function traceKitchen(captions) {
  return traceRoom(analyzeStrokes([...WALLS, ...captions]), { x: 520, y: 380 });
}

describe("an open-plan area with a wall that ends in the open", () => {
  test("is split along that wall when each side has a caption", () => {
    const room = traceKitchen([...LIVING_CAPTION, ...KITCHEN_CAPTION]);
    expect(getIntersectionOverUnion(room, KITCHEN)).toBeGreaterThan(0.95);
  });

  test("stays whole when only one side has captions", () => {
    const room = traceKitchen([...LIVING_CAPTION, ...createCaption("160,400")]);
    expect(getIntersectionOverUnion(room, WHOLE_FLOOR)).toBeGreaterThan(0.97);
  });

  test("stays whole when the border would cross a caption", () => {
    const room = traceKitchen([...LIVING_CAPTION, ...KITCHEN_CAPTION, ...createCaption("430,400")]);
    expect(getIntersectionOverUnion(room, WHOLE_FLOOR)).toBeGreaterThan(0.97);
  });
});
