import { buildMedication } from '../../../../test/builders';
import { searchMedications } from '../../../domain/medications/search';

describe('searchMedications', () => {
  it('suggests nothing before the user types', () => {
    expect(searchMedications([], '', 'en').catalogMatches).toEqual([]);
  });

  it.each([
    ['zomi', 'Zolmitriptan'],
    ['ÉLÉTRI', 'Eletriptan'],
    ['dafalgan cod', 'Paracetamol + codeine'],
  ])('matches %j with %s', (query, expectedName) => {
    const { catalogMatches } = searchMedications([], query, 'en');

    expect(catalogMatches.map(({ entry }) => entry.en)).toEqual([expectedName]);
  });

  it('returns the stored medication for one of its brands, and not the catalogue entry', () => {
    const medication = buildMedication({ name: 'Sumatriptan' });

    expect(searchMedications([medication], 'imitrex', 'en')).toEqual({
      ownMedications: [medication],
      catalogMatches: [],
    });
  });
});
