import { findOpenAttack } from '../../data/attackRepository';
import {
  findIntake,
  listIntakes,
  listLatestIntakes,
  upsertIntakes,
} from '../../data/intakeRepository';
import { insertMedicationIfAbsent, listMedications } from '../../data/medicationRepository';
import { getMonthRange } from '../../domain/dates';
import { getElapsedMs, getNow } from '../../domain/instants';
import { type IntakeWithMedication, joinMedications } from '../../domain/medications/intakes';
import type { IntakeDraft } from '../../domain/treatments/drafts';
import {
  hasErrors,
  InvalidDraftError,
  validateIntakeDraft,
} from '../../domain/treatments/validation';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Medication, MedicationIntake } from '../../types/medication';
import type { CalendarMonth } from '../../types/primitives';

export interface IntakeFormData {
  initialDraft: IntakeDraft;
  isNew: boolean;
  medications: Medication[];
  latestIntakes: MedicationIntake[];
}

/** Returns the intakes of `month`, most recent first. */
export function loadMonthIntakes(
  { database }: Dependencies,
  month: CalendarMonth,
): Promise<IntakeWithMedication[]> {
  return database.runQuery(async (connection) => {
    const intakes = await listIntakes(connection, getMonthRange(month));
    return joinMedications(intakes.reverse(), await listMedications(connection));
  });
}

/** Loads an intake, or a new one without `intakeId`. Returns null for a deleted intake. */
export function loadIntakeForm(
  { database, clock, random }: Dependencies,
  intakeId?: string,
): Promise<IntakeFormData | null> {
  return database.runQuery(async (connection) => {
    const medications = await listMedications(connection);
    const latestIntakes = await listLatestIntakes(connection);
    if (intakeId === undefined) {
      const id = random.createId();
      const initialDraft = { id, medication: null, takenAt: getNow(clock), dose: '' };
      return { initialDraft, isNew: true, medications, latestIntakes };
    }
    const intake = await findIntake(connection, intakeId);
    if (intake === null) {
      return null;
    }
    const medication = medications.find(({ id }) => id === intake.medicationId) ?? null;
    return { initialDraft: { ...intake, medication }, isNew: false, medications, latestIntakes };
  });
}

/** A stored intake keeps its attack. A new one joins the open attack if taken after its start. */
async function resolveAttackId(
  connection: SqlConnection,
  draft: IntakeDraft,
): Promise<string | null> {
  const storedIntake = await findIntake(connection, draft.id);
  if (storedIntake) {
    return storedIntake.attackId;
  }
  const openAttack = await findOpenAttack(connection);
  return openAttack && getElapsedMs(openAttack.startAt, draft.takenAt) >= 0 ? openAttack.id : null;
}

export function saveIntake({ database, clock }: Dependencies, draft: IntakeDraft): Promise<void> {
  return database.runTransaction(async (connection) => {
    const { id, medication, takenAt, dose } = draft;
    const errors = validateIntakeDraft(draft, getNow(clock));
    if (medication === null || hasErrors(errors)) {
      throw new InvalidDraftError(errors);
    }
    const attackId = await resolveAttackId(connection, draft);
    await insertMedicationIfAbsent(connection, medication);
    await upsertIntakes(connection, [
      { id, attackId, medicationId: medication.id, takenAt, dose: dose.trim() },
    ]);
  });
}
