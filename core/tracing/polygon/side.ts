import {
  getCrossProduct,
  getDistance,
  getDotProduct,
  scalePoint,
  subtractPoints,
  type Point,
} from "../../geometry/point";
import { getSegmentDirection, type Segment } from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";
import { getMean } from "../../math/statistics";
import { getNearestAxis, movePoint } from "../vectors";

/** Candidate lines pass through this many points, evenly spread along the stretch. */
const ANCHOR_COUNT = 8;
const INLIER_DISTANCE = 1.2;
/** A side is slanted only if that explains clearly more of its points than a square line does. */
const SLANT_ADVANTAGE = { ratio: 1.25, count: 6 };
const MIN_CROSSING_SINE = 1e-6;

interface Line {
  readonly origin: Point;
  readonly direction: Point;
}

/** A line and the stretch of contour that it was fitted to. */
export interface Side extends Line {
  readonly points: readonly Point[];
}

export function getDistanceToSide({ x, y }: Point, { origin, direction }: Line): number {
  return Math.abs((x - origin.x) * direction.y - (y - origin.y) * direction.x);
}

function isInlier(point: Point, line: Line): boolean {
  return getDistanceToSide(point, line) <= INLIER_DISTANCE;
}

function countInliers(points: readonly Point[], line: Line): number {
  let count = 0;
  for (const point of points) if (isInlier(point, line)) count++;
  return count;
}

/** The most points that any one of `lines` passes close to. */
function findInliers(points: readonly Point[], lines: readonly Line[]): Point[] {
  const bestLine = findMinimum(lines, (line) => -countInliers(points, line));
  return bestLine ? points.filter((point) => isInlier(point, bestLine)) : [];
}

function getMeanPoint(points: readonly Point[]): Point {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

/** The total least squares line, pointing the same way as `heading`. */
function fitLine(points: readonly Point[], heading: Point): Line {
  const origin = getMeanPoint(points);
  let varianceDifference = 0;
  let covariance = 0;
  for (const { x, y } of points) {
    varianceDifference += (x - origin.x) ** 2 - (y - origin.y) ** 2;
    covariance += (x - origin.x) * (y - origin.y);
  }
  const angle = Math.atan2(2 * covariance, varianceDifference) / 2;
  const axis = { x: Math.cos(angle), y: Math.sin(angle) };
  return { origin, direction: scalePoint(axis, getDotProduct(axis, heading) < 0 ? -1 : 1) };
}

/** Fits the line that most of `points` lie on, so that sills and recesses do not tilt it. */
export function fitSide(points: readonly Point[]): Side {
  const chord = subtractPoints(points[points.length - 1], points[0]);
  const axis = getNearestAxis(chord);
  const stride = Math.ceil(points.length / ANCHOR_COUNT);
  const anchors = points.filter((_, index) => index % stride === Math.floor(stride / 2));
  const squareLines = anchors.map((origin) => ({ origin, direction: axis }));
  const slantedLines = anchors.flatMap((origin, index) =>
    anchors
      .slice(index + 2)
      .filter((other) => getDistance(origin, other) > 0)
      .map((other) => ({ origin, direction: getSegmentDirection([origin, other]) })),
  );
  const squareInliers = findInliers(points, squareLines);
  const slantedInliers = findInliers(points, slantedLines);
  return slantedInliers.length >=
    SLANT_ADVANTAGE.ratio * squareInliers.length + SLANT_ADVANTAGE.count
    ? { points, ...fitLine(slantedInliers, chord) }
    : { points, origin: getMeanPoint(squareInliers), direction: axis };
}

export function projectOntoLine(point: Point, { origin, direction }: Line): Point {
  return movePoint(origin, direction, getDotProduct(subtractPoints(point, origin), direction));
}

export function getSideSegment(side: Side): Segment {
  const { points } = side;
  return [projectOntoLine(points[0], side), projectOntoLine(points[points.length - 1], side)];
}

/** Where the lines of two sides cross, or null when they are parallel. */
export function intersectSides(a: Side, b: Side): Point | null {
  const sine = getCrossProduct(a.direction, b.direction);
  if (Math.abs(sine) < MIN_CROSSING_SINE) return null;
  return movePoint(
    a.origin,
    a.direction,
    getCrossProduct(subtractPoints(b.origin, a.origin), b.direction) / sine,
  );
}
