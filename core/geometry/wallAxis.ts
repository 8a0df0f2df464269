import { findMinimum } from "../math/scalar";
import { getAngleDifference, getPlanAngle } from "./angle";
import { getSegmentDirection, getSegmentLength, type Segment } from "./segment";

/** A wall of any length counts as square within this angle. */
const SQUARE_TOLERANCE_DEG = 5;
/** A short wall's angle is less certain: it also counts when its ends would move this little. */
const CORNER_TOLERANCE_M = 0.08;
const SHORT_WALL_TOLERANCE_DEG = 15;
/** Only the longest walls are tried as the axis, which keeps the search linear. */
const MAX_CANDIDATE_COUNT = 8;

function getWallAngle(wall: Segment): number {
  return getPlanAngle(getSegmentDirection(wall));
}

/** The clockwise angle to `wall` from the closest of the four directions of `axisDeg`. */
export function getAxisDeviation(wall: Segment, axisDeg: number): number {
  return getAngleDifference(4 * axisDeg, 4 * getWallAngle(wall)) / 4;
}

export function isNearAxis(wall: Segment, axisDeg: number): boolean {
  const deviationDeg = Math.abs(getAxisDeviation(wall, axisDeg));
  const cornerToleranceDeg = getPlanAngle({ x: CORNER_TOLERANCE_M, y: getSegmentLength(wall) / 2 });
  return (
    deviationDeg <= SQUARE_TOLERANCE_DEG ||
    deviationDeg <= Math.min(cornerToleranceDeg, SHORT_WALL_TOLERANCE_DEG)
  );
}

/** With equal error at every corner, the variance of a wall's angle falls with its length squared. */
function sumWeighted(walls: readonly Segment[], getValue: (wall: Segment) => number): number {
  return walls.reduce((sum, wall) => sum + getSegmentLength(wall) ** 2 * getValue(wall), 0);
}

/**
 * The plan angle, modulo 90°, that most of the walls are parallel or perpendicular to.
 * Diagonal walls do not affect it. Returns 0 when `walls` is empty.
 */
export function getDominantAxis(walls: readonly Segment[]): number {
  const longestWalls = [...walls]
    .sort((a, b) => getSegmentLength(b) - getSegmentLength(a))
    .slice(0, MAX_CANDIDATE_COUNT);
  const candidates = longestWalls.map(getWallAngle).map((axisDeg) => {
    const inliers = walls.filter((wall) => isNearAxis(wall, axisDeg));
    return { axisDeg, inliers, weight: sumWeighted(inliers, () => 1) };
  });
  const best = findMinimum(candidates, ({ weight }) => -weight);
  if (!best) return 0;
  const deviationSum = sumWeighted(best.inliers, (wall) => getAxisDeviation(wall, best.axisDeg));
  return best.axisDeg + deviationSum / best.weight;
}

/** Of the four directions of `axisDeg`, the one closest to `angleDeg`. */
export function getClosestAxisDirection(axisDeg: number, angleDeg: number): number {
  return axisDeg + 90 * Math.round((angleDeg - axisDeg) / 90);
}
