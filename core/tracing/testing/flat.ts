import { scalePoint, type Point } from "../../geometry/point";
import { analyzePicture, type PlanAnalysis } from "../tracer";
import { drawPicture, type Stroke } from "./drawPicture";
import {
  createDoor,
  createWalls,
  createWindow,
  parsePoints,
  parseSegment,
  transformStrokes,
} from "./planStrokes";

export const SHEET_SIZE = { width: 720, height: 720 };
export const WALL_THICKNESS = 12;

/** An L-shaped flat with two rooms. */
export const FLAT = {
  outline: parsePoints("120,170 600,170 600,400 400,400 400,550 120,550"),
  westRoom: parsePoints("132,182 318,182 318,538 132,538"),
  eastRoom: parsePoints("322,182 588,182 588,388 388,388 388,538 322,538"),
  frontDoor: parseSegment("240,550 200,550"),
  innerDoor: parseSegment("322,260 322,300"),
  window: parseSegment("400,170 520,170"),
};

export function createFlatWalls(partitionWidth = 4): Stroke[] {
  const partition = { segment: parseSegment("320,176 320,544"), width: partitionWidth };
  return [...createWalls(FLAT.outline, WALL_THICKNESS), partition];
}

export function createFlat(walls = createFlatWalls()): Stroke[] {
  return [
    ...walls,
    ...createDoor(FLAT.frontDoor, WALL_THICKNESS),
    ...createDoor(FLAT.innerDoor, 4),
    ...createWindow(FLAT.window, WALL_THICKNESS),
  ];
}

export function analyzeStrokes(strokes: readonly Stroke[]): PlanAnalysis {
  return analyzePicture(drawPicture(SHEET_SIZE, strokes));
}

export function enlargePoint(point: Point): Point {
  return scalePoint(point, 2);
}

/** Draws the strokes at twice their size, at which panes and the weights of lines are resolved. */
export function analyzeEnlargedStrokes(strokes: readonly Stroke[]): PlanAnalysis {
  return analyzePicture(
    drawPicture({ width: 1300, height: 1200 }, transformStrokes(strokes, enlargePoint, 2)),
  );
}
