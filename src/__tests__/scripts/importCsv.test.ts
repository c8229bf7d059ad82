import { spawnSync } from 'node:child_process';
import { parseJournal } from '../../domain/journal/parseJournal';

const SAMPLE_PATH = 'test/samples/ambiguous-dates.csv';

function runImportCsv(...args: string[]) {
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/scripts/importCsv.ts', ...args], {
    encoding: 'utf8',
    env: { ...process.env, TZ: 'Europe/Paris' },
  });
}

describe('npm run import-csv', () => {
  it('prints a valid journal in the time zone of TZ', () => {
    const { stdout } = runImportCsv('--date-order', 'dmy', SAMPLE_PATH);

    expect(parseJournal(stdout).attacks.map(({ startAt }) => startAt)).toEqual([
      '2026-04-03T09:00:00+02:00',
      '2026-06-05T10:00:00+02:00',
    ]);
  });

  it('exits 1 and names the option that an ambiguous date needs', () => {
    expect(runImportCsv(SAMPLE_PATH)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('"03/04/2026 09:00" is ambiguous: pass --date-order'),
    });
  });
});
