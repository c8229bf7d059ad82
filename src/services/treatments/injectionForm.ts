import {
  deleteInjectionRow,
  findInjection,
  listLatestInjections,
  upsertInjection,
} from '../../data/injectionRepository';
import {
  findMedication,
  insertMedicationIfAbsent,
  listMedications,
  setInjectionStopDate,
} from '../../data/medicationRepository';
import { getInstantDate, getNow } from '../../domain/instants';
import type { InjectionDraft } from '../../domain/treatments/drafts';
import { getDefaultIntervalDays } from '../../domain/treatments/injections';
import {
  hasErrors,
  InvalidDraftError,
  validateInjectionDraft,
} from '../../domain/treatments/validation';
import type { Dependencies } from '../../types/dependencies';
import type { Injection, Medication } from '../../types/medication';

export interface InjectionFormData {
  initialDraft: InjectionDraft;
  isNew: boolean;
  medications: Medication[];
  latestInjections: Injection[];
}

/**
 * Loads an injection, or without `injectionId` a new one with `medicationId` preselected.
 * Returns null for a deleted injection.
 */
export function loadInjectionForm(
  { database, clock, random }: Dependencies,
  { injectionId, medicationId }: { injectionId?: string; medicationId?: string },
): Promise<InjectionFormData | null> {
  return database.runQuery(async (connection) => {
    const medications = await listMedications(connection);
    const latestInjections = await listLatestInjections(connection);
    const isNew = injectionId === undefined;
    const injection = isNew
      ? {
          id: random.createId(),
          medicationId,
          givenAt: getNow(clock),
          intervalDays: getDefaultIntervalDays(latestInjections, medicationId),
          site: '',
        }
      : await findInjection(connection, injectionId);
    if (injection === null) {
      return null;
    }
    const initialDraft = {
      id: injection.id,
      medication: medications.find(({ id }) => id === injection.medicationId) ?? null,
      givenAt: injection.givenAt,
      intervalText: String(injection.intervalDays),
      site: injection.site,
    };
    return { initialDraft, isNew, medications, latestInjections };
  });
}

/** An injection dated after its medication's stop date resumes the treatment. */
export function saveInjection(
  { database, clock }: Dependencies,
  draft: InjectionDraft,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const { id, medication, givenAt } = draft;
    const errors = validateInjectionDraft(draft, getNow(clock));
    if (medication === null || hasErrors(errors)) {
      throw new InvalidDraftError(errors);
    }
    await insertMedicationIfAbsent(connection, { ...medication, isPreventive: true });
    await upsertInjection(connection, {
      id,
      medicationId: medication.id,
      givenAt,
      intervalDays: Number(draft.intervalText),
      site: draft.site.trim(),
    });
    const stopDate = (await findMedication(connection, medication.id))?.injectionStopDate;
    if (stopDate && getInstantDate(givenAt) > stopDate) {
      await setInjectionStopDate(connection, medication.id, null);
    }
  });
}

export function deleteInjection({ database }: Dependencies, injectionId: string): Promise<void> {
  return database.runTransaction((connection) => deleteInjectionRow(connection, injectionId));
}
