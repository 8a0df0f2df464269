import type { Point } from "../geometry/point";
import type { Size } from "../geometry/size";
import { getPointingAngle, rotateVector } from "../north/orientation";
import { createViewProjection, type CameraView } from "./camera";
import { toFloorPoint } from "./floor";
import type { ArFrame, Quaternion } from "./frame";
import { createStandingPose, STANDING_FLOOR_HEIGHT } from "./standingPose";

/** The camera at one instant, whether AR or the motion sensors track it. */
export interface TrackedView extends CameraView {
  /** In floor coordinates. */
  readonly position: Point;
  /** Clockwise from floor +y. */
  readonly pointingDeg: number;
  readonly floorHeight: number;
  /** True while AR is still looking for the floor, so that `floorHeight` will change. */
  readonly isFloorPending: boolean;
}

export function createArView(frame: ArFrame, size: Size): TrackedView {
  return {
    ...size,
    viewProjection: frame.viewProjection,
    position: toFloorPoint(frame.position),
    pointingDeg: getPointingAngle(frame.orientation),
    floorHeight: frame.floorHeight ?? frame.position[1] + STANDING_FLOOR_HEIGHT,
    isFloorPending: frame.floorHeight === null,
  };
}

/** A landscape view has whichever edge of the device is highest at its top. */
function getScreenRotation(orientation: Quaternion, { width, height }: Size): number {
  if (width <= height) return 0;
  const [, rightEdgeHeight] = rotateVector([1, 0, 0], orientation);
  const [, topEdgeHeight] = rotateVector([0, 1, 0], orientation);
  return 90 * Math.round(Math.atan2(rightEdgeHeight, topEdgeHeight) / (Math.PI / 2));
}

export function createStandingView(orientation: Quaternion, size: Size): TrackedView {
  const pose = createStandingPose(orientation);
  return {
    ...size,
    viewProjection: createViewProjection(pose, size, getScreenRotation(orientation, size)),
    position: toFloorPoint(pose.position),
    pointingDeg: getPointingAngle(orientation),
    floorHeight: STANDING_FLOOR_HEIGHT,
    isFloorPending: false,
  };
}
