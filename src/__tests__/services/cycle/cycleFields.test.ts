import { buildAttack, buildDailyContext } from '../../../../test/builders';
import { createTestDependencies, readStoredJournal } from '../../../../test/createTestDependencies';
import { captureNewSnapshots } from '../../../services/context/captureNewSnapshots';
import { refreshContext } from '../../../services/context/refreshContext';
import { deletePeriodStart, savePeriodStart } from '../../../services/cycle/periodStarts';
import { saveCycleSettings } from '../../../services/cycle/saveCycleSettings';
import type { Dependencies } from '../../../types/dependencies';

/** Has an attack and a daily context on 14 January, and a period start on 1 January. */
async function createCycleJournal() {
  const dependencies = await createTestDependencies({
    settings: { cycleMode: 'health' },
    periodStarts: [{ date: '2026-01-01', source: 'manual' }],
    attacks: [buildAttack({ startAt: '2026-01-14T08:00:00+01:00' })],
    dailyContexts: [
      buildDailyContext({ date: '2026-01-14', cycleDay: 14, cyclePhase: 'ovulation' }),
    ],
  });
  await captureNewSnapshots(dependencies);
  return dependencies;
}

async function readRows(dependencies: Dependencies) {
  const { dailyContexts, contextSnapshots } = await readStoredJournal(dependencies);
  return [dailyContexts[0], contextSnapshots[0]];
}

describe('stored cycle fields', () => {
  it('follow a corrected period start', async () => {
    const dependencies = await createCycleJournal();

    await savePeriodStart(dependencies, '2026-01-05', '2026-01-01');

    expect(await readRows(dependencies)).toMatchObject([{ cycleDay: 10 }, { cycleDay: 10 }]);
  });

  it('become missing when their period start is deleted', async () => {
    const dependencies = await createCycleJournal();

    await deletePeriodStart(dependencies, '2026-01-01');

    const expectedRow = { cycleDay: null, missing: expect.arrayContaining(['cycleDay']) };
    expect(await readRows(dependencies)).toMatchObject([expectedRow, expectedRow]);
  });

  it('follow a later start that changes the median length', async () => {
    const dependencies = await createCycleJournal();

    await savePeriodStart(dependencies, '2026-02-05');

    const expectedRow = { cyclePhase: 'follicular' };
    expect(await readRows(dependencies)).toMatchObject([expectedRow, expectedRow]);
  });

  it('follow a change to the male cycle', async () => {
    const dependencies = await createCycleJournal();

    await saveCycleSettings(dependencies, {
      cycleMode: 'male',
      maleCycleLength: 20,
      maleCycleStart: '2026-01-15',
    });

    const expectedRow = { cycleDay: 20, cyclePhase: 'quarter4' };
    expect(await readRows(dependencies)).toMatchObject([expectedRow, expectedRow]);
  });

  it('are not listed as missing once the cycle is off', async () => {
    const dependencies = await createCycleJournal();
    await deletePeriodStart(dependencies, '2026-01-01');

    await saveCycleSettings(dependencies, {
      cycleMode: 'off',
      maleCycleLength: 28,
      maleCycleStart: null,
    });

    expect((await readRows(dependencies)).flatMap(({ missing }) => missing)).not.toContain(
      'cycleDay',
    );
  });

  it('follow a period start from the health store', async () => {
    const dependencies = await createCycleJournal();
    const timestampMs = Date.parse('2026-06-28T12:00:00+02:00');
    dependencies.health.setSamples({
      menstrualFlow: [{ timestampMs, utcOffsetMin: null, isCycleStart: true }],
    });

    await refreshContext(dependencies);

    const { dailyContexts } = await readStoredJournal(dependencies);
    expect(dailyContexts.at(-1)).toMatchObject({ cycleDay: 3, cyclePhase: 'menstrual' });
  });
});

describe('savePeriodStart', () => {
  it.each([
    ['2026-07-01', 'date must not be in the future, got 2026-07-01'],
    ['2026-01-10', 'date 2026-01-10 is too close to the period start 2026-01-01'],
  ])('rejects %s', async (date, expectedMessage) => {
    await expect(savePeriodStart(await createCycleJournal(), date)).rejects.toThrow(
      expectedMessage,
    );
  });
});
