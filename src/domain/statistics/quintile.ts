export type QuintileSide = 'lowest' | 'highest';

/**
 * Returns a predicate for the lowest or highest fifth of `values`. Tied values stay together, on
 * the side that brings the group nearest to a fifth without leaving it empty.
 */
export function createQuintilePredicate(
  values: readonly number[],
  side: QuintileSide,
): (value: number) => boolean {
  // A typed array sorts numerically without a comparator, which is slow in an interpreter.
  const ascendingValues = new Float64Array(values).sort();
  const rankedValues = side === 'lowest' ? ascendingValues : ascendingValues.reverse();
  const targetCount = values.length / 5;
  const boundary = rankedValues[Math.ceil(targetCount) - 1];
  if (boundary === undefined) {
    return () => false;
  }

  const exclusiveCount = rankedValues.indexOf(boundary);
  const inclusiveCount = rankedValues.lastIndexOf(boundary) + 1;
  const includesBoundary =
    exclusiveCount === 0 || inclusiveCount - targetCount <= targetCount - exclusiveCount;

  return (value) => {
    if (value === boundary) {
      return includesBoundary;
    }
    return side === 'lowest' ? value < boundary : value > boundary;
  };
}
