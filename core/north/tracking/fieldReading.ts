import { vec3 } from "gl-matrix";
import type { DevicePose, Vector3 } from "../../scan/frame";
import { getRotationVector, rotateVector, toVector3 } from "../orientation";

/** A magnetometer reading and the pose that it was taken in. Vectors are in world axes. */
export interface FieldReading extends DevicePose {
  readonly timeMs: number;
  /** The time since the previous reading, or 0 when there is none. */
  readonly intervalMs: number;
  /** In µT. */
  readonly field: Vector3;
  /** In rad/s. Taken from the poses, which have none of a gyroscope's bias. */
  readonly rotationRate: Vector3;
}

export function createFieldReading(
  magneticField: Vector3,
  { position, orientation }: DevicePose,
  timeMs: number,
  previous: FieldReading | null,
): FieldReading {
  const intervalMs = previous ? timeMs - previous.timeMs : 0;
  const rotation = getRotationVector(previous?.orientation ?? orientation, orientation);
  return {
    timeMs,
    intervalMs,
    position,
    orientation,
    field: rotateVector(magneticField, orientation),
    rotationRate: toVector3(vec3.scale([], rotation, intervalMs > 0 ? 1000 / intervalMs : 0)),
  };
}
