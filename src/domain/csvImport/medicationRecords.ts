import type { ImportedAttack, ImportedIntake, MedicationAnswer } from '../../types/csvImport';
import type { Medication } from '../../types/medication';
import { groupByKey } from '../collections';
import { createMedication, findMedicationByName } from '../medications/catalog';
import { normalizeText } from '../text';

/** Keyed by normalized name. */
export type MedicationAnswers = ReadonlyMap<string, MedicationAnswer>;

interface ImportedMedication {
  name: string;
  catalogEntry: ImportedIntake['catalogEntry'];
  /** Every spelling of `name` in the file, which differ in case or accents. */
  spellings: string[];
  storedMedication: Medication | null;
}

interface MedicationRecords {
  newMedications: Medication[];
  /** Has no entry for a name that is not a medication. */
  medicationIdsByName: Map<string, string>;
}

export function getMedicationAnswer(
  answers: MedicationAnswers,
  name: string,
): MedicationAnswer | null {
  return answers.get(normalizeText(name)) ?? null;
}

export function addMedicationAnswer(
  answers: MedicationAnswers,
  name: string,
  answer: MedicationAnswer,
): MedicationAnswers {
  return new Map(answers).set(normalizeText(name), answer);
}

function listImportedMedications(
  attacks: ImportedAttack[],
  storedMedications: Medication[],
): ImportedMedication[] {
  const intakes = attacks.flatMap((attack) => attack.intakes);
  const entriesByName = new Map(
    intakes.map((intake) => [intake.medicationName, intake.catalogEntry]),
  );
  const spellingGroups = groupByKey([...entriesByName.keys()], normalizeText).values();
  return [...spellingGroups].map((spellings) => {
    const [name = ''] = spellings;
    const catalogEntry = entriesByName.get(name) ?? null;
    const storedMedication =
      findMedicationByName(storedMedications, name) ??
      storedMedications.find(({ externalRef }) => externalRef === catalogEntry?.id) ??
      null;
    return { name, catalogEntry, spellings, storedMedication };
  });
}

/** Returns the names that are neither in the journal nor in the catalogue. */
export function listUnknownMedicationNames(
  attacks: ImportedAttack[],
  storedMedications: Medication[],
): string[] {
  return listImportedMedications(attacks, storedMedications)
    .filter(({ catalogEntry, storedMedication }) => !catalogEntry && !storedMedication)
    .map(({ name }) => name);
}

/** Reuses a stored medication with the same name or substance, and creates the others. */
export function createMedicationRecords(
  attacks: ImportedAttack[],
  storedMedications: Medication[],
  answers: MedicationAnswers,
  createId: () => string,
): MedicationRecords {
  const records: MedicationRecords = { newMedications: [], medicationIdsByName: new Map() };
  for (const medication of listImportedMedications(attacks, storedMedications)) {
    const { name, catalogEntry, spellings, storedMedication } = medication;
    const medicationClass =
      storedMedication?.class ?? catalogEntry?.class ?? getMedicationAnswer(answers, name);
    if (medicationClass === null) {
      throw new Error(`answers must give the class of the medication "${name}"`);
    }
    if (medicationClass === 'notMedication') {
      continue;
    }
    const id = storedMedication?.id ?? createId();
    if (storedMedication === null) {
      records.newMedications.push(
        createMedication({ id, name, class: medicationClass, externalRef: catalogEntry?.id }),
      );
    }
    spellings.forEach((spelling) => records.medicationIdsByName.set(spelling, id));
  }
  return records;
}
