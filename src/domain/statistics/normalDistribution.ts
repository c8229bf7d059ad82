const SCALE = 0.2316419;
const COEFFICIENTS = [0.31938153, -0.356563782, 1.781477937, -1.821255978, 1.330274429];

/** Returns P(Z > `zScore`) within 7.5e-8 (Abramowitz and Stegun, formula 26.2.17). */
export function computeNormalUpperTail(zScore: number): number {
  const t = 1 / (1 + SCALE * Math.abs(zScore));
  const polynomial = COEFFICIENTS.reduceRight((sum, coefficient) => (sum + coefficient) * t, 0);
  const density = Math.exp(-(zScore ** 2) / 2) / Math.sqrt(2 * Math.PI);
  return zScore >= 0 ? density * polynomial : 1 - density * polynomial;
}
