import { quat, vec3 } from "gl-matrix";
import { getAngleDifference } from "../geometry/angle";
import type { Quaternion, Vector3 } from "../scan/frame";
import {
  composeRotations,
  createYawRotation,
  getFloorAngle,
  integrateRotationRate,
  rotateVector,
  UP,
} from "./orientation";
import type { SensorStep } from "./sensorSample";

const IDENTITY: Quaternion = [0, 0, 0, 1];
const SMOOTHING_MS = 500;
/** Shorter, because without a gyroscope the smoothing delays the orientation itself. */
const SMOOTHING_WITHOUT_GYROSCOPE_MS = 150;
const REALIGNMENT_MS = 1000;

/**
 * The device's orientation without AR. Gravity fixes the tilt and the gyroscope carries the yaw, so
 * a magnet cannot turn the frame. The magnetometer steers the yaw only where the gyroscope has no
 * record: after a gap in the samples, or on a device that has none.
 */
export class AttitudeFilter {
  private orientation = IDENTITY;
  /** The smoothed floor angle of the magnetic field. */
  private fieldAngleDeg: number | null = null;
  private timeSinceGapMs = Infinity;

  addStep({ sample, durationMs, meanRotationRate, isAfterGap }: SensorStep): Quaternion {
    if (isAfterGap && this.fieldAngleDeg !== null) this.timeSinceGapMs = 0;
    else this.timeSinceGapMs += durationMs;
    const smoothingMs = sample.rotationRate ? SMOOTHING_MS : SMOOTHING_WITHOUT_GYROSCOPE_MS;
    const gain = isAfterGap
      ? 1
      : durationMs / (durationMs + Math.min(smoothingMs, this.timeSinceGapMs));

    if (meanRotationRate) {
      this.orientation = integrateRotationRate(this.orientation, meanRotationRate, durationMs);
    }
    this.correctTilt(sample.acceleration, gain);
    if (sample.magneticField) {
      const isYawKnown = meanRotationRate !== null && this.timeSinceGapMs > REALIGNMENT_MS;
      this.followField(sample.magneticField, gain, isYawKnown);
    }
    return this.orientation;
  }

  private correctTilt(acceleration: Vector3, gain: number): void {
    const measuredUp = vec3.normalize([], rotateVector(acceleration, this.orientation));
    const correction = quat.slerp([], IDENTITY, quat.rotationTo([], measuredUp, UP), gain);
    this.orientation = composeRotations(this.orientation, correction);
  }

  private followField(magneticField: Vector3, gain: number, isYawKnown: boolean): void {
    const angleDeg = getFloorAngle(rotateVector(magneticField, this.orientation));
    this.fieldAngleDeg ??= angleDeg;
    const changeDeg = gain * getAngleDifference(this.fieldAngleDeg, angleDeg);
    if (isYawKnown) this.fieldAngleDeg += changeDeg;
    else this.orientation = composeRotations(this.orientation, createYawRotation(-changeDeg));
  }
}
