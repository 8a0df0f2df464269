import { getAngleDifference, toRadians } from "@roomrose/core/geometry/angle";
import type { SensorSample } from "@roomrose/core/north/sensorSample";
import type { Vector3 } from "@roomrose/core/scan/frame";
import type { LocationHeadingObject } from "expo-location";
import type {
  AccelerometerMeasurement,
  DeviceMotionMeasurement,
  GyroscopeMeasurement,
  MagnetometerMeasurement,
} from "expo-sensors";

const STANDARD_GRAVITY = 9.80665;

export type MotionSample = Omit<SensorSample, "magneticField">;

export function convertIosMotion(measurement: DeviceMotionMeasurement): MotionSample | null {
  const { acceleration: linear, accelerationIncludingGravity: total, rotationRate } = measurement;
  if (!linear || !rotationRate) return null;
  const { alpha: z, beta: y, gamma: x, timestamp } = rotationRate;
  return {
    timestampMs: timestamp * 1000,
    // `total` is `linear` plus the system's fused, downward gravity.
    acceleration: [linear.x - total.x, linear.y - total.y, linear.z - total.z],
    rotationRate: [toRadians(x), toRadians(y), toRadians(z)],
  };
}

/** Android's accelerometer reports in g and points up at rest. Its gyroscope reports in rad/s. */
export function convertAndroidMotion(
  { x, y, z, timestamp }: AccelerometerMeasurement,
  gyroscope: GyroscopeMeasurement | null,
): MotionSample {
  return {
    timestampMs: (gyroscope?.timestamp ?? timestamp) * 1000,
    acceleration: [x * STANDARD_GRAVITY, y * STANDARD_GRAVITY, z * STANDARD_GRAVITY],
    rotationRate: gyroscope && [gyroscope.x, gyroscope.y, gyroscope.z],
  };
}

/** Returns null for the all-zero field that iOS reports until it has calibrated. */
export function convertMagnetometer({ x, y, z }: MagnetometerMeasurement): Vector3 | null {
  return x === 0 && y === 0 && z === 0 ? null : [x, y, z];
}

/** Returns null when either heading is negative, which is how iOS marks it as invalid. */
export function getDeclination({ trueHeading, magHeading }: LocationHeadingObject): number | null {
  if (trueHeading < 0 || magHeading < 0) return null;
  return getAngleDifference(magHeading, trueHeading);
}
