import type { Medication } from '../../types/medication';
import type { Language } from '../../types/settings';
import { normalizeText } from '../text';
import { type CatalogMatch, findMedicationByName, searchCatalog } from './catalog';

const MAX_CATALOG_MATCH_COUNT = 6;

interface MedicationSearchResult {
  ownMedications: Medication[];
  /** Catalogue entries that the user does not have yet. */
  catalogMatches: CatalogMatch[];
}

/** With an empty `query`, returns no catalogue entry: the app never suggests a medication. */
export function searchMedications(
  medications: Medication[],
  query: string,
  language: Language,
): MedicationSearchResult {
  const normalizedQuery = normalizeText(query);
  const ownMedications = new Set(
    medications.filter(({ name }) => normalizeText(name).includes(normalizedQuery)),
  );
  const catalogMatches: CatalogMatch[] = [];

  for (const match of searchCatalog(query)) {
    const ownMedication =
      medications.find(({ externalRef }) => externalRef === match.entry.id) ??
      findMedicationByName(medications, match.entry[language]);
    if (ownMedication) {
      ownMedications.add(ownMedication);
    } else {
      catalogMatches.push(match);
    }
  }
  return {
    ownMedications: [...ownMedications].sort((a, b) => a.name.localeCompare(b.name)),
    catalogMatches: catalogMatches.slice(0, MAX_CATALOG_MATCH_COUNT),
  };
}
