import type { Attack } from '../../types/attack';
import type { ImportedAttack } from '../../types/csvImport';
import type { MedicationIntake } from '../../types/medication';

/** An intake whose name is not in `medicationIdsByName` becomes a line of the notes. */
export function createAttackRecords(
  importedAttack: ImportedAttack,
  medicationIdsByName: Map<string, string>,
  createId: () => string,
): { attack: Attack; intakes: MedicationIntake[] } {
  const { startAt, endAt, headacheType, intensity, locations, symptoms } = importedAttack;
  const attackId = createId();
  const noteLines = new Set(importedAttack.noteLines);
  const intakes: MedicationIntake[] = [];
  for (const { medicationName, takenAt, dose, noteLine } of importedAttack.intakes) {
    const medicationId = medicationIdsByName.get(medicationName);
    if (medicationId === undefined) {
      noteLines.add(noteLine);
    } else {
      intakes.push({ id: createId(), attackId, medicationId, takenAt: takenAt ?? startAt, dose });
    }
  }
  const attack: Attack = {
    id: attackId,
    startAt,
    endAt,
    status: 'closed',
    headacheType,
    functionalImpact: null,
    intensity,
    locations,
    symptoms,
    notes: [...noteLines].join('\n'),
    triptanEfficacy: null,
    source: 'import',
    contextId: null,
  };
  return { attack, intakes };
}
