import { getUnitVector } from "../../geometry/angle";
import { areParallel, getDistanceToLine, intersectLines } from "../../geometry/line";
import {
  addPoints,
  getDistance,
  getDotProduct,
  interpolatePoints,
  subtractPoints,
  type Point,
} from "../../geometry/point";
import {
  getDistanceBetweenSegments,
  getDistanceToSegment,
  getProjectionRatio,
  getRightNormal,
  getSegmentMidpoint,
  type Segment,
} from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";

/** Lines that meet at less than this angle give an unstable intersection. */
const MIN_CORNER_ANGLE_DEG = 20;
/** Detected walls often stop short of a corner. This multiple of the radius extends them. */
const WALL_REACH_RATIO = 2;
/** A wall within this share of the radius of an anchor passes through it. */
const ANCHOR_CONTACT_RATIO = 0.05;
const PARALLEL_TOLERANCE_DEG = 2;

export interface SnapTargets {
  /** Points that the snapped point is joined to. Square guides pass through them. */
  readonly anchors: readonly Point[];
  /** The plan angle of the plan's square directions, modulo 90°. */
  readonly axisDeg: number;
  readonly wallLines: readonly Segment[];
}

export interface SnapResult {
  readonly point: Point;
  /** The lines that `point` was snapped to. */
  readonly guides: readonly Segment[];
}

/**
 * Lines within `radius`, best first. A wall through an anchor comes first, which keeps its true
 * angle. Square guides precede other walls, or an edge could join opposite faces of a thick wall.
 */
function findNearbyLines(point: Point, targets: SnapTargets, radius: number): Segment[] {
  const { anchors, axisDeg, wallLines } = targets;
  const walls = wallLines.filter(
    (wall) => getDistanceToSegment(point, wall) < radius * WALL_REACH_RATIO,
  );
  const anchoredWalls = walls.filter((wall) =>
    anchors.some((anchor) => getDistanceToLine(anchor, wall) < radius * ANCHOR_CONTACT_RATIO),
  );
  const squareGuides = anchors.flatMap((anchor) =>
    [axisDeg, axisDeg + 90].map((angleDeg): Segment => [
      anchor,
      addPoints(anchor, getUnitVector(angleDeg)),
    ]),
  );
  return [anchoredWalls, squareGuides, walls].flatMap((lines) =>
    lines
      .filter((line) => getDistanceToLine(point, line) < radius)
      .sort((a, b) => getDistanceToLine(point, a) - getDistanceToLine(point, b)),
  );
}

/** Moves `point` onto a line within `radius`, or to where two such lines meet. */
export function snapPoint(point: Point, targets: SnapTargets, radius: number): SnapResult {
  const [line, ...otherLines] = findNearbyLines(point, targets, radius);
  if (!line) return { point, guides: [] };
  const crossLine = otherLines.find(
    (other) =>
      !areParallel(line, other, MIN_CORNER_ANGLE_DEG) &&
      getDistance(point, intersectLines(line, other)) < radius * Math.SQRT2,
  );
  if (crossLine) return { point: intersectLines(line, crossLine), guides: [line, crossLine] };
  return { point: interpolatePoints(...line, getProjectionRatio(point, line)), guides: [line] };
}

/** Snaps the outward `distance` of a dragged `wall` to an anchor, or else to a parallel wall. */
export function snapWallDistance(
  wall: Segment,
  distance: number,
  { anchors, wallLines }: Omit<SnapTargets, "axisDeg">,
  radius: number,
): number {
  const normal = getRightNormal(wall);
  const findSnappedDistance = (points: readonly Point[]): number | undefined =>
    findMinimum(
      points
        .map((point) => getDotProduct(subtractPoints(point, wall[0]), normal))
        .filter((candidate) => Math.abs(candidate - distance) < radius),
      (candidate) => Math.abs(candidate - distance),
    );
  const parallelWalls = wallLines.filter(
    (line) =>
      areParallel(line, wall, PARALLEL_TOLERANCE_DEG) &&
      getDistanceBetweenSegments(line, wall) < Math.abs(distance) + radius,
  );
  return (
    findSnappedDistance(anchors) ??
    findSnappedDistance(parallelWalls.map(getSegmentMidpoint)) ??
    distance
  );
}
