import { buildAttack, buildIntake, buildMedication } from '../../../test/builders';
import { createTestDependencies } from '../../../test/createTestDependencies';
import { loadHistoryList, loadHistoryMonth } from '../../services/history/loadHistory';
import { NO_HISTORY_FILTERS } from '../../types/history';

const ALL_ATTACKS = { filters: NO_HISTORY_FILTERS, searchText: '' };

function createHistoryDependencies() {
  return createTestDependencies({
    attacks: [
      buildAttack({
        id: 'severe',
        startAt: '2026-05-31T22:00:00+02:00',
        endAt: '2026-06-01T06:00:00+02:00',
        intensity: 7,
        symptoms: [{ phase: 'per', code: 'nausea' }],
        notes: 'Après le DÉJEUNER',
      }),
      buildAttack({
        id: 'mild',
        startAt: '2026-06-10T08:00:00+02:00',
        intensity: 0,
        headacheType: 'other',
        notes: '50% better',
      }),
      buildAttack({ id: 'open', startAt: '2026-06-30T08:00:00+02:00', status: 'open' }),
    ],
    medications: [buildMedication({ id: 'triptan' })],
    medicationIntakes: [buildIntake({ attackId: 'severe', medicationId: 'triptan' })],
  });
}

async function listMatchingIds(criteria) {
  const { sections } = await loadHistoryList(
    await createHistoryDependencies(),
    { ...ALL_ATTACKS, ...criteria },
    10,
  );
  return sections.flatMap(({ data }) => data.map(({ attack }) => attack.id));
}

describe('loadHistoryList', () => {
  it.each([
    [{}, ['open', 'mild', 'severe']],
    [{ intensityBand: 'mild' }, ['mild']],
    [{ intensityBand: 'severe' }, ['severe']],
    [{ medicationId: 'triptan' }, ['severe']],
    [{ symptomCode: 'nausea' }, ['severe']],
    [{ headacheType: 'other' }, ['mild']],
    [{ status: 'open' }, ['open']],
    [{ status: 'open', symptomCode: 'nausea' }, []],
  ])('filters by %j', async (filters, expectedIds) => {
    expect(await listMatchingIds({ filters: { ...NO_HISTORY_FILTERS, ...filters } })).toEqual(
      expectedIds,
    );
  });

  it.each([
    ['dejeuner', ['severe']],
    ['%', ['mild']],
    ["' OR 1=1 --", []],
  ])('searches the notes for %j', async (searchText, expectedIds) => {
    expect(await listMatchingIds({ searchText })).toEqual(expectedIds);
  });

  it('counts a whole month even if the page ends inside it', async () => {
    const history = await loadHistoryList(await createHistoryDependencies(), ALL_ATTACKS, 1);

    expect(history).toMatchObject({
      hasMore: true,
      sections: [{ month: '2026-06', migraineCount: 1, otherCount: 1 }],
    });
  });
});

describe('loadHistoryMonth', () => {
  it('includes an attack that began in the month before', async () => {
    const items = await loadHistoryMonth(await createHistoryDependencies(), ALL_ATTACKS, '2026-06');

    expect(items.map(({ attack }) => attack.id)).toEqual(['severe', 'mild', 'open']);
  });
});
