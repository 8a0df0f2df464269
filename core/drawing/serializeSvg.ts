import escapeHtml from "escape-html";
import type { Shape } from "./shapes";
import {
  getPathAttributes,
  getTextAttributes,
  type DrawingTheme,
  type SvgAttributes,
} from "./svgAttributes";

function serializeAttributes(attributes: SvgAttributes): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const kebabCaseName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
      return `${kebabCaseName}="${escapeHtml(String(value))}"`;
    })
    .join(" ");
}

/** SVG markup for `shapes`, with all text escaped. */
export function serializeShapes(shapes: readonly Shape[], theme: DrawingTheme): string {
  return shapes
    .map((shape) => {
      if (shape.kind === "text") {
        return `<text ${serializeAttributes(getTextAttributes(shape, theme))}>${escapeHtml(shape.text)}</text>`;
      }
      return shape.path === ""
        ? ""
        : `<path ${serializeAttributes(getPathAttributes(shape, theme))}/>`;
    })
    .join("");
}

export function createSvgDocument(width: number, height: number, markup: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${markup}</svg>`;
}
