/** Returns Pearson's r for paired samples, or null if either sample is constant. */
export function computePearsonR(
  xValues: readonly number[],
  yValues: readonly number[],
): number | null {
  // Subtracting the first pair avoids cancellation, keeps 0/1 data exact, and gives a constant
  // sample a variance of exactly 0.
  const [xOrigin = 0] = xValues;
  const [yOrigin = 0] = yValues;
  const count = xValues.length;
  let sumX = 0;
  let sumY = 0;
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  for (let index = 0; index < count; index++) {
    const x = (xValues[index] ?? NaN) - xOrigin;
    const y = (yValues[index] ?? NaN) - yOrigin;
    sumX += x;
    sumY += y;
    sumXX += x * x;
    sumYY += y * y;
    sumXY += x * y;
  }

  const varianceProduct = (count * sumXX - sumX * sumX) * (count * sumYY - sumY * sumY);
  if (varianceProduct === 0) {
    return null;
  }
  const pearsonR = (count * sumXY - sumX * sumY) / Math.sqrt(varianceProduct);
  return Math.min(Math.max(pearsonR, -1), 1);
}
