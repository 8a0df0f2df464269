import type { GeoPosition } from "@roomrose/core/north/geoPosition";
import * as Location from "expo-location";
import type { Compass, Unsubscribe } from "./compass";
import { getDeclination } from "./sensorConversion";
import { watchSensors } from "./watchSensors";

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
