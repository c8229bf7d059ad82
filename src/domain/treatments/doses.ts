import type { PreventiveDose } from '../../types/medication';

/** Identifies one scheduled dose. */
export type DoseKey = Pick<PreventiveDose, 'medicationId' | 'date' | 'doseIndex'>;

export function isDoseTaken(doses: PreventiveDose[], key: DoseKey): boolean {
  return doses.some(
    ({ medicationId, date, doseIndex, taken }) =>
      taken &&
      date === key.date &&
      doseIndex === key.doseIndex &&
      medicationId === key.medicationId,
  );
}
