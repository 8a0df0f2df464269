import { quat, vec3 } from "gl-matrix";
import { getPlanAngle } from "../geometry/angle";
import { addPoints, ORIGIN, type Point } from "../geometry/point";
import type { ArFrame, Quaternion } from "../scan/frame";
import type { NorthEstimate } from "./northEstimate";
import { rotateVector, toUnitQuaternion, UP } from "./orientation";
import type { SensorSample } from "./sensorSample";

export type TrackingFault =
  | { readonly type: "frozen" }
  | {
      /** Floor coordinates have turned clockwise by `rotationDeg` about `pivot`. */
      readonly type: "drift";
      readonly rotationDeg: number;
      readonly pivot: Point;
    };

export type TrackedFrame = Pick<ArFrame, "timestampMs" | "position" | "orientation" | "tracking">;

export interface NorthTrackerOptions {
  /** `sensors` derives the orientation from gravity and the gyroscope, and takes no frames. */
  readonly poseSource: "camera" | "sensors";
  readonly isAutoRepairEnabled: boolean;
  /** Called once per fault, whether or not auto-repair is enabled. */
  readonly onFault?: (fault: TrackingFault) => void;
}

/** Finds magnetic north in the world frame of one camera or sensor session. */
export class NorthTracker {
  private orientation: Quaternion | null = null;
  private fieldSum: Point | null = null;
  private timestampMs = 0;

  constructor(private readonly options: NorthTrackerOptions) {}

  addFrame(frame: TrackedFrame): void {
    this.orientation = frame.tracking === "normal" ? frame.orientation : null;
  }

  addSensorSample(sample: SensorSample): void {
    if (this.options.poseSource === "sensors") {
      const halfStep = this.orientation ? (sample.timestampMs - this.timestampMs) / 2000 : 0;
      const [x, y, z] = vec3.scale([], sample.rotationRate ?? [0, 0, 0], halfStep);
      const turned = toUnitQuaternion(
        quat.multiply([], this.orientation ?? [0, 0, 0, 1], [x, y, z, 1]),
      );
      const up = vec3.normalize([], rotateVector(sample.acceleration, turned));
      this.orientation = toUnitQuaternion(quat.multiply([], quat.rotationTo([], up, UP), turned));
    }
    this.timestampMs = sample.timestampMs;
    if (!this.orientation || !sample.magneticField) return;
    const [x, , z] = rotateVector(sample.magneticField, this.orientation);
    this.fieldSum = addPoints(this.fieldSum ?? ORIGIN, { x, y: -z });
  }

  /** Null until the first magnetometer reading with a known orientation. */
  getEstimate(): NorthEstimate | null {
    return this.fieldSum && { magneticNorthAngleDeg: getPlanAngle(this.fieldSum), accuracyDeg: 12 };
  }

  /** Null while the orientation is unknown. */
  getOrientation(): Quaternion | null {
    return this.orientation;
  }
}
