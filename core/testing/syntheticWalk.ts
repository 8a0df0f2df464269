import { quat, vec3 } from "gl-matrix";
import { getAngleDifference, getUnitVector, toRadians } from "../geometry/angle";
import { scalePoint } from "../geometry/point";
import {
  composeRotations,
  createYawRotation,
  getRotationVector,
  rotateVector,
  toUnitQuaternion,
  toVector3,
} from "../north/orientation";
import type { SensorSample } from "../north/sensorSample";
import {
  NorthTracker,
  type NorthTrackerOptions,
  type TrackingFault,
} from "../north/tracking/northTracker";
import { toWorldPoint } from "../scan/floor";
import type { DevicePose, Quaternion, TrackingState, Vector3 } from "../scan/frame";

const SAMPLE_RATE_HZ = 30;

/** A `pitchDeg` of 0 is upright and -90 is flat. A `rollDeg` of 90 is landscape. */
export function createOrientation(yawDeg: number, pitchDeg = -20, rollDeg = 0): Quaternion {
  const pitched = quat.rotateX([], createYawRotation(yawDeg), toRadians(pitchDeg));
  return toUnitQuaternion(quat.rotateZ([], pitched, toRadians(rollDeg)));
}

/** A mid-latitude field whose horizontal part points along the floor angle `northDeg`. */
export function createField(northDeg: number, horizontalUt = 22, verticalUt = -40): Vector3 {
  return toWorldPoint(scalePoint(getUnitVector(northDeg), horizontalUt), verticalUt);
}

/** A lap of a room every 30 s, looking from side to side. */
export function getLapPose(timeS: number, pitchDeg?: number, rollDeg?: number): DevicePose {
  return {
    position: toWorldPoint(scalePoint(getUnitVector(12 * timeS), 1.6), 0),
    orientation: createOrientation(12 * timeS + 25 * Math.sin(2 * timeS), pitchDeg, rollDeg),
  };
}

/** Each function gives the state at a time in seconds. */
interface WalkScript extends Partial<NorthTrackerOptions> {
  readonly getPose?: (timeS: number) => DevicePose;
  readonly getField?: (timeS: number) => Vector3;
  /** The clockwise turn of the tracked coordinates about their origin. */
  readonly getDriftDeg?: (timeS: number) => number;
  /** `paused` also stops the sensors, as in the background. */
  readonly getTracking?: (timeS: number) => TrackingState | "frozen" | "paused";
  readonly distortSample?: (sample: SensorSample, timeS: number) => SensorSample;
  readonly getCameraLatencyS?: (timeS: number) => number;
}

/** Feeds a `NorthTracker` with the frames and samples of a scripted walk. */
export class SyntheticWalk {
  readonly faults: (TrackingFault & { timeS: number })[] = [];
  readonly tracker: NorthTracker;
  private sampleCount = 0;

  constructor(private readonly script: WalkScript = {}) {
    this.tracker = new NorthTracker({
      poseSource: script.poseSource ?? "camera",
      isAutoRepairEnabled: script.isAutoRepairEnabled ?? true,
      onFault: (fault) => this.faults.push({ ...fault, timeS: this.sampleCount / SAMPLE_RATE_HZ }),
    });
  }

  runUntil(endS: number): this {
    for (; this.sampleCount <= endS * SAMPLE_RATE_HZ; this.sampleCount++) {
      const timeS = this.sampleCount / SAMPLE_RATE_HZ;
      const tracking = this.script.getTracking?.(timeS) ?? "normal";
      if (tracking === "paused") continue;
      if (tracking !== "frozen" && this.script.poseSource !== "sensors") {
        this.addFrame(timeS, tracking);
      }
      this.addSample(timeS);
    }
    return this;
  }

  /** The absolute difference between the estimate and the floor angle `northDeg`. */
  getError(northDeg = 0): number {
    return Math.abs(
      getAngleDifference(northDeg, this.tracker.getEstimate()?.magneticNorthAngleDeg ?? NaN),
    );
  }

  private addFrame(timeS: number, tracking: TrackingState): void {
    const { getPose = getLapPose, getDriftDeg, getCameraLatencyS } = this.script;
    const { position, orientation } = getPose(timeS - (getCameraLatencyS?.(timeS) ?? 0));
    const drift = createYawRotation(getDriftDeg?.(timeS) ?? 0);
    this.tracker.addFrame({
      timestampMs: timeS * 1000,
      tracking,
      position: rotateVector(position, drift),
      orientation: composeRotations(orientation, drift),
    });
  }

  private addSample(timeS: number): void {
    const { getPose = getLapPose, getField, distortSample } = this.script;
    const { orientation } = getPose(timeS);
    const worldToSensor = toUnitQuaternion(quat.conjugate([], orientation));
    const turnPerMs = getRotationVector(orientation, getPose(timeS + 0.001).orientation);
    const sample = {
      timestampMs: timeS * 1000,
      magneticField: rotateVector(getField?.(timeS) ?? createField(0), worldToSensor),
      acceleration: rotateVector([0, 9.81, 0], worldToSensor),
      rotationRate: rotateVector(toVector3(vec3.scale([], turnPerMs, 1000)), worldToSensor),
    };
    this.tracker.addSensorSample(distortSample?.(sample, timeS) ?? sample);
  }
}
