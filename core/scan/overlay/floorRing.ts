import { mat4, vec3 } from "gl-matrix";
import { toRadians } from "../../geometry/angle";
import type { Point } from "../../geometry/point";
import { getRayPoint, getViewRay, type CameraView } from "../camera";
import { toFloorPoint, toWorldPoint } from "../floor";
import type { TrackedView } from "../trackedView";

/** A compass ring lying on the floor. */
export interface FloorRing {
  readonly centre: Point;
  /** To the outer edge of the bands, in metres. */
  readonly radius: number;
  readonly floorHeight: number;
  /** The clockwise angle from floor +y to north. */
  readonly northAngleDeg: number;
}

/** Further away than this, the ring is seen too obliquely to read. */
const MAX_DISTANCE_M = 3.2;
const MAX_SCREEN_DIAMETER = 620;
/** Leaves room for the north marker, and for perspective, which widens the near half. */
const FILL_RATIO = 0.86;
/** Perspective makes the far half of the ring the smaller part of its height on screen. */
const FAR_HALF_RATIO = 0.4;

/** A ring ahead of the user, as large as fits between the screen rows `top` and `bottom`. */
export function placeRingAhead(
  view: TrackedView,
  [top, bottom]: readonly [number, number],
  northAngleDeg: number,
): FloorRing {
  const screenCentre = { x: view.width / 2, y: top + (bottom - top) * FAR_HALF_RATIO };
  const ray = getViewRay(view, screenCentre);
  const [x, y, z] = ray.direction;
  const phoneHeight = ray.origin[1] - view.floorHeight;
  const floorDepth = y < 0 ? phoneHeight / -y : Infinity;
  const depth = Math.min(floorDepth, MAX_DISTANCE_M / Math.hypot(x, z));

  const adjacentRay = getViewRay(view, { ...screenCentre, x: screenCentre.x + 1 });
  const metresPerPoint = depth * vec3.distance(ray.direction, adjacentRay.direction);
  const foreshortening = phoneHeight / Math.hypot(phoneHeight, depth * x, depth * z);
  const screenDiameter = Math.min(view.width, MAX_SCREEN_DIAMETER, (bottom - top) / foreshortening);
  return {
    centre: toFloorPoint(getRayPoint(ray, depth)),
    radius: (FILL_RATIO * screenDiameter * metresPerPoint) / 2,
    floorHeight: view.floorHeight,
    northAngleDeg,
  };
}

/**
 * `view` in the ring's own coordinates: centred, of radius 1, at height 0, with north along
 * floor +y. The ring's geometry is then constant, and each frame only projects it.
 */
export function toRingView(view: CameraView, ring: FloorRing): CameraView {
  const matrix = mat4.translate(
    [],
    view.viewProjection,
    toWorldPoint(ring.centre, ring.floorHeight),
  );
  mat4.rotateY(matrix, matrix, -toRadians(ring.northAngleDeg));
  mat4.scale(matrix, matrix, [ring.radius, 1, ring.radius]);
  return { width: view.width, height: view.height, viewProjection: Array.from(matrix) };
}
