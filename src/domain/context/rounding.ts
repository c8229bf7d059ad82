export function roundNumber(value: number, fractionDigitCount: number): number {
  const scale = 10 ** fractionDigitCount;
  // Adding 0 turns -0 into 0, which is what SQLite and JSON return.
  return Math.round(value * scale) / scale + 0;
}

/** Returns null for a missing `value`. */
export function roundMeasurement(
  value: number | null | undefined,
  fractionDigitCount = 0,
): number | null {
  return value === null || value === undefined ? null : roundNumber(value, fractionDigitCount);
}
