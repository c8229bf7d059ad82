import { buildAttack } from '../../../../test/builders';
import {
  getAttackDateRange,
  getAttackDurationMin,
  isAttackUnclosed,
} from '../../../domain/attacks/coverage';

const NOW = '2026-06-30T15:00:00+02:00';

describe('getAttackDurationMin', () => {
  it.each([
    ['2026-03-29T01:00:00+01:00', '2026-03-29T04:00:00+02:00', 120],
    ['2026-10-25T01:00:00+02:00', '2026-10-25T04:00:00+01:00', 240],
    ['2026-06-10T08:00:00+02:00', null, null],
  ])('from %s to %s is %s', (startAt, endAt, expectedDurationMin) => {
    expect(getAttackDurationMin(buildAttack({ startAt, endAt }))).toBe(expectedDurationMin);
  });
});

describe('getAttackDateRange for a start on 10 June at 08:00', () => {
  it.each([
    ['an end at midnight', { endAt: '2026-06-11T00:00:00+02:00' }, '2026-06-10'],
    ['an end after midnight', { endAt: '2026-06-11T00:01:00+02:00' }, '2026-06-11'],
    ['an unknown end', { endAt: null }, '2026-06-10'],
    ['a closed attack over 72 h', { endAt: '2026-06-16T10:00:00+02:00' }, '2026-06-16'],
    ['an attack left open', { status: 'open' }, '2026-06-13'],
    [
      'an end dated earlier, across the date line',
      { endAt: '2026-06-09T23:00:00-10:00' },
      '2026-06-10',
    ],
  ] as const)('handles %s', (_description, fields, expectedEndDate) => {
    const attack = buildAttack({ startAt: '2026-06-10T08:00:00+02:00', ...fields });

    expect(getAttackDateRange(attack, NOW)).toEqual({
      startDate: '2026-06-10',
      endDate: expectedEndDate,
    });
  });
});

describe('isAttackUnclosed', () => {
  it.each([
    ['2026-06-27T15:01:00+02:00', false],
    ['2026-06-27T15:00:00+02:00', true],
  ])('for an attack open since %s is %s', (startAt, expected) => {
    expect(isAttackUnclosed(buildAttack({ startAt, status: 'open' }), NOW)).toBe(expected);
  });
});
