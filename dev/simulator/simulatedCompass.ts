import { getAngleDifference } from "@roomrose/core/geometry/angle";
import type { GeoPosition } from "@roomrose/core/north/geoPosition";
import type { SensorSample } from "@roomrose/core/north/sensorSample";
import type { Compass, Unsubscribe } from "@roomrose/frontend/lib/compass/compass";
import { createNoiseSource } from "./phone/noise";
import { createSensorSample, DECLINATION_DEG } from "./phone/sensorSamples";
import { phone } from "./phoneControls";
import { simulatorSettings } from "./simulatorSettings";

const LOCAL_SOLAR_HOUR = 15;

/** The room stands wherever it is mid-afternoon at start-up, so the sun can always be sighted. */
export const ROOM_POSITION: GeoPosition = {
  latitude: 22.3,
  longitude: getAngleDifference(new Date().getUTCHours() * 15, LOCAL_SOLAR_HOUR * 15),
};

function isLocationGranted(): boolean {
  return simulatorSettings.getState().location === "granted";
}

function watchSensors(listener: (sample: SensorSample) => void): Unsubscribe {
  const noise = createNoiseSource(24);
  return phone.watchSteps("sensors", (step) => {
    const { cameraFault, hasInterference } = simulatorSettings.getState();
    // An app in the background receives no samples.
    if (cameraFault !== "interrupted") listener(createSensorSample(step, hasInterference, noise));
  });
}

function watchDeclination(listener: (declinationDeg: number) => void): Unsubscribe {
  const timer = setTimeout(() => {
    if (isLocationGranted()) listener(DECLINATION_DEG);
  });
  return () => clearTimeout(timer);
}

async function getPosition(): Promise<GeoPosition | null> {
  return isLocationGranted() ? ROOM_POSITION : null;
}

export const simulatedCompass: Compass = { watchSensors, watchDeclination, getPosition };
