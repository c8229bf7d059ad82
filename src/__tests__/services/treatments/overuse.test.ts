import { buildAttack } from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { buildDailyIntakes, CLASS_MEDICATIONS } from '../../../../test/treatmentBuilders';
import { findOveruseAlert } from '../../../domain/overuse/alerts';
import { loadMonthCard, loadOveruse } from '../../../services/treatments/overuse';

async function loadOveruseOf(medicationIntakes, now) {
  return loadOveruse(
    await createTestDependencies({ now, medications: CLASS_MEDICATIONS, medicationIntakes }),
  );
}

describe('the overuse alert', () => {
  it.each([
    ['triptan', 7, undefined],
    ['triptan', 8, 'approaching'],
    ['triptan', 10, 'reached'],
    ['opioid', 12, 'reached'],
    ['analgesic', 12, undefined],
    ['analgesic', 13, 'approaching'],
  ])('for %s on %i days has the level %s', async (medicationClass, dayCount, expected) => {
    const overuse = await loadOveruseOf(buildDailyIntakes(medicationClass, dayCount));

    expect(findOveruseAlert(overuse)?.level).toBe(expected);
  });

  it('lists every group at its threshold', async () => {
    const overuse = await loadOveruseOf([
      ...buildDailyIntakes('triptan', 10),
      ...buildDailyIntakes('opioid', 12),
    ]);

    expect(findOveruseAlert(overuse).usages.map(({ group }) => group)).toEqual([
      'triptan',
      'opioid',
    ]);
  });

  it('includes the 1st of the month on the 31st', async () => {
    const overuse = await loadOveruseOf(
      buildDailyIntakes('triptan', 10, '2026-07-01'),
      '2026-07-31T12:00:00+02:00',
    );

    expect(findOveruseAlert(overuse).usages).toEqual([
      { group: 'triptan', period: 'month', dayCount: 10 },
    ]);
  });
});

describe('a triptan taken daily from 23 January to 9 February', () => {
  const loadOn9February = () =>
    loadOveruseOf(buildDailyIntakes('triptan', 18, '2026-01-23'), '2026-02-09T12:00:00+01:00');

  it('counts 9 MOH days in the month', async () => {
    expect((await loadOn9February()).month.mohDates.size).toBe(9);
  });

  it('raises the alert for 18 days in the last 30', async () => {
    expect(findOveruseAlert(await loadOn9February())).toEqual({
      level: 'reached',
      usages: [{ group: 'triptan', period: 'last30Days', dayCount: 18 }],
    });
  });
});

describe('loadMonthCard', () => {
  it('counts only the migraines that start in the month', async () => {
    const dependencies = await createTestDependencies({
      attacks: [
        buildAttack({ startAt: '2026-05-31T22:00:00+02:00', endAt: '2026-06-01T10:00:00+02:00' }),
        buildAttack({ startAt: '2026-06-05T08:00:00+02:00', headacheType: 'other' }),
        buildAttack({ startAt: '2026-06-30T08:00:00+02:00', status: 'open' }),
      ],
    });

    expect((await loadMonthCard(dependencies)).attackCount).toBe(1);
  });
});
