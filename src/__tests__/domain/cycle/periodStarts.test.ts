import { createFakeClock } from '../../../../dev/fakeClock';
import { mergeHealthPeriodStarts } from '../../../domain/cycle/periodStarts';
import type { PeriodStart } from '../../../types/context';
import type { MenstrualFlowSample } from '../../../types/health';

function buildFlow(date: string, isCycleStart: boolean | null) {
  return { timestampMs: Date.parse(`${date}T12:00:00-04:00`), utcOffsetMin: null, isCycleStart };
}

function listMergedDates(storedStarts: PeriodStart[], samples: MenstrualFlowSample[]) {
  const clock = createFakeClock({ timeZone: 'America/Toronto' });
  const history = { samples, startMs: Date.parse('2026-01-01T12:00:00Z') };
  return mergeHealthPeriodStarts(clock, storedStarts, history)
    .map(({ date }) => date)
    .sort();
}

describe('mergeHealthPeriodStarts', () => {
  it('takes only the days that the store marks as a start', () => {
    const samples = [buildFlow('2026-05-03', true), buildFlow('2026-05-17', false)];

    expect(listMergedDates([], samples)).toEqual(['2026-05-03']);
  });

  it('takes the first day of each run of unmarked flow', () => {
    const samples = ['2026-05-03', '2026-05-08', '2026-05-14', '2026-06-01'].map((date) =>
      buildFlow(date, null),
    );

    expect(listMergedDates([], samples)).toEqual(['2026-05-03', '2026-06-01']);
  });

  it('infers no start from a period that may have begun before the history', () => {
    expect(listMergedDates([], [buildFlow('2026-01-02', null)])).toEqual([]);
  });

  it('dates a sample at the offset where it was logged', () => {
    const timestampMs = Date.parse('2026-05-03T00:00:00+02:00');

    const dates = listMergedDates([], [{ timestampMs, utcOffsetMin: 120, isCycleStart: true }]);

    expect(dates).toEqual(['2026-05-03']);
  });

  it('prefers a manual start for the same period', () => {
    const dates = listMergedDates(
      [{ date: '2026-05-02', source: 'manual' }],
      [buildFlow('2026-05-03', true)],
    );

    expect(dates).toEqual(['2026-05-02']);
  });

  it.each(['2026-05-01', '2026-05-05'])('follows a correction to %s in the store', (date) => {
    const dates = listMergedDates(
      [{ date: '2026-05-03', source: 'health' }],
      [buildFlow(date, true)],
    );

    expect(dates).toEqual([date]);
  });

  it('removes a start that was deleted from the store', () => {
    const dates = listMergedDates(
      [{ date: '2026-06-01', source: 'health' }],
      [buildFlow('2026-05-03', true)],
    );

    expect(dates).toEqual(['2026-05-03']);
  });

  it('keeps the starts before the first sample', () => {
    const dates = listMergedDates(
      [{ date: '2026-02-01', source: 'health' }],
      [buildFlow('2026-05-03', true)],
    );

    expect(dates).toEqual(['2026-02-01', '2026-05-03']);
  });

  it('keeps every start when the store returns nothing', () => {
    expect(listMergedDates([{ date: '2026-05-03', source: 'health' }], [])).toEqual(['2026-05-03']);
  });
});
