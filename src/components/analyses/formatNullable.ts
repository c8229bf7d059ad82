/** Formats `value`, or returns a dash for a figure that cannot be computed. */
export function formatNullable(
  value: number | null,
  formatValue: (value: number) => string,
): string {
  return value === null ? '–' : formatValue(value);
}
