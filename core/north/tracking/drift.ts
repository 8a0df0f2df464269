import type { Point } from "../../geometry/point";

/** Tracking has drifted when its heading differs from the sensors' by this much for this long. */
export const DRIFT_THRESHOLD_DEG = 5;
export const DRIFT_DURATION_MS = 3000;

/** At `startMs`, floor coordinates turned clockwise by `rotationDeg` about `pivot`. */
export interface Drift {
  readonly startMs: number;
  readonly rotationDeg: number;
  readonly pivot: Point;
}
