import { parseCells } from '../../../../test/importCsv';

describe('medications', () => {
  it.each([
    ['ZOMIG.', ['Zomig']],
    ['Zomig 2,5 mg, Advil', ['Zomig', 'Advil']],
    ['Relpax puis Doliprane et Primpéran', ['Relpax', 'Doliprane', 'Primpéran']],
    ['sumatriptan + naproxen', ['Sumatriptan', 'Naproxen']],
    ['Maxalt - Aleve', ['Maxalt', 'Aleve']],
    ['Maxalt/Aleve', ['Maxalt', 'Aleve']],
    ['Zomig avec Doliprane', ['Zomig', 'Doliprane']],
    ['Doliprane + Codoliprane', ['Doliprane', 'Codoliprane']],
    ['paracétamol + codéine', ['Paracetamol + codeine']],
    ['Tylenol with codeine', ['Paracetamol + codeine']],
    ['ergotamine + caffeine', ['Ergotamine + caffeine']],
    ['Advil (2 tablets, with food)', ['Advil']],
    ['Zomig + Vogalène 7,5 mg', ['Zomig', 'Vogalène']],
  ])('finds the names in %s', (text, expectedNames) => {
    const { intakes } = parseCells({ Medication: text });

    expect(intakes.map(({ medicationName }) => medicationName)).toEqual(expectedNames);
  });

  it.each(['No medication', 'aucun', 'rien', '-', 'n/a', '0'])(
    'reads "%s" as no intake',
    (text) => {
      expect(parseCells({ Medication: text })).toMatchObject({ intakes: [], noteLines: [] });
    },
  );

  it.each(['pas de Zomig', 'forgot my sumatriptan', 'yes', '2 cp'])(
    'keeps "%s" in the notes, with no intake',
    (text) => {
      expect(parseCells({ Medication: text })).toMatchObject({
        intakes: [],
        noteLines: [`Medication: ${text}`],
      });
    },
  );

  it('keeps a remark about an intake in the notes', () => {
    expect(parseCells({ Medication: 'Zomig 2h later' })).toMatchObject({
      intakes: [{ medicationName: 'Zomig', takenAt: null }],
      noteLines: ['Medication: Zomig 2h later'],
    });
  });

  it('reads a Yes or a dose under a header that names the medication', () => {
    expect(
      parseCells({ 'Sumatriptan (mg)': '50', Ibuprofen: 'x', Zomig: 'no' }).intakes,
    ).toMatchObject([
      { medicationName: 'Sumatriptan', dose: '50 mg' },
      { medicationName: 'Ibuprofen', dose: '' },
    ]);
  });

  it('names a substance in the language of the app', () => {
    expect(parseCells({ Medication: 'ibuprofen' }, { language: 'fr' }).intakes).toMatchObject([
      { medicationName: 'Ibuprofène' },
    ]);
  });
});

describe('doses', () => {
  it.each([
    [{ Medication: '2x Ibuprofen 400mg Oral' }, ['2x 400mg Oral']],
    [{ Medication: 'Zomig (1/2 cp)' }, ['1/2 cp']],
    [{ Medication: 'Doliprane1000' }, ['1000']],
    [{ Medication: 'Relpax', 'Dose (mg)': '40' }, ['40 mg']],
    [{ Medication: 'Zomig, Advil', Dose: '2,5 mg + 400 mg' }, ['2,5 mg', '400 mg']],
    [{ 'Med 1': 'Zomig', 'Dose 1': '1 cp', 'Med 2': 'Advil', 'Dose 2': '2 cp' }, ['1 cp', '2 cp']],
  ])('reads %j', (cells, expectedDoses) => {
    expect(parseCells(cells).intakes.map(({ dose }) => dose)).toEqual(expectedDoses);
  });

  it('reports one dose for two medications instead of assigning it', () => {
    expect(parseCells({ Medication: 'Zomig, Advil', Dose: '400 mg' })).toMatchObject({
      intakes: [{ dose: '' }, { dose: '' }],
      unreadLines: ['Dose: 400 mg'],
    });
  });
});

describe('intake times of an attack on 14 March', () => {
  it.each([
    [{ Medication: 'Zomig à 9h30' }, '14T09:30'],
    [{ Medication: 'Maxalt 10mg (2pm)' }, '14T14:00'],
    [{ Medication: 'Zomig', 'Heure de prise': '7h30' }, '14T07:30'],
    [{ Time: '23:00', Medication: 'Zomig', 'Time taken': '01:00' }, '15T01:00'],
    [{ Medication: 'Zomig', 'Time taken': '15/03/2026 10:00' }, '15T10:00'],
  ])('reads %j', (cells, expectedTime) => {
    expect(parseCells(cells).intakes).toMatchObject([
      { takenAt: `2026-03-${expectedTime}:00+01:00` },
    ]);
  });

  it.each(['after lunch', '2026-07-01 10:00'])('reports the unusable time "%s"', (text) => {
    expect(parseCells({ Medication: 'Zomig', 'Time taken': text })).toMatchObject({
      intakes: [{ takenAt: null }],
      unreadLines: [`Time taken: ${text}`],
    });
  });
});
