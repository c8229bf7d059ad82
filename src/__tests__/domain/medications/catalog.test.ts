import { MEDICATION_CATALOG } from '../../../constants/medicationCatalog';
import { findCatalogEntry, searchCatalog } from '../../../domain/medications/catalog';

describe('findCatalogEntry', () => {
  it.each([
    ['ZOMIG 2,5 mg', 'triptan'],
    ['eletriptan', 'triptan'],
    ['Zomig (zolmitriptan)', 'triptan'],
    ['Dafalgan', 'analgesic'],
    ['Tylenol Extra Strength', 'analgesic'],
    ['Tylenol 3 tablets', 'analgesic'],
    ['Tylenol 325 mg', 'analgesic'],
    ['Dafalgan codéine', 'combinationAnalgesic'],
    ['Efferalgan codéine', 'combinationAnalgesic'],
    ['Tylenol with codeine', 'combinationAnalgesic'],
    ['Tylenol #3', 'combinationAnalgesic'],
    ['codeine/acetaminophen', 'combinationAnalgesic'],
    ['Doliprane caféine', 'combinationAnalgesic'],
    ['Panadol Extra', 'combinationAnalgesic'],
  ])('classifies %s as %s', (text, expectedClass) => {
    expect(findCatalogEntry(text)?.class).toBe(expectedClass);
  });

  it.each([
    'Nurofen Plus',
    'Paracetamol Extra',
    'ibuprofen codeine',
    'aspirine caféine',
    'hydrocodone acetaminophen',
  ])('does not take the unlisted combination %s for a simple analgesic', (text) => {
    expect(findCatalogEntry(text)).toBeNull();
  });

  it.each(['', 'Zomi', 'Advilia'])('finds no whole name in "%s"', (text) => {
    expect(findCatalogEntry(text)).toBeNull();
  });

  it('finds each entry by each of its names', () => {
    const unmatchedNames = MEDICATION_CATALOG.flatMap((entry) =>
      [entry.en, entry.fr, ...entry.aliases].filter((name) => findCatalogEntry(name) !== entry),
    );

    expect(unmatchedNames).toEqual([]);
  });
});

describe('searchCatalog', () => {
  it('lists each entry with a word that starts with the query, shortest name first', () => {
    expect(searchCatalog('dafal').map(({ name }) => name)).toEqual([
      'Dafalgan',
      'Dafalgan codéine',
    ]);
  });

  it('suggests nothing for an empty query', () => {
    expect(searchCatalog(' ')).toEqual([]);
  });
});
