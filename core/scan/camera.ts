import { mat3, mat4, quat, vec3 } from "gl-matrix";
import { toRadians } from "../geometry/angle";
import type { Point } from "../geometry/point";
import type { Size } from "../geometry/size";
import { toVector3 } from "../north/orientation";
import { toFloorPoint } from "./floor";
import type { DevicePose, Matrix4, Vector3 } from "./frame";

/** Screen points are measured from the view's top left, with +y down. */
export interface CameraView extends Size {
  readonly viewProjection: Matrix4;
}

/** `direction` is scaled so that `origin + depth * direction` lies at that camera depth. */
export interface Ray {
  readonly origin: Vector3;
  readonly direction: Vector3;
}

/** Along the longer side of the picture, for the 26 mm equivalent main lens of most phones. */
const TYPICAL_FIELD_OF_VIEW_DEG = 67;

/** Beyond this depth, a fraction of a degree of tilt moves a floor point by metres. */
const MAX_FLOOR_DEPTH_M = 15;

/**
 * The view-projection matrix of a typical rear camera whose picture fills the view.
 * `screenRotationDeg` is the device's counter-clockwise rotation that the interface cancels.
 */
export function createViewProjection(
  { position, orientation }: DevicePose,
  { width, height }: Size,
  screenRotationDeg = 0,
): Matrix4 {
  const halfLongSide = Math.tan(toRadians(TYPICAL_FIELD_OF_VIEW_DEG / 2));
  const verticalFieldOfView = 2 * Math.atan((halfLongSide * height) / Math.max(width, height));
  const projection = mat4.perspective([], verticalFieldOfView, width / height, 0.01, 100);
  const rotation = quat.rotateZ([], orientation, -toRadians(screenRotationDeg));
  const view = mat4.fromQuat([], quat.conjugate([], rotation));
  mat4.translate(view, view, vec3.negate([], position));
  return Array.from(mat4.multiply([], projection, view));
}

export function getViewCentre({ width, height }: Size): Point {
  return { x: width / 2, y: height / 2 };
}

/** Throws when `view.viewProjection` is not a perspective projection. */
export function getViewRay(view: CameraView, screenPoint: Point): Ray {
  const m = view.viewProjection;
  // Clip x, y and w determine a world point, so the platforms' differing z ranges do not matter.
  const clipToWorld = mat3.invert([], [m[0], m[1], m[3], m[4], m[5], m[7], m[8], m[9], m[11]]);
  if (!clipToWorld) throw new Error("view.viewProjection is singular");
  const toWorldVector = (clip: Vector3): Vector3 =>
    toVector3(vec3.transformMat3([], clip, clipToWorld));
  return {
    origin: toWorldVector([-m[12], -m[13], -m[15]]),
    direction: toWorldVector([
      (2 * screenPoint.x) / view.width - 1,
      1 - (2 * screenPoint.y) / view.height,
      1,
    ]),
  };
}

export function getRayPoint({ origin, direction }: Ray, depth: number): Vector3 {
  return [
    origin[0] + direction[0] * depth,
    origin[1] + direction[1] * depth,
    origin[2] + direction[2] * depth,
  ];
}

/** Where `ray` meets the floor plane, or null when it points too close to the horizon or above. */
export function intersectFloor(ray: Ray, floorHeight: number): Point | null {
  const depth = (floorHeight - ray.origin[1]) / ray.direction[1];
  return depth > 0 && depth <= MAX_FLOOR_DEPTH_M ? toFloorPoint(getRayPoint(ray, depth)) : null;
}
