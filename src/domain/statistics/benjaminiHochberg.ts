/**
 * Returns the threshold of the Benjamini-Hochberg procedure: at `falseDiscoveryRate`, it rejects
 * the hypotheses whose p-value is at most this value.
 */
export function findRejectionThreshold(
  pValues: readonly number[],
  falseDiscoveryRate: number,
): number {
  const sortedPValues = [...pValues].sort((a, b) => a - b);
  const largestRejected = sortedPValues.findLast(
    (pValue, index) => pValue <= (falseDiscoveryRate * (index + 1)) / pValues.length,
  );
  return largestRejected ?? 0;
}
