import { getPlanAngle, normalizeAngle, rotatePoint } from "../geometry/angle";
import { subtractPoints } from "../geometry/point";
import {
  getSegmentDirection,
  getSegmentLength,
  getSegmentMidpoint,
  reverseSegment,
  type Segment,
} from "../geometry/segment";
import { getElementSegment } from "../plan/elementGeometry";
import type { PlanLayout } from "../plan/layout";
import type { PlanAnchor } from "./floor";
import { correctForHeight, solveHeightRatio, STANDING_FLOOR_HEIGHT } from "./standingPose";

// A larger difference from the saved length means that other corners were marked.
const LENGTH_TOLERANCE_M = 0.2;
const LENGTH_TOLERANCE_RATIO = 0.08;

/**
 * The walls to offer, each from left to right as seen from inside. The longest comes first, since
 * it fixes the rotation best. A home's outer walls span several rooms, and are left out.
 */
export function getAnchorWalls({ plan, elements }: PlanLayout): Segment[] {
  return elements
    .filter(({ type, roomId }) => type === "wall" && (roomId !== null || plan.rooms.length === 0))
    .map(getElementSegment)
    .map(reverseSegment)
    .sort((a, b) => getSegmentLength(b) - getSegmentLength(a));
}

/**
 * The anchor that lays `floorCorners`, just marked, over the same two `planCorners` of the saved
 * plan. Null when the distances between them disagree.
 */
export function anchorByCorners(
  planCorners: Segment,
  floorCorners: Segment,
  floorHeight: number,
): PlanAnchor | null {
  const savedLength = getSegmentLength(planCorners);
  const lengthError = Math.abs(getSegmentLength(floorCorners) - savedLength);
  if (lengthError > LENGTH_TOLERANCE_M + LENGTH_TOLERANCE_RATIO * savedLength) return null;

  const rotationDeg = normalizeAngle(
    getPlanAngle(getSegmentDirection(planCorners)) -
      getPlanAngle(getSegmentDirection(floorCorners)),
  );
  const offset = subtractPoints(
    getSegmentMidpoint(planCorners),
    rotatePoint(getSegmentMidpoint(floorCorners), rotationDeg),
  );
  return { rotationDeg, offset, floorHeight };
}

/** Like `anchorByCorners` for a standing pose, where the saved length gives the phone's height. */
export function anchorByStandingCorners(
  planCorners: Segment,
  [start, end]: Segment,
): PlanAnchor | null {
  const heightRatio = solveHeightRatio([start, end], getSegmentLength(planCorners));
  if (heightRatio === null) return null;
  return anchorByCorners(
    planCorners,
    [correctForHeight(start, heightRatio), correctForHeight(end, heightRatio)],
    STANDING_FLOOR_HEIGHT * heightRatio,
  );
}
