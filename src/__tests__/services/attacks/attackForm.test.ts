import { buildAttack, buildIntake, buildMedication } from '../../../../test/builders';
import { createTestDependencies, readStoredJournal } from '../../../../test/createTestDependencies';
import { removeDraftIntake } from '../../../domain/attacks/draft';
import { setAttackIntensity } from '../../../services/attacks/attackCard';
import { loadAttackForm, saveAttackDraft } from '../../../services/attacks/attackForm';
import { deleteAttack } from '../../../services/attacks/deleteAttack';
import { contextSnapshotSchema } from '../../../types/context';

async function loadTreatedAttack() {
  const dependencies = await createTestDependencies({
    attacks: [buildAttack({ id: 'attack', contextId: 'snapshot', triptanEfficacy: 2 })],
    contextSnapshots: [
      contextSnapshotSchema.parse({ id: 'snapshot', capturedAt: '2026-06-10T08:00:00+02:00' }),
    ],
    medications: [buildMedication({ id: 'triptan' })],
    medicationIntakes: [buildIntake({ id: 'intake', attackId: 'attack', medicationId: 'triptan' })],
  });
  const { initialDraft } = await loadAttackForm(dependencies, 'attack');
  return { dependencies, original: initialDraft };
}

describe('saveAttackDraft', () => {
  it('keeps a change that was stored while the form was open', async () => {
    const { dependencies, original } = await loadTreatedAttack();
    await setAttackIntensity(dependencies, 'attack', 8);

    await saveAttackDraft(dependencies, original, { ...original, notes: 'edited' });

    expect((await readStoredJournal(dependencies)).attacks).toMatchObject([
      { intensity: 8, notes: 'edited' },
    ]);
  });

  it('deletes the snapshot when the start changes', async () => {
    const { dependencies, original } = await loadTreatedAttack();

    await saveAttackDraft(dependencies, original, {
      ...original,
      startAt: '2026-06-09T08:00:00+02:00',
    });

    expect(await readStoredJournal(dependencies)).toMatchObject({
      attacks: [{ contextId: null }],
      contextSnapshots: [],
    });
  });

  it('deletes the efficacy with the last triptan intake', async () => {
    const { dependencies, original } = await loadTreatedAttack();

    await saveAttackDraft(dependencies, original, removeDraftIntake(original, 'intake'));

    expect(await readStoredJournal(dependencies)).toMatchObject({
      attacks: [{ triptanEfficacy: null }],
      medicationIntakes: [],
    });
  });

  it.each([
    [false, '2026-01-01'],
    [true, '2025-12-20'],
  ])(
    'with shouldMoveJournalStart %s, starts the journal on %s',
    async (shouldMoveJournalStart, expectedDate) => {
      const { dependencies, original } = await loadTreatedAttack();

      await saveAttackDraft(dependencies, original, {
        ...original,
        startAt: '2025-12-20T08:00:00+01:00',
        shouldMoveJournalStart,
      });

      expect((await readStoredJournal(dependencies)).settings.journalStartDate).toBe(expectedDate);
    },
  );
});

describe('deleteAttack', () => {
  it.each([
    [false, [{ id: 'intake', attackId: null }]],
    [true, []],
  ])(
    'with shouldDeleteIntakes %s, leaves the intakes %j',
    async (shouldDeleteIntakes, expectedIntakes) => {
      const { dependencies } = await loadTreatedAttack();

      await deleteAttack(dependencies, 'attack', { shouldDeleteIntakes });

      expect((await readStoredJournal(dependencies)).medicationIntakes).toMatchObject(
        expectedIntakes,
      );
    },
  );

  it('deletes the snapshot', async () => {
    const { dependencies } = await loadTreatedAttack();

    await deleteAttack(dependencies, 'attack', { shouldDeleteIntakes: false });

    expect((await readStoredJournal(dependencies)).contextSnapshots).toEqual([]);
  });
});
