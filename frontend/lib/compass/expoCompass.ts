import type { GeoPosition } from "@roomrose/core/north/geoPosition";
import type { SensorSample } from "@roomrose/core/north/sensorSample";
import type { Vector3 } from "@roomrose/core/scan/frame";
import * as Location from "expo-location";
import { Accelerometer, DeviceMotion, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";
import type { Compass, Unsubscribe } from "./compass";
import {
  convertAccelerometer,
  convertDeviceMotion,
  convertMagnetometer,
  getDeclination,
  type MotionSample,
} from "./sensorConversion";

/** Android emits on the first display frame after this interval: every second one at 60 Hz. */
const MOTION_INTERVAL_MS = 30;
/** Shorter than the motion interval, so that each sample holds a recent field. */
const MAGNETOMETER_INTERVAL_MS = 15;
/** Ten minutes of travel moves the sun's azimuth by about 0.2°. */
const MAX_POSITION_AGE_MS = 600_000;

interface Subscription {
  remove(): void;
}

/** A subscription that is refused emits nothing, which is how `Compass` reports unavailability. */
function createUnsubscribe(pendingSubscription: Promise<Subscription>): Unsubscribe {
  const subscription = pendingSubscription.catch(() => null);
  return () => void subscription.then((started) => started?.remove());
}

async function watchMotion(listener: (sample: MotionSample) => void): Promise<Subscription> {
  // DeviceMotion needs a gyroscope, which many phones without AR lack.
  if (!(await DeviceMotion.isAvailableAsync())) {
    Accelerometer.setUpdateInterval(MOTION_INTERVAL_MS);
    return Accelerometer.addListener((event) => listener(convertAccelerometer(event, Platform.OS)));
  }
  DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS);
  return DeviceMotion.addListener((event) => {
    const sample = convertDeviceMotion(event, Platform.OS);
    if (sample) listener(sample);
  });
}

function watchSensors(listener: (sample: SensorSample) => void): Unsubscribe {
  let magneticField: Vector3 | null = null;
  Magnetometer.setUpdateInterval(MAGNETOMETER_INTERVAL_MS);
  const magnetometer = Magnetometer.addListener((event) => {
    magneticField = convertMagnetometer(event);
  });
  const stopMotion = createUnsubscribe(
    watchMotion((motion) => listener({ ...motion, magneticField })),
  );
  return () => {
    magnetometer.remove();
    stopMotion();
  };
}

function watchDeclination(listener: (declinationDeg: number) => void): Unsubscribe {
  // A true heading needs a location fix, and on iOS the heading subscription requests none.
  const stopLocation = createUnsubscribe(
    Location.watchPositionAsync(
      { accuracy: Location.Accuracy.Low, mayShowUserSettingsDialog: false },
      () => undefined,
    ),
  );
  const stopHeading = createUnsubscribe(
    Location.watchHeadingAsync((heading) => {
      const declinationDeg = getDeclination(heading);
      if (declinationDeg !== null) listener(declinationDeg);
    }),
  );
  return () => {
    stopHeading();
    stopLocation();
  };
}

async function getPosition(): Promise<GeoPosition | null> {
  try {
    const { coords } =
      (await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })) ??
      (await Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false }));
    return { latitude: coords.latitude, longitude: coords.longitude };
  } catch {
    // Both calls reject without permission, and the second also without a fix.
    return null;
  }
}

export const expoCompass: Compass = { watchSensors, watchDeclination, getPosition };
