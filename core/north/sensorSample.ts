import { vec3 } from "gl-matrix";
import type { Vector3 } from "../scan/frame";
import { toVector3 } from "./orientation";

/** Beyond this interval between samples, the rotation in between is unknown. */
const MAX_SAMPLE_INTERVAL_MS = 250;

/** Vectors are in portrait sensor axes: +x the right edge, +y the top edge, +z out of the screen. */
export interface SensorSample {
  /** Monotonic, with an arbitrary origin. */
  readonly timestampMs: number;
  /** In µT. Null when the device has no magnetometer, or before its first reading. */
  readonly magneticField: Vector3 | null;
  /** In m/s², pointing up at rest. Only its direction is used, so fused gravity also serves. */
  readonly acceleration: Vector3;
  /** In rad/s, right-handed about each axis. Null when the device has no gyroscope. */
  readonly rotationRate: Vector3 | null;
}

/** A sample, with the interval since the one before it. */
export interface SensorStep {
  readonly sample: SensorSample;
  /** True for the first sample and after an interruption. */
  readonly isAfterGap: boolean;
  /** 0 after a gap, so that no timer runs while the app is in the background. */
  readonly durationMs: number;
  /** Null after a gap and without a gyroscope. */
  readonly meanRotationRate: Vector3 | null;
}

export function createSensorStep(previous: SensorSample | null, sample: SensorSample): SensorStep {
  const durationMs = sample.timestampMs - (previous?.timestampMs ?? -Infinity);
  if (!previous || durationMs < 0 || durationMs > MAX_SAMPLE_INTERVAL_MS) {
    return { sample, isAfterGap: true, durationMs: 0, meanRotationRate: null };
  }
  const meanRotationRate =
    previous.rotationRate &&
    sample.rotationRate &&
    toVector3(vec3.lerp([], previous.rotationRate, sample.rotationRate, 0.5));
  return { sample, isAfterGap: false, durationMs, meanRotationRate };
}
