import { formatBearing, getVectorDirection } from "@roomrose/core/compass/bearing";
import { MOUNTAINS } from "@roomrose/core/compass/mountains";
import { getDotProduct, scalePoint, type Point } from "@roomrose/core/geometry/point";
import { getRightNormal } from "@roomrose/core/geometry/segment";
import { resolveNorth, type Declination } from "@roomrose/core/north/declination";
import { formatMountain } from "@roomrose/core/reading/wording";
import { getViewRay } from "@roomrose/core/scan/camera";
import { toFloorPoint } from "@roomrose/core/scan/floor";
import { findSurfaceHit, type Surface } from "@roomrose/core/scan/surfaces";
import { selectionAsync } from "expo-haptics";
import { showToast } from "../../hooks/stores/useToast";
import type { CameraSession, CameraState } from "../../lib/scanner/cameraSession";

/** A one-line reading of the surface under `screenPoint`, or null when there is none. */
function describeTappedSurface(
  { view, estimate }: CameraState,
  screenPoint: Point,
  surfaces: readonly Surface[],
  declination: Declination | null,
): string | null {
  if (!view || !estimate) return null;
  const ray = getViewRay(view, screenPoint);
  const surface = findSurfaceHit(ray, surfaces)?.surface;
  if (!surface) return null;
  const { source, planNorthAngleDeg } = resolveNorth(estimate, declination);
  if (source === "magnetic") return "Readings need true north. Finish, then set north manually.";

  // Seen from inside the room, the outward normal points away from the camera.
  const normal = getRightNormal(surface.segment);
  const outward = scalePoint(normal, Math.sign(getDotProduct(normal, toFloorPoint(ray.direction))));
  const { bearingDeg, mountainIndex } = getVectorDirection(outward, planNorthAngleDeg);
  return `This ${surface.kind} faces ${formatBearing(bearingDeg)} · ${formatMountain(MOUNTAINS[mountainIndex])}`;
}

export function showSurfaceReading(
  session: CameraSession,
  screenPoint: Point,
  surfaces: readonly Surface[],
  declination: Declination | null,
): void {
  const text = describeTappedSurface(session.store.getState(), screenPoint, surfaces, declination);
  if (!text) return;
  void selectionAsync();
  showToast(text);
}
