import { expandBounds } from "../../geometry/bounds";
import { addPoints, scalePoint, type Point } from "../../geometry/point";
import { getPolygonEdges } from "../../geometry/polygon";
import { getDistanceToSegment, getSegmentDirection, type Segment } from "../../geometry/segment";
import { clampNumber } from "../../math/scalar";
import type { SnapResult } from "../../plan/editor/snapping";
import type { FloorPlan } from "../../plan/planSchema";
import { createLinePath } from "../paths";
import { toScreenPoint, toScreenPoints, type DrawingView, type Viewport } from "../viewport";

export const MAGNIFIER_RADIUS = 54;
/** From the dragged point to the magnifier's centre: enough to clear a fingertip. */
const MAGNIFIER_DISTANCE = 100;
const GUIDE_REACH = 2000;

/** What to draw for one frame of a drag, in plan coordinates. */
export interface DragPreview extends SnapResult {
  /** The lines that move with the finger. */
  readonly segments: readonly Segment[];
  /** True when releasing here would be refused. */
  readonly isRefused?: boolean;
}

export function createSegmentsPath(segments: readonly Segment[], viewport: Viewport): string {
  return segments.map((segment) => createLinePath(toScreenPoints(segment, viewport))).join("");
}

/** Extends each guide across the screen. */
export function createGuidesPath({ point, guides }: SnapResult, viewport: Viewport): string {
  const reach = GUIDE_REACH / viewport.scale;
  const lines = guides
    .map(getSegmentDirection)
    .map((direction): Segment => [
      addPoints(point, scalePoint(direction, -reach)),
      addPoints(point, scalePoint(direction, reach)),
    ]);
  return createSegmentsPath(lines, viewport);
}

export function getWallsNear(plan: FloorPlan, point: Point, radius: number): Segment[] {
  return [plan, ...plan.rooms]
    .flatMap(({ outline }) => getPolygonEdges(outline))
    .filter((wall) => getDistanceToSegment(point, wall) < radius);
}

/** A screen point above the plan point `point`, or beside it when the header is in the way. */
export function getMagnifierCentre(point: Point, { viewport, visibleBounds }: DrawingView): Point {
  const { x, y } = toScreenPoint(point, viewport);
  const { min, max } = expandBounds(visibleBounds, -MAGNIFIER_RADIUS);
  const rise = clampNumber(y - min.y, 0, MAGNIFIER_DISTANCE);
  const side = x < (min.x + max.x) / 2 ? 1 : -1;
  const shift = side * Math.sqrt(MAGNIFIER_DISTANCE ** 2 - rise ** 2);
  return { x: clampNumber(x + shift, min.x, max.x), y: Math.max(min.y, y - rise) };
}
