import {
  analyzeJournal,
  buildAlcoholHabit,
  buildAlcoholJournal,
  buildAttacksOn,
  buildContexts,
  getPastDate,
  listLastDates,
} from '../../../../test/analysisFixtures';
import { buildAttack } from '../../../../test/builders';

function findEvidence(overrides, exposureId = 'habit:alcohol:sameDay') {
  return analyzeJournal(overrides).evidence.find((item) => item.exposureId === exposureId);
}

/** One stratum whose only tested exposure, `pressureDrop`, occurs on 10 days. It has 10 onsets. */
function buildPressureJournal(exposedOnsetCount) {
  const dates = listLastDates(56);
  const alternateDates = dates.filter((_date, index) => index % 2 === 0);
  const dropDates = alternateDates.slice(0, 10);
  return {
    attacks: buildAttacksOn(alternateDates.slice(10 - exposedOnsetCount, 20 - exposedOnsetCount)),
    dailyContexts: buildContexts(dates, (date) => ({
      pressureDelta24h: dropDates.includes(date) ? -8 : 0,
    })),
  };
}

describe('at-risk days', () => {
  it('include an onset, but not the later days of the attack or the day after it', () => {
    const attack = buildAttack({
      startAt: '2026-06-22T08:00:00+02:00',
      endAt: '2026-06-24T08:00:00+02:00',
    });

    const { counts } = findEvidence({
      attacks: [attack],
      ...buildAlcoholHabit(listLastDates(10), []),
    });

    expect(counts).toMatchObject({ unexposedCount: 7, unexposedCaseCount: 1 });
  });

  it('are not affected by another headache', () => {
    const attacks = buildAttacksOn(['2026-06-25'], { headacheType: 'other' });

    const { counts } = findEvidence({ attacks, ...buildAlcoholHabit(listLastDates(10), []) });

    expect(counts).toMatchObject({ unexposedCount: 10, unexposedCaseCount: 0 });
  });

  it('come from the last 730 tracked days, whatever the period', () => {
    const evidence = findEvidence({
      periodDayCount: 30,
      settings: { journalStartDate: '2020-01-01' },
      untrackedRanges: [{ startDate: '2026-01-01', endDate: '2026-01-30' }],
      ...buildAlcoholHabit(listLastDates(900), []),
    });

    expect(evidence).toMatchObject({
      counts: { unexposedCount: 730 },
      range: { startDate: '2024-06-01', endDate: '2026-06-30' },
    });
  });
});

describe('levels', () => {
  it.each([
    [5, 'supported'],
    [4, 'possible'],
    [3, 'none'],
    [0, 'none'],
  ])('rate %d of 10 onsets on exposed days as %s', (exposedOnsetCount, expected) => {
    expect(findEvidence(buildPressureJournal(exposedOnsetCount), 'pressureDrop').level).toBe(
      expected,
    );
  });

  it('require stronger evidence when more exposures are tested', () => {
    const journal = {
      ...buildPressureJournal(5),
      ...buildAlcoholHabit(listLastDates(56), listLastDates(10)),
    };

    expect(findEvidence(journal, 'pressureDrop').level).toBe('possible');
  });

  it('are insufficientData below 30 at-risk days', () => {
    expect(findEvidence(buildAlcoholJournal(30))).toMatchObject({
      level: 'insufficientData',
      pValue: null,
    });
  });

  it('show no link for a habit that only shares a season with the attacks', () => {
    const [earlierDates, laterDates] = [listLastDates(112).slice(0, 56), listLastDates(56)];
    const journal = {
      attacks: buildAttacksOn(laterDates.filter((_date, index) => index % 3 === 0)),
      ...buildAlcoholHabit([...earlierDates, ...laterDates], laterDates),
    };

    expect(findEvidence(journal)).toMatchObject({ level: 'none', pValue: 1 });
  });

  it('show no link for an HRV that is low during attacks only', () => {
    const attackDates = [10, 20, 30, 40, 50, 60, 70, 80].map(getPastDate);
    const dailyContexts = buildContexts(listLastDates(90), (date, index) => ({
      hrvSdnnMs: attackDates.includes(date) ? 20 : 50 + (index % 7),
    }));

    const evidence = findEvidence(
      { attacks: buildAttacksOn(attackDates), dailyContexts },
      'lowHrv',
    );

    expect(evidence.level).toBe('none');
  });

  it('are listed from the strongest to the untested', () => {
    const { evidence } = analyzeJournal(buildAlcoholJournal(40));

    expect(evidence.slice(0, 2).map(({ level }) => level)).toEqual([
      'supported',
      'insufficientData',
    ]);
  });
});
