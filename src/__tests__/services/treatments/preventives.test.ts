import { buildPreventiveSchedule } from '../../../../test/builders';
import { createTestDependencies, readStoredJournal } from '../../../../test/createTestDependencies';
import { buildDailyDoses, PROPRANOLOL, SUMATRIPTAN } from '../../../../test/treatmentBuilders';
import { loadTreatmentsCard } from '../../../services/treatments/overview';
import {
  loadPreventiveDetail,
  setDoseTaken,
  stopSchedule,
} from '../../../services/treatments/preventives';
import {
  deleteSchedule,
  loadScheduleForm,
  saveSchedule,
} from '../../../services/treatments/scheduleForm';

const medicationId = PROPRANOLOL.id;
const SCHEDULE = buildPreventiveSchedule({ medicationId, startDate: '2026-06-01' });
const TODAY_DOSE = { medicationId, date: '2026-06-30', doseIndex: 0 };

function createDependencies(overrides) {
  return createTestDependencies({
    medications: [PROPRANOLOL],
    preventiveSchedules: [SCHEDULE],
    ...overrides,
  });
}

async function submitForm(dependencies, params, changes) {
  const { initialDraft } = await loadScheduleForm(dependencies, params);
  await saveSchedule(dependencies, { ...initialDraft, ...changes });
  return readStoredJournal(dependencies);
}

describe('saveSchedule', () => {
  it('ends the previous schedule the day before a change of dose', async () => {
    const journal = await submitForm(
      await createDependencies(),
      { previousScheduleId: SCHEDULE.id },
      { dosesPerDay: 2 },
    );

    expect(journal.preventiveSchedules).toEqual(
      expect.arrayContaining([
        { ...SCHEDULE, endDate: '2026-06-29' },
        expect.objectContaining({ startDate: '2026-06-30', endDate: null, dosesPerDay: 2 }),
      ]),
    );
  });

  it('keeps the break before a resumed treatment', async () => {
    const endedSchedule = { ...SCHEDULE, endDate: '2026-06-10' };
    const dependencies = await createDependencies({ preventiveSchedules: [endedSchedule] });

    const journal = await submitForm(dependencies, { previousScheduleId: SCHEDULE.id }, {});

    expect(journal.preventiveSchedules).toContainEqual(endedSchedule);
  });

  it('stores reminder times in order', async () => {
    const changes = { dosesPerDay: 2, reminderTimes: ['21:00', '07:00'] };

    const journal = await submitForm(
      await createDependencies(),
      { scheduleId: SCHEDULE.id },
      changes,
    );

    expect(journal.preventiveSchedules[0].reminderTimes).toEqual(['07:00', '21:00']);
  });

  it('stores a new medication as a preventive', async () => {
    const medication = { ...PROPRANOLOL, name: 'Rimegepant', class: 'gepant', isPreventive: false };

    const journal = await submitForm(await createTestDependencies(), {}, { medication });

    expect(journal.medications).toMatchObject([{ name: 'Rimegepant', isPreventive: true }]);
  });

  it('keeps the doses that fall outside the new dates', async () => {
    const dependencies = await createDependencies({
      preventiveDoses: buildDailyDoses('2026-06-01', 5),
    });

    const journal = await submitForm(
      dependencies,
      { scheduleId: SCHEDULE.id },
      { startDate: '2026-06-20' },
    );

    expect(journal.preventiveDoses).toHaveLength(5);
  });

  it.each([
    ['medicationMissing', {}, {}],
    ['acuteMedication', {}, { medication: SUMATRIPTAN }],
    ['scheduleOverlap', {}, { medication: PROPRANOLOL }],
    [
      'scheduleOverlap',
      {},
      { medication: PROPRANOLOL, startDate: '2026-05-01', endDate: '2026-06-01' },
    ],
    ['endBeforeStart', { scheduleId: SCHEDULE.id }, { endDate: '2026-05-31' }],
    ['notAfterPrevious', { previousScheduleId: SCHEDULE.id }, { startDate: '2026-06-01' }],
  ])('rejects a draft with %s', async (errorCode, params, changes) => {
    await expect(submitForm(await createDependencies(), params, changes)).rejects.toThrow(
      errorCode,
    );
  });
});

describe('deleteSchedule', () => {
  it('deletes only the doses that no other schedule covers', async () => {
    const earlierSchedule = buildPreventiveSchedule({
      medicationId,
      startDate: '2026-05-01',
      endDate: '2026-06-01',
    });
    const dependencies = await createDependencies({
      preventiveSchedules: [earlierSchedule, SCHEDULE],
      preventiveDoses: buildDailyDoses('2026-05-31', 4),
    });

    await deleteSchedule(dependencies, SCHEDULE.id);

    const { preventiveDoses } = await readStoredJournal(dependencies);
    expect(preventiveDoses.map(({ date }) => date).sort()).toEqual(['2026-05-31', '2026-06-01']);
  });
});

describe('stopSchedule', () => {
  it('removes the later doses from Home', async () => {
    const dependencies = await createDependencies();

    await stopSchedule(dependencies, SCHEDULE, '2026-06-29');

    expect((await loadTreatmentsCard(dependencies)).todayDoses).toEqual([]);
  });

  it.each(['2026-05-31', '2026-07-01'])('rejects the stopDate %s', async (stopDate) => {
    await expect(stopSchedule(await createDependencies(), SCHEDULE, stopDate)).rejects.toThrow(
      `stopDate must be in [2026-06-01, 2026-06-30], got ${stopDate}`,
    );
  });
});

describe('setDoseTaken', () => {
  it('keeps one row per dose', async () => {
    const dependencies = await createDependencies();

    await setDoseTaken(dependencies, TODAY_DOSE, true);
    await setDoseTaken(dependencies, TODAY_DOSE, false);

    expect((await readStoredJournal(dependencies)).preventiveDoses).toMatchObject([
      { taken: false },
    ]);
  });

  it('marks only the given dose of the day', async () => {
    const dependencies = await createDependencies({
      preventiveSchedules: [{ ...SCHEDULE, dosesPerDay: 2 }],
    });

    await setDoseTaken(dependencies, { ...TODAY_DOSE, doseIndex: 1 }, true);

    const { todayDoses } = await loadTreatmentsCard(dependencies);
    expect(todayDoses.map(({ isTaken }) => isTaken)).toEqual([false, true]);
  });

  it('rejects a future date', async () => {
    const futureDose = { ...TODAY_DOSE, date: '2026-07-01' };

    await expect(setDoseTaken(await createDependencies(), futureDose, true)).rejects.toThrow(
      RangeError,
    );
  });
});

describe('loadPreventiveDetail', () => {
  it('returns the adherence over 30 and 90 days', async () => {
    const dependencies = await createDependencies({
      preventiveSchedules: [{ ...SCHEDULE, startDate: '2026-01-01' }],
      preventiveDoses: buildDailyDoses('2026-05-22', 20),
    });

    expect((await loadPreventiveDetail(dependencies, medicationId)).adherencePeriods).toMatchObject(
      [
        { dayCount: 30, takenCount: 10, scheduledCount: 29 },
        { dayCount: 90, takenCount: 20, scheduledCount: 89 },
      ],
    );
  });
});
