const MAX_STABLE_ACCURACY_DEG = 15;

export interface NorthEstimate {
  /** The clockwise angle from floor +y (world -z) to magnetic north. */
  readonly magneticNorthAngleDeg: number;
  /** The half-width of the interval that should hold the true angle 19 times in 20. */
  readonly accuracyDeg: number;
}

export function isHeadingUnstable({ accuracyDeg }: NorthEstimate): boolean {
  return accuracyDeg > MAX_STABLE_ACCURACY_DEG;
}
