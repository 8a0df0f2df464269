import type { Point } from "../geometry/point";
import { createCirclePath, createLinePath } from "./paths";
import { createPathShape, type DrawingColor, type Shape, type TextShape } from "./shapes";
import { estimateTextWidth } from "./textWidth";

interface BadgeStyle {
  readonly radius: number;
  readonly fill: DrawingColor;
  readonly textSize: number;
  readonly strokeWidth?: number;
}

/** Horizontal text on a pill of the face colour, which hides the lines behind it. */
export function drawBackedText(shape: TextShape): Shape[] {
  const { text, size, position } = shape;
  const textWidth = estimateTextWidth(text, size);
  const ends = [-0.5, 0.5].map((ratio) => ({ ...position, x: position.x + textWidth * ratio }));
  return [
    createPathShape(createLinePath(ends), {
      stroke: "face",
      strokeWidth: size * 1.5,
      strokeOpacity: 0.9,
      lineCap: "round",
    }),
    shape,
  ];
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
