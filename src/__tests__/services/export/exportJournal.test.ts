import { parse } from 'csv-parse/sync';
import JSZip from 'jszip';
import { buildFullJournal } from '../../../../test/backupFixtures';
import {
  buildAttack,
  buildDailyContext,
  buildIntake,
  buildMedication,
  type JournalOverrides,
} from '../../../../test/builders';
import { createTestDependencies } from '../../../../test/createTestDependencies';
import { exportJournal } from '../../../services/export/exportJournal';

async function createExport(journalOverrides: JournalOverrides = {}) {
  const dependencies = await createTestDependencies(journalOverrides);
  await exportJournal(dependencies);
  const [sharedFile] = dependencies.files.sharedFiles;
  const zip = await JSZip.loadAsync(sharedFile.bytes, { checkCRC32: true });
  const readBytes = (fileName: string) => zip.files[fileName].async('nodebuffer');
  return {
    sharedFile,
    fileNames: Object.keys(zip.files),
    json: JSON.parse(String(await readBytes('journal.json'))),
    readBytes,
    readCsv: async (fileName: string, delimiter = ',') =>
      parse<Record<string, string>>(await readBytes(fileName), {
        bom: true,
        columns: true,
        delimiter,
      }),
  };
}

describe('exportJournal', () => {
  it('shares a zip named after today', async () => {
    const { sharedFile } = await createExport();

    expect(sharedFile).toMatchObject({
      uri: 'memory:///accalmie-export-2026-06-30.zip',
      mimeType: 'application/zip',
    });
  });

  it('holds the JSON and one CSV per table', async () => {
    const { fileNames } = await createExport();

    expect(fileNames.sort()).toEqual([
      'attacks.csv',
      'contextSnapshots.csv',
      'dailyContexts.csv',
      'habitEntries.csv',
      'habits.csv',
      'injections.csv',
      'journal.json',
      'medicationIntakes.csv',
      'medications.csv',
      'periodStarts.csv',
      'preventiveDoses.csv',
      'preventiveSchedules.csv',
      'settings.csv',
      'startRequests.csv',
      'untrackedRanges.csv',
    ]);
  });

  it.each([
    [51, 101],
    [200, 401],
  ])('holds all of %i attacks and %i intakes in JSON and CSV', async (attackCount, intakeCount) => {
    const medication = buildMedication();
    const { json, readCsv } = await createExport({
      attacks: Array.from({ length: attackCount }, () => buildAttack()),
      medications: [medication],
      medicationIntakes: Array.from({ length: intakeCount }, () =>
        buildIntake({ medicationId: medication.id }),
      ),
    });

    expect(json.attacks).toHaveLength(attackCount);
    expect(json.medicationIntakes).toHaveLength(intakeCount);
    expect(await readCsv('attacks.csv')).toHaveLength(attackCount);
    expect(await readCsv('medicationIntakes.csv')).toHaveLength(intakeCount);
  });

  it.each([
    ['en', ','],
    ['fr', ';'],
  ] as const)('in %s gives another CSV reader the same note', async (language, delimiter) => {
    const notes = 'Nausée, œil "gauche"\n2 cp; repos';
    const { readCsv } = await createExport({
      settings: { language },
      attacks: [buildAttack({ notes })],
    });

    expect(await readCsv('attacks.csv', delimiter)).toMatchObject([{ notes }]);
  });

  it('starts a CSV with the UTF-8 byte order mark', async () => {
    const { readBytes } = await createExport();

    expect((await readBytes('habits.csv')).toString('hex', 0, 3)).toBe('efbbbf');
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1+1', ' =1+1', '=1+1\nsecond line'])(
    'writes the note %j as text in the CSV',
    async (notes) => {
      const { readCsv } = await createExport({ attacks: [buildAttack({ notes })] });

      expect(await readCsv('attacks.csv')).toMatchObject([{ notes: `'${notes}` }]);
    },
  );

  it('keeps a note that looks like a formula exact in the JSON', async () => {
    const { json } = await createExport({ attacks: [buildAttack({ notes: '=1+1' })] });

    expect(json.attacks[0].notes).toBe('=1+1');
  });

  it.each([
    ['en', ',', '-7.1'],
    ['fr', ';', '-7,1'],
  ] as const)(
    'in %s writes a negative number as a number',
    async (language, delimiter, expectedCell) => {
      const { readCsv } = await createExport({
        settings: { language },
        dailyContexts: [buildDailyContext({ date: '2026-06-01', pressureDelta24h: -7.1 })],
      });

      expect(await readCsv('dailyContexts.csv', delimiter)).toMatchObject([
        { pressureDelta24h: expectedCell },
      ]);
    },
  );

  it.each([
    ['attacks.csv', { locations: 'templeLeft eyeLeft', symptoms: 'pre:yawning per:nausea' }],
    ['contextSnapshots.csv', { aqi: '' }],
    ['medicationIntakes.csv', { medicationName: 'Sumatriptan' }],
    ['habitEntries.csv', { habitName: 'Alcool', value: 'true' }],
  ])('writes readable cells in %s', async (fileName, expectedCells) => {
    const { readCsv } = await createExport(buildFullJournal());

    expect(await readCsv(fileName)).toMatchObject([expectedCells]);
  });
});
