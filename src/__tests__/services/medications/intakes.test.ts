import { buildAttack, buildIntake } from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { SUMATRIPTAN } from '../../../../test/treatmentBuilders';
import {
  loadIntakeForm,
  loadMonthIntakes,
  saveIntake,
} from '../../../services/medications/intakes';

const OPEN_ATTACK = buildAttack({
  id: 'open',
  status: 'open',
  startAt: '2026-06-30T10:00:00+02:00',
});

async function submitForm(dependencies, changes, intakeId) {
  const { initialDraft } = await loadIntakeForm(dependencies, intakeId);
  await saveIntake(dependencies, { ...initialDraft, medication: SUMATRIPTAN, ...changes });
  return loadMonthIntakes(dependencies, '2026-06');
}

describe('saveIntake', () => {
  it('stores an intake without an attack, with its new medication', async () => {
    expect(await submitForm(await createTestDependencies(), { dose: '50 mg' })).toMatchObject([
      {
        attackId: null,
        takenAt: '2026-06-30T15:00:00+02:00',
        dose: '50 mg',
        medication: SUMATRIPTAN,
      },
    ]);
  });

  it.each([
    ['2026-06-30T10:00:00+02:00', 'open'],
    ['2026-06-29T20:00:00+02:00', null],
  ])('during an open attack gives an intake at %s the attackId %s', async (takenAt, attackId) => {
    const dependencies = await createTestDependencies({ attacks: [OPEN_ATTACK] });

    expect(await submitForm(dependencies, { takenAt })).toMatchObject([{ attackId }]);
  });

  it('updates a stored intake in place', async () => {
    const intake = buildIntake({
      medicationId: SUMATRIPTAN.id,
      takenAt: '2026-06-30T11:00:00+02:00',
    });
    const dependencies = await createTestDependencies({
      attacks: [OPEN_ATTACK],
      medications: [SUMATRIPTAN],
      medicationIntakes: [intake],
    });

    expect(await submitForm(dependencies, { dose: '100 mg' }, intake.id)).toMatchObject([
      { ...intake, dose: '100 mg' },
    ]);
  });

  it.each([
    [{ takenAt: '2026-06-30T15:01:00+02:00' }, 'inFuture'],
    [{ medication: null }, 'medicationMissing'],
  ])('rejects %j with %s', async (changes, errorCode) => {
    await expect(submitForm(await createTestDependencies(), changes)).rejects.toThrow(errorCode);
  });
});
