import type { GeoPosition } from "@roomrose/core/north/geoPosition";
import * as Location from "expo-location";
import type { Unsubscribe } from "./compass";
import { createUnsubscribe } from "./createUnsubscribe";

/** An older fix counts as none. Ten minutes of travel moves the sun's azimuth by about 0.2°. */
const MAX_FIX_AGE_MS = 600_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  // Any precision will do, but lower levels may not use GPS, the only source offline.
  accuracy: Location.Accuracy.High,
  // A distance filter would suppress a new fix that is close to a stale one.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};

/** Returns null for a stale fix. Even a request for a new fix can be answered from a cache. */
function toRecentPosition(fix: Location.LocationObject | null): GeoPosition | null {
  if (!fix || Date.now() - fix.timestamp > MAX_FIX_AGE_MS) return null;
  return { latitude: fix.coords.latitude, longitude: fix.coords.longitude };
}

/** A request rejects without permission, with location services off, or without a fix. */
async function awaitPosition(
  request: Promise<Location.LocationObject | null>,
): Promise<GeoPosition | null> {
  return toRecentPosition(await request.catch(() => null));
}

export async function getRecentPosition(): Promise<GeoPosition | null> {
  return (
    (await awaitPosition(Location.getLastKnownPositionAsync())) ??
    (await awaitPosition(Location.getCurrentPositionAsync({ mayShowUserSettingsDialog: false })))
  );
}

/** Reports the last known fix and every new one, except those that are stale. */
export function watchRecentPosition(listener: (position: GeoPosition) => void): Unsubscribe {
  let isSubscribed = true;
  function reportPosition(position: GeoPosition | null): void {
    if (isSubscribed && position) listener(position);
  }

  void awaitPosition(Location.getLastKnownPositionAsync()).then(reportPosition);
  const stopUpdates = createUnsubscribe(
    Location.watchPositionAsync(WATCH_OPTIONS, (fix) => reportPosition(toRecentPosition(fix))),
  );
  return () => {
    isSubscribed = false;
    stopUpdates();
  };
}
