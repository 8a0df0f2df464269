import type { Point } from "../geometry/point";

/** Shapes name a role; the renderer looks up its colour in a `DrawingPalette`. */
export type DrawingColor =
  | "face"
  | "ringBand"
  | "ringText"
  | "brass"
  | "brassLight"
  | "brassDark"
  | "directionBand"
  | "directionText"
  | "northMarker"
  | "wall"
  | "floor"
  | "door"
  | "window"
  | "windowGlass"
  | "secondary"
  | "selection"
  | "selectedSector"
  | "favourable"
  | "unfavourable"
  | "favourableFill"
  | "caution";

export type DrawingPalette = Readonly<Record<DrawingColor, string>>;

/** `userText` is a bold sans that takes every character it lacks from the system's fonts. */
export type DrawingFont = "sans" | "sansBold" | "serif" | "userText";

export interface PathStyle {
  readonly fill?: DrawingColor;
  readonly fillOpacity?: number;
  readonly stroke?: DrawingColor;
  readonly strokeWidth?: number;
  readonly strokeOpacity?: number;
  /** An SVG dash array, such as "4 3". */
  readonly dash?: string;
  readonly lineCap?: "butt" | "round" | "square";
}

export interface PathShape extends PathStyle {
  readonly kind: "path";
  /** SVG path data. */
  readonly path: string;
}

export interface TextShape {
  readonly kind: "text";
  readonly text: string;
  /** The centre of the text, on both axes. */
  readonly position: Point;
  /** With "start", `position.x` is the left edge instead. */
  readonly anchor?: "start";
  readonly size: number;
  readonly font: DrawingFont;
  readonly fill: DrawingColor;
  /** Clockwise, about `position`. */
  readonly rotationDeg?: number;
}

/** Shapes are in screen coordinates: points, with +y down. */
export type Shape = PathShape | TextShape;

/** Joins `subpaths` into one shape, since rendering cost grows with the number of shapes. */
export function createPathShape(subpaths: string | readonly string[], style: PathStyle): PathShape {
  const path = typeof subpaths === "string" ? subpaths : subpaths.join("");
  return { kind: "path", path, ...style };
}

/** The distance from the centre of a line of text to its baseline, in ems. */
const BASELINE_OFFSET_EM = 0.36;

/** Positions by baseline, because renderers disagree on `dominant-baseline`. */
export function getTextTransform({ position, size, rotationDeg = 0 }: TextShape): string {
  const translation = `${position.x.toFixed(2)} ${position.y.toFixed(2)}`;
  const baselineOffset = (size * BASELINE_OFFSET_EM).toFixed(2);
  return `translate(${translation}) rotate(${rotationDeg.toFixed(2)}) translate(0 ${baselineOffset})`;
}
