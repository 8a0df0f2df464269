import { rotatePoint } from "../../geometry/angle";
import { doBoxesOverlap, getBoxCorners, type Box } from "../../geometry/box";
import { getDistance, type Point } from "../../geometry/point";
import {
  clipRay,
  createSpread,
  filterNearbyWalls,
  getEntryDistance,
  getInwardNormal,
  getRayPoint,
  isUnobstructed,
  type Ray,
} from "../../geometry/ray";
import {
  CORNER_HALF_ANGLE_DEG,
  ALIGNED_RANGE_M,
  DOOR_LINE_WIDTH_RATIO,
  MAX_DOOR_LINE_WIDTH_M,
  TABLE_CORNER_RANGE_M,
} from "../thresholds";

// Adjacent rays are at most 13 cm apart, so no seat fits between two of them.
const CORNER_SPREAD = createSpread(13);
const DOOR_SPREAD = createSpread(9);
/** From a box's front to the bisector of each corner, in the order of `getBoxCorners`. */
const BOX_BISECTORS_DEG = [225, 135, 45, 315];
const OUTLINE_OVERSHOOT_M = 0.6;

/** The floor that a corner points at or a door opens onto, sampled by rays that end at walls. */
export interface Beam {
  /** The id of the corner, door or table. */
  readonly sourceId: string;
  /** In order from one edge of the beam to the other. */
  readonly rays: readonly Ray[];
  /** Encloses `rays`, so that most targets are rejected with one test. */
  readonly bounds: Box;
}

function createBeam(sourceId: string, fullRays: readonly Ray[], walls: readonly Ray[]): Beam {
  const rays = fullRays.map((ray) => clipRay(ray, walls));
  const axis = rays[Math.floor(rays.length / 2)];
  const reach = Math.max(...rays.map(({ length }) => length));
  const bounds = {
    centre: getRayPoint(axis, reach / 2),
    front: axis.direction,
    halfWidth: getDistance(getRayPoint(axis, reach), getRayPoint(rays[0], reach)),
    halfDepth: reach / 2,
  };
  return { sourceId, rays, bounds };
}

export function createCornerBeam(sourceId: string, bisector: Ray, walls: readonly Ray[]): Beam {
  const rays = CORNER_SPREAD.map((ratio) => {
    const direction = rotatePoint(bisector.direction, ratio * CORNER_HALF_ANGLE_DEG);
    return { origin: bisector.origin, direction, length: bisector.length };
  });
  return createBeam(sourceId, rays, filterNearbyWalls(walls, bisector.origin, bisector.length));
}

/** One beam for each corner of `table` that is inside the room. */
export function createTableBeams(sourceId: string, table: Box, walls: readonly Ray[]): Beam[] {
  const reach = table.halfWidth + table.halfDepth + TABLE_CORNER_RANGE_M;
  const nearbyWalls = filterNearbyWalls(walls, table.centre, reach);
  return getBoxCorners(table).flatMap((origin, index) => {
    if (!isUnobstructed([table.centre, origin], nearbyWalls)) return [];
    const direction = rotatePoint(table.front, BOX_BISECTORS_DEG[index]);
    const bisector = { origin, direction, length: TABLE_CORNER_RANGE_M };
    return [createCornerBeam(sourceId, bisector, nearbyWalls)];
  });
}

export function createDoorBeam(sourceId: string, opening: Ray, walls: readonly Ray[]): Beam {
  const width = Math.min(opening.length * DOOR_LINE_WIDTH_RATIO, MAX_DOOR_LINE_WIDTH_M);
  const direction = getInwardNormal(opening);
  const rays = DOOR_SPREAD.map((ratio) => {
    const origin = getRayPoint(opening, (opening.length + ratio * width) / 2);
    return { origin, direction, length: ALIGNED_RANGE_M };
  });
  return createBeam(sourceId, rays, walls);
}

/** The shortest ray of `beam` that reaches one of `targets` before any of `obstacles`. */
export function traceBeam(
  beam: Beam,
  targets: readonly Box[],
  obstacles: readonly Box[],
): Ray | null {
  let hit: Ray | null = null;
  for (const target of targets) {
    if (!doBoxesOverlap(beam.bounds, target)) continue;
    for (const ray of beam.rays) {
      const length = getEntryDistance(ray, target);
      if (length >= (hit?.length ?? Infinity)) continue;
      if (obstacles.every((box) => getEntryDistance(ray, box) >= length)) hit = { ...ray, length };
    }
  }
  return hit;
}

/** The part of `beam` to display for `hit`: from its source to a little inside the target. */
export function getBeamOutline({ rays }: Beam, hit: Ray): Point[] {
  const reach = hit.length + OUTLINE_OVERSHOOT_M;
  const ends = rays.map((ray) => getRayPoint(ray, Math.min(ray.length, reach)));
  return [rays[0].origin, ...ends, rays[rays.length - 1].origin];
}
