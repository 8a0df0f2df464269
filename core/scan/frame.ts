/** AR world coordinates are right-handed, in metres, with +y up and an arbitrary yaw. */
export type Vector3 = readonly [x: number, y: number, z: number];

export type Quaternion = readonly [x: number, y: number, z: number, w: number];

/** 16 numbers in column-major order. */
export type Matrix4 = readonly number[];

export interface DevicePose {
  readonly position: Vector3;
  /**
   * Rotates portrait sensor axes into world axes, whatever the interface orientation. Sensor +x is
   * the right edge, +y the top edge and +z out of the screen; the rear camera looks along -z.
   */
  readonly orientation: Quaternion;
}

/** A frame's pose is valid only in the `normal` state. */
export type TrackingState =
  | "normal"
  | "initializing"
  | "relocalizing"
  | "excessiveMotion"
  | "insufficientFeatures"
  | "insufficientLight"
  | "unavailable";

export interface ArFrame extends DevicePose {
  /** The camera image's timestamp. Monotonic, with an arbitrary origin; constant while frozen. */
  readonly timestampMs: number;
  /** World to clip coordinates (+x right, +y up, w the depth) for the view's size and orientation. */
  readonly viewProjection: Matrix4;
  readonly tracking: TrackingState;
  /** The world y of the lowest detected upward-facing plane, or null before one is found. */
  readonly floorHeight: number | null;
}
