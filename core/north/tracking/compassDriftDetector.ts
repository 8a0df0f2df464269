import { vec3 } from "gl-matrix";
import { getAngleDifference, toDegrees } from "../../geometry/angle";
import { getMean } from "../../math/statistics";
import { toFloorPoint } from "../../scan/floor";
import type { Vector3 } from "../../scan/frame";
import { getFloorAngle, toVector3 } from "../orientation";
import { DRIFT_DURATION_MS, DRIFT_THRESHOLD_DEG, type Drift } from "./drift";
import type { FieldReading } from "./fieldReading";

const FIELD_SMOOTHING_MS = 300;
const NOISE_SMOOTHING_MS = 20_000;
/** A difference counts only at this multiple of the compass's own noise. */
const MIN_SIGNAL_TO_NOISE = 6;
/** Half a mountain. A noisier compass is not trusted with a difference of any size. */
const MAX_NOISE_DEG = 7.5;
/** Tracking that turns faster than this disagrees with the gyroscope, and shows as a jump. */
const MAX_CREEP_DEG_PER_S = 1;

interface Comparison {
  readonly timeMs: number;
  /** The clockwise angle from the fitted field to the smoothed one. */
  readonly differenceDeg: number;
  /** The change in strength and dip, as the angle that a sideways change of that size would make. */
  readonly distortionDeg: number;
}

function compareFields(fitted: Vector3, measured: Vector3, timeMs: number): Comparison {
  const horizontalUt = Math.hypot(fitted[0], fitted[2]);
  const distortionUt = Math.hypot(
    Math.hypot(measured[0], measured[2]) - horizontalUt,
    measured[1] - fitted[1],
  );
  return {
    timeMs,
    differenceDeg: getAngleDifference(getFloorAngle(fitted), getFloorAngle(measured)),
    distortionDeg: toDegrees(Math.atan2(distortionUt / Math.SQRT2, horizontalUt)),
  };
}

/** An unbroken run of differences above the threshold. */
interface Episode {
  readonly startMs: number;
  /** Held from the start, because the running fit follows the new readings. */
  readonly fittedField: Vector3;
  readonly fieldSum: number[];
  /** False for a magnetic disturbance, and once the drift has been reported. */
  isReportable: boolean;
}

/**
 * Finds the drift that the gyroscope cannot: a slow creep, or a turn during an interruption. Drift
 * turns the field and leaves its strength and dip alone, so those two measure the compass's noise.
 */
export class CompassDriftDetector {
  private smoothedField: Vector3 | null = null;
  private comparisons: Comparison[] = [];
  private comparedMs = 0;
  private noiseDeg = 0;
  private interruptedAtMs = -Infinity;
  private episode: Episode | null = null;

  /** Records that the coordinates may have turned with no gyroscope record to show it. */
  markInterruption(timeMs: number): void {
    this.interruptedAtMs = timeMs;
    this.restart();
  }

  /** Forgets the readings from before a change of coordinates. */
  restart(): void {
    this.smoothedField = null;
    this.comparisons = [];
    this.episode = null;
  }

  addReading(
    { field, timeMs, intervalMs, position }: FieldReading,
    fittedField: Vector3,
  ): Drift | null {
    const gain = intervalMs / (intervalMs + FIELD_SMOOTHING_MS);
    this.smoothedField = toVector3(vec3.lerp([], this.smoothedField ?? field, field, gain));
    const comparison = compareFields(
      this.episode?.fittedField ?? fittedField,
      this.smoothedField,
      timeMs,
    );
    this.recordComparison(comparison, intervalMs);
    if (Math.abs(comparison.differenceDeg) <= DRIFT_THRESHOLD_DEG) {
      this.episode = null;
      return null;
    }

    this.episode ??= { startMs: timeMs, fittedField, fieldSum: [0, 0, 0], isReportable: true };
    const { startMs, fieldSum } = this.episode;
    vec3.add(fieldSum, fieldSum, field);
    if (!this.episode.isReportable || timeMs - startMs < DRIFT_DURATION_MS) return null;

    this.episode.isReportable = false;
    const mean = compareFields(this.episode.fittedField, toVector3(fieldSum), timeMs);
    if (!this.isDrift(startMs, mean.differenceDeg)) return null;
    return { startMs, rotationDeg: mean.differenceDeg, pivot: toFloorPoint(position) };
  }

  private recordComparison(comparison: Comparison, intervalMs: number): void {
    this.comparisons.push(comparison);
    while (this.comparisons[0].timeMs < comparison.timeMs - 2 * DRIFT_DURATION_MS) {
      this.comparisons.shift();
    }
    this.comparedMs = Math.min(this.comparedMs + intervalMs, NOISE_SMOOTHING_MS);
    if (intervalMs > 0) {
      this.noiseDeg += (intervalMs / this.comparedMs) * (comparison.distortionDeg - this.noiseDeg);
    }
  }

  private isDrift(startMs: number, differenceDeg: number): boolean {
    const before = this.comparisons.filter(({ timeMs }) => timeMs < startMs);
    const during = this.comparisons.slice(before.length);
    const noiseDeg = Math.max(
      this.noiseDeg,
      getMean(during.map(({ distortionDeg }) => distortionDeg)),
    );
    if (noiseDeg > Math.min(MAX_NOISE_DEG, Math.abs(differenceDeg) / MIN_SIGNAL_TO_NOISE)) {
      return false;
    }
    if (startMs - this.interruptedAtMs < DRIFT_DURATION_MS) return true;
    if (before.length === 0) return false;
    const changeDeg = getAngleDifference(
      getMean(before.map((earlier) => earlier.differenceDeg)),
      differenceDeg,
    );
    return Math.abs(changeDeg) <= (MAX_CREEP_DEG_PER_S * DRIFT_DURATION_MS) / 1000;
  }
}
