import { listLatestInjections } from '../../data/injectionRepository';
import { listMedications, upsertMedication } from '../../data/medicationRepository';
import { listPreventiveSchedules } from '../../data/preventiveRepository';
import { getToday } from '../../domain/instants';
import { createMedication, findCatalogEntry } from '../../domain/medications/catalog';
import type { MedicationDraft } from '../../domain/treatments/drafts';
import { isTreatmentOngoing, listInjectedTreatments } from '../../domain/treatments/injections';
import { isScheduleOngoing } from '../../domain/treatments/schedules';
import {
  hasErrors,
  InvalidDraftError,
  validateMedicationDraft,
} from '../../domain/treatments/validation';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Medication } from '../../types/medication';
import type { CalendarDate } from '../../types/primitives';

export interface MedicationFormData {
  initialDraft: MedicationDraft;
  isNew: boolean;
  /** True while a dose or an injection is still to come. */
  hasOngoingTreatment: boolean;
  medications: Medication[];
}

async function hasOngoingTreatment(
  connection: SqlConnection,
  medication: Medication,
  today: CalendarDate,
): Promise<boolean> {
  const schedules = await listPreventiveSchedules(connection);
  const latestInjections = await listLatestInjections(connection);
  return (
    listInjectedTreatments([medication], latestInjections).some(isTreatmentOngoing) ||
    schedules.some(
      (schedule) => schedule.medicationId === medication.id && isScheduleOngoing(schedule, today),
    )
  );
}

/** Loads a medication, or a new one without `medicationId`. Returns null for an unknown id. */
export function loadMedicationForm(
  { database, clock, random }: Dependencies,
  medicationId?: string,
): Promise<MedicationFormData | null> {
  return database.runQuery(async (connection) => {
    const medications = await listMedications(connection);
    if (medicationId === undefined) {
      const id = random.createId();
      const initialDraft = { id, name: '', class: null, isPreventive: false, archived: false };
      return { initialDraft, isNew: true, hasOngoingTreatment: false, medications };
    }
    const medication = medications.find(({ id }) => id === medicationId);
    if (medication === undefined) {
      return null;
    }
    return {
      initialDraft: medication,
      isNew: false,
      hasOngoingTreatment: await hasOngoingTreatment(connection, medication, getToday(clock)),
      medications,
    };
  });
}

export function saveMedication({ database }: Dependencies, draft: MedicationDraft): Promise<void> {
  return database.runTransaction(async (connection) => {
    const medications = await listMedications(connection);
    const errors = validateMedicationDraft(draft, medications);
    if (draft.class === null || hasErrors(errors)) {
      throw new InvalidDraftError(errors);
    }
    const stored = medications.find(({ id }) => id === draft.id);
    const name = draft.name.trim();
    await upsertMedication(
      connection,
      createMedication({
        ...draft,
        name,
        class: draft.class,
        externalRef: name === stored?.name ? stored.externalRef : findCatalogEntry(name)?.id,
        injectionStopDate: stored?.injectionStopDate,
      }),
    );
  });
}
