import { getPlanAngle, normalizeAngle } from "../geometry/angle";
import { getRightNormal, type Segment } from "../geometry/segment";
import type { PlanAnchor } from "../scan/floor";
import type { NorthMeasurement } from "../space/document";

// Assumed bounds: squaring the device to a wall, and AR finding a saved world again.
const WALL_ACCURACY_DEG = 1.5;
const SAVED_WORLD_ACCURACY_DEG = 0.5;

/** How a session's floor lies on the plan: plan angle = floor angle + `rotationDeg`. */
export interface PlanAlignment {
  readonly rotationDeg: number;
  readonly accuracyDeg: number;
}

/** `pointingDeg` is the floor angle of a device that faces `wall` squarely from inside. */
export function alignByWall(wall: Segment, pointingDeg: number): PlanAlignment {
  return {
    rotationDeg: getPlanAngle(getRightNormal(wall)) - pointingDeg,
    accuracyDeg: WALL_ACCURACY_DEG,
  };
}

export function alignBySavedWorld({ rotationDeg }: PlanAnchor): PlanAlignment {
  return { rotationDeg, accuracyDeg: SAVED_WORLD_ACCURACY_DEG };
}

export function convertNorthToPlan(
  floorNorth: NorthMeasurement,
  alignment: PlanAlignment,
): NorthMeasurement {
  return {
    ...floorNorth,
    planNorthAngleDeg: normalizeAngle(floorNorth.planNorthAngleDeg + alignment.rotationDeg),
    accuracyDeg: Math.hypot(floorNorth.accuracyDeg ?? 0, alignment.accuracyDeg),
  };
}
