import { getDistance, type Point } from "@roomrose/core/geometry/point";
import { getViewCentre, getViewRay, intersectFloor } from "@roomrose/core/scan/camera";
import { toFloorPoint } from "@roomrose/core/scan/floor";
import type { TrackedView } from "@roomrose/core/scan/trackedView";
import type { CameraSession } from "./cameraSession";

export type AimError = "notTracking" | "outsideReticle" | "notOnFloor";

type Aim =
  { readonly view: TrackedView; readonly screenPoint: Point } | { readonly error: AimError };
type FloorPointResult = { readonly point: Point } | { readonly error: AimError };

export const RETICLE_RADIUS = 22;
/** A raycast hit this close to the floor's height is on the floor, not on furniture. */
const FLOOR_TOLERANCE_M = 0.1;
/** A hit this far below the lowest detected plane shows that the plane is a bed or a table. */
const MIN_FURNITURE_HEIGHT_M = 0.3;

/** What a tap, or with no `tapPoint` the reticle, aims at for a measurement. */
export function resolveAim(session: CameraSession, tapPoint?: Point): Aim {
  const { view } = session.store.getState();
  if (!view || view.isFloorPending) return { error: "notTracking" };
  const centre = getViewCentre(view);
  if (session.poseSource === "camera") return { view, screenPoint: tapPoint ?? centre };
  // Without AR the field of view is only assumed, so only the centre of the picture is exact.
  if (tapPoint && getDistance(tapPoint, centre) > RETICLE_RADIUS) {
    return { error: "outsideReticle" };
  }
  return { view, screenPoint: centre };
}

/** Prefers the platform's measured hit. The floor plane also reaches corners behind furniture. */
export async function findFloorPoint(
  session: CameraSession,
  tapPoint?: Point,
): Promise<FloorPointResult> {
  const aim = resolveAim(session, tapPoint);
  if ("error" in aim) return aim;
  const { view, screenPoint } = aim;
  const hit = await session.camera
    ?.raycast(screenPoint.x / view.width, screenPoint.y / view.height)
    .catch(() => null);
  if (hit && view.floorHeight - hit[1] > MIN_FURNITURE_HEIGHT_M) return { error: "notTracking" };
  const point =
    hit && Math.abs(hit[1] - view.floorHeight) <= FLOOR_TOLERANCE_M
      ? toFloorPoint(hit)
      : intersectFloor(getViewRay(view, screenPoint), view.floorHeight);
  return point ? { point } : { error: "notOnFloor" };
}
