import { drawFacingArrow } from "../../drawing/drawSelection";
import {
  createArcPath,
  createCirclePath,
  createLinePath,
  getPolarPoint,
} from "../../drawing/paths";
import { createPathShape, type Shape } from "../../drawing/shapes";
import { toScreenPoint, toScreenPoints, type Viewport } from "../../drawing/viewport";
import type { Point } from "../../geometry/point";
import { getHandlePoints } from "../editing/itemDrag";
import { getFootprint } from "../footprint";
import type { FurnitureItem } from "../furnitureSchema";
import { getFacingAngle } from "../itemReading";
import { createSymbolPen } from "./symbolPen";
import { createOutlinePath } from "./symbols";

const HANDLE_RADIUS = 10;
const GLYPH_RADIUS = 5;
const GLYPH_HEAD_LENGTH = 3.4;

/** Outlines `item`, with an arrow in the direction that its reading is taken. */
export function drawSelectedItem(item: FurnitureItem, viewport: Viewport): Shape[] {
  const outline = createOutlinePath(item, createSymbolPen(getFootprint(item), viewport));
  const facingDeg = getFacingAngle(item);
  const edge = getPolarPoint(
    toScreenPoint(item.centre, viewport),
    (item.depth / 2) * viewport.scale,
    facingDeg,
  );
  return [
    ...drawFacingArrow(edge, facingDeg),
    createPathShape(outline, { stroke: "selection", strokeWidth: 2 }),
  ];
}

function createHeadPath(tip: Point, angleDeg: number): string {
  const [left, right] = [-135, 135].map((offsetDeg) =>
    getPolarPoint(tip, GLYPH_HEAD_LENGTH, angleDeg + offsetDeg),
  );
  return createLinePath([left, tip, right]);
}

function createTurnGlyph(centre: Point): string {
  return (
    createArcPath(centre, GLYPH_RADIUS, 110, 400) +
    createHeadPath(getPolarPoint(centre, GLYPH_RADIUS, 50), 125)
  );
}

function createResizeGlyph(centre: Point, angleDeg: number): string {
  const anglesDeg = [angleDeg, angleDeg + 180];
  const tips = anglesDeg.map((tipDeg) => getPolarPoint(centre, GLYPH_RADIUS + 1, tipDeg));
  return (
    createLinePath(tips) + tips.map((tip, index) => createHeadPath(tip, anglesDeg[index])).join("")
  );
}

/** The discs that turn and resize `item`. `tolerance` is the radius of a fingertip, in metres. */
export function drawItemHandles(
  item: FurnitureItem,
  viewport: Viewport,
  tolerance: number,
): Shape[] {
  const handles = getHandlePoints(item, tolerance);
  const [turn, resize] = toScreenPoints([handles.turn, handles.resize], viewport);
  return [
    createPathShape(
      [turn, resize].map((centre) => createCirclePath(centre, HANDLE_RADIUS)),
      { fill: "selection", stroke: "face", strokeWidth: 1.5 },
    ),
    createPathShape([createTurnGlyph(turn), createResizeGlyph(resize, item.rotationDeg + 45)], {
      stroke: "face",
      strokeWidth: 1.5,
      lineCap: "round",
    }),
  ];
}
