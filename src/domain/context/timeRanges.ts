import type { TimeRange } from '../../types/timeRange';
import { groupByKey } from '../collections';
import { MS_PER_DAY } from '../dates';

/** The span of `items`, which follow one another closely. */
export interface Cluster<Item> extends TimeRange {
  items: Item[];
}

export function getDurationMs({ startMs, endMs }: TimeRange): number {
  return endMs - startMs;
}

/** Returns 0 or less for ranges that do not overlap. */
export function getOverlapMs(first: TimeRange, second: TimeRange): number {
  return Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
}

/** Merges `items` that overlap or are less than `minGapMs` apart. The result is in time order. */
export function clusterRanges<Item extends TimeRange>(
  items: Item[],
  minGapMs: number,
): Cluster<Item>[] {
  const clusters: Cluster<Item>[] = [];
  for (const item of [...items].sort((a, b) => a.startMs - b.startMs)) {
    const cluster = clusters.at(-1);
    if (cluster && item.startMs - cluster.endMs < minGapMs) {
      cluster.endMs = Math.max(cluster.endMs, item.endMs);
      cluster.items.push(item);
    } else {
      clusters.push({ startMs: item.startMs, endMs: item.endMs, items: [item] });
    }
  }
  return clusters;
}

/** Returns a function that lists the `items` overlapping a range, without scanning them all. */
export function createOverlapIndex<Item extends TimeRange>(
  items: Item[],
): (range: TimeRange) => Item[] {
  const itemsByStartDay = groupByKey(items, ({ startMs }) => Math.floor(startMs / MS_PER_DAY));
  const maxDurationMs = items.reduce((max, item) => Math.max(max, getDurationMs(item)), 0);

  return (range) => {
    const firstDay = Math.floor((range.startMs - maxDurationMs) / MS_PER_DAY);
    const dayCount = Math.floor(range.endMs / MS_PER_DAY) - firstDay + 1;
    return Array.from({ length: dayCount }, (_, index) => firstDay + index)
      .flatMap((dayNumber) => itemsByStartDay.get(dayNumber) ?? [])
      .filter((item) => getOverlapMs(item, range) > 0);
  };
}
