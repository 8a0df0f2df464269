import { toRadians } from "../geometry/angle";
import { getBounds } from "../geometry/bounds";
import { getDotProduct, ORIGIN, type Point } from "../geometry/point";
import { getPolygonEdges } from "../geometry/polygon";
import { getSegmentDirection } from "../geometry/segment";
import type { RgbaPicture } from "../tracing/types";
import { extendToSheet } from "./extendToSheet";
import { applyHomography, invertHomography, type Homography } from "./homography";
import { findLineSegments } from "./lineSegments";
import { convertBoundsToQuad, isConvexQuad, mapQuad, type Quad } from "./quad";
import {
  createLine,
  findVanishingPoint,
  getLineSupport,
  getTotalSupport,
  getVanishingDirection,
  type Line,
  type VanishingPoint,
} from "./vanishingPoint";

/** The vanishing points of a plan's two wall directions. */
type Axes = readonly [VanishingPoint, VanishingPoint];

/** The second axis is sought among lines at more than 50° to the first. */
const MAX_AXIS_COSINE = Math.cos(toRadians(50));
/** A picture is slanted when a corner of the drawing is this far from a right angle. */
const MIN_CORNER_ERROR_DEG = 1;
/** The length of line, in diagonals, that must support each axis. */
const MIN_AXIS_SUPPORT = 0.2;
/** How many times better than any square grid the perspective must explain the lines. */
const MIN_SUPPORT_GAIN = 1.2;

function findAxes(lines: readonly Line[]): Axes | null {
  const first = findVanishingPoint(lines);
  if (!first) return null;
  const crossingLines = lines.filter(
    ({ direction, midpoint }) =>
      Math.abs(getDotProduct(direction, getVanishingDirection(first, midpoint))) < MAX_AXIS_COSINE,
  );
  const second = findVanishingPoint(crossingLines);
  return second && [first, second];
}

/** False for a flat drawing that has some oblique walls, where a square grid fits about as well. */
function isPerspectiveSupported(lines: readonly Line[], axes: Axes): boolean {
  const [firstSupport, secondSupport] = axes.map((axis) => getTotalSupport(lines, axis));
  if (Math.min(firstSupport, secondSupport) < MIN_AXIS_SUPPORT) return false;
  return lines.every(({ direction: { x, y } }) => {
    const gridSupport = getTotalSupport(lines, [x, y, 0]) + getTotalSupport(lines, [-y, x, 0]);
    return firstSupport + secondSupport > MIN_SUPPORT_GAIN * gridSupport;
  });
}

/** Maps a plane where the walls are horizontal and vertical to the picture, with the least turn. */
function createAxesHomography(axes: Axes): Homography {
  const [horizontal, vertical] = [...axes].sort(
    (a, b) =>
      Math.abs(getVanishingDirection(a, ORIGIN).y) - Math.abs(getVanishingDirection(b, ORIGIN).y),
  );
  const orientAxis = ([x, y, weight]: VanishingPoint, sign: number): [number, number, number] => [
    x * sign,
    y * sign,
    weight * sign,
  ];
  return [
    ...orientAxis(horizontal, Math.sign(horizontal[0])),
    ...orientAxis(vertical, Math.sign(vertical[1])),
    ...([0, 0, 1] as const),
  ];
}

/** The smallest true rectangle around the lines that follow `axes`: the sheet, when it is in view. */
function getEnclosingRectangle(lines: readonly Line[], axes: Axes): Quad {
  const toPicture = createAxesHomography(axes);
  const fromPicture = invertHomography(toPicture);
  const endpoints = lines
    .filter((line) => axes.some((axis) => getLineSupport(line, axis) > 0))
    .flatMap(({ segment }) => segment.map((point) => applyHomography(fromPicture, point)));
  return mapQuad(convertBoundsToQuad(getBounds(endpoints)), (corner) =>
    applyHomography(toPicture, corner),
  );
}

function hasObliqueCorner(quad: Quad): boolean {
  const directions = getPolygonEdges(quad).map(getSegmentDirection);
  return directions.some(
    (direction, index) =>
      Math.abs(getDotProduct(direction, directions[(index + 1) % 4])) >
      Math.sin(toRadians(MIN_CORNER_ERROR_DEG)),
  );
}

/**
 * Returns the normalised corners of a true rectangle around the drawing when `picture` was taken at
 * a slant, and null otherwise. It uses the drawing's own lines, so the sheet's edges need not be in
 * view, and a corner can lie outside the picture.
 */
export function detectSlant(picture: RgbaPicture): Quad | null {
  const { width, height } = picture;
  const diagonal = Math.hypot(width, height);
  const centrePixel = ({ x, y }: Point): Point => ({
    x: (x - width / 2) / diagonal,
    y: (y - height / 2) / diagonal,
  });
  const lines = findLineSegments(picture).map(([start, end]) =>
    createLine([centrePixel(start), centrePixel(end)]),
  );
  const axes = findAxes(lines);
  if (!axes) return null;
  const rectangle = getEnclosingRectangle(lines, axes);
  if (!isConvexQuad(rectangle) || !hasObliqueCorner(rectangle)) return null;
  if (!isPerspectiveSupported(lines, axes)) return null;
  const corners = mapQuad(rectangle, ({ x, y }) => ({
    x: (x * diagonal) / width + 0.5,
    y: (y * diagonal) / height + 0.5,
  }));
  return extendToSheet(corners, picture);
}
