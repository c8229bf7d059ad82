import {
  findLaunchGap,
  isTrackedDay,
  mergeDateRanges,
  subtractDateRange,
} from '../../domain/trackedDays';

const tracking = {
  journalStartDate: '2026-03-01',
  untrackedRanges: [{ startDate: '2026-04-10', endDate: '2026-04-12' }],
  today: '2026-06-30',
};

describe('tracked days', () => {
  it.each([
    ['2026-02-28', false],
    ['2026-03-01', true],
    ['2026-04-10', false],
    ['2026-04-12', false],
    ['2026-04-13', true],
    ['2026-06-30', true],
    ['2026-07-01', false],
  ])('%s is tracked: %s', (date, expected) => {
    expect(isTrackedDay(date, tracking)).toBe(expected);
  });

  it('joins adjacent and contained ranges', () => {
    const ranges = [
      { startDate: '2026-04-11', endDate: '2026-04-20' },
      { startDate: '2026-04-01', endDate: '2026-04-10' },
      { startDate: '2026-04-12', endDate: '2026-04-13' },
    ];

    expect(mergeDateRanges(ranges)).toEqual([{ startDate: '2026-04-01', endDate: '2026-04-20' }]);
  });

  it('splits a range around a removed one', () => {
    const april = { startDate: '2026-04-01', endDate: '2026-04-30' };

    expect(subtractDateRange([april], { startDate: '2026-04-10', endDate: '2026-04-12' })).toEqual([
      { startDate: '2026-04-01', endDate: '2026-04-09' },
      { startDate: '2026-04-13', endDate: '2026-04-30' },
    ]);
  });

  it.each([
    [null, null],
    ['2026-05-31', null],
    ['2026-05-30', { startDate: '2026-05-31', endDate: '2026-06-29' }],
  ])('after a last launch on %s, finds the gap %j', (lastLaunchDate, expectedGap) => {
    expect(findLaunchGap(lastLaunchDate, tracking)).toEqual(expectedGap);
  });
});
