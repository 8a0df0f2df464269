import type { Vector3 } from "../scan/frame";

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
