import { quat } from "gl-matrix";
import { toRadians } from "../geometry/angle";
import { ORIGIN, type Point } from "../geometry/point";
import { toUnitQuaternion } from "../north/orientation";
import { createViewProjection } from "../scan/camera";
import { toWorldPoint } from "../scan/floor";
import type { ArFrame } from "../scan/frame";
import { createArView, type TrackedView } from "../scan/trackedView";

export const TEST_VIEW_SIZE = { width: 390, height: 844 };

/** An upright phone 1.5 m above a floor at height 0. `yawDeg` is clockwise from floor +y. */
export function createTestFrame(
  yawDeg: number,
  pitchDeg: number,
  position: Point = ORIGIN,
): ArFrame {
  const yaw = quat.rotateY([], [0, 0, 0, 1], -toRadians(yawDeg));
  const pose = {
    position: toWorldPoint(position, 1.5),
    orientation: toUnitQuaternion(quat.rotateX([], yaw, toRadians(pitchDeg))),
  };
  const viewProjection = createViewProjection(pose, TEST_VIEW_SIZE);
  return { ...pose, viewProjection, timestampMs: 0, tracking: "normal", floorHeight: 0 };
}

export function createTestView(yawDeg: number, pitchDeg: number, position?: Point): TrackedView {
  return createArView(createTestFrame(yawDeg, pitchDeg, position), TEST_VIEW_SIZE);
}
