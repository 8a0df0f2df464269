import { getAngleDifference, toRadians } from "@roomrose/core/geometry/angle";
import type { SensorSample } from "@roomrose/core/north/sensorSample";
import type { Vector3 } from "@roomrose/core/scan/frame";
import type { LocationHeadingObject } from "expo-location";
import type {
  AccelerometerMeasurement,
  DeviceMotionMeasurement,
  MagnetometerMeasurement,
} from "expo-sensors";
import type { PlatformOSType } from "react-native";

const STANDARD_GRAVITY = 9.80665;
const UNAVAILABLE_HEADING = -1;

export type MotionSample = Omit<SensorSample, "magneticField">;

/** Returns null for Android's first events, which omit each sensor that has not reported yet. */
export function convertDeviceMotion(
  measurement: Partial<DeviceMotionMeasurement>,
  platform: PlatformOSType,
): MotionSample | null {
  const { acceleration: linear, accelerationIncludingGravity: total, rotationRate } = measurement;
  if (!linear || !total || !rotationRate) return null;
  const { alpha, beta, gamma, timestamp } = rotationRate;
  const [x, y, z] = platform === "ios" ? [gamma, beta, alpha] : [alpha, beta, gamma];
  return {
    timestampMs: timestamp * 1000,
    // On both platforms `total` is `linear` plus the system's fused, downward gravity.
    acceleration: [linear.x - total.x, linear.y - total.y, linear.z - total.z],
    rotationRate: [toRadians(x), toRadians(y), toRadians(z)],
  };
}

/** The accelerometer reports in g. At rest it points down on iOS and up on Android. */
export function convertAccelerometer(
  { x, y, z, timestamp }: AccelerometerMeasurement,
  platform: PlatformOSType,
): MotionSample {
  const scale = platform === "ios" ? -STANDARD_GRAVITY : STANDARD_GRAVITY;
  return {
    timestampMs: timestamp * 1000,
    acceleration: [x * scale, y * scale, z * scale],
    rotationRate: null,
  };
}

/** Returns null for the all-zero field that iOS reports until it has calibrated. */
export function convertMagnetometer({ x, y, z }: MagnetometerMeasurement): Vector3 | null {
  return x === 0 && y === 0 && z === 0 ? null : [x, y, z];
}

/** Returns null without a fix. Only -1 means that: Android's `trueHeading` can be negative. */
export function getDeclination({ trueHeading, magHeading }: LocationHeadingObject): number | null {
  if (trueHeading === UNAVAILABLE_HEADING || magHeading < 0) return null;
  return getAngleDifference(magHeading, trueHeading);
}
