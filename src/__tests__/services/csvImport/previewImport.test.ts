import { buildAttack, buildMedication } from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { previewCsvText, readCsvText } from '../../../../test/importCsv';
import { previewImport } from '../../../services/csvImport/previewImport';

async function previewLines(lines: string[], journal = {}) {
  return previewCsvText(await createTestDependencies(journal), lines.join('\n'));
}

describe('previewImport', () => {
  it('lists each skipped row in file order, with its reason and content', async () => {
    const { skippedRows } = await previewLines([
      'New glasses,2026-03-01',
      'Start,Duration,Pain',
      '2026-03-14 08:00,2,5',
      '2026-03-14 08:00,3,6',
      '2026-03-20 08:00,1,5,4',
      'Total,6,',
    ]);

    expect(skippedRows).toEqual([
      { rowNumber: 1, reason: 'aboveHeader', content: 'New glasses · 2026-03-01' },
      { rowNumber: 4, reason: 'repeatedInFile', content: '2026-03-14 08:00 · 3 · 6' },
      { rowNumber: 5, reason: 'tooManyCells', content: '2026-03-20 08:00 · 1 · 5 · 4' },
      { rowNumber: 6, reason: 'missingDate', content: 'Total · 6' },
    ]);
  });

  it('keeps two different rows with one date and no time', async () => {
    const { attacks } = await previewLines(['Date,Pain', '2026-03-14,5', '2026-03-14,8']);

    expect(attacks.map(({ intensity }) => intensity)).toEqual([5, 8]);
  });

  it('takes only the attacks from a diary with a row for every day', async () => {
    const { attacks } = await previewLines([
      'Date,Migraine?,Pain,Sleep',
      '2026-03-01,no,0,7',
      '2026-03-02,yes,8,5',
      '2026-03-03,,,8',
      '2026-03-04,no,3,7',
      '2026-03-05,,0,7',
      '2026-03-06,x,,6',
      '2026-03-07,,,',
    ]);

    expect(attacks).toMatchObject([
      { startAt: '2026-03-02T12:00:00+01:00', headacheType: 'migraine' },
      { startAt: '2026-03-04T12:00:00+01:00', headacheType: 'other' },
      { startAt: '2026-03-06T12:00:00+01:00', headacheType: 'migraine' },
    ]);
  });

  it('takes each row of a bare list of dates as an attack', async () => {
    expect((await previewLines(['Date', '2026-03-01', '2026-03-09'])).attacks).toHaveLength(2);
  });

  it.each([
    ['2026-03-14 08:02,', 0],
    ['2026-03-14 08:00,4h', 0],
    ['2026-03-14 10:00,', 0],
    ['2026-03-14,', 0],
    ['2026-03-14 12:00,2h', 1],
    ['2026-03-15 08:02,', 1],
  ])(
    'given a stored attack from 08:02 to 12:00, reads "%s" as %d new',
    async (line, expectedCount) => {
      const storedAttack = buildAttack({
        startAt: '2026-03-14T08:02:31+01:00',
        endAt: '2026-03-14T12:00:00+01:00',
      });

      const { attacks } = await previewLines(['Start,Duration', line], { attacks: [storedAttack] });

      expect(attacks).toHaveLength(expectedCount);
    },
  );

  it('asks once for each name that is neither in the catalogue nor in the journal', async () => {
    const { unknownMedicationNames } = await previewLines(
      ['Date;Medication', '2026-03-01;Vogalène, Zomig', '2026-03-09;VOGALENE 1 cp, acupan'],
      { medications: [buildMedication({ name: 'Acupan', class: 'other' })] },
    );

    expect(unknownMedicationNames).toEqual(['Vogalène']);
  });

  it.each([
    ['2025-12-31', true],
    ['2026-01-01', false],
    ['2026-02-10', true],
  ])('reports whether %s is untracked: %s', async (date, startsOnUntrackedDay) => {
    const untrackedRanges = [{ startDate: '2026-02-01', endDate: '2026-02-28' }];

    expect(await previewLines(['Date', date], { untrackedRanges })).toMatchObject({
      startsOnUntrackedDay,
    });
  });

  it('reports progress through a long file', async () => {
    const table = readCsvText(`Date\n${'2026-03-14\n'.repeat(1_000)}`);
    const onProgress = jest.fn();

    await previewImport(await createTestDependencies(), table, {}, onProgress);

    expect(onProgress.mock.calls.flat()).toEqual([0, 0.25, 0.5, 0.75]);
  });
});
