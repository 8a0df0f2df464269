import {
  getDotProduct,
  interpolatePoints,
  normalizeVector,
  scalePoint,
  subtractPoints,
  type Point,
} from "../geometry/point";
import type { Segment } from "../geometry/segment";
import { rotateVector } from "../north/orientation";
import { toFloorPoint, toWorldPoint } from "./floor";
import type { DevicePose, Quaternion } from "./frame";

/** The world y of the floor when the phone, at y = 0, is held at chest height. */
export const STANDING_FLOOR_HEIGHT = -1.4;

/** People turn about their body, so the phone travels on a circle of this radius. */
const REACH_M = 0.3;

// A phone held from about 0.55 m to 2.25 m above the floor.
const MIN_HEIGHT_RATIO = 0.4;
const MAX_HEIGHT_RATIO = 1.6;

function getPhonePosition(aimedDirection: Point): Point {
  return scalePoint(normalizeVector(aimedDirection), REACH_M);
}

/** The pose of a phone without position tracking, whose user stands at the origin and turns. */
export function createStandingPose(orientation: Quaternion): DevicePose {
  const aimedDirection = toFloorPoint(rotateVector([0, 0, -1], orientation));
  return { orientation, position: toWorldPoint(getPhonePosition(aimedDirection), 0) };
}

/** Where `floorPoint` lies if the phone was `heightRatio` times as high as assumed. */
export function correctForHeight(floorPoint: Point, heightRatio: number): Point {
  return interpolatePoints(getPhonePosition(floorPoint), floorPoint, heightRatio);
}

/** The `heightRatio` that makes `wall` `lengthM` long, or null when no plausible one does. */
export function solveHeightRatio([start, end]: Segment, lengthM: number): number | null {
  // The wall's vector is `fixed + heightRatio * scaled`, so its squared length is a quadratic.
  const fixed = subtractPoints(getPhonePosition(end), getPhonePosition(start));
  const scaled = subtractPoints(subtractPoints(end, start), fixed);
  const quadratic = getDotProduct(scaled, scaled);
  const halfLinear = getDotProduct(fixed, scaled);
  const constant = getDotProduct(fixed, fixed) - lengthM ** 2;
  const heightRatio = (Math.sqrt(halfLinear ** 2 - quadratic * constant) - halfLinear) / quadratic;
  return heightRatio >= MIN_HEIGHT_RATIO && heightRatio <= MAX_HEIGHT_RATIO ? heightRatio : null;
}
