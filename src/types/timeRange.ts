/** Both bounds are milliseconds since the Unix epoch. They are equal for a point in time. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}
