export function getSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** The value below which `fraction` of `values` lie. */
export function getQuantile(values: readonly number[], fraction: number): number {
  const sorted = Float64Array.from(values).sort();
  const rank = (sorted.length - 1) * fraction;
  const lower = sorted[Math.floor(rank)];
  return lower + (rank % 1) * (sorted[Math.ceil(rank)] - lower);
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(values, 0.5);
}
