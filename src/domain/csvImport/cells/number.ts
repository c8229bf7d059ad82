const NUMBER_PATTERN = /^[-+]?\d*[.,]?\d+(e[-+]?\d+)?$/;

/** Reads a normalized number with a decimal point or a decimal comma. */
export function parseNumber(value: string): number | null {
  return NUMBER_PATTERN.test(value) ? Number(value.replace(',', '.')) : null;
}
