import type { Medication, MedicationIntake } from '../../types/medication';
import { indexById } from '../collections';

export interface IntakeWithMedication extends MedicationIntake {
  medication: Medication;
}

export function joinMedications(
  intakes: MedicationIntake[],
  medications: Medication[],
): IntakeWithMedication[] {
  const medicationsById = indexById(medications);
  return intakes.map((intake) => {
    const medication = medicationsById.get(intake.medicationId);
    if (medication === undefined) {
      throw new Error(`medications must include medicationId ${intake.medicationId}`);
    }
    return { ...intake, medication };
  });
}

export function hasTriptanIntake(intakes: IntakeWithMedication[]): boolean {
  return intakes.some(({ medication }) => medication.class === 'triptan');
}
