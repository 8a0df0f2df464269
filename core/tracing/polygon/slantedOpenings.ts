import type { Point } from "../../geometry/point";
import {
  getDistanceToSegment,
  getSegmentDirection,
  getSegmentLength,
  type Segment,
} from "../../geometry/segment";
import { containsPoint, getFlagRuns, type Mask } from "../raster/mask";
import { sampleSegment } from "../raster/sampling";
import { getNearestAxis, isSlanted } from "../vectors";
import { fitSide, getSideSegment, type Side } from "./side";

/** A chord at a smaller angle may only run from a sill to the back of a recess. */
const MIN_CHORD_SLANT_DEG = 22;
/** Walls give a side's angle only if they make up enough of it, and lie at both of its ends. */
const MIN_WALL_SHARE = { ofPoints: 0.3, ofSpan: 0.7 };
/** With no wall to show it, a smaller slant is taken for an error. */
const MAX_ROUGH_SLANT_DEG = 3;

/** Replaces the steps that a grid leaves in a slanted opening with a straight line. */
export function straightenOpenings(
  contour: readonly Point[],
  nearWalls: Mask,
  maxDeviation: number,
): Point[] {
  const gaps = getFlagRuns(contour.map((point) => !containsPoint(nearWalls, point)));
  const points = [...contour];
  // Backwards, so that a replacement does not shift the gaps that are left.
  for (const { start, end } of gaps.reverse()) {
    if (start === 0 || end === contour.length) continue;
    const chord: Segment = [contour[start - 1], contour[end]];
    if (!isSlanted(getSegmentDirection(chord), MIN_CHORD_SLANT_DEG)) continue;
    const isStraight = contour
      .slice(start, end)
      .every((point) => getDistanceToSegment(point, chord) <= maxDeviation);
    if (isStraight) points.splice(start, end - start, ...sampleSegment(chord));
  }
  return points;
}

/** Fits a slanted side to its walls alone, because an opening is closed at only a rough angle. */
export function alignWithWalls(side: Side, nearWalls: Mask): Side {
  if (!isSlanted(side.direction, 0)) return side;
  const wallPoints = side.points.filter((point) => containsPoint(nearWalls, point));
  if (wallPoints.length < MIN_WALL_SHARE.ofPoints * side.points.length) {
    return isSlanted(side.direction, MAX_ROUGH_SLANT_DEG)
      ? side
      : { ...side, direction: getNearestAxis(side.direction) };
  }
  const wallSide = fitSide(wallPoints);
  const [wallSpan, length] = [wallSide, side].map(getSideSegment).map(getSegmentLength);
  return wallSpan >= MIN_WALL_SHARE.ofSpan * length ? { ...wallSide, points: side.points } : side;
}
