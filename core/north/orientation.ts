import { quat, vec3 } from "gl-matrix";
import {
  getAngleDifference,
  getPlanAngle,
  normalizeAngle,
  toDegrees,
  toRadians,
} from "../geometry/angle";
import { clampNumber } from "../math/scalar";
import { toFloorPoint } from "../scan/floor";
import type { Quaternion, Vector3 } from "../scan/frame";

export const UP: Vector3 = [0, 1, 0];
const CAMERA_AXIS: Vector3 = [0, 0, -1];

/** Between these tilts from level, pointing passes from the top edge to the camera. */
const FLAT_TILT_DEG = 15;
const RAISED_TILT_DEG = 35;

export function toVector3(vector: ArrayLike<number>): Vector3 {
  return [vector[0], vector[1], vector[2]];
}

export function rotateVector(vector: Vector3, rotation: Quaternion): Vector3 {
  return toVector3(vec3.transformQuat([], vector, rotation));
}

export function toUnitQuaternion(value: quat): Quaternion {
  const [x, y, z, w] = quat.normalize([], value);
  return [x, y, z, w];
}

/** The rotation `first`, followed by `second`. */
export function composeRotations(first: Readonly<quat>, second: Readonly<quat>): Quaternion {
  return toUnitQuaternion(quat.multiply([], second, first));
}

/** A rotation about the vertical, clockwise as seen from above. */
export function createYawRotation(clockwiseDeg: number): Quaternion {
  const halfAngle = -toRadians(clockwiseDeg) / 2;
  return [0, Math.sin(halfAngle), 0, Math.cos(halfAngle)];
}

/** The rotation from `start` to `end` in world axes: its axis, scaled by its angle in radians. */
export function getRotationVector(start: Quaternion, end: Quaternion): Vector3 {
  const [x, y, z, w] = composeRotations(quat.conjugate([], start), end);
  const halfSine = Math.hypot(x, y, z);
  // The arctangent of the ratio gives the shorter rotation for either sign of the quaternion.
  const scale = halfSine === 0 ? 0 : (2 * Math.atan(halfSine / w)) / halfSine;
  return [x * scale, y * scale, z * scale];
}

/** Turns `orientation` at `rotationRate`, in rad/s about its own axes, for `durationMs`. */
export function integrateRotationRate(
  orientation: Quaternion,
  rotationRate: Vector3,
  durationMs: number,
): Quaternion {
  const angle = (vec3.length(rotationRate) * durationMs) / 1000;
  const step = quat.setAxisAngle([], vec3.normalize([], rotationRate), angle);
  return composeRotations(step, orientation);
}

/** The clockwise angle from floor +y (world -z) to the horizontal part of `worldVector`. */
export function getFloorAngle(worldVector: Vector3): number {
  return getPlanAngle(toFloorPoint(worldVector));
}

/** True when the device lies screen up, so that it points along its top edge. */
export function isLyingFlat(orientation: Quaternion): boolean {
  return -rotateVector(CAMERA_AXIS, orientation)[1] > Math.cos(toRadians(FLAT_TILT_DEG));
}

/** The floor angle that the user faces: a quarter turn from the edge that is on their right. */
function getEdgeAngle(orientation: Quaternion): number {
  const right = rotateVector([1, 0, 0], orientation);
  const top = rotateVector([0, 1, 0], orientation);
  const minRise = Math.sin(toRadians(FLAT_TILT_DEG));
  const isLandscape = Math.abs(right[1]) > Math.max(Math.abs(top[1]), minRise);
  if (isLandscape) return getFloorAngle(top) + 90 * Math.sign(right[1]);
  return getFloorAngle(right) + (top[1] < -minRise ? 90 : -90);
}

/**
 * Where the device points, as the clockwise angle from floor +y: along the rear camera when it is
 * raised, and along its top edge when it is flat.
 */
export function getPointingAngle(orientation: Quaternion): number {
  const camera = rotateVector(CAMERA_AXIS, orientation);
  const tiltDeg = toDegrees(Math.acos(Math.min(1, Math.abs(camera[1]))));
  const cameraWeight = clampNumber(
    (tiltDeg - FLAT_TILT_DEG) / (RAISED_TILT_DEG - FLAT_TILT_DEG),
    0,
    1,
  );
  const edgeAngleDeg = getEdgeAngle(orientation);
  return normalizeAngle(
    edgeAngleDeg + cameraWeight * getAngleDifference(edgeAngleDeg, getFloorAngle(camera)),
  );
}
