import { buildCsvTable, readCsvText } from '../../../../test/importCsv';

function matchField(header: string, text = '') {
  return buildCsvTable({ Date: '2026-03-14', [header]: text }).columns[1].field;
}

function listFields(text: string) {
  return readCsvText(text).columns.map(({ field }) => field);
}

describe('column matching', () => {
  it.each([
    ['Heure de début', 'start'],
    ['start_time', 'start'],
    ['When did it start?', 'start'],
    ['FIN DE LA CRISE', 'end'],
    ['endDate', 'end'],
    ['Duree (min)', 'duration'],
    ['Pain level 0-10', 'intensity'],
    ['Intensité de la douleur', 'intensity'],
    ['Migraine?', 'headacheType'],
    ['Côté', 'painZones'],
    ['Symptômes associés', 'symptoms'],
    ['Nausées', 'symptoms'],
    ['Aura', 'premonitorySymptoms'],
    ['Médicament(s) pris', 'medication'],
    ['Medication 2', 'medication'],
    ['Sumatriptan (mg)', 'medication'],
    ['Heure de prise', 'intakeTime'],
    ['Commentaires', 'notes'],
  ])('matches the header %s to %s', (header, expectedField) => {
    expect(matchField(header)).toBe(expectedField);
  });

  it.each([
    'Sleep duration',
    'Heure de coucher',
    'Date des règles',
    'Stress level',
    'Traitement de fond',
    'Attack #',
  ])('does not take %s for a field of the attack', (header) => {
    expect(matchField(header)).toBe('labelledNote');
  });

  it.each([
    ['Geohash', 'u05kq5'],
    ['Latitude', '45.76'],
    ['Ville', 'Lyon'],
    ['Location', 'Office'],
    ['Attack Location', 'Home'],
    ['Extra', '45.7640, 4.8357'],
  ])('ignores the geographic column %s holding %s', (header, text) => {
    expect(matchField(header, text)).toBe('ignored');
  });

  it.each(['Left temple', 'à droite', 'toute la tête'])(
    'reads Location as pain zones if it holds %s',
    (text) => {
      expect(matchField('Location', text)).toBe('painZones');
    },
  );

  it('matches the start and the medications by content under unknown headers', () => {
    const fields = listFields('Datum;Beginn;Stärke;Medikament\n14.03.2026;08:00;5;Sumatriptan');

    expect(fields).toEqual(['start', 'start', 'labelledNote', 'medication']);
  });

  it('matches by header a wide spreadsheet that only shares "#" with Migraine Buddy', () => {
    const text = `#,Intensity,Date${',Extra'.repeat(16)}\n1,5,2026-03-14${','.repeat(16)}`;

    expect(listFields(text).slice(1, 3)).toEqual(['intensity', 'start']);
  });
});
