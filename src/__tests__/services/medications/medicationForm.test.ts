import { buildInjection, buildIntake, buildPreventiveSchedule } from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { ERENUMAB, SUMATRIPTAN } from '../../../../test/treatmentBuilders';
import { loadMedications } from '../../../services/medications/loadMedications';
import { loadMedicationForm, saveMedication } from '../../../services/medications/medicationForm';
import { loadOveruse } from '../../../services/treatments/overuse';

async function submitForm(dependencies, changes, medicationId) {
  const { initialDraft } = await loadMedicationForm(dependencies, medicationId);
  await saveMedication(dependencies, { ...initialDraft, ...changes });
  return loadMedications(dependencies);
}

describe('saveMedication', () => {
  it('stores the trimmed name as typed', async () => {
    const medications = await submitForm(await createTestDependencies(), {
      name: ` Huile d'"été"; -- `,
      class: 'other',
    });

    expect(medications).toMatchObject([{ name: `Huile d'"été"; --` }]);
  });

  it.each([
    [{ name: '  ', class: 'other' }, 'nameMissing'],
    [{ name: 'ÉRÉNUMAB', class: 'other' }, 'nameTaken'],
    [{ name: 'Magnesium' }, 'classMissing'],
  ])('rejects %j with %s', async (changes, errorCode) => {
    const dependencies = await createTestDependencies({ medications: [ERENUMAB] });

    await expect(submitForm(dependencies, changes)).rejects.toThrow(errorCode);
  });

  it('keeps the stop date of a renamed medication', async () => {
    const dependencies = await createTestDependencies({
      medications: [{ ...ERENUMAB, injectionStopDate: '2026-06-20' }],
    });

    const medications = await submitForm(dependencies, { name: 'Aimovig' }, ERENUMAB.id);

    expect(medications).toMatchObject([{ name: 'Aimovig', injectionStopDate: '2026-06-20' }]);
  });

  it('keeps counting the intakes of an archived medication', async () => {
    const dependencies = await createTestDependencies({
      medications: [SUMATRIPTAN],
      medicationIntakes: [buildIntake({ medicationId: SUMATRIPTAN.id })],
    });

    await submitForm(dependencies, { archived: true }, SUMATRIPTAN.id);

    expect((await loadOveruse(dependencies)).month.mohDates.size).toBe(1);
  });
});

describe('loadMedicationForm', () => {
  const medicationId = ERENUMAB.id;

  it.each([
    ['an injection', true, { injections: [buildInjection({ medicationId })] }],
    [
      'an open schedule',
      true,
      { preventiveSchedules: [buildPreventiveSchedule({ medicationId })] },
    ],
    [
      'a schedule that ends today',
      false,
      { preventiveSchedules: [buildPreventiveSchedule({ medicationId, endDate: '2026-06-30' })] },
    ],
  ])('with %s returns hasOngoingTreatment %s', async (_description, expected, rows) => {
    const dependencies = await createTestDependencies({ medications: [ERENUMAB], ...rows });

    expect((await loadMedicationForm(dependencies, medicationId)).hasOngoingTreatment).toBe(
      expected,
    );
  });
});
