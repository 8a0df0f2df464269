import type { Vector3 } from "../scan/frame";

/** Vectors are in portrait sensor axes: +x the right edge, +y the top edge, +z out of the screen. */
export interface SensorSample {
  /** Monotonic, with an arbitrary origin. */
  readonly timestampMs: number;
  /** In µT. Null when the device has no magnetometer, or before its first reading. */
  readonly magneticField: Vector3 | null;
  /** In m/s², including gravity. Points up at rest. */
  readonly acceleration: Vector3;
  /** In rad/s, right-handed about each axis. */
  readonly rotationRate: Vector3;
}
