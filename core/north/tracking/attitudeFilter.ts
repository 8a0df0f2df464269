import { quat, vec3 } from "gl-matrix";
import { getAngleDifference } from "../../geometry/angle";
import type { Quaternion, Vector3 } from "../../scan/frame";
import {
  composeRotations,
  createYawRotation,
  getFloorAngle,
  integrateRotationRate,
  rotateVector,
  UP,
} from "../orientation";
import type { SensorStep } from "../sensorSample";

const IDENTITY: Quaternion = [0, 0, 0, 1];
const TILT_SMOOTHING_MS = 500;
/** The field is averaged for this long on each side of a gap, to carry the yaw across it. */
const FIELD_SMOOTHING_MS = 3000;
/** Shorter, because without a gyroscope the smoothing delays the orientation itself. */
const SMOOTHING_WITHOUT_GYROSCOPE_MS = 150;

/**
 * The device's orientation without AR. Gravity fixes the tilt and the gyroscope carries the yaw, so
 * a magnet cannot turn the frame. The magnetometer steers the yaw only where the gyroscope has no
 * record: after a gap in the samples, or on a device that has none.
 */
export class AttitudeFilter {
  private orientation = IDENTITY;
  /** The smoothed floor angle of the magnetic field. */
  private fieldAngleDeg: number | null = null;
  private stepsSinceGap = 0;
  private remainingRealignmentMs = 0;

  addStep({ sample, durationMs, meanRotationRate, isAfterGap }: SensorStep): Quaternion {
    this.stepsSinceGap = isAfterGap ? 1 : this.stepsSinceGap + 1;
    this.remainingRealignmentMs -= durationMs;
    if (isAfterGap && this.fieldAngleDeg !== null) this.remainingRealignmentMs = FIELD_SMOOTHING_MS;

    // A plain mean of the samples since the gap, which becomes a moving one after `smoothingMs`.
    const getGain = (smoothingMs: number): number => {
      const windowMs = sample.rotationRate ? smoothingMs : SMOOTHING_WITHOUT_GYROSCOPE_MS;
      return Math.max(1 / this.stepsSinceGap, durationMs / (durationMs + windowMs));
    };

    if (meanRotationRate) {
      this.orientation = integrateRotationRate(this.orientation, meanRotationRate, durationMs);
    }
    this.correctTilt(sample.acceleration, getGain(TILT_SMOOTHING_MS));
    if (sample.magneticField) {
      const isYawKnown = meanRotationRate !== null && this.remainingRealignmentMs <= 0;
      this.followField(sample.magneticField, getGain(FIELD_SMOOTHING_MS), isYawKnown);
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
