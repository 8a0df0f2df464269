import type { Declination } from "@roomrose/core/north/declination";
import { useEffect, useMemo, useState } from "react";
import { usePositionQuery } from "../../hooks/queries/compassQueries";
import { useServices } from "../../hooks/useRuntime";

/** Null until the device reports a declination. The first is kept, since it is constant in a home. */
export function useDeviceDeclination(isLocationGranted: boolean): Declination | null {
  const { compass } = useServices();
  const [angleDeg, setAngleDeg] = useState<number | null>(null);
  const latitude = usePositionQuery(isLocationGranted).data?.latitude ?? null;
  const isWaiting = isLocationGranted && angleDeg === null;

  useEffect(
    () => (isWaiting ? compass.watchDeclination(setAngleDeg) : undefined),
    [compass, isWaiting],
  );

  return useMemo(
    () => (angleDeg === null ? null : { angleDeg, source: "device", latitude }),
    [angleDeg, latitude],
  );
}
