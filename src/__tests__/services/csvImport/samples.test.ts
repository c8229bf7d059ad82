import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { createTestDependencies, TEST_NOW } from '../../../../test/createTestDependencies';
import { importCsvText, previewCsvText } from '../../../../test/importCsv';
import { collectAttackDates } from '../../../domain/attacks/coverage';

function readSample(fileName: string) {
  return readFileSync(`${__dirname}/../../../../test/samples/${fileName}`, 'utf8');
}

async function importText(text: string, answers = {}) {
  return importCsvText(await createTestDependencies(), text, answers);
}

describe('migraine-buddy.csv', () => {
  const text = readSample('migraine-buddy.csv');
  const [eventHeader, eventRow, , header, firstRow, secondRow] = Papa.parse<string[]>(text).data;
  const expectedMigraine = {
    startAt: '2026-03-14T07:40:00+01:00',
    endAt: '2026-03-14T13:00:00+01:00',
    status: 'closed',
    source: 'import',
    headacheType: 'migraine',
    intensity: 7,
    locations: ['templeLeft', 'eyeLeft'],
    symptoms: [
      { phase: 'per', code: 'nausea' },
      { phase: 'per', code: 'photophobia' },
      { phase: 'pre', code: 'yawning' },
    ],
  };
  const expectedHeadache = {
    startAt: '2026-04-02T21:05:00+02:00',
    endAt: '2026-04-04T03:05:00+02:00',
    headacheType: 'other',
    intensity: 3,
    locations: ['foreheadRight'],
  };

  it('gives a migraine and another headache', async () => {
    expect((await importText(text)).attacks).toMatchObject([expectedMigraine, expectedHeadache]);
  });

  it('dates a triptan and an NSAID at the start of the migraine', async () => {
    const { attacks, intakes } = await importText(text);

    const link = { attackId: attacks[0].id, takenAt: '2026-03-14T07:40:00+01:00' };
    expect(intakes).toMatchObject([
      { ...link, dose: '1x 50mg Oral', medication: { name: 'Sumatriptan', class: 'triptan' } },
      { ...link, dose: '2x 400mg Oral', medication: { name: 'Ibuprofen', class: 'nsaid' } },
    ]);
  });

  it('keeps triggers and medication ratings in the notes', async () => {
    expect((await importText(text)).attacks[0].notes.split('\n')).toEqual([
      'Woke with it,',
      'better after a nap',
      'Potential Triggers: Stress, Lack of sleep',
      'Helpful Medication: 1x Sumatriptan 50mg Oral',
      'Unhelpful Medication: 2x Ibuprofen 400mg Oral',
    ]);
  });

  it('stores neither the geohash nor the attack location', async () => {
    const row = firstRow.with(5, 'u05kq5').with(7, 'Office');

    expect(JSON.stringify(await importText(Papa.unparse([header, row])))).not.toMatch(
      /u05kq5|Office/,
    );
  });

  it('finds the attacks below a long table of health events', async () => {
    const rows = [eventHeader, ...Array(500).fill(eventRow), [], header, firstRow];

    expect((await importText(Papa.unparse(rows))).attacks).toMatchObject([expectedMigraine]);
  });

  it('reads translated headers by position', async () => {
    const translatedHeader = header.map((name, index) => (name === '#' ? name : `Spalte ${index}`));
    const csv = Papa.unparse([translatedHeader, firstRow, secondRow], { delimiter: ';' });

    expect((await importText(csv)).attacks).toMatchObject([expectedMigraine, expectedHeadache]);
  });

  it('reads the 19 columns of an older export', async () => {
    const rows = [header, firstRow].map((row) => row.toSpliced(3, 5));

    expect((await importText(Papa.unparse(rows))).attacks).toMatchObject([expectedMigraine]);
  });
});

describe('spreadsheet-fr.csv', () => {
  it('gives two attacks with a triptan and a combination analgesic', async () => {
    expect(await importText(readSample('spreadsheet-fr.csv'))).toMatchObject({
      attacks: [
        {
          startAt: '2026-02-03T14:30:00+01:00',
          endAt: '2026-02-03T18:30:00+01:00',
          notes: 'après le déjeuner',
        },
        { startAt: '2026-02-17T07:05:00+01:00', endAt: '2026-02-17T08:35:00+01:00', notes: '' },
      ],
      intakes: [
        { medication: { class: 'triptan' } },
        { medication: { class: 'combinationAnalgesic' } },
      ],
    });
  });
});

describe('spreadsheet-en.csv', () => {
  it('gives three attacks on four attack days', async () => {
    const { attacks } = await importText(readSample('spreadsheet-en.csv'));

    expect(attacks).toHaveLength(3);
    expect([...collectAttackDates(attacks, TEST_NOW)]).toEqual([
      '2026-01-15',
      '2026-01-28',
      '2026-01-29',
      '2026-02-19',
    ]);
  });
});

describe('ambiguous-dates.csv', () => {
  const text = readSample('ambiguous-dates.csv');

  it('has no preview until the date order is given', async () => {
    expect(await previewCsvText(await createTestDependencies(), text)).toBeNull();
  });

  it.each([
    ['dmy', ['2026-04-03T09:00:00+02:00', '2026-06-05T10:00:00+02:00']],
    ['mdy', ['2026-03-04T09:00:00+01:00', '2026-05-06T10:00:00+02:00']],
  ])('follows the answer %s', async (dateOrder, expectedStarts) => {
    const { attacks } = await importText(text, { dateOrder });

    expect(attacks.map(({ startAt }) => startAt)).toEqual(expectedStarts);
  });
});
