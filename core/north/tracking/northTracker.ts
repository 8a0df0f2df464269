import type { Point } from "../../geometry/point";
import type { DevicePose, Quaternion, Vector3 } from "../../scan/frame";
import { createNorthEstimate, type NorthEstimate } from "../northEstimate";
import { createSensorStep, type SensorSample, type SensorStep } from "../sensorSample";
import { AttitudeFilter } from "./attitudeFilter";
import { CompassDriftDetector } from "./compassDriftDetector";
import type { Drift } from "./drift";
import { fitField, type FieldFit } from "./fieldFit";
import { FieldLog } from "./fieldObservations";
import { createFieldReading, type FieldReading } from "./fieldReading";
import { FrameMonitor, type TrackedFrame } from "./frameMonitor";
import { JumpDetector, MAX_OUTAGE_MS } from "./jumpDetector";

/** A fit's cost grows with its observations and its change shrinks, so fits are spaced to match. */
const FIT_INTERVAL_PER_OBSERVATION_MS = 10;
const MIN_FIT_INTERVAL_MS = 250;

export type TrackingFault =
  | { readonly type: "frozen" }
  | {
      /** Floor coordinates have turned clockwise by `rotationDeg` about `pivot`. */
      readonly type: "drift";
      readonly rotationDeg: number;
      readonly pivot: Point;
      /** The time since the turn. Points marked within it are already in the new coordinates. */
      readonly ageMs: number;
    };

export interface NorthTrackerOptions {
  /** `sensors` derives the orientation from gravity and the gyroscope, and takes no frames. */
  readonly poseSource: "camera" | "sensors";
  /** When true, the estimate is moved into the new coordinates before a drift is reported. */
  readonly isAutoRepairEnabled: boolean;
  /** Called once per fault, whether or not auto-repair is enabled. */
  readonly onFault?: (fault: TrackingFault) => void;
}

/** Finds magnetic north in the world frame of one session. Sensor samples are its only clock. */
export class NorthTracker {
  private readonly attitudeFilter = new AttitudeFilter();
  private readonly frameMonitor = new FrameMonitor();
  private readonly fieldLog = new FieldLog();
  private readonly jumpDetector = new JumpDetector();
  private readonly compassDriftDetector = new CompassDriftDetector();
  private previousSample: SensorSample | null = null;
  private orientation: Quaternion | null = null;
  private fit: FieldFit | null = null;
  /** Sampled time: it stands still during gaps. */
  private timeMs = 0;
  /** Null after a gap in the samples. */
  private previousReading: FieldReading | null = null;
  private wasTrackingLost = false;
  private nextFitMs = 0;

  constructor(private readonly options: NorthTrackerOptions) {}

  addFrame(frame: TrackedFrame): void {
    this.frameMonitor.addFrame(frame, this.timeMs);
    this.orientation = frame.tracking === "normal" ? frame.orientation : null;
    if (!this.orientation) this.wasTrackingLost = true;
  }

  addSensorSample(sample: SensorSample): void {
    // Android repeats its last sample while the sensors are paused.
    if (sample.timestampMs === this.previousSample?.timestampMs) return;
    const step = createSensorStep(this.previousSample, sample);
    this.previousSample = sample;
    this.timeMs += step.durationMs;
    if (step.isAfterGap) this.previousReading = null;

    const pose =
      this.options.poseSource === "camera" ? this.trackCamera(step) : this.trackSensors(step);
    if (pose && sample.magneticField) this.measureField(sample.magneticField, pose);
  }

  /** Null until the first magnetometer reading with a known orientation. */
  getEstimate(): NorthEstimate | null {
    return this.fit && createNorthEstimate(this.fit);
  }

  /** Null while the orientation is unknown. */
  getOrientation(): Quaternion | null {
    return this.orientation;
  }

  private trackSensors(step: SensorStep): DevicePose {
    this.orientation = this.attitudeFilter.addStep(step);
    return { position: [0, 0, 0], orientation: this.orientation };
  }

  private trackCamera(step: SensorStep): DevicePose | null {
    if (this.frameMonitor.takeFreeze(this.timeMs)) this.options.onFault?.({ type: "frozen" });
    const pose = this.frameMonitor.takePose();
    this.jumpDetector.addStep(step, pose, this.timeMs);
    const jump = this.jumpDetector.takeJump(this.timeMs);
    if (jump) this.handleDrift(jump);
    return pose;
  }

  private measureField(magneticField: Vector3, pose: DevicePose): void {
    const { previousReading, timeMs, fit } = this;
    const reading = createFieldReading(magneticField, pose, timeMs, previousReading);
    const isBridged = previousReading !== null && reading.intervalMs <= MAX_OUTAGE_MS;
    if (fit && this.wasTrackingLost && !isBridged) {
      this.compassDriftDetector.markInterruption(timeMs);
    }
    this.wasTrackingLost = false;
    this.previousReading = reading;

    this.fieldLog.addReading(reading);
    const drift = fit && this.compassDriftDetector.addReading(reading, fit.field);
    if (drift) this.handleDrift(drift);
    if (timeMs >= this.nextFitMs) this.updateFit();
  }

  private handleDrift({ startMs, rotationDeg, pivot }: Drift): void {
    if (this.options.isAutoRepairEnabled) {
      this.fieldLog.rotateBefore(startMs, rotationDeg, pivot);
      this.compassDriftDetector.restart();
      this.updateFit();
    }
    this.options.onFault?.({ type: "drift", rotationDeg, pivot, ageMs: this.timeMs - startMs });
  }

  private updateFit(): void {
    const observations = this.fieldLog.getObservations();
    if (observations.length === 0) return;
    this.fit = fitField(observations);
    this.nextFitMs =
      this.timeMs +
      Math.max(MIN_FIT_INTERVAL_MS, observations.length * FIT_INTERVAL_PER_OBSERVATION_MS);
  }
}
