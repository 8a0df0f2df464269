import { scalePoint } from "../../geometry/point";
import type { Segment } from "../../geometry/segment";
import { PLAN_SIZE } from "../picture/frame";
import { castRay } from "../raster/sampling";
import { getPerpendicular, movePoint } from "../vectors";
import { describeTip, findTips, type WallMask, type WallTip } from "./tips";

const MIN_THICKNESS = 2;
/** Rays just outside a wall's faces find a far jamb that is slightly out of line. */
const SIDE_RAY = { clearance: 1.5, start: 4, minLength: 8, minAdvantage: 4 };

/** A stretch of a wall's centre line. */
export interface WallSpan {
  readonly segment: Segment;
  readonly thickness: number;
}

/** The space from a wall's tip straight on to the next wall: perhaps an opening, perhaps a room. */
export interface Gap extends WallSpan {
  readonly length: number;
  readonly near: WallTip;
  readonly far: WallTip;
}

function findGapAhead(mask: WallMask, near: WallTip): Gap[] {
  const { point, direction } = near;
  const thickness = Math.max(MIN_THICKNESS, near.width);
  let origin = point;
  let length = 1 + castRay(mask.walls, movePoint(point, direction, 1), direction, true, PLAN_SIZE);
  for (const side of [1, -1]) {
    const sideOrigin = movePoint(
      point,
      getPerpendicular(direction),
      side * (thickness / 2 + SIDE_RAY.clearance),
    );
    const start = movePoint(sideOrigin, direction, SIDE_RAY.start);
    const sideLength =
      SIDE_RAY.start + castRay(mask.walls, start, direction, true, Math.min(length, PLAN_SIZE));
    if (sideLength > SIDE_RAY.minLength && sideLength < length - SIDE_RAY.minAdvantage) {
      origin = sideOrigin;
      length = sideLength;
    }
  }
  if (length === Infinity || length === 1) return [];
  const far = describeTip(mask, movePoint(origin, direction, length), scalePoint(direction, -1));
  return [
    { segment: [point, movePoint(point, direction, length + 1)], thickness, length, near, far },
  ];
}

export function findGaps(mask: WallMask, tips = findTips(mask)): Gap[] {
  return tips.flatMap((tip) => findGapAhead(mask, tip));
}
