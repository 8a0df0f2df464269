import {
  areParallel,
  getDistanceToLine,
  getPointAlongLine,
  getProjectedRange,
} from "../../geometry/line";
import { getPolygonArea, getPolygonEdges, type Polygon } from "../../geometry/polygon";
import {
  areBoundsWithin,
  getClosestPointOnSegment,
  getSegmentLength,
  getSegmentMidpoint,
  type Segment,
} from "../../geometry/segment";
import { getSum } from "../../math/statistics";
import { JOIN_DISTANCE_M, MAX_WALL_THICKNESS_M } from "./joinWalls";
import { findEnclosures } from "./planarGraph";

/** Wide enough to match the chords of a curved wall to those of its floor. */
const COVERAGE_TOLERANCE_DEG = 25;
/** Above this share of a rectangular floor, closed walls describe the shape better than it does. */
const MAX_ENCLOSED_RATIO = 0.25;

/** The parts of `edge` that no wall runs along. */
export function getUncoveredParts(edge: Segment, walls: readonly Segment[]): Segment[] {
  const length = getSegmentLength(edge);
  const midpoint = getSegmentMidpoint(edge);
  const coveredRanges = walls
    .filter((wall) => areBoundsWithin(wall, edge, MAX_WALL_THICKNESS_M))
    .filter((wall) => areParallel(wall, edge, COVERAGE_TOLERANCE_DEG))
    .filter((wall) => {
      const closestPoint = getClosestPointOnSegment(midpoint, wall);
      return getDistanceToLine(closestPoint, edge) <= MAX_WALL_THICKNESS_M;
    })
    .map((wall) => getProjectedRange(wall, edge))
    .sort((a, b) => a[0] - b[0]);

  const parts: Segment[] = [];
  let start = 0;
  for (const [min, max] of [...coveredRanges, [length, length]]) {
    const end = Math.min(min, length);
    if (end - start > JOIN_DISTANCE_M) {
      parts.push([getPointAlongLine(start, edge), getPointAlongLine(end, edge)]);
    }
    start = Math.max(start, max);
  }
  return parts;
}

/** The parts of the floors' edges where no wall was captured. */
export function findFloorGaps(floors: readonly Polygon[], walls: readonly Segment[]): Segment[] {
  const { faces } = findEnclosures(walls);
  const enclosedArea = getSum(faces.map(getPolygonArea));
  // For several rooms, RoomPlan can report a floor that is only their bounding rectangle.
  const isBoundingRectangle = (floor: Polygon): boolean =>
    floor.length === 4 && enclosedArea > MAX_ENCLOSED_RATIO * getPolygonArea(floor);
  return floors
    .filter((floor) => !isBoundingRectangle(floor))
    .flatMap(getPolygonEdges)
    .flatMap((edge) => getUncoveredParts(edge, walls));
}
