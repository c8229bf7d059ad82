import {
  analyzeJournal,
  buildAlcoholHabit,
  buildAlcoholJournal,
  buildAttacksOn,
  buildContexts,
  listLastDates,
} from '../../../../test/analysisFixtures';
import { buildHabit } from '../../../../test/builders';
import { addDays } from '../../../domain/dates';

const DATES = listLastDates(31);
const ATTACK_DATES = ['2026-06-01', '2026-06-10', '2026-06-20'];
const attacks = buildAttacksOn(ATTACK_DATES);

function findCorrelation(factorId, overrides) {
  return analyzeJournal(overrides).correlations.find((row) => row.factorId === factorId);
}

describe('context factors', () => {
  it.each(['sleepMin', 'sleepEfficiency', 'deepMin', 'remMin', 'awakenings', 'wakeTimeSdMin'])(
    'read %s from the day before',
    (field) => {
      const dailyContexts = buildContexts(DATES, (date) => ({
        [field]: ATTACK_DATES.includes(addDays(date, 1)) ? 0 : 1,
      }));

      expect(findCorrelation(field, { attacks, dailyContexts })).toMatchObject({
        pearsonR: -1,
        sampleCount: 30,
        isNotable: true,
      });
    },
  );

  it.each(['pressureDelta24h', 'hrvSdnnMs', 'wristTempDeltaC', 'activeKcal24h'])(
    'read %s from the same day',
    (field) => {
      const dailyContexts = buildContexts(DATES, (date) => ({
        [field]: ATTACK_DATES.includes(date) ? 2 : 0,
      }));

      expect(findCorrelation(field, { attacks, dailyContexts }).pearsonR).toBe(1);
    },
  );

  it('do not include cycleDay', () => {
    const dailyContexts = buildContexts(DATES, (_date, index) => ({ cycleDay: index + 1 }));

    expect(findCorrelation('cycleDay', { attacks, dailyContexts })).toBeUndefined();
  });
});

describe('cycle factors', () => {
  const cycleJournal = {
    settings: { cycleMode: 'health' },
    periodStarts: [{ date: '2026-05-15' }, { date: '2026-06-12' }],
    attacks: buildAttacksOn(['2026-06-10', '2026-06-11', '2026-06-12', '2026-06-13', '2026-06-14']),
  };

  it('are derived from period starts, without a daily context', () => {
    expect(findCorrelation('perimenstrual', cycleJournal).pearsonR).toBe(1);
  });

  it('ignore a period start after today', () => {
    const periodStarts = [...cycleJournal.periodStarts, { date: '2026-07-01' }];

    expect(findCorrelation('perimenstrual', { ...cycleJournal, periodStarts }).pearsonR).toBe(1);
  });

  it('have no value when the cycle mode is off', () => {
    const journal = { ...cycleJournal, settings: { cycleMode: 'off' } };

    expect(findCorrelation('perimenstrual', journal).sampleCount).toBe(0);
  });

  it('use the stored phase when there is nothing to derive it from', () => {
    const dailyContexts = buildContexts(DATES, (date) => ({
      cyclePhase: ATTACK_DATES.includes(date) ? 'menstrual' : 'luteal',
    }));

    expect(findCorrelation('cyclePhase:menstrual', { attacks, dailyContexts }).pearsonR).toBe(1);
  });
});

describe('sample', () => {
  it.each([
    { dayCount: 29, expected: { pearsonR: null, nullReason: 'insufficientData' } },
    { dayCount: 30, expected: { pearsonR: 1, nullReason: null } },
  ])('gives r = $expected.pearsonR for $dayCount days', ({ dayCount, expected }) => {
    expect(findCorrelation('habit:alcohol', buildAlcoholJournal(dayCount))).toMatchObject(expected);
  });

  it('omits the days on which a habit is unanswered', () => {
    const journal = { attacks, ...buildAlcoholHabit(listLastDates(12), []) };

    expect(findCorrelation('habit:alcohol', journal).sampleCount).toBe(12);
  });

  it('omits untracked days', () => {
    const untrackedRanges = [{ startDate: '2026-06-01', endDate: '2026-06-04' }];
    const journal = { ...buildAlcoholJournal(40), untrackedRanges };

    expect(findCorrelation('habit:alcohol', journal).sampleCount).toBe(26);
  });

  it('includes an archived habit', () => {
    const habits = [buildHabit({ id: 'alcohol', archived: true })];

    expect(findCorrelation('habit:alcohol', { ...buildAlcoholJournal(40), habits }).pearsonR).toBe(
      1,
    );
  });

  it.each([
    { nullReason: 'onlyYesAnswers', yesDates: DATES, attackDates: ATTACK_DATES },
    { nullReason: 'constantFactor', yesDates: [], attackDates: ATTACK_DATES },
    { nullReason: 'noAttackDay', yesDates: ATTACK_DATES, attackDates: [] },
    { nullReason: 'onlyAttackDays', yesDates: ATTACK_DATES, attackDates: DATES },
  ])('gives a null r with the reason $nullReason', ({ nullReason, yesDates, attackDates }) => {
    const journal = { attacks: buildAttacksOn(attackDates), ...buildAlcoholHabit(DATES, yesDates) };

    expect(findCorrelation('habit:alcohol', journal)).toMatchObject({
      pearsonR: null,
      isNotable: false,
      nullReason,
    });
  });
});

describe('labels', () => {
  it.each([
    { overlapDayCount: 13, expected: { pearsonR: 0.3, isNotable: true } },
    { overlapDayCount: 12, expected: { pearsonR: 0.2, isNotable: false } },
  ])(
    'set isNotable to $expected.isNotable at r = $expected.pearsonR',
    ({ overlapDayCount, expected }) => {
      const dates = listLastDates(40);
      const journal = {
        periodDayCount: 40,
        attacks: buildAttacksOn(dates.slice(0, 20)),
        ...buildAlcoholHabit(dates, dates.slice(20 - overlapDayCount, 40 - overlapDayCount)),
      };

      expect(findCorrelation('habit:alcohol', journal)).toMatchObject(expected);
    },
  );

  it('warn about a notable r without a supported exposure', () => {
    const journal = { attacks, ...buildAlcoholHabit(DATES, ATTACK_DATES) };

    expect(findCorrelation('habit:alcohol', journal).hasSampleWarning).toBe(true);
  });

  it('do not warn about a notable r with a supported exposure', () => {
    expect(findCorrelation('habit:alcohol', buildAlcoholJournal(40)).hasSampleWarning).toBe(false);
  });
});
