import { vec3 } from "gl-matrix";
import { toDegrees } from "../geometry/angle";
import { clampNumber } from "../math/scalar";
import { getFloorAngle } from "./orientation";
import type { FieldFit } from "./tracking/fieldFit";

const MAX_STABLE_ACCURACY_DEG = 15;
const Z_SCORE_95 = 1.96;

/** Standard deviations per axis, assumed until a walk has measured them. */
const TYPICAL_ANOMALY_UT = 1.5;
const TYPICAL_BIAS_UT = 2;
/** What no walk averages out: the declination model and the sensor's alignment in the device. */
const SYSTEMATIC_ACCURACY_DEG = 1.5;

/** The range of the Earth's field at its surface. Anything beyond it is interference. */
const MIN_EARTH_FIELD_UT = 22;
const MAX_EARTH_FIELD_UT = 67;

export interface NorthEstimate {
  /** The clockwise angle from floor +y (world -z) to magnetic north. */
  readonly magneticNorthAngleDeg: number;
  /** The half-width of the interval that should hold the true angle 19 times in 20. */
  readonly accuracyDeg: number;
}

export function createNorthEstimate(fit: FieldFit): NorthEstimate {
  const { field, scatterUt, positionCount, unresolvedBiasRatio } = fit;
  const strengthUt = vec3.length(field);
  const interferenceUt =
    strengthUt - clampNumber(strengthUt, MIN_EARTH_FIELD_UT, MAX_EARTH_FIELD_UT);
  // The scatter among few positions understates the anomaly that they share.
  const anomalyVariance = scatterUt ** 2 + TYPICAL_ANOMALY_UT ** 2 / positionCount;
  const errorUt = Math.sqrt(
    anomalyVariance / positionCount +
      unresolvedBiasRatio * TYPICAL_BIAS_UT ** 2 +
      interferenceUt ** 2,
  );
  const errorDeg = toDegrees(Math.atan2(errorUt, Math.hypot(field[0], field[2])));
  return {
    magneticNorthAngleDeg: getFloorAngle(field),
    accuracyDeg: Math.hypot(Z_SCORE_95 * errorDeg, SYSTEMATIC_ACCURACY_DEG),
  };
}

export function isHeadingUnstable({ accuracyDeg }: Pick<NorthEstimate, "accuracyDeg">): boolean {
  return accuracyDeg > MAX_STABLE_ACCURACY_DEG;
}
