import { vec3 } from "gl-matrix";
import { LeastSquares, sumProducts } from "../../math/leastSquares";
import { getMean, getMedian, getQuantile, getSum } from "../../math/statistics";
import type { Vector3 } from "../../scan/frame";
import { toVector3, UP } from "../orientation";
import { getDensities, sumByCell, type FieldObservation } from "./fieldObservations";

const AXES = [0, 1, 2];
const MAX_ITERATION_COUNT = 10;
const CONVERGENCE_UT = 0.005;

/** The residual that an undisturbed room leaves. Larger ones lose weight. */
const RESIDUAL_SCALE_UT = 2.5;
/** A disturbance also discounts this many observations before and after it. */
const NEIGHBOUR_COUNT = 2;
/** An observation this short has half weight, since its sensor noise has not averaged out. */
const HALF_WEIGHT_DURATION_MS = 200;
/** The distance over which indoor anomalies are correlated. */
const CORRELATION_LENGTH_M = 0.75;
/** Scatter is read at this quantile, since more than half of a walk can be disturbed. */
const SCATTER_QUANTILE = 1 / 3;
/** The length of a three-dimensional standard normal vector at that quantile. */
const QUANTILE_NORMAL_LENGTH = 1.25;

/** Relative to a total observation weight of 1. They hold unobservable errors at zero. */
const BIAS_RIDGE = 1 / 16;
const LAG_RIDGE = 4;
const RIDGE_WEIGHTS = [0, 0, 0, BIAS_RIDGE, BIAS_RIDGE, BIAS_RIDGE, LAG_RIDGE];
const NO_SENSOR_ERRORS = [0, 0, 0, 0];

export interface FieldFit {
  /** The room's undisturbed field in world axes, in µT. */
  readonly field: Vector3;
  /** The robust standard deviation of the readings about the fit, per axis, in µT. */
  readonly scatterUt: number;
  /** The effective number of positions, a correlation length apart, that the fit rests on. */
  readonly positionCount: number;
  /** The share of the bias's variance left in the heading: 1 until the device has turned. */
  readonly unresolvedBiasRatio: number;
}

/** One row of coefficients per world axis. The unknowns are the field, the bias and the lag. */
function createEquations({ errorGradients }: FieldObservation): number[][] {
  const [biasX, biasY, biasZ, lag] = errorGradients;
  return [
    [1, 0, 0, biasX[0], biasY[0], biasZ[0], lag[0]],
    [0, 1, 0, biasX[1], biasY[1], biasZ[1], lag[1]],
    [0, 0, 1, biasX[2], biasY[2], biasZ[2], lag[2]],
  ];
}

function getSquaredResidual(
  { field, fieldVariance }: FieldObservation,
  equations: readonly number[][],
  solution: readonly number[],
): number {
  let sum = fieldVariance;
  for (let axis = 0; axis < 3; axis++) {
    sum += (field[axis] - sumProducts(equations[axis], solution)) ** 2;
  }
  return sum;
}

/** Repeat visits to a position share its anomaly, so each counts for less. */
function getBaseWeights(observations: readonly FieldObservation[]): number[] {
  const densities = getDensities(observations);
  return observations.map(
    ({ durationMs }, index) =>
      durationMs / (durationMs + HALF_WEIGHT_DURATION_MS) / Math.sqrt(densities[index]),
  );
}

/** Applies Cauchy weights for each residual and for its neighbourhood. The result sums to 1. */
function getWeights(squaredResiduals: readonly number[], baseWeights: readonly number[]): number[] {
  const penalties = squaredResiduals.map((residual) => 1 + residual / RESIDUAL_SCALE_UT ** 2);
  const weights = penalties.map((penalty, index) => {
    const neighbours = penalties.slice(
      Math.max(0, index - NEIGHBOUR_COUNT),
      index + NEIGHBOUR_COUNT + 1,
    );
    return baseWeights[index] / (penalty * getMean(neighbours));
  });
  const total = getSum(weights);
  return weights.map((weight) => weight / total);
}

/**
 * Fits `reading = field + bias + lag` by iteratively reweighted least squares. The field is fixed in
 * the room and the bias in the device, so turning separates them. `observations` must not be empty.
 */
export function fitField(observations: readonly FieldObservation[]): FieldFit {
  const equations = observations.map(createEquations);
  const baseWeights = getBaseWeights(observations);
  const getSquaredResiduals = (solution: readonly number[]): number[] =>
    observations.map((observation, index) =>
      getSquaredResidual(observation, equations[index], solution),
    );
  const createSystem = (weights: readonly number[]): LeastSquares => {
    const system = new LeastSquares(RIDGE_WEIGHTS);
    observations.forEach(({ field }, index) => {
      for (let axis = 0; axis < 3; axis++) {
        system.addEquation(equations[index][axis], field[axis], weights[index]);
      }
    });
    return system;
  };

  // Starting from the last fit instead of the median would keep the error of a disturbed start.
  const medianField = AXES.map((axis) => getMedian(observations.map(({ field }) => field[axis])));
  let solution = [...medianField, ...NO_SENSOR_ERRORS];
  let weights: number[] = [];
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    weights = getWeights(getSquaredResiduals(solution), baseWeights);
    const previousField = toVector3(solution);
    solution = createSystem(weights).solve();
    if (vec3.distance(previousField, toVector3(solution)) < CONVERGENCE_UT) break;
  }

  const field = toVector3(solution);
  const east = vec3.normalize([], vec3.cross([], field, UP));
  const varianceInflation = createSystem(weights).getVariance([...east, ...NO_SENSOR_ERRORS]);
  return {
    field,
    scatterUt:
      Math.sqrt(getQuantile(getSquaredResiduals(solution), SCATTER_QUANTILE)) /
      QUANTILE_NORMAL_LENGTH,
    positionCount: 1 / sumProducts(weights, sumByCell(observations, weights, CORRELATION_LENGTH_M)),
    unresolvedBiasRatio: Math.max(0, varianceInflation - 1) * BIAS_RIDGE,
  };
}
