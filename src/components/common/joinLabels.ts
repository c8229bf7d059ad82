/** Builds a control's accessible name, which must contain its visible text in order. */
export function joinLabels(...labels: (string | undefined)[]): string {
  return labels.filter(Boolean).join(', ');
}
