import type { LocationSubscription } from "expo-location";
import type { Unsubscribe } from "./compass";

/** A subscription that is refused emits nothing, which is how `Compass` reports unavailability. */
export function createUnsubscribe(pendingSubscription: Promise<LocationSubscription>): Unsubscribe {
  const subscription = pendingSubscription.catch(() => null);
  return () => void subscription.then((started) => started?.remove());
}
