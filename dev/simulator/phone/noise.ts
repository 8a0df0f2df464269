/** Returns a sample of a zero-mean normal distribution. */
export type NoiseSource = (standardDeviation: number) => number;

const MODULUS = 2 ** 31 - 1;

/** A Lehmer generator and the Box-Muller transform. `seed` must be a positive integer. */
export function createNoiseSource(seed: number): NoiseSource {
  let state = seed;
  const getUniform = (): number => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
  // The first value after a small seed is always close to zero.
  getUniform();
  return (standardDeviation) =>
    standardDeviation *
    Math.sqrt(-2 * Math.log(getUniform())) *
    Math.cos(2 * Math.PI * getUniform());
}
