import { createLinePath, createPolygonPath } from "../../drawing/paths";
import { createPathShape, type DrawingColor, type Shape } from "../../drawing/shapes";
import { estimateTextWidth } from "../../drawing/textWidth";
import type { Point } from "../../geometry/point";
import type { Size } from "../../geometry/size";
import type { CameraView } from "../camera";
import { projectPolygon } from "../projection";
import { getSurfaceVertices, type Surface } from "../surfaces";

/** In painting order. */
export const SURFACE_COLORS: readonly (readonly [Surface["kind"], DrawingColor])[] = [
  ["wall", "wall"],
  ["opening", "door"],
  ["door", "door"],
  ["window", "window"],
];

const TAG_TEXT_SIZE = 13;
const TAG_HEIGHT = 24;
const TAG_PADDING = 8;

function createSurfacePath(view: CameraView, surface: Surface): string {
  return createPolygonPath(projectPolygon(view, getSurfaceVertices(surface)));
}

/** A line with a dark edge, which keeps it visible on a pale wall. */
export function drawOutlinedLine(
  subpaths: string | readonly string[],
  stroke: DrawingColor,
  strokeWidth = 2.5,
): Shape[] {
  return [
    createPathShape(subpaths, {
      stroke: "face",
      strokeWidth: strokeWidth + 2.5,
      strokeOpacity: 0.4,
      lineCap: "round",
    }),
    createPathShape(subpaths, { stroke, strokeWidth, lineCap: "round" }),
  ];
}

export function drawSurfaces(view: CameraView, surfaces: readonly Surface[]): Shape[] {
  return SURFACE_COLORS.flatMap(([kind, color]) => {
    const paths = surfaces
      .filter((surface) => surface.kind === kind)
      .map((surface) => createSurfacePath(view, surface));
    const outline = drawOutlinedLine(paths, color);
    if (kind === "wall") return outline;
    return [createPathShape(paths, { fill: color, fillOpacity: 0.22 }), ...outline];
  });
}

export function drawSelectedSurface(view: CameraView, surface: Surface): Shape[] {
  const path = createSurfacePath(view, surface);
  return [
    createPathShape(path, { fill: "selection", fillOpacity: 0.3 }),
    ...drawOutlinedLine(path, "selection", 4),
  ];
}

export function getTagSize(text: string): Size {
  return { width: estimateTextWidth(text, TAG_TEXT_SIZE) + 2 * TAG_PADDING, height: TAG_HEIGHT };
}

/** Text on a dark pill, centred on the screen point `position`. */
export function drawTag(text: string, position: Point): Shape[] {
  // The round caps add half the height at each end.
  const halfWidth = (getTagSize(text).width - TAG_HEIGHT) / 2;
  const ends = [-halfWidth, halfWidth].map((offset) => ({ ...position, x: position.x + offset }));
  return [
    createPathShape(createLinePath(ends), {
      stroke: "face",
      strokeWidth: TAG_HEIGHT,
      strokeOpacity: 0.88,
      lineCap: "round",
    }),
    { kind: "text", text, position, size: TAG_TEXT_SIZE, font: "sansBold", fill: "wall" },
  ];
}
