import { vec3 } from "gl-matrix";
import { createLinePath } from "../../drawing/paths";
import { createPathShape, type Shape } from "../../drawing/shapes";
import { getUnitVector } from "../../geometry/angle";
import { getRayPoint, getViewCentre, getViewRay } from "../../scan/camera";
import { toWorldPoint } from "../../scan/floor";
import { projectSegment } from "../../scan/projection";
import type { TrackedView } from "../../scan/trackedView";
import { toVector3 } from "../orientation";

/** A level line across the view's centre. It is parallel to a wall's foot only when facing it squarely. */
export function drawWallGuide(view: TrackedView): Shape[] {
  const centre = getRayPoint(getViewRay(view, getViewCentre(view)), 1);
  const right = toWorldPoint(getUnitVector(view.pointingDeg + 90), 0);
  const segment = projectSegment(
    view,
    toVector3(vec3.subtract([], centre, right)),
    toVector3(vec3.add([], centre, right)),
  );
  const path = createLinePath(segment ?? []);
  return [
    createPathShape(path, { stroke: "wall", strokeWidth: 6 }),
    createPathShape(path, { stroke: "selectedSector", strokeWidth: 3 }),
  ];
}
