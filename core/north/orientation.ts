import { quat, vec3 } from "gl-matrix";
import { getPlanAngle } from "../geometry/angle";
import type { Quaternion, Vector3 } from "../scan/frame";

export const UP: Vector3 = [0, 1, 0];

export function rotateVector(vector: Vector3, rotation: Quaternion): Vector3 {
  const [x, y, z] = vec3.transformQuat([], vector, rotation);
  return [x, y, z];
}

export function toUnitQuaternion(value: quat): Quaternion {
  const [x, y, z, w] = quat.normalize([], value);
  return [x, y, z, w];
}

/** Where the device points, as the clockwise angle from floor +y (world -z). */
export function getPointingAngle(orientation: Quaternion): number {
  const camera = rotateVector([0, 0, -1], orientation);
  const [x, , z] = Math.abs(camera[1]) > 0.95 ? rotateVector([0, 1, 0], orientation) : camera;
  return getPlanAngle({ x, y: -z });
}
