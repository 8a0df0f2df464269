import type { Bounds } from "../geometry/bounds";
import { getCrossProduct, ORIGIN, type Point } from "../geometry/point";
import { getPolygonEdges } from "../geometry/polygon";
import { getSegmentDirection } from "../geometry/segment";
import type { Size } from "../geometry/size";

/** Clockwise on screen (+y down). */
export type Quad = readonly [
  topLeft: Point,
  topRight: Point,
  bottomRight: Point,
  bottomLeft: Point,
];

/** The whole of an image in normalised coordinates, which run from 0 to 1 along each side. */
export const UNIT_BOUNDS: Bounds = { min: ORIGIN, max: { x: 1, y: 1 } };

const AXIS_TOLERANCE = 1e-9;
/** The sine of 15°. A sharper or flatter corner makes the homography ill-conditioned. */
const MIN_CORNER_SINE = 0.26;

export function convertBoundsToQuad({ min, max }: Bounds): Quad {
  return [min, { x: max.x, y: min.y }, max, { x: min.x, y: max.y }];
}

export const UNIT_QUAD = convertBoundsToQuad(UNIT_BOUNDS);

export function mapQuad(quad: Quad, mapCorner: (corner: Point, index: number) => Point): Quad {
  const [topLeft, topRight, bottomRight, bottomLeft] = quad.map(mapCorner);
  return [topLeft, topRight, bottomRight, bottomLeft];
}

export function normalizePixel(pixel: Point, size: Size): Point {
  return { x: pixel.x / size.width, y: pixel.y / size.height };
}

export function denormalizePoint(point: Point, size: Size): Point {
  return { x: point.x * size.width, y: point.y * size.height };
}

export function denormalizeQuad(quad: Quad, size: Size): Quad {
  return mapQuad(quad, (corner) => denormalizePoint(corner, size));
}

/** True for a crop or a quarter turn, which needs no perspective warp. */
export function isAxisAligned(quad: Quad): boolean {
  return getPolygonEdges(quad)
    .map(getSegmentDirection)
    .every(({ x, y }) => Math.abs(x * y) < AXIS_TOLERANCE);
}

/** True when `quad` is clockwise and every interior angle is between 15° and 165°. */
export function isConvexQuad(quad: Quad): boolean {
  const directions = getPolygonEdges(quad).map(getSegmentDirection);
  return directions.every(
    (direction, index) => getCrossProduct(direction, directions[(index + 1) % 4]) > MIN_CORNER_SINE,
  );
}
