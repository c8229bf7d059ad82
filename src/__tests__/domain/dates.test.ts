import {
  addDays,
  addMonths,
  getMonthRange,
  getTrailingRange,
  listMonths,
} from '../../domain/dates';
import { listMonthWeeks } from '../../domain/monthGrid';

describe('calendar arithmetic', () => {
  it.each([
    ['2026-03-28', 2, '2026-03-30'],
    ['2026-10-26', -2, '2026-10-24'],
    ['2028-02-28', 1, '2028-02-29'],
    ['2026-12-31', 1, '2027-01-01'],
  ])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
    expect(addDays(date, dayCount)).toBe(expectedDate);
  });

  it('subtracts months across a year', () => {
    expect(addMonths('2026-01', -2)).toBe('2025-11');
  });

  it('includes the end date in a trailing range', () => {
    expect(getTrailingRange('2026-06-30', 30)).toEqual({
      startDate: '2026-06-01',
      endDate: '2026-06-30',
    });
  });

  it('ends February of a leap year on the 29th', () => {
    expect(getMonthRange('2028-02').endDate).toBe('2028-02-29');
  });

  it('lists the months that a range touches', () => {
    expect(listMonths({ startDate: '2025-12-31', endDate: '2026-02-01' })).toEqual([
      '2025-12',
      '2026-01',
      '2026-02',
    ]);
  });

  it('puts a month that starts on a Sunday in the last column', () => {
    expect(listMonthWeeks('2026-03')[0]).toEqual([
      null,
      null,
      null,
      null,
      null,
      null,
      '2026-03-01',
    ]);
  });
});
