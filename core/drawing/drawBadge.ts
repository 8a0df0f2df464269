import type { Point } from "../geometry/point";
import { createCirclePath } from "./paths";
import { createPathShape, type DrawingColor, type Shape } from "./shapes";

interface BadgeStyle {
  readonly radius: number;
  readonly fill: DrawingColor;
  readonly textSize: number;
  readonly strokeWidth?: number;
}

/** A number or letter on a disc, centred on the screen point `position`. */
export function drawBadge(
  text: string,
  position: Point,
  { radius, fill, textSize, strokeWidth = 1 }: BadgeStyle,
): Shape[] {
  return [
    createPathShape(createCirclePath(position, radius), { fill, stroke: "face", strokeWidth }),
    { kind: "text", text, position, size: textSize, font: "sansBold", fill: "face" },
  ];
}
