import { createCirclePath, createLinePath, createPolygonPath } from "../drawing/paths";
import { createPathShape, type Shape } from "../drawing/shapes";
import { expandBounds, getBounds, getBoundsDiagonal, type Bounds } from "../geometry/bounds";
import { clipPolygon } from "../geometry/clipPolygon";
import { applyHomography, createQuadHomography } from "./homography";
import type { Quad } from "./quad";

const HANDLE_RADIUS = 11;
const GRID_RATIOS = [0.25, 0.5, 0.75];
/** As shares of a diagonal. The image's margin keeps handles clear of the edge-swipe area. */
const IMAGE_MARGIN_RATIO = 0.06;
const FRAME_MARGIN_RATIO = 0.35;

/** The area to show: the whole image, or the surroundings of a frame that is much smaller. */
export function getCornerViewBounds(corners: Quad, imageCorners: Quad): Bounds {
  const addMargin = (bounds: Bounds, ratio: number): Bounds =>
    expandBounds(bounds, ratio * getBoundsDiagonal(bounds));
  const whole = addMargin(getBounds([...imageCorners, ...corners]), IMAGE_MARGIN_RATIO);
  const close = addMargin(getBounds(corners), FRAME_MARGIN_RATIO);
  return getBoundsDiagonal(close) < getBoundsDiagonal(whole) ? close : whole;
}

/** In perspective, so the lines run along the walls when the corners are right. */
function createGridPaths(corners: Quad): string[] {
  const homography = createQuadHomography(corners);
  return GRID_RATIOS.flatMap((ratio) => [
    createLinePath([0, 1].map((x) => applyHomography(homography, { x, y: ratio }))),
    createLinePath([0, 1].map((y) => applyHomography(homography, { x: ratio, y }))),
  ]);
}

/** The frame, grid and handles of a crop or a straightening. Both quads are in screen points. */
export function drawCorners(corners: Quad, imageCorners: Quad, selectedIndex: number): Shape[] {
  const framePath = createPolygonPath(corners);
  const handlePaths = corners.map((corner) => createCirclePath(corner, HANDLE_RADIUS));
  // The opposite winding makes the frame a hole. Any of it beyond the image would be filled.
  const hole = clipPolygon(corners, getBounds(imageCorners));
  const outsidePaths = [[...imageCorners].reverse(), hole].map(createPolygonPath);
  return [
    createPathShape(outsidePaths, { fill: "wall", fillOpacity: 0.45 }),
    createPathShape(createGridPaths(corners), {
      stroke: "selection",
      strokeWidth: 1,
      strokeOpacity: 0.45,
    }),
    createPathShape([framePath, ...handlePaths], { stroke: "face", strokeWidth: 5 }),
    createPathShape(handlePaths, { fill: "face", fillOpacity: 0.5 }),
    createPathShape(handlePaths[selectedIndex], { fill: "selection", fillOpacity: 0.6 }),
    createPathShape([framePath, ...handlePaths], { stroke: "selection", strokeWidth: 2.5 }),
  ];
}
