import type { Box } from "./box";
import type { Point } from "./point";
import { getSegmentDirection, getSegmentLength, type Segment } from "./segment";

// These functions run thousands of times for one set of suggestions, so they avoid allocation.

/** Absorbs rounding error where a ray starts on a wall or passes through the end of one. */
const EPSILON = 1e-7;

/** A directed segment with its unit direction and its length precomputed. */
export interface Ray {
  readonly origin: Point;
  readonly direction: Point;
  readonly length: number;
}

export function createRay(segment: Segment): Ray {
  return {
    origin: segment[0],
    direction: getSegmentDirection(segment),
    length: getSegmentLength(segment),
  };
}

export function getRayPoint({ origin, direction }: Ray, distance: number): Point {
  return { x: origin.x + direction.x * distance, y: origin.y + direction.y * distance };
}

export function getRaySegment(ray: Ray): Segment {
  return [ray.origin, getRayPoint(ray, ray.length)];
}

/** The unit normal on the left of `wall`, where the room is. */
export function getInwardNormal({ direction }: Ray): Point {
  return { x: -direction.y, y: direction.x };
}

/** The distance at which `ray` leaves the room through `wall`, or Infinity when it does not. */
export function getExitDistance({ origin, direction }: Ray, wall: Ray): number {
  const sine = direction.x * wall.direction.y - direction.y * wall.direction.x;
  if (sine < EPSILON) return Infinity;
  const offsetX = wall.origin.x - origin.x;
  const offsetY = wall.origin.y - origin.y;
  const wallOffset = (offsetX * direction.y - offsetY * direction.x) / sine;
  if (wallOffset < -EPSILON || wallOffset > wall.length + EPSILON) return Infinity;
  const distance = (offsetX * wall.direction.y - offsetY * wall.direction.x) / sine;
  return distance < -EPSILON ? Infinity : distance;
}

/** Every wall within `radius` of `point`, and possibly a few that are slightly further. */
export function filterNearbyWalls(walls: readonly Ray[], point: Point, radius: number): Ray[] {
  return walls.filter(({ origin, direction, length }) => {
    const offsetX = point.x - origin.x;
    const offsetY = point.y - origin.y;
    return (
      Math.abs(offsetX * direction.y - offsetY * direction.x) <= radius &&
      Math.abs(offsetX * direction.x + offsetY * direction.y - length / 2) <= length / 2 + radius
    );
  });
}

/** Shortens `ray` to end at the first of `walls`. Returns `ray` itself when it reaches none. */
export function clipRay(ray: Ray, walls: readonly Ray[]): Ray {
  let { length } = ray;
  for (const wall of walls) length = Math.min(length, getExitDistance(ray, wall));
  return length > ray.length - EPSILON
    ? ray
    : { origin: ray.origin, direction: ray.direction, length };
}

/** True when no wall lies between the ends of `segment`. Its end may be on a wall. */
export function isUnobstructed(segment: Segment, walls: readonly Ray[]): boolean {
  const ray = createRay(segment);
  return clipRay(ray, walls) === ray;
}

/** The distance at which `ray` enters `box`: 0 from inside, Infinity for a miss (slab method). */
export function getEntryDistance({ origin, direction, length }: Ray, box: Box): number {
  const { centre, front, halfWidth, halfDepth } = box;
  const offsetX = centre.x - origin.x;
  const offsetY = centre.y - origin.y;
  if (Math.abs(offsetX * direction.y - offsetY * direction.x) > halfWidth + halfDepth) {
    return Infinity;
  }

  // A ray parallel to a slab would divide by zero.
  const rateX = direction.x * front.y - direction.y * front.x || Number.EPSILON;
  const rateY = direction.x * front.x + direction.y * front.y || Number.EPSILON;
  const middleX = (offsetX * front.y - offsetY * front.x) / rateX;
  const middleY = (offsetX * front.x + offsetY * front.y) / rateY;
  const spanX = halfWidth / Math.abs(rateX);
  const spanY = halfDepth / Math.abs(rateY);
  const entry = Math.max(0, middleX - spanX, middleY - spanY);
  return entry <= Math.min(length, middleX + spanX, middleY + spanY) ? entry : Infinity;
}

export function doesRayHitBox(ray: Ray, box: Box): boolean {
  return getEntryDistance(ray, box) < Infinity;
}

/** `count` evenly spaced values from -1 to 1, for spreading rays across a width or an angle. */
export function createSpread(count: number): number[] {
  return Array.from({ length: count }, (_, index) => (2 * index) / (count - 1) - 1);
}
