import { type CatalogEntry, MEDICATION_CATALOG } from '../../constants/medicationCatalog';
import { type Medication, type MedicationClass, medicationSchema } from '../../types/medication';
import { normalizeText } from '../text';

export interface CatalogMatch {
  entry: CatalogEntry;
  /** The substance name or alias that matched. */
  name: string;
}

/** Returns the words of `text` between single spaces, so that `includes` matches whole words. */
function toWordSequence(text: string): string {
  return ` ${(normalizeText(text).match(/[a-z]+/g) ?? []).join(' ')} `;
}

const NAMES_LONGEST_FIRST = MEDICATION_CATALOG.flatMap((entry) =>
  [entry.en, entry.fr, ...entry.aliases].map((name) => ({
    entry,
    name,
    words: toWordSequence(name),
  })),
).sort((a, b) => b.words.length - a.words.length);

/** Returns the entry with the longest whole name in `text`: "Dafalgan codéine" is not "Dafalgan". */
export function findCatalogEntry(text: string): CatalogEntry | null {
  const textWords = toWordSequence(text);
  return NAMES_LONGEST_FIRST.find(({ words }) => textWords.includes(words))?.entry ?? null;
}

/** Returns one match per entry that has a word starting with `query`, shortest name first. */
export function searchCatalog(query: string): CatalogMatch[] {
  const prefix = toWordSequence(query).trimEnd();
  if (prefix === '') {
    return [];
  }
  const matches = NAMES_LONGEST_FIRST.filter(({ words }) => words.includes(prefix)).reverse();
  return matches.filter((match) => match === matches.find(({ entry }) => entry === match.entry));
}

export function isPreventiveClass(medicationClass: MedicationClass): boolean {
  return medicationClass === 'preventive' || medicationClass === 'antiCgrp';
}

export function createMedication(
  fields: Pick<Medication, 'id' | 'name' | 'class'> & Partial<Medication>,
): Medication {
  return medicationSchema.parse({ isPreventive: isPreventiveClass(fields.class), ...fields });
}

/** Ignores case and accents. */
export function findMedicationByName(medications: Medication[], name: string): Medication | null {
  const normalizedName = normalizeText(name);
  return (
    medications.find((medication) => normalizeText(medication.name) === normalizedName) ?? null
  );
}
