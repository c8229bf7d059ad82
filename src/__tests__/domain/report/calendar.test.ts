import {
  buildAttack,
  buildInjection,
  buildIntake,
  buildMedication,
} from '../../../../test/builders';
import { buildReportData } from '../../../../test/reportHelpers';

function findDay(date, journal, options?) {
  return buildReportData(journal, options).days.find((day) => day.date === date);
}

describe('report calendar', () => {
  it('runs from the first day of the first month to today', () => {
    const { days } = buildReportData({});

    expect([days[0].date, days.at(-1).date]).toEqual(['2026-04-01', '2026-06-30']);
  });

  it('shows an attack on every date that it covers', () => {
    const { days } = buildReportData({
      attacks: [
        buildAttack({ startAt: '2026-05-31T22:00:00+02:00', endAt: '2026-06-02T00:00:00+02:00' }),
      ],
    });

    expect(days.filter((day) => day.headache).map((day) => day.date)).toEqual([
      '2026-05-31',
      '2026-06-01',
    ]);
  });

  it.each([
    ['the highest of two intensities', [{ intensity: 4 }, { intensity: 8 }], 'migraine', 8],
    ['a known intensity over an unknown one', [{ intensity: 0 }, {}], 'migraine', 0],
    ['an unknown intensity as null', [{}], 'migraine', null],
    ['another headache as such', [{ headacheType: 'other', intensity: 3 }], 'other', 3],
    [
      'a migraine over a stronger other headache',
      [{ intensity: 4 }, { headacheType: 'other', intensity: 9 }],
      'migraine',
      4,
    ],
  ])('shows %s', (_name, overrides, headacheType, intensity) => {
    const day = findDay('2026-06-10', { attacks: overrides.map(buildAttack) });

    expect(day.headache).toEqual({ headacheType, intensity });
  });

  it.each([
    ['triptan', 'triptan'],
    ['nsaid', 'otherAcute'],
    ['gepant', 'otherAcute'],
  ])('marks an intake of class %s as %s', (medicationClass, expectedMark) => {
    const day = findDay('2026-06-10', {
      medications: [buildMedication({ id: 'acute', class: medicationClass })],
      medicationIntakes: [buildIntake({ medicationId: 'acute' })],
    });

    expect(day.marks).toEqual([expectedMark]);
  });

  it('marks an injection on the date at its own offset', () => {
    const day = findDay('2026-06-10', {
      medications: [buildMedication({ id: 'erenumab', class: 'antiCgrp' })],
      injections: [
        buildInjection({ medicationId: 'erenumab', givenAt: '2026-06-10T23:00:00-07:00' }),
      ],
    });

    expect(day.marks).toEqual(['injection']);
  });

  it.each([
    { cycleMode: 'health', includesCycle: true, expectedMarks: ['periodStart'] },
    { cycleMode: 'health', includesCycle: false, expectedMarks: [] },
    { cycleMode: 'off', includesCycle: true, expectedMarks: [] },
  ])(
    'gives a period start the marks $expectedMarks in mode $cycleMode with includesCycle $includesCycle',
    ({ cycleMode, includesCycle, expectedMarks }) => {
      const journal = { settings: { cycleMode }, periodStarts: [{ date: '2026-06-10' }] };

      expect(findDay('2026-06-10', journal, { includesCycle }).marks).toEqual(expectedMarks);
    },
  );

  it('flags the days of an untracked range', () => {
    const untrackedRanges = [{ startDate: '2026-06-10', endDate: '2026-06-11' }];

    expect(findDay('2026-06-10', { untrackedRanges }).isTracked).toBe(false);
  });
});
