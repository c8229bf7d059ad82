import {
  findAttack,
  findOpenAttack,
  insertAttack,
  updateAttack,
} from '../../data/attackRepository';
import { deleteIntakes, listAttackIntakes, upsertIntakes } from '../../data/intakeRepository';
import { insertMedicationIfAbsent, listMedications } from '../../data/medicationRepository';
import { getSettings, updateSettings } from '../../data/settingsRepository';
import {
  type AttackDraft,
  createAttackDraft,
  createPastAttack,
  getAttackChanges,
} from '../../domain/attacks/draft';
import { assertValidAttackTimes } from '../../domain/attacks/validation';
import { getEarlierDate } from '../../domain/dates';
import { getInstantDate, getNow } from '../../domain/instants';
import { joinMedications } from '../../domain/medications/intakes';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { Medication } from '../../types/medication';
import type { CalendarDate } from '../../types/primitives';
import { deleteSettledStartRequests } from './answerStartRequest';

export interface AttackFormData {
  initialDraft: AttackDraft;
  isNew: boolean;
  /** False while another attack is open. */
  canBeOpen: boolean;
  medications: Medication[];
}

/** Loads an attack, or a new one on `date` without `attackId`. Returns null for a deleted attack. */
export function loadAttackForm(
  { database, clock, random }: Dependencies,
  attackId?: string,
  date?: CalendarDate,
): Promise<AttackFormData | null> {
  return database.runQuery(async (connection) => {
    const isNew = attackId === undefined;
    const attack = isNew
      ? createPastAttack(clock, random.createId(), date)
      : await findAttack(connection, attackId);
    if (attack === null) {
      return null;
    }
    const medications = await listMedications(connection);
    const intakes = await listAttackIntakes(connection, [attack.id]);
    return {
      initialDraft: createAttackDraft(attack, joinMedications(intakes, medications)),
      isNew,
      canBeOpen: attack.status === 'open' || (await findOpenAttack(connection)) === null,
      medications,
    };
  });
}

async function saveDraftIntakes(
  connection: SqlConnection,
  original: AttackDraft,
  draft: AttackDraft,
): Promise<void> {
  const keptIds = new Set(draft.intakes.map(({ id }) => id));
  const removedIds = original.intakes.map(({ id }) => id).filter((id) => !keptIds.has(id));
  await deleteIntakes(connection, removedIds);
  for (const { medication } of draft.intakes) {
    await insertMedicationIfAbsent(connection, medication);
  }
  await upsertIntakes(connection, draft.intakes);
}

/** Stores only what differs from `original`, so a change made while the form was open survives. */
export function saveAttackDraft(
  { database, clock }: Dependencies,
  original: AttackDraft,
  draft: AttackDraft,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    assertValidAttackTimes(draft, getNow(clock));
    if (await findAttack(connection, draft.id)) {
      await updateAttack(connection, draft.id, getAttackChanges(original, draft));
    } else {
      await insertAttack(connection, draft);
    }
    await saveDraftIntakes(connection, original, draft);
    await deleteSettledStartRequests(connection, draft);
    if (draft.shouldMoveJournalStart) {
      const { journalStartDate } = await getSettings(connection);
      await updateSettings(connection, {
        journalStartDate: getEarlierDate(journalStartDate, getInstantDate(draft.startAt)),
      });
    }
  });
}
