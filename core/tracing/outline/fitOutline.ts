import type { Point } from "../../geometry/point";
import type { Polygon } from "../../geometry/polygon";
import { getDistanceToSegment, getSegmentDirection, type Segment } from "../../geometry/segment";
import { fitPolygon } from "../polygon/fitPolygon";
import { traceContours } from "../raster/contours";
import { containsPoint, getFlagRuns, type Mask } from "../raster/mask";
import { dilateMask } from "../raster/morphology";
import { sampleSegment } from "../raster/sampling";
import { isSlanted } from "../vectors";
import type { WallLayers } from "../walls/wallLayers";

/** About 30 cm: a person would not trace a smaller step or recess. */
const OUTLINE_DETAIL = 14;
/** A window's recess can be as deep as its wall is thick. */
const RECESS_DEPTH_PER_THICKNESS = 1.2;
const CONTACT_DISTANCE = 2;
/** A chord at a smaller angle may only run from a sill to the back of a recess. */
const MIN_SLANT_DEG = 22;

/** Replaces the steps that the cell grid leaves in a slanted window with a straight line. */
function straightenGaps(contour: readonly Point[], walls: Mask, maxDeviation: number): Point[] {
  const nearWalls = dilateMask(walls, CONTACT_DISTANCE);
  const gaps = getFlagRuns(contour.map((point) => !containsPoint(nearWalls, point)));
  const points = [...contour];
  // Backwards, so that a replacement does not shift the gaps that are left.
  for (const { start, end } of gaps.reverse()) {
    if (start === 0 || end === contour.length) continue;
    const chord: Segment = [contour[start - 1], contour[end]];
    if (!isSlanted(getSegmentDirection(chord), MIN_SLANT_DEG)) continue;
    const isStraight = contour
      .slice(start, end)
      .every((point) => getDistanceToSegment(point, chord) <= maxDeviation);
    if (isStraight) points.splice(start, end - start, ...sampleSegment(chord));
  }
  return points;
}

export function fitOutline(footprint: Mask, { walls, thickness }: WallLayers): Polygon | null {
  const [contour] = traceContours(footprint);
  if (!contour) return null;
  const recessDepth = Math.max(OUTLINE_DETAIL, RECESS_DEPTH_PER_THICKNESS * thickness);
  return fitPolygon(straightenGaps(contour, walls, recessDepth), {
    detail: OUTLINE_DETAIL,
    recessDepth,
  });
}
