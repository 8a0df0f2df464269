import type { SensorSample } from "@roomrose/core/north/sensorSample";
import type { Vector3 } from "@roomrose/core/scan/frame";
import {
  Accelerometer,
  DeviceMotion,
  Gyroscope,
  Magnetometer,
  type AccelerometerMeasurement,
} from "expo-sensors";
import { Platform } from "react-native";
import type { Unsubscribe } from "./compass";
import {
  convertAndroidMotion,
  convertIosMotion,
  convertMagnetometer,
  type MotionSample,
} from "./sensorConversion";

const SAMPLE_INTERVAL_MS = 30;
/** Shorter than the sample interval, so that each sample holds a recent field. */
const MAGNETOMETER_INTERVAL_MS = 15;

type MotionListener = (sample: MotionSample) => void;

/** Only `DeviceMotion` removes the gyroscope's bias on iOS. */
function watchIosMotion(listener: MotionListener): Unsubscribe {
  DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const deviceMotion = DeviceMotion.addListener((event) => {
    const sample = convertIosMotion(event);
    if (sample) listener(sample);
  });
  return () => deviceMotion.remove();
}

/**
 * Avoids `DeviceMotion`: after its last listener is removed, expo-sensors still restarts its five
 * sensors at their highest rate on every return to the foreground.
 */
function watchAndroidMotion(listener: MotionListener): Unsubscribe {
  let acceleration: AccelerometerMeasurement | null = null;
  let hasGyroscope = false;
  Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  Gyroscope.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const accelerometer = Accelerometer.addListener((event) => {
    acceleration = event;
    if (!hasGyroscope) listener(convertAndroidMotion(event, null));
  });
  // The rotation rate is integrated over time, so samples follow the gyroscope's clock.
  const gyroscope = Gyroscope.addListener((event) => {
    hasGyroscope = true;
    if (acceleration) listener(convertAndroidMotion(acceleration, event));
  });
  return () => {
    accelerometer.remove();
    gyroscope.remove();
  };
}

export function watchSensors(listener: (sample: SensorSample) => void): Unsubscribe {
  let magneticField: Vector3 | null = null;
  Magnetometer.setUpdateInterval(MAGNETOMETER_INTERVAL_MS);
  const magnetometer = Magnetometer.addListener((event) => {
    magneticField = convertMagnetometer(event);
  });
  const watchMotion = Platform.OS === "ios" ? watchIosMotion : watchAndroidMotion;
  const stopMotion = watchMotion((motion) => listener({ ...motion, magneticField }));
  return () => {
    magnetometer.remove();
    stopMotion();
  };
}
