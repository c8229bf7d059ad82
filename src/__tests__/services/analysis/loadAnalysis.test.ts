import { createFakeClock } from '../../../../dev/fakeClock';
import { generateJournal } from '../../../../dev/scenarios/generateJournal';
import { buildAttacksOn } from '../../../../test/analysisFixtures';
import { buildAttack } from '../../../../test/builders';
import { createTestDependencies, TEST_NOW } from '../../../../test/createTestDependencies';
import { computeAnalysis } from '../../../domain/analysis/computeAnalysis';
import { loadAnalysis, loadAnalysisInput } from '../../../services/analysis/loadAnalysis';

describe('loadAnalysis', () => {
  it('gives the same figures as an analysis of the whole journal', async () => {
    const clock = createFakeClock({ now: TEST_NOW, timeZone: 'Europe/Paris' });
    const journal = {
      ...generateJournal({ clock, seed: 7, dayCount: 1500, profile: 'episodic' }),
      untrackedRanges: [{ startDate: '2025-03-01', endDate: '2025-05-31' }],
    };

    const analysis = await loadAnalysis(await createTestDependencies(journal), 90);

    expect(analysis).toEqual(computeAnalysis({ ...journal, now: TEST_NOW, periodDayCount: 90 }));
  });

  it.each([
    { status: 'closed', endAt: '2026-06-01T06:00:00+02:00' },
    { status: 'open', endAt: null },
  ])('counts the last day of a $status attack that began before every range', async (times) => {
    const dependencies = await createTestDependencies({
      settings: { journalStartDate: '2026-06-01' },
      attacks: [buildAttack({ startAt: '2026-05-29T12:00:00+02:00', ...times })],
    });

    expect((await loadAnalysis(dependencies, 30)).kpis.attackDayCount).toBe(1);
  });
});

describe('loadAnalysisInput', () => {
  it('does not read attacks that no figure uses', async () => {
    const dependencies = await createTestDependencies({
      settings: { journalStartDate: '2016-01-01' },
      attacks: buildAttacksOn(['2018-03-01', '2025-03-01']),
    });

    const { attacks } = await loadAnalysisInput(dependencies, 30);

    expect(attacks.map(({ startAt }) => startAt)).toEqual(['2025-03-01T08:00:00+02:00']);
  });
});
