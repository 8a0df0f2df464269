import { ORIGIN, type Point } from "../geometry/point";
import { createViewProjection } from "../scan/camera";
import { toWorldPoint } from "../scan/floor";
import type { ArFrame } from "../scan/frame";
import { createArView, type TrackedView } from "../scan/trackedView";
import { createOrientation } from "./syntheticWalk";

export const TEST_VIEW_SIZE = { width: 390, height: 844 };

/** An upright phone 1.5 m above a floor at height 0. `yawDeg` is clockwise from floor +y. */
export function createTestFrame(
  yawDeg: number,
  pitchDeg: number,
  position: Point = ORIGIN,
): ArFrame {
  const pose = {
    position: toWorldPoint(position, 1.5),
    orientation: createOrientation(yawDeg, pitchDeg),
  };
  const viewProjection = createViewProjection(pose, TEST_VIEW_SIZE);
  return { ...pose, viewProjection, timestampMs: 0, tracking: "normal", floorHeight: 0 };
}

export function createTestView(yawDeg: number, pitchDeg: number, position?: Point): TrackedView {
  return createArView(createTestFrame(yawDeg, pitchDeg, position), TEST_VIEW_SIZE);
}
