/**
 * Returns the Benjamini-Hochberg adjusted value of each of `pValues`, in the same order: the lowest
 * false discovery rate at which its hypothesis is rejected.
 */
export function adjustPValues(pValues: readonly number[]): number[] {
  const sortedPValues = [...pValues].sort((a, b) => a - b);
  const scaledPValues = sortedPValues.map((pValue, index) => (pValue * pValues.length) / (index + 1));
  return pValues.map((pValue) => Math.min(...scaledPValues.slice(sortedPValues.indexOf(pValue))));
}
