import { getUnitVector } from "@roomrose/core/geometry/angle";
import { addPoints, scalePoint } from "@roomrose/core/geometry/point";
import { rotateVector, toUnitQuaternion } from "@roomrose/core/north/orientation";
import type { SensorSample } from "@roomrose/core/north/sensorSample";
import { toWorldPoint } from "@roomrose/core/scan/floor";
import type { Vector3 } from "@roomrose/core/scan/frame";
import { quat } from "gl-matrix";
import { ROOM_NORTH_ANGLE_DEG } from "../room/roomLayout";
import type { NoiseSource } from "./noise";
import { STEP_MS, type PhoneStep } from "./simulatedPhone";
import { getStancePose } from "./stance";

export const DECLINATION_DEG = -4.5;

const HORIZONTAL_FIELD_UT = 30;
const VERTICAL_FIELD_UT = -36;
const INTERFERENCE_UT = 60;
const GRAVITY: Vector3 = [0, 9.81, 0];

const COMPASS_NOISE_DEG = 3;
const ACCELERATION_NOISE = 0.02;
const ROTATION_RATE_NOISE = 0.002;

function getMagneticField(timeMs: number, hasInterference: boolean, noise: NoiseSource): Vector3 {
  const northDeg = ROOM_NORTH_ANGLE_DEG + DECLINATION_DEG + noise(COMPASS_NOISE_DEG);
  const earthField = scalePoint(getUnitVector(northDeg), HORIZONTAL_FIELD_UT);
  if (!hasInterference) return toWorldPoint(earthField, VERTICAL_FIELD_UT);
  // Like walking past steel: a strong field whose direction wanders.
  const interference = scalePoint(getUnitVector(timeMs / 17), INTERFERENCE_UT);
  const verticalField = VERTICAL_FIELD_UT + INTERFERENCE_UT * Math.sin(timeMs / 700);
  return toWorldPoint(addPoints(earthField, interference), verticalField);
}

export function createSensorSample(
  { timeMs, stance, previousStance }: PhoneStep,
  hasInterference: boolean,
  noise: NoiseSource,
): SensorSample {
  const addNoise = ([x, y, z]: Vector3, deviation: number): Vector3 => [
    x + noise(deviation),
    y + noise(deviation),
    z + noise(deviation),
  ];
  const { orientation } = getStancePose(stance);
  const roomToSensor = toUnitQuaternion(quat.conjugate([], orientation));
  const previousInverse = quat.conjugate([], getStancePose(previousStance).orientation);
  const [x, y, z, w] = quat.multiply([], previousInverse, orientation);
  // For a small rotation, the quaternion's vector part is half the angle about each axis.
  const rateScale = (2 * Math.sign(w) * 1000) / STEP_MS;
  return {
    timestampMs: timeMs,
    magneticField: rotateVector(getMagneticField(timeMs, hasInterference, noise), roomToSensor),
    acceleration: addNoise(rotateVector(GRAVITY, roomToSensor), ACCELERATION_NOISE),
    rotationRate: addNoise([x * rateScale, y * rateScale, z * rateScale], ROTATION_RATE_NOISE),
  };
}
