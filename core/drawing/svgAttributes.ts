import {
  getTextTransform,
  type DrawingFont,
  type DrawingPalette,
  type PathShape,
  type TextShape,
} from "./shapes";

/** The colours and font families that shapes are rendered with. */
export interface DrawingTheme {
  readonly palette: DrawingPalette;
  readonly fontFamilies: Readonly<Record<DrawingFont, string>>;
}

/** SVG attributes in camel case, as react-native-svg takes them. */
export type SvgAttributes = Record<string, string | number | undefined>;

export function getPathAttributes(shape: PathShape, { palette }: DrawingTheme): SvgAttributes {
  return {
    d: shape.path,
    fill: shape.fill ? palette[shape.fill] : "none",
    fillOpacity: shape.fillOpacity,
    stroke: shape.stroke && palette[shape.stroke],
    strokeWidth: shape.strokeWidth,
    strokeOpacity: shape.strokeOpacity,
    strokeDasharray: shape.dash,
    strokeLinecap: shape.lineCap,
    strokeLinejoin: shape.lineCap === "round" ? "round" : undefined,
  };
}

export function getTextAttributes(
  shape: TextShape,
  { palette, fontFamilies }: DrawingTheme,
): SvgAttributes {
  return {
    transform: getTextTransform(shape),
    fill: palette[shape.fill],
    fontFamily: fontFamilies[shape.font],
    fontSize: Number(shape.size.toFixed(2)),
    textAnchor: shape.anchor ?? "middle",
  };
}
