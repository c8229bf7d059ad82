import {
  buildAlcoholHabit,
  buildAlcoholJournal,
  buildAttacksOn,
  getPastDate,
  listLastDates,
  TODAY,
} from '../../../../test/analysisFixtures';
import { buildDailyContext, buildHabit } from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { loadShield } from '../../../services/analysis/loadShield';

/** Its mean is 50 and its standard deviation 10. */
const HRV_BASELINE = [40, 60, 40, 60, 40, 60, 50];

async function getShield(overrides) {
  return loadShield(await createTestDependencies(overrides));
}

function buildHrvContexts(todayValues, firstBaselineDaysAgo = 1) {
  return [
    buildDailyContext({ date: TODAY, ...todayValues }),
    ...HRV_BASELINE.map((hrvSdnnMs, index) =>
      buildDailyContext({ date: getPastDate(firstBaselineDaysAgo + index), hrvSdnnMs }),
    ),
  ];
}

describe('loadShield', () => {
  it('has no score without any input', async () => {
    expect((await getShield({})).score).toBeNull();
  });

  it.each([
    [{ date: '2026-06-30', pressureDelta24h: -6.1 }, 75],
    [{ date: '2026-06-30', pressureDelta24h: -6 }, 100],
    [{ date: '2026-06-30', pressureDelta24h: 9 }, 100],
    [{ date: '2026-06-29', pressureDelta24h: -9 }, null],
    [{ date: '2026-06-29', sleepMin: 359 }, 80],
    [{ date: '2026-06-29', sleepMin: 360 }, 100],
    [{ date: '2026-06-28', sleepMin: 200 }, null],
  ])('scores the context %j as %s', async (context, expected) => {
    const { score } = await getShield({ dailyContexts: [buildDailyContext(context)] });

    expect(score).toBe(expected);
  });

  it('lists the missing inputs beside the present one', async () => {
    const dailyContexts = [buildDailyContext({ date: '2026-06-29', sleepMin: 300 })];

    expect((await getShield({ dailyContexts })).inputs).toEqual([
      { kind: 'pressure', value: null, isPenalized: false },
      { kind: 'sleep', value: 300, isPenalized: true },
      { kind: 'hrv', value: null, isPenalized: false },
    ]);
  });
});

describe('HRV input', () => {
  it.each([
    [39.9, 85],
    [40, 100],
  ])('scores %d ms against a threshold of 40 ms as %d', async (hrvSdnnMs, expected) => {
    const { score } = await getShield({ dailyContexts: buildHrvContexts({ hrvSdnnMs }) });

    expect(score).toBe(expected);
  });

  it.each([
    { valueCount: 7, firstBaselineDaysAgo: 24, expected: 85 },
    { valueCount: 6, firstBaselineDaysAgo: 25, expected: null },
  ])(
    'scores $expected with $valueCount values in the previous 30 days',
    async ({ firstBaselineDaysAgo, expected }) => {
      const dailyContexts = buildHrvContexts({ hrvSdnnMs: 10 }, firstBaselineDaysAgo);

      expect((await getShield({ dailyContexts })).score).toBe(expected);
    },
  );

  it('does not compare RMSSD with an SDNN baseline', async () => {
    const { score } = await getShield({ dailyContexts: buildHrvContexts({ hrvRmssdMs: 10 }) });

    expect(score).toBeNull();
  });
});

describe('habit inputs', () => {
  const linkedJournal = buildAlcoholJournal(40);
  const pastEntries = linkedJournal.habitEntries.slice(0, -1);

  it.each([
    [true, 90],
    [false, 100],
  ])('score a linked habit answered %s today as %d', async (value, expected) => {
    const habitEntries = [...pastEntries, { habitId: 'alcohol', date: TODAY, value }];

    expect((await getShield({ ...linkedJournal, habitEntries })).score).toBe(expected);
  });

  it('list a linked habit that is unanswered today as missing', async () => {
    const { inputs } = await getShield({ ...linkedJournal, habitEntries: pastEntries });

    expect(inputs.at(-1)).toMatchObject({ habitName: 'Alcohol', value: null });
  });

  it('omit an archived habit that is unanswered today', async () => {
    const habits = [buildHabit({ id: 'alcohol', archived: true })];

    const { inputs } = await getShield({ ...linkedJournal, habits, habitEntries: pastEntries });

    expect(inputs.map(({ kind }) => kind)).toEqual(['pressure', 'sleep', 'hrv']);
  });

  it('omit a habit with a negative r', async () => {
    const habitEntries = linkedJournal.habitEntries.map((entry) => ({
      ...entry,
      value: entry.date === TODAY || !entry.value,
    }));

    expect((await getShield({ ...linkedJournal, habitEntries })).score).toBeNull();
  });

  it('omit a habit that was linked only before the last 90 days', async () => {
    const earlyDates = [95, 100, 105, 110, 115, 120].map(getPastDate);

    const { score } = await getShield({
      attacks: buildAttacksOn([...earlyDates, getPastDate(10)]),
      ...buildAlcoholHabit(listLastDates(150), [...earlyDates, TODAY]),
    });

    expect(score).toBeNull();
  });
});
