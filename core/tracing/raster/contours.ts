import simplify from "simplify-js";
import type { Point } from "../../geometry/point";
import { createMask, getRuns, isPixelSet, setPixel, type Mask } from "./mask";

/** Headings east, south, west and north, with +y down. */
const STEP_X = [1, 0, -1, 0];
const STEP_Y = [0, 1, 0, -1];
/** For each heading, the offset from a pixel corner to the pixel ahead and to the right. */
const RIGHT_X = [0, -1, -1, 0];
const RIGHT_Y = [0, 0, -1, -1];
const NORTH = 3;

function followContour(mask: Mask, start: Point, visitedLeftEdges: Mask): Point[] {
  const contour: Point[] = [];
  let { x, y } = start;
  let heading = NORTH;
  const isSetOnRight = (candidate: number): boolean =>
    isPixelSet(mask, x + RIGHT_X[candidate], y + RIGHT_Y[candidate]);
  do {
    contour.push({ x, y });
    x += STEP_X[heading];
    y += STEP_Y[heading];
    if (heading === NORTH) setPixel(visitedLeftEdges, { x, y });
    const leftHeading = (heading + 3) % 4;
    if (!isSetOnRight(heading)) heading = (heading + 1) % 4;
    else if (isSetOnRight(leftHeading)) heading = leftHeading;
  } while (x !== start.x || y !== start.y || heading !== NORTH);
  return contour;
}

/**
 * Every boundary of the mask as a ring of pixel corners, one unit apart. Seen with +y down, set
 * pixels are on the right, so outer boundaries run clockwise and holes anticlockwise.
 */
export function traceContours(mask: Mask): Point[][] {
  const visitedLeftEdges = createMask(mask);
  const contours: Point[][] = [];
  for (const { y, start } of getRuns(mask)) {
    if (isPixelSet(visitedLeftEdges, start, y)) continue;
    contours.push(followContour(mask, { x: start, y: y + 1 }, visitedLeftEdges));
  }
  return contours;
}

/** Douglas-Peucker simplification. It keeps both ends of `path`. */
export function simplifyContour(path: readonly Point[], tolerance: number): Point[] {
  // Most points lie inside a horizontal or a vertical stretch, and would only slow the search.
  const turns = path.filter(({ x, y }, index) => {
    if (index === 0 || index === path.length - 1) return true;
    const previous = path[index - 1];
    const next = path[index + 1];
    return !(previous.x === x && next.x === x) && !(previous.y === y && next.y === y);
  });
  return simplify(turns, tolerance, true);
}
