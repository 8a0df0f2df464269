import { createLinePath } from "../drawing/paths";
import { createPathShape, type Shape } from "../drawing/shapes";
import type { Viewport } from "../drawing/viewport";
import type { Point } from "../geometry/point";
import type { LengthUnit } from "../settings/settingsSchema";
import { METRES_PER_FOOT } from "../units/length";

/** In the user's unit, longest first. */
const ROUND_LENGTHS = [100, 50, 20, 10, 5, 2, 1, 0.5];
/** A longer bar would reach from the corner of a figure to its ring. */
const MAX_WIDTH = 110;
const TICK_HEIGHT = 5;

/** A bar of a round length, whose left end is at the screen point `start`. */
export function drawScaleBar(start: Point, { scale }: Viewport, unit: LengthUnit): Shape[] {
  const unitWidth = unit === "ft" ? scale * METRES_PER_FOOT : scale;
  const length = ROUND_LENGTHS.find((candidate) => candidate * unitWidth <= MAX_WIDTH);
  if (length === undefined) return [];
  const end = { x: start.x + length * unitWidth, y: start.y };
  const tickY = start.y - TICK_HEIGHT;
  return [
    createPathShape(createLinePath([{ ...start, y: tickY }, start, end, { ...end, y: tickY }]), {
      stroke: "secondary",
      strokeWidth: 1,
    }),
    {
      kind: "text",
      text: `${length} ${unit}`,
      position: { x: (start.x + end.x) / 2, y: start.y - TICK_HEIGHT * 2 },
      size: 11,
      font: "sans",
      fill: "secondary",
    },
  ];
}
