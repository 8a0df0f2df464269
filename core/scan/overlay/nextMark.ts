import type { Point } from "../../geometry/point";
import type { Segment } from "../../geometry/segment";
import { getViewCentre, getViewRay, intersectFloor } from "../camera";
import { getGuidedSurfaces, isClosingPoint, type GuidedScan } from "../guidedScan";
import { findSurfaceHit } from "../surfaces";
import type { TrackedView } from "../trackedView";

// These functions return what marking the centre of `view` would add to `scan`, or null.

export function getNextCorner(view: TrackedView, scan: GuidedScan): Point | null {
  const aimedPoint = intersectFloor(getViewRay(view, getViewCentre(view)), view.floorHeight);
  if (!aimedPoint || view.isFloorPending || scan.isClosed) return null;
  return isClosingPoint(scan, aimedPoint) ? scan.corners[0] : aimedPoint;
}

export function getNextWall(view: TrackedView, scan: GuidedScan): Segment | null {
  const start = scan.corners.at(-1);
  const end = getNextCorner(view, scan);
  return start && end ? [start, end] : null;
}

export function getNextOpening(view: TrackedView, scan: GuidedScan): Segment | null {
  if (!scan.pendingSide) return null;
  const surfaces = getGuidedSurfaces(scan, view.floorHeight);
  const hit = findSurfaceHit(getViewRay(view, getViewCentre(view)), surfaces);
  return hit ? [scan.pendingSide, hit.floorPoint] : null;
}
