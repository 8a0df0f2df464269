import { vec3, type ReadonlyVec3 } from "gl-matrix";
import { toRadians } from "../geometry/angle";
import {
  getCrossProduct,
  getDotProduct,
  normalizeVector,
  ORIGIN,
  type Point,
} from "../geometry/point";
import {
  getSegmentDirection,
  getSegmentLength,
  getSegmentMidpoint,
  type Segment,
} from "../geometry/segment";
import { findMinimum } from "../math/scalar";

/** A straight edge, with the origin at the picture's centre and its diagonal as the unit. */
export interface Line {
  readonly segment: Segment;
  readonly midpoint: Point;
  readonly direction: Point;
  readonly length: number;
}

/** Homogeneous, so that parallel lines meet at a point whose third coordinate is 0. */
export type VanishingPoint = ReadonlyVec3;

/** The sine of the angle within which a line counts as running towards a vanishing point. */
const INLIER_TOLERANCE = Math.sin(toRadians(1));
/** Candidates are the intersections of this many of the longest lines. */
const CANDIDATE_LINE_COUNT = 40;
/** In diagonals from the centre. A phone's camera is tilted 45° when it is this close. */
const MIN_VANISHING_DISTANCE = 0.6;
const REFINEMENT_ITERATIONS = 5;
/** Keeps the fit parallel when its lines are collinear and say nothing about convergence. */
const CONVERGENCE_REGULARIZATION = 1e-5;

export function createLine(segment: Segment): Line {
  return {
    segment,
    midpoint: getSegmentMidpoint(segment),
    direction: getSegmentDirection(segment),
    length: getSegmentLength(segment),
  };
}

/** The unit vector at `origin` along the line to `point`. Its sign is arbitrary. */
export function getVanishingDirection(point: VanishingPoint, origin: Point): Point {
  return normalizeVector({ x: point[0] - origin.x * point[2], y: point[1] - origin.y * point[2] });
}

/** The length of `line` when it runs exactly towards `point`, falling to 0 at the tolerance. */
export function getLineSupport(line: Line, point: VanishingPoint): number {
  const error = getCrossProduct(line.direction, getVanishingDirection(point, line.midpoint));
  return line.length * Math.max(0, 1 - (error / INLIER_TOLERANCE) ** 2) ** 2;
}

export function getTotalSupport(lines: readonly Line[], point: VanishingPoint): number {
  return lines.reduce((total, line) => total + getLineSupport(line, point), 0);
}

function intersectLines(first: Line, second: Line): VanishingPoint {
  const [a, b] = [first, second].map(({ midpoint, direction }) =>
    vec3.cross([0, 0, 0], [midpoint.x, midpoint.y, 1], [direction.x, direction.y, 0]),
  );
  return vec3.cross([0, 0, 0], a, b);
}

/**
 * One step of reweighted least squares. In axes along and across the direction to `point`, the
 * slopes of concurrent lines are a linear function of their intercepts.
 */
function refineVanishingPoint(lines: readonly Line[], point: VanishingPoint): VanishingPoint {
  const axis = getVanishingDirection(point, ORIGIN);
  const samples = lines
    .map((line) => {
      const slope = getCrossProduct(axis, line.direction) / getDotProduct(axis, line.direction);
      const intercept =
        getCrossProduct(axis, line.midpoint) - slope * getDotProduct(axis, line.midpoint);
      return { slope, intercept, weight: getLineSupport(line, point) * line.length };
    })
    .filter(({ weight }) => weight > 0);
  if (samples.length === 0) return point;
  const totalWeight = samples.reduce((total, { weight }) => total + weight, 0);
  const getMean = (getValue: (sample: (typeof samples)[number]) => number): number =>
    samples.reduce((total, sample) => total + sample.weight * getValue(sample), 0) / totalWeight;

  const meanIntercept = getMean(({ intercept }) => intercept);
  const convergence =
    -getMean(({ slope, intercept }) => slope * (intercept - meanIntercept)) /
    (getMean(({ intercept }) => (intercept - meanIntercept) ** 2) + CONVERGENCE_REGULARIZATION);
  const centreSlope = getMean(({ slope }) => slope) + convergence * meanIntercept;
  return [axis.x - axis.y * centreSlope, axis.y + axis.x * centreSlope, convergence];
}

/** The point that the greatest length of `lines` runs towards, or null when no two lines agree. */
export function findVanishingPoint(lines: readonly Line[]): VanishingPoint | null {
  const longestLines = [...lines]
    .sort((a, b) => b.length - a.length)
    .slice(0, CANDIDATE_LINE_COUNT);
  const candidates = longestLines
    .flatMap((line, index) =>
      longestLines.slice(0, index).map((other) => intersectLines(line, other)),
    )
    .filter(([x, y, weight]) => Math.hypot(x, y) > MIN_VANISHING_DISTANCE * Math.abs(weight));
  let point = findMinimum(candidates, (candidate) => -getTotalSupport(lines, candidate));
  if (!point) return null;
  for (let iteration = 0; iteration < REFINEMENT_ITERATIONS; iteration++) {
    point = refineVanishingPoint(lines, point);
  }
  return point;
}
