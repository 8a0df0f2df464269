import type { Declination } from "@roomrose/core/north/declination";
import { useEffect, useMemo, useState } from "react";
import { AppState } from "react-native";
import { usePositionQuery } from "../../hooks/queries/compassQueries";
import { useServices } from "../../hooks/runtime/useRuntime";
import type { Unsubscribe } from "../../lib/compass/compass";

/** After this long in the background, the device may be where the declination differs. */
const MAX_BACKGROUND_MS = 3_600_000;
/** Two declinations from one home agree within this, even with approximate location. */
const TOLERANCE_DEG = 0.5;

/** Calls `listener` on a return to the foreground after more than `MAX_BACKGROUND_MS`. */
function watchBackgroundTimeout(listener: () => void): Unsubscribe {
  let deadlineMs = Infinity;
  const subscription = AppState.addEventListener("change", (state) => {
    if (Date.now() > deadlineMs) listener();
    deadlineMs = state === "background" ? Date.now() + MAX_BACKGROUND_MS : Infinity;
  });
  return () => subscription.remove();
}

/**
 * The device's first declination, or null until it reports one. After a background timeout it is
 * null again until a new one agrees, since a scan that spans two places has no single declination.
 */
export function useDeviceDeclination(isLocationGranted: boolean): Declination | null {
  const { compass } = useServices();
  const [firstAngleDeg, setFirstAngleDeg] = useState<number | null>(null);
  const [currentAngleDeg, setCurrentAngleDeg] = useState<number | null>(null);
  if (firstAngleDeg === null && currentAngleDeg !== null) setFirstAngleDeg(currentAngleDeg);
  const latitude = usePositionQuery(isLocationGranted).data?.latitude ?? null;
  const isWaiting = isLocationGranted && currentAngleDeg === null;

  useEffect(
    () => (isWaiting ? compass.watchDeclination(setCurrentAngleDeg) : undefined),
    [compass, isWaiting],
  );
  useEffect(() => watchBackgroundTimeout(() => setCurrentAngleDeg(null)), []);

  return useMemo(() => {
    if (firstAngleDeg === null || currentAngleDeg === null) return null;
    if (Math.abs(currentAngleDeg - firstAngleDeg) > TOLERANCE_DEG) return null;
    return { angleDeg: firstAngleDeg, source: "device", latitude };
  }, [firstAngleDeg, currentAngleDeg, latitude]);
}
