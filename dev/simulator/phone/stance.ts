import {
  getAngleDifference,
  getPlanAngle,
  getUnitVector,
  toDegrees,
  toRadians,
} from "@roomrose/core/geometry/angle";
import {
  addPoints,
  getDistance,
  interpolatePoints,
  scalePoint,
  subtractPoints,
  type Point,
} from "@roomrose/core/geometry/point";
import { createYawRotation, toUnitQuaternion } from "@roomrose/core/north/orientation";
import { toWorldPoint } from "@roomrose/core/scan/floor";
import type { DevicePose } from "@roomrose/core/scan/frame";
import { quat } from "gl-matrix";

/** Where the simulated user stands, and where they point the rear camera. */
export interface Stance {
  readonly body: Point;
  /** Clockwise from +y. */
  readonly yawDeg: number;
  /** 0 is level; -90 is flat, with the screen up. */
  readonly pitchDeg: number;
}

// These differ from what the app assumes without AR, as a real user's would.
export const PHONE_HEIGHT_M = 1.5;
const REACH_M = 0.33;

const WALK_SPEED_M_PER_S = 0.8;
const TURN_SPEED_DEG_PER_S = 45;
/** Motion slows down over this last part of a move. */
const EASE_OUT_S = 0.25;

export function getStancePose({ body, yawDeg, pitchDeg }: Stance, floorHeight = 0): DevicePose {
  const phone = addPoints(body, scalePoint(getUnitVector(yawDeg), REACH_M));
  const yaw = createYawRotation(yawDeg);
  return {
    position: toWorldPoint(phone, floorHeight + PHONE_HEIGHT_M),
    orientation: toUnitQuaternion(quat.rotateX([], yaw, toRadians(pitchDeg))),
  };
}

export function getAimingStance(body: Point, target: Point, targetHeight: number): Stance {
  const range = getDistance(body, target) - REACH_M;
  return {
    body,
    yawDeg: getPlanAngle(subtractPoints(target, body)),
    pitchDeg: toDegrees(Math.atan2(targetHeight - PHONE_HEIGHT_M, range)),
  };
}

/** Moves for `durationS`. Returns `target` itself on arrival. */
export function moveTowards(current: Stance, target: Stance, durationS: number): Stance {
  const turnDeg = getAngleDifference(current.yawDeg, target.yawDeg);
  const tiltDeg = target.pitchDeg - current.pitchDeg;
  const remainingS = Math.max(
    getDistance(current.body, target.body) / WALK_SPEED_M_PER_S,
    Math.hypot(turnDeg, tiltDeg) / TURN_SPEED_DEG_PER_S,
  );
  const ratio = durationS / Math.max(remainingS, Math.sqrt(remainingS * EASE_OUT_S));
  if (ratio >= 1) return target;
  return {
    body: interpolatePoints(current.body, target.body, ratio),
    yawDeg: current.yawDeg + turnDeg * ratio,
    pitchDeg: current.pitchDeg + tiltDeg * ratio,
  };
}
