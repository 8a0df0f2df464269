import type { Point } from "../../geometry/point";
import { getRuns, isPixelSet, type Mask } from "./mask";

/** Headings east, south, west and north, with +y down. */
const STEP_X = [1, 0, -1, 0];
const STEP_Y = [0, 1, 0, -1];
/** For each heading, the offset from a pixel corner to the pixel ahead and to the right. */
const RIGHT_X = [0, -1, -1, 0];
const RIGHT_Y = [0, 0, -1, -1];
const NORTH = 3;

function followContour(mask: Mask, start: Point, visitedLeftEdges: Uint8Array): Point[] {
  const contour: Point[] = [];
  let { x, y } = start;
  let heading = NORTH;
  const isSetOnRight = (candidate: number): boolean =>
    isPixelSet(mask, x + RIGHT_X[candidate], y + RIGHT_Y[candidate]);
  do {
    contour.push({ x, y });
    x += STEP_X[heading];
    y += STEP_Y[heading];
    if (heading === NORTH) visitedLeftEdges[y * mask.width + x] = 1;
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
  const visitedLeftEdges = new Uint8Array(mask.width * mask.height);
  const contours: Point[][] = [];
  for (const { y, start } of getRuns(mask)) {
    if (visitedLeftEdges[y * mask.width + start]) continue;
    contours.push(followContour(mask, { x: start, y: y + 1 }, visitedLeftEdges));
  }
  return contours;
}
