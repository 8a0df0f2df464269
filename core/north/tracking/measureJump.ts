import { getAngleDifference } from "../../geometry/angle";
import type { Point } from "../../geometry/point";
import { DRIFT_THRESHOLD_DEG } from "./drift";
import { fitStep, type AngleSample } from "./stepFit";

/** Poses this close to a candidate are left out, since a jump can span several frames. */
export const TRANSITION_MS = 100;
/** The time on each side of a candidate that its height is measured over. */
export const WINDOW_MS = 800;
/** A larger residual means that a sensor was unsteady around the candidate. */
const MAX_RESIDUAL_DEG = 1.5;
/** A gyroscope that disagrees faster than this is stuck, not biased. */
const MAX_BIAS_DEG_PER_S = 10;

export interface YawRecord {
  readonly timeMs: number;
  readonly position: Point;
  /** The running total of the tracked clockwise turn minus the gyroscope's. */
  readonly disagreementDeg: number;
  /** The disagreement in tilt since the previous record. Gravity pins tilt, so it is a fault. */
  readonly tiltErrorDeg: number;
  /** The floor angle of the magnetic field. */
  readonly fieldAngleDeg: number | null;
  readonly turnRateDegPerS: number;
}

/** Two consecutive records between which tracking may have jumped. */
export type Candidate = readonly [before: YawRecord, after: YawRecord];

/** The clockwise turn of the coordinates at a candidate, or null unless the sensors confirm it. */
export function measureJump(
  records: readonly YawRecord[],
  [before, after]: Candidate,
): number | null {
  const getDistanceMs = ({ timeMs }: YawRecord): number =>
    Math.max(before.timeMs - timeMs, timeMs - after.timeMs);
  const nearbyRecords = records.filter((record) => getDistanceMs(record) <= WINDOW_MS);
  const getSamples = (getAngle: (record: YawRecord) => number | null): AngleSample[] =>
    nearbyRecords.flatMap((record) => {
      const { timeMs, turnRateDegPerS } = record;
      const angleDeg = getAngle(record);
      if (angleDeg === null || getDistanceMs(record) < TRANSITION_MS) return [];
      return [{ offsetMs: timeMs - after.timeMs, angleDeg, turnRateDegPerS }];
    });

  const gyroscope = fitStep(getSamples(({ disagreementDeg }) => disagreementDeg));
  if (!gyroscope) return null;
  const heightDeg = Math.abs(gyroscope.stepDeg);
  const isCleanStep =
    gyroscope.residualDeg <= MAX_RESIDUAL_DEG &&
    Math.abs(gyroscope.biasDegPerS) <= MAX_BIAS_DEG_PER_S &&
    nearbyRecords.every(({ tiltErrorDeg }) => tiltErrorDeg < heightDeg);
  if (!isCleanStep || heightDeg <= DRIFT_THRESHOLD_DEG) return null;

  // A jump turns the field too. When a steady compass shows none, the gyroscope is at fault.
  const middleDeg = (before.fieldAngleDeg ?? 0) + gyroscope.stepDeg / 2;
  const compass = fitStep(
    getSamples(({ fieldAngleDeg }) =>
      fieldAngleDeg === null ? null : getAngleDifference(middleDeg, fieldAngleDeg),
    ),
  );
  const isContradicted =
    compass && Math.abs(compass.stepDeg) + 2 * compass.residualDeg < heightDeg / 2;
  return isContradicted ? null : gyroscope.stepDeg;
}
