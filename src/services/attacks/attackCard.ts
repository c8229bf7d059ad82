import { findLatestAttack, findOpenAttack, updateAttack } from '../../data/attackRepository';
import {
  deleteIntakes,
  listAttackIntakes,
  listLatestIntakes,
  upsertIntakes,
} from '../../data/intakeRepository';
import { insertMedicationIfAbsent, listMedications } from '../../data/medicationRepository';
import { listStartRequests } from '../../data/startRequestRepository';
import { getNow } from '../../domain/instants';
import { type IntakeWithMedication, joinMedications } from '../../domain/medications/intakes';
import type { Attack, StartRequest } from '../../types/attack';
import type { Dependencies } from '../../types/dependencies';
import type { Medication } from '../../types/medication';

const RECENT_MEDICATION_COUNT = 3;

export interface OpenAttackData {
  attack: Attack;
  intakes: IntakeWithMedication[];
  medications: Medication[];
  recentMedications: Medication[];
}

interface AttackCardData {
  open: OpenAttackData | null;
  latestAttack: Attack | null;
  /** The oldest request that awaits the user's answer. */
  startRequest: StartRequest | null;
}

export function loadAttackCard({ database }: Dependencies): Promise<AttackCardData> {
  return database.runQuery(async (connection) => {
    const [startRequest = null] = await listStartRequests(connection);
    const attack = await findOpenAttack(connection);
    if (attack === null) {
      return { open: null, latestAttack: await findLatestAttack(connection), startRequest };
    }

    const medications = await listMedications(connection);
    const intakes = joinMedications(await listAttackIntakes(connection, [attack.id]), medications);
    const latestIntakes = joinMedications(await listLatestIntakes(connection), medications);
    const usedMedications = latestIntakes.map(({ medication }) => medication);
    const acuteMedications = medications.filter(({ isPreventive }) => !isPreventive);
    const recentMedications = [...new Set([...usedMedications, ...acuteMedications])]
      .filter(({ archived }) => !archived)
      .slice(0, RECENT_MEDICATION_COUNT);
    return {
      open: { attack, intakes, medications, recentMedications },
      latestAttack: attack,
      startRequest,
    };
  });
}

export function setAttackIntensity(
  { database }: Dependencies,
  attackId: string,
  intensity: number | null,
): Promise<Attack> {
  return database.runTransaction((connection) => updateAttack(connection, attackId, { intensity }));
}

/** Logs `medication` as taken now, at the dose of its latest intake. */
export function logAttackIntake(
  { database, clock, random }: Dependencies,
  attackId: string,
  medication: Medication,
): Promise<void> {
  const takenAt = getNow(clock);
  return database.runTransaction(async (connection) => {
    await insertMedicationIfAbsent(connection, medication);
    const latestIntakes = await listLatestIntakes(connection);
    const dose = latestIntakes.find(({ medicationId }) => medicationId === medication.id)?.dose;
    await upsertIntakes(connection, [
      { id: random.createId(), attackId, medicationId: medication.id, takenAt, dose: dose ?? '' },
    ]);
  });
}

export function deleteIntake({ database }: Dependencies, intakeId: string): Promise<void> {
  return database.runTransaction((connection) => deleteIntakes(connection, [intakeId]));
}
