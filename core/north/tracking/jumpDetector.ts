import { rotatePoint, toDegrees, toRadians } from "../../geometry/angle";
import {
  addPoints,
  interpolatePoints,
  scalePoint,
  subtractPoints,
  type Point,
} from "../../geometry/point";
import { getSum } from "../../math/statistics";
import { toFloorPoint } from "../../scan/floor";
import type { DevicePose, Quaternion } from "../../scan/frame";
import {
  getFloorAngle,
  getRotationVector,
  integrateRotationRate,
  rotateVector,
} from "../orientation";
import type { SensorStep } from "../sensorSample";
import { DRIFT_DURATION_MS, DRIFT_THRESHOLD_DEG, type Drift } from "./drift";
import {
  measureJump,
  TRANSITION_MS,
  WINDOW_MS,
  type Candidate,
  type YawRecord,
} from "./measureJump";

/** A disagreement this large between two consecutive poses is examined as a possible jump. */
const MIN_CANDIDATE_DEG = 3;
/** The longest loss of tracking that the gyroscope bridges. */
export const MAX_OUTAGE_MS = 3000;
const HISTORY_MS = WINDOW_MS + MAX_OUTAGE_MS + DRIFT_DURATION_MS;

function getHeight([before, after]: Candidate): number {
  return after.disagreementDeg - before.disagreementDeg;
}

/** The centre of the clockwise rotation by `rotationDeg` that explains the jump in position. */
function getPivot([before, after]: Candidate, rotationDeg: number): Point {
  // Across an outage the user may have walked, so the change of position says nothing.
  if (after.timeMs - before.timeMs > TRANSITION_MS) return after.position;
  const normal = rotatePoint(subtractPoints(after.position, before.position), 90);
  const offset = scalePoint(normal, 0.5 / Math.tan(toRadians(rotationDeg) / 2));
  return addPoints(interpolatePoints(before.position, after.position, 0.5), offset);
}

/** Finds lasting turns of the tracked pose that the gyroscope did not measure. */
export class JumpDetector {
  private records: YawRecord[] = [];
  private candidates: Candidate[] = [];
  /** The last tracked orientation, carried forward by the gyroscope. */
  private predicted: Quaternion | null = null;

  /** `pose` is null without a new, valid frame. */
  addStep(step: SensorStep, pose: DevicePose | null, timeMs: number): void {
    const { sample, meanRotationRate, durationMs } = step;
    const predicted =
      this.predicted &&
      meanRotationRate &&
      integrateRotationRate(this.predicted, meanRotationRate, durationMs);
    this.predicted = pose?.orientation ?? predicted;
    if (!pose || !predicted || !sample.rotationRate) return;

    const previous = this.records.at(-1);
    const [errorX, errorY, errorZ] = getRotationVector(predicted, pose.orientation).map(toDegrees);
    const record = {
      timeMs,
      position: toFloorPoint(pose.position),
      disagreementDeg: (previous?.disagreementDeg ?? 0) - errorY,
      tiltErrorDeg: Math.hypot(errorX, errorZ),
      fieldAngleDeg:
        sample.magneticField && getFloorAngle(rotateVector(sample.magneticField, pose.orientation)),
      turnRateDegPerS: -toDegrees(rotateVector(sample.rotationRate, pose.orientation)[1]),
    };
    this.records.push(record);
    while (this.records[0].timeMs < timeMs - HISTORY_MS) this.records.shift();

    const isCandidate = Math.abs(errorY) > Math.max(MIN_CANDIDATE_DEG, 2 * record.tiltErrorDeg);
    if (isCandidate && previous && timeMs - previous.timeMs <= MAX_OUTAGE_MS) {
      this.candidates.push([previous, record]);
    }
  }

  /** Examines the oldest candidate once it has lasted `DRIFT_DURATION_MS`. */
  takeJump(timeMs: number): Drift | null {
    const candidate = this.candidates.at(0);
    if (!candidate || timeMs - candidate[1].timeMs < DRIFT_DURATION_MS) return null;
    const startMs = candidate[1].timeMs;
    const rotationDeg = measureJump(this.records, candidate);
    this.candidates.shift();
    if (rotationDeg === null) return null;

    this.candidates = this.candidates.filter(([, after]) => after.timeMs > startMs + TRANSITION_MS);
    const remainingDeg = rotationDeg + getSum(this.candidates.map(getHeight));
    if (Math.abs(remainingDeg) <= DRIFT_THRESHOLD_DEG) {
      // Tracking jumped back by itself.
      this.candidates = [];
      return null;
    }
    return { startMs, rotationDeg, pivot: getPivot(candidate, rotationDeg) };
  }
}
