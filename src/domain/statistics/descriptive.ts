export function computeSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null for no values. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** Returns null for no values. */
export function computeMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((a, b) => a - b);
  const middleIndex = (sortedValues.length - 1) / 2;
  return computeMean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/** Returns the sample standard deviation (divisor n - 1), or null for fewer than 2 values. */
export function computeStandardDeviation(values: readonly number[]): number | null {
  const mean = computeMean(values);
  if (mean === null || values.length < 2) {
    return null;
  }
  return Math.sqrt(computeSum(values.map((value) => (value - mean) ** 2)) / (values.length - 1));
}
