import { createFakeClock } from '../../../dev/fakeClock';
import {
  getInstantOffsetMin,
  getToday,
  replaceWallTime,
  resolveLocalTime,
  toInstant,
} from '../../domain/instants';

const parisClock = createFakeClock({ timeZone: 'Europe/Paris' });

describe('instants', () => {
  it.each([
    [120, '2026-07-01T02:00:00+02:00'],
    [-150, '2026-06-30T21:30:00-02:30'],
    [345, '2026-07-01T05:45:00+05:45'],
  ])('formats midnight UTC at offset %i as %s', (utcOffsetMin, expectedInstant) => {
    expect(toInstant(Date.UTC(2026, 6, 1), utcOffsetMin)).toBe(expectedInstant);
  });

  it.each([
    ['2026-06-30T21:30:00-02:30', -150],
    ['2026-06-30T21:30:00.250+02:00', 120],
    ['2026-06-30T21:30:00Z', 0],
  ])('reads the offset of %s as %i', (instant, expectedOffsetMin) => {
    expect(getInstantOffsetMin(instant)).toBe(expectedOffsetMin);
  });

  it('takes today from the device time zone', () => {
    expect(
      getToday(createFakeClock({ now: '2026-05-26T05:00:00Z', timeZone: 'America/Los_Angeles' })),
    ).toBe('2026-05-25');
  });
});

describe('resolveLocalTime in Paris', () => {
  it.each([
    ['a time before the spring change', '2026-03-29', '01:00', '2026-03-29T01:00:00+01:00'],
    ['a skipped time', '2026-03-29', '02:30', '2026-03-29T03:30:00+02:00'],
    ['a time after the spring change', '2026-03-29', '09:00', '2026-03-29T09:00:00+02:00'],
    ['a repeated time', '2026-10-25', '02:30', '2026-10-25T02:30:00+02:00'],
    ['a time after the autumn change', '2026-10-25', '04:00', '2026-10-25T04:00:00+01:00'],
  ])('resolves %s', (_description, date, time, expectedInstant) => {
    expect(resolveLocalTime(parisClock, date, time)).toBe(expectedInstant);
  });
});

describe('replaceWallTime in Paris', () => {
  it('keeps the offset of an instant that was logged abroad', () => {
    expect(replaceWallTime(parisClock, '2026-07-01T01:00:00-04:00', '2026-07-01', '02:00')).toBe(
      '2026-07-01T02:00:00-04:00',
    );
  });

  it('takes the winter offset for a local instant that moves to winter', () => {
    expect(replaceWallTime(parisClock, '2026-07-01T08:00:00+02:00', '2026-01-15', '08:00')).toBe(
      '2026-01-15T08:00:00+01:00',
    );
  });
});
