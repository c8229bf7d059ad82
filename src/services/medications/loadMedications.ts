import { listMedications } from '../../data/medicationRepository';
import type { Dependencies } from '../../types/dependencies';
import type { Medication } from '../../types/medication';

/** Returns all medications by name, archived ones included. */
export async function loadMedications({ database }: Dependencies): Promise<Medication[]> {
  const medications = await database.runQuery(listMedications);
  return medications.sort((a, b) => a.name.localeCompare(b.name));
}
