import { analyzeJournal, buildAttacksOn } from '../../../../test/analysisFixtures';
import { buildAttack, buildIntake, buildMedication } from '../../../../test/builders';
import { listDates } from '../../../domain/dates';

function buildDailyIntakes(medicationClass, startDate, endDate) {
  return {
    medications: [buildMedication({ id: 'acute', class: medicationClass })],
    medicationIntakes: listDates({ startDate, endDate }).map((date) =>
      buildIntake({ medicationId: 'acute', takenAt: `${date}T09:00:00+02:00` }),
    ),
  };
}

describe('attack and day counts', () => {
  it('counts the days, but not the start, of an attack that began before the period', () => {
    const attack = buildAttack({
      startAt: '2026-05-31T20:00:00+02:00',
      endAt: '2026-06-02T08:00:00+02:00',
    });

    const { kpis } = analyzeJournal({ attacks: [attack] });

    expect(kpis).toMatchObject({ attackCount: 0, attackDayCount: 2, attackFreeDayCount: 28 });
  });

  it('counts one day for two attacks on one date', () => {
    const { kpis } = analyzeJournal({ attacks: buildAttacksOn(['2026-06-10', '2026-06-10']) });

    expect(kpis).toMatchObject({ attackCount: 2, attackDayCount: 1 });
  });

  it('counts another headache in the headache days only', () => {
    const { kpis } = analyzeJournal({ attacks: [buildAttack({ headacheType: 'other' })] });

    expect(kpis).toMatchObject({
      attackCount: 0,
      attackDayCount: 0,
      headacheDayCount: 1,
      attackFreeDayCount: 30,
    });
  });

  it('counts 72 h of an attack that was never closed', () => {
    const attack = buildAttack({ startAt: '2026-06-10T08:00:00+02:00', status: 'open' });

    expect(analyzeJournal({ attacks: [attack] }).kpis).toMatchObject({
      attackCount: 1,
      attackDayCount: 4,
    });
  });

  it('counts an attack before the journal’s start, but no attack-free day', () => {
    const { kpis } = analyzeJournal({
      settings: { journalStartDate: '2026-06-21' },
      attacks: buildAttacksOn(['2026-06-10']),
    });

    expect(kpis).toMatchObject({ attackCount: 1, attackDayCount: 1, attackFreeDayCount: 10 });
  });

  it('does not count untracked days as attack-free', () => {
    const untrackedRanges = [{ startDate: '2026-05-20', endDate: '2026-06-10' }];

    expect(analyzeJournal({ untrackedRanges }).kpis.attackFreeDayCount).toBe(20);
  });

  it('has no tracked day when the journal starts after today', () => {
    const { kpis } = analyzeJournal({ settings: { journalStartDate: '2026-07-01' } });

    expect(kpis.trackedDayCount).toBe(0);
  });

  it('ignores an attack that starts after now', () => {
    const attack = buildAttack({ startAt: '2026-06-30T18:00:00+02:00' });

    expect(analyzeJournal({ attacks: [attack] }).kpis.attackCount).toBe(0);
  });

  it('counts the days on which a headache stopped all activity', () => {
    const attacks = [
      ...buildAttacksOn(['2026-06-10'], { functionalImpact: 'stopped' }),
      ...buildAttacksOn(['2026-06-12'], { functionalImpact: 'slowed' }),
    ];

    expect(analyzeJournal({ attacks }).kpis.stoppedDayCount).toBe(1);
  });
});

describe('severity', () => {
  it('takes the median duration over the attacks with a known end', () => {
    const attacks = [
      buildAttack({ endAt: '2026-06-10T10:00:00+02:00' }),
      buildAttack({ endAt: '2026-06-14T08:00:00+02:00' }),
      buildAttack({ endAt: null }),
      buildAttack({ status: 'open' }),
    ];

    expect(analyzeJournal({ attacks }).kpis.medianDurationMin).toBe(2940);
  });

  it('includes an intensity of 0 in the mean, and omits a missing one', () => {
    const attacks = [0, 7, null].map((intensity) => buildAttack({ intensity }));

    expect(analyzeJournal({ attacks }).kpis.meanIntensity).toBe(3.5);
  });

  it('gives the share of rated attacks with good triptan relief or better', () => {
    const attacks = [0, 1, 2, 3, 3, null].map((triptanEfficacy) =>
      buildAttack({ triptanEfficacy }),
    );

    expect(analyzeJournal({ attacks }).kpis.triptanEfficacy).toEqual({
      ratedCount: 5,
      countsByRating: { 0: 1, 1: 1, 2: 1, 3: 2 },
      reliefRatio: 0.6,
    });
  });

  it('is null, not 0, without an attack', () => {
    expect(analyzeJournal({}).kpis).toMatchObject({
      medianDurationMin: null,
      meanIntensity: null,
      triptanEfficacy: { reliefRatio: null },
    });
  });
});

describe('medication days', () => {
  it('counts no MOH day for a simple analgesic below its threshold', () => {
    const { kpis } = analyzeJournal(buildDailyIntakes('analgesic', '2026-06-01', '2026-06-14'));

    expect(kpis).toMatchObject({ acuteMedicationDayCount: 14, mohDayCount: 0 });
  });

  it('applies the threshold to the whole month, and counts the period’s dates', () => {
    const { kpis } = analyzeJournal({
      now: '2026-06-10T15:00:00+02:00',
      ...buildDailyIntakes('analgesic', '2026-05-01', '2026-05-15'),
    });

    expect(kpis.mohDayCount).toBe(4);
  });

  it('ignores intakes after now', () => {
    const { kpis } = analyzeJournal({
      now: '2026-06-10T08:00:00+02:00',
      ...buildDailyIntakes('triptan', '2026-06-01', '2026-06-20'),
    });

    expect(kpis.mohDayCount).toBe(9);
  });
});
