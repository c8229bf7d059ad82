import type { Attack } from '../../types/attack';
import type { Medication } from '../../types/medication';
import {
  summarizeTriptanEfficacy,
  type TriptanEfficacySummary,
} from '../analysis/attackStatistics';
import { groupByKey } from '../collections';
import { getInstantDate } from '../instants';
import type { IntakeWithMedication } from '../medications/intakes';

export interface AttackWithIntakes extends Attack {
  intakes: IntakeWithMedication[];
}

export interface MedicationUse {
  medication: Medication;
  dayCount: number;
  intakeCount: number;
  /** The dose entered most often, or null if none was entered. */
  usualDose: string | null;
  /** Over the attacks in which this medication was the only triptan. */
  efficacy: TriptanEfficacySummary;
}

function findUsualDose(intakes: IntakeWithMedication[]): string | null {
  const doses = intakes.map(({ dose }) => dose).filter((dose) => dose !== '');
  const [mostFrequent] = [...groupByKey(doses, (dose) => dose).values()].sort(
    (a, b) => b.length - a.length,
  );
  return mostFrequent?.[0] ?? null;
}

/** An attack has one rating, so it cannot be attributed when two triptans were taken. */
function isOnlyTriptan(medicationId: string, { intakes }: AttackWithIntakes): boolean {
  const triptanIntakes = intakes.filter(({ medication }) => medication.class === 'triptan');
  return (
    triptanIntakes.length > 0 &&
    triptanIntakes.every((intake) => intake.medicationId === medicationId)
  );
}

/** Returns one entry per medication of `intakes`, by decreasing `dayCount`. */
export function listMedicationUses(
  intakes: IntakeWithMedication[],
  attacks: AttackWithIntakes[],
): MedicationUse[] {
  return [...groupByKey(intakes, ({ medication }) => medication)]
    .map(([medication, medicationIntakes]) => ({
      medication,
      dayCount: new Set(medicationIntakes.map(({ takenAt }) => getInstantDate(takenAt))).size,
      intakeCount: medicationIntakes.length,
      usualDose: findUsualDose(medicationIntakes),
      efficacy: summarizeTriptanEfficacy(
        attacks.filter((attack) => isOnlyTriptan(medication.id, attack)),
      ),
    }))
    .sort((a, b) => b.dayCount - a.dayCount);
}
