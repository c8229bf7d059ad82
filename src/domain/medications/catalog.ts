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

/** Ingredients of a combination that have no entry of their own. */
const ADDITIVE_IDS = new Map([
  ['caffeine', 'caffeine'],
  ['cafeine', 'caffeine'],
  ['opium', 'opium'],
]);

/** Words that turn a simple analgesic into a combination, as in "Nurofen Plus". */
const COMBINATION_MARKER = /\b(plus(?! tard)|extra(?! strength)|dual|\w+codone|\w+codeine)\b/;

/** "Tylenol 3" contains codeine, unlike "Tylenol 3 tablets". */
const NUMBERED_TYLENOL = /tylenol ?(#|no\.? ?)?[34]\b(?! ?(x|g|tab|pill|cap|time|[ap]m|:))/i;

/** A combination's id lists its ingredients. */
function listIngredientIds(entry: CatalogEntry): string[] {
  return entry.id.split(' + ');
}

function toIngredientKey(ingredientIds: string[]): string {
  return [...new Set(ingredientIds)].sort().join();
}

const ENTRIES_BY_INGREDIENTS = new Map(
  MEDICATION_CATALOG.map((entry) => [toIngredientKey(listIngredientIds(entry)), entry]),
);

const MATCHES_BY_WORDS = new Map(NAMES_LONGEST_FIRST.map((match) => [match.words.trim(), match]));
const ANY_NAME = new RegExp(`\\b(?:${[...MATCHES_BY_WORDS.keys()].join('|')})\\b`, 'g');

/** Takes whole names out of `text`, longest first: "Dafalgan codéine" is not "Dafalgan". */
function extractNames(text: string): { matches: CatalogMatch[]; otherWords: string[] } {
  const textWords = toWordSequence(text.replace(NUMBERED_TYLENOL, 'Tylenol with codeine'));
  const names = textWords.match(ANY_NAME) ?? [];
  return {
    matches: names.flatMap((words) => MATCHES_BY_WORDS.get(words) ?? []),
    otherWords: textWords.replace(ANY_NAME, '').match(/\w+/g) ?? [],
  };
}

/**
 * Returns the entry that has exactly the ingredients named in `text`, and the words that name none.
 * Returns null for an unknown name or combination, whose class only the user can give.
 */
export function identifyMedication(text: string): (CatalogMatch & { otherWords: string[] }) | null {
  const { matches, otherWords } = extractNames(text);
  const ingredientIds = matches.flatMap(({ entry }) => listIngredientIds(entry));
  if (matches.every(({ entry }) => entry.class === 'analgesic' || entry.class === 'nsaid')) {
    if (COMBINATION_MARKER.test(otherWords.join(' '))) {
      return null;
    }
    ingredientIds.push(...otherWords.flatMap((word) => ADDITIVE_IDS.get(word) ?? []));
  }
  const entry = ENTRIES_BY_INGREDIENTS.get(toIngredientKey(ingredientIds));
  if (entry === undefined) {
    return null;
  }
  const name = matches.find((match) => match.entry === entry)?.name ?? entry.en;
  return { entry, name, otherWords };
}

export function findCatalogEntry(text: string): CatalogEntry | null {
  return identifyMedication(text)?.entry ?? null;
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
