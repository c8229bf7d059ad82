import { addDays } from '../domain/dates';
import type { DateRange } from '../types/primitives';

/**
 * Returns the parameters of `column >= ? AND column < ?` that select the instants dated within
 * `range`. An instant begins with its calendar date, so the comparison can use the column's index.
 */
export function getInstantBounds(range: DateRange): [string, string] {
  return [range.startDate, addDays(range.endDate, 1)];
}
