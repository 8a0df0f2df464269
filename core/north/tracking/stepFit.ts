import { LeastSquares, sumProducts } from "../../math/leastSquares";

/** For the offset, the bias, the latency between two sensors, and the step. */
const RIDGE_WEIGHTS = [0, 0, 100, 0];
const MIN_SIDE_COUNT = 2;

export interface AngleSample {
  /** Negative before the step and positive after it. */
  readonly offsetMs: number;
  readonly angleDeg: number;
  readonly turnRateDegPerS: number;
}

interface StepFit {
  readonly stepDeg: number;
  readonly biasDegPerS: number;
  /** The root-mean-square residual. */
  readonly residualDeg: number;
}

/**
 * Fits a step to the angle between two sensors, apart from what a steady bias and a latency between
 * them explain. Returns null when either side has too few samples.
 */
export function fitStep(samples: readonly AngleSample[]): StepFit | null {
  const beforeCount = samples.filter(({ offsetMs }) => offsetMs < 0).length;
  if (Math.min(beforeCount, samples.length - beforeCount) < MIN_SIDE_COUNT) return null;
  const equations = samples.map(({ offsetMs, turnRateDegPerS }) => [
    1,
    offsetMs / 1000,
    turnRateDegPerS,
    offsetMs < 0 ? 0 : 1,
  ]);
  const system = new LeastSquares(RIDGE_WEIGHTS);
  samples.forEach(({ angleDeg }, index) => system.addEquation(equations[index], angleDeg, 1));
  const solution = system.solve();
  const residuals = samples.map(
    ({ angleDeg }, index) => angleDeg - sumProducts(equations[index], solution),
  );
  const [, biasDegPerS, , stepDeg] = solution;
  return {
    stepDeg,
    biasDegPerS,
    residualDeg: Math.sqrt(sumProducts(residuals, residuals) / residuals.length),
  };
}
