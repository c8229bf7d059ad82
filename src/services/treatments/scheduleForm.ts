import { insertMedicationIfAbsent, listMedications } from '../../data/medicationRepository';
import {
  deletePreventiveSchedule,
  listPreventiveSchedules,
  upsertPreventiveSchedule,
} from '../../data/preventiveRepository';
import { getToday } from '../../domain/instants';
import type { ScheduleDraft } from '../../domain/treatments/drafts';
import { endScheduleBefore, getSuccessorDates } from '../../domain/treatments/schedules';
import {
  hasErrors,
  InvalidDraftError,
  validateScheduleDraft,
} from '../../domain/treatments/validation';
import type { Dependencies } from '../../types/dependencies';
import type { Medication, PreventiveSchedule } from '../../types/medication';

export interface ScheduleFormData {
  initialDraft: ScheduleDraft;
  isNew: boolean;
  medications: Medication[];
  schedules: PreventiveSchedule[];
}

/**
 * Loads the schedule `scheduleId`, a successor to `previousScheduleId`, or with neither id a new
 * schedule. Returns null for a deleted schedule.
 */
export function loadScheduleForm(
  { database, clock, random }: Dependencies,
  { scheduleId, previousScheduleId }: { scheduleId?: string; previousScheduleId?: string },
): Promise<ScheduleFormData | null> {
  return database.runQuery(async (connection) => {
    const medications = await listMedications(connection);
    const schedules = await listPreventiveSchedules(connection);
    const formData = { isNew: scheduleId === undefined, medications, schedules };
    const sourceId = scheduleId ?? previousScheduleId;
    if (sourceId === undefined) {
      const initialDraft = {
        id: random.createId(),
        medication: null,
        startDate: getToday(clock),
        endDate: null,
        dosesPerDay: 1,
        dose: '',
        reminderTimes: [],
        previousScheduleId: null,
      };
      return { ...formData, initialDraft };
    }

    const source = schedules.find(({ id }) => id === sourceId);
    if (source === undefined) {
      return null;
    }
    const medication = medications.find(({ id }) => id === source.medicationId) ?? null;
    if (!formData.isNew) {
      return { ...formData, initialDraft: { ...source, medication, previousScheduleId: null } };
    }
    const initialDraft = {
      ...source,
      ...getSuccessorDates(source, getToday(clock)),
      id: random.createId(),
      medication,
      previousScheduleId: source.id,
    };
    return { ...formData, initialDraft };
  });
}

/** Also ends the schedule that `draft` succeeds. Doses that fall outside new dates stay stored. */
export function saveSchedule({ database }: Dependencies, draft: ScheduleDraft): Promise<void> {
  return database.runTransaction(async (connection) => {
    const { medication, previousScheduleId, ...fields } = draft;
    const schedules = await listPreventiveSchedules(connection);
    const errors = validateScheduleDraft(draft, schedules);
    if (medication === null || hasErrors(errors)) {
      throw new InvalidDraftError(errors);
    }
    const previousSchedule = schedules.find(({ id }) => id === previousScheduleId);
    if (previousSchedule) {
      const endedSchedule = endScheduleBefore(previousSchedule, draft.startDate);
      await upsertPreventiveSchedule(connection, endedSchedule);
    }
    await insertMedicationIfAbsent(connection, { ...medication, isPreventive: true });
    await upsertPreventiveSchedule(connection, {
      ...fields,
      medicationId: medication.id,
      dose: draft.dose.trim(),
      reminderTimes: [...draft.reminderTimes].sort(),
    });
  });
}

export function deleteSchedule({ database }: Dependencies, scheduleId: string): Promise<void> {
  return database.runTransaction((connection) => deletePreventiveSchedule(connection, scheduleId));
}
