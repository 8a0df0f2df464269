import { expandBounds, getBounds, isPointInBounds } from "../../geometry/bounds";
import { getDistance, getDotProduct, type Point } from "../../geometry/point";
import {
  createRay,
  filterNearbyWalls,
  getExitDistance,
  getRaySegment,
  type Ray,
} from "../../geometry/ray";
import {
  getClosestPointOnSegment,
  getDistanceToSegment,
  getSegmentDirection,
  getSegmentMidpoint,
  type Segment,
} from "../../geometry/segment";
import { findMinimum } from "../../math/scalar";
import { getElementPosition, getElementSegment, isOpening } from "../../plan/elementGeometry";
import type { PlanElement } from "../../plan/planSchema";

export const MAX_WALL_THICKNESS_M = 0.35;
const MIN_PARALLEL_COSINE = 0.95;
const CONTACT_DISTANCE_M = 1e-4;

export interface RoomOpening {
  readonly element: PlanElement;
  /** The part of the room's wall that the opening takes up. */
  readonly span: Ray;
  readonly centre: Point;
}

/** Returns null when `element` is in none of `walls`. */
function projectOpening(
  element: PlanElement,
  roomId: string | null,
  walls: readonly Ray[],
): RoomOpening | null {
  const [start, end] = getElementSegment(element);
  // A neighbouring room sees the shared wall from the other side.
  const isReversed = element.roomId !== null && element.roomId !== roomId;
  const segment: Segment = isReversed ? [end, start] : [start, end];
  const direction = getSegmentDirection(segment);
  const midpoint = getSegmentMidpoint(segment);
  const wall = findMinimum(
    filterNearbyWalls(walls, midpoint, MAX_WALL_THICKNESS_M)
      .filter((ray) => getDotProduct(ray.direction, direction) >= MIN_PARALLEL_COSINE)
      .map(getRaySegment),
    (candidate) => getDistanceToSegment(midpoint, candidate),
  );
  if (!wall || getDistanceToSegment(midpoint, wall) > MAX_WALL_THICKNESS_M) return null;

  const span: Segment = [
    getClosestPointOnSegment(segment[0], wall),
    getClosestPointOnSegment(segment[1], wall),
  ];
  return { element, span: createRay(span), centre: getSegmentMidpoint(span) };
}

function isSameOpening(a: RoomOpening, b: RoomOpening): boolean {
  return (
    a.element.roomId !== b.element.roomId &&
    getDotProduct(a.span.direction, b.span.direction) >= MIN_PARALLEL_COSINE &&
    getDistance(a.centre, b.centre) < Math.max(a.span.length, b.span.length) / 2
  );
}

/**
 * The doors and windows in `walls`, each once. An opening in a shared wall may have been marked
 * on the room, on its neighbour, on the plan's outline, or on several of them.
 */
export function findRoomOpenings(
  elements: readonly PlanElement[],
  roomId: string | null,
  walls: readonly Ray[],
): RoomOpening[] {
  const bounds = expandBounds(getBounds(walls.map(({ origin }) => origin)), MAX_WALL_THICKNESS_M);
  const marked = elements.filter(
    (element) => isOpening(element) && isPointInBounds(getElementPosition(element), bounds),
  );
  const openings = [
    ...marked.filter((element) => element.roomId === roomId),
    ...marked.filter((element) => element.roomId !== roomId),
  ].flatMap((element) => projectOpening(element, roomId, walls) ?? []);
  return openings.filter(
    (opening, index) => !openings.slice(0, index).some((other) => isSameOpening(opening, other)),
  );
}

/** `ray` must already be clipped to the room's walls. */
export function isRayEndingAt(ray: Ray, { span }: RoomOpening): boolean {
  return getExitDistance(ray, span) <= ray.length + CONTACT_DISTANCE_M;
}
