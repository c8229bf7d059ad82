import { buildIntake } from '../../../../test/builders';
import { buildDailyIntakes, CLASS_MEDICATIONS } from '../../../../test/treatmentBuilders';
import { computeOveruse } from '../../../domain/overuse/summary';

function summarizeJune(...intakeLists) {
  const range = { startDate: '2026-06-01', endDate: '2026-06-30' };
  return computeOveruse(intakeLists.flat(), CLASS_MEDICATIONS, range);
}

const THRESHOLDS = [
  ['triptan', 10, 'triptan'],
  ['ergot', 10, 'ergot'],
  ['opioid', 10, 'opioid'],
  ['combinationAnalgesic', 10, 'combinationAnalgesic'],
  ['analgesic', 15, 'simpleAnalgesic'],
  ['nsaid', 15, 'simpleAnalgesic'],
];

describe('computeOveruse', () => {
  it.each(THRESHOLDS)(
    'puts %s on %i days at the threshold of %s',
    (medicationClass, dayCount, group) => {
      const summary = summarizeJune(buildDailyIntakes(medicationClass, dayCount));

      expect(summary.groupsAtThreshold).toEqual([group]);
    },
  );

  it.each(THRESHOLDS)(
    'reports no group for %s on fewer than %i days',
    (medicationClass, dayCount) => {
      const summary = summarizeJune(buildDailyIntakes(medicationClass, dayCount - 1));

      expect(summary.groupsAtThreshold).toEqual([]);
    },
  );

  it.each([
    ['triptan', 3, 3],
    ['combinationAnalgesic', 12, 12],
    ['analgesic', 14, 0],
    ['analgesic', 15, 15],
  ])('counts %s on %i days as %i MOH days', (medicationClass, dayCount, expected) => {
    expect(summarizeJune(buildDailyIntakes(medicationClass, dayCount)).mohDates.size).toBe(
      expected,
    );
  });

  it.each(['gepant', 'preventive', 'antiCgrp', 'other'])('never counts %s', (medicationClass) => {
    expect(summarizeJune(buildDailyIntakes(medicationClass, 30)).acuteMedicationDates.size).toBe(0);
  });

  it('pools simple analgesics and NSAIDs', () => {
    const summary = summarizeJune(
      buildDailyIntakes('analgesic', 8),
      buildDailyIntakes('nsaid', 7, '2026-06-09'),
    );

    expect(summary.groupsAtThreshold).toEqual(['simpleAnalgesic']);
  });

  it('counts a date once when two groups share it', () => {
    const summary = summarizeJune(buildDailyIntakes('triptan', 4), buildDailyIntakes('opioid', 10));

    expect(summary.mohDates.size).toBe(10);
  });

  it('counts a date once when it has two intakes', () => {
    const summary = summarizeJune(buildDailyIntakes('triptan', 5), buildDailyIntakes('triptan', 5));

    expect(summary.datesByGroup.triptan.size).toBe(5);
  });

  it('dates an intake at its own offset', () => {
    const summary = summarizeJune([
      buildIntake({ medicationId: 'triptan', takenAt: '2026-06-30T23:30:00-07:00' }),
      buildIntake({ medicationId: 'triptan', takenAt: '2026-07-01T00:30:00+02:00' }),
    ]);

    expect([...summary.mohDates]).toEqual(['2026-06-30']);
  });

  it('omits multipleClasses when a group is at its own threshold', () => {
    const summary = summarizeJune(
      buildDailyIntakes('triptan', 10),
      buildDailyIntakes('nsaid', 5, '2026-06-11'),
    );

    expect(summary.groupsAtThreshold).toEqual(['triptan']);
  });

  describe('with a triptan on 9 days and an NSAID on 14 others', () => {
    const summary = summarizeJune(
      buildDailyIntakes('triptan', 9),
      buildDailyIntakes('nsaid', 14, '2026-06-10'),
    );

    it('reports multipleClasses', () => {
      expect(summary.groupsAtThreshold).toEqual(['multipleClasses']);
    });

    it('counts 23 acute medication days', () => {
      expect(summary.acuteMedicationDates.size).toBe(23);
    });

    it('counts 9 MOH days', () => {
      expect(summary.mohDates.size).toBe(9);
    });
  });
});
