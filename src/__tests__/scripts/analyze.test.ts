import { spawnSync } from 'node:child_process';

const SAMPLE_PATH = 'test/samples/journal.json';

function runAnalyze(scriptArguments, timeZone = 'Europe/Paris') {
  return spawnSync(
    process.execPath,
    ['--require', 'tsx/cjs', 'dev/scripts/analyze.ts', ...scriptArguments],
    { encoding: 'utf8', env: { ...process.env, TZ: timeZone } },
  );
}

describe('npm run analyze', () => {
  it('prints one line of JSON per file', () => {
    const expectedLine = {
      kpis: {
        attackCount: 1,
        attackDayCount: 2,
        headacheDayCount: 2,
        attackFreeDayCount: 28,
        medianDurationMin: 450,
      },
      months: [
        {
          month: '2026-06',
          attackCount: 1,
          attackDayCount: 2,
          attackFreeDayCount: 28,
          triptanDayCount: 1,
          mohDayCount: 1,
          acuteMedicationDayCount: 1,
          overuseGroups: [],
        },
      ],
      correlations: expect.arrayContaining([
        expect.objectContaining({
          factorId: 'sleepMin',
          pearsonR: null,
          sampleCount: 1,
          isNotable: false,
        }),
      ]),
      evidence: expect.arrayContaining([
        expect.objectContaining({ exposureId: 'shortSleep', level: 'insufficientData' }),
      ]),
      locationCounts: { templeLeft: 1, eyeLeft: 1 },
      adherence: [
        { medicationId: '7326e1dd-7466-4990-9afc-0954641523cb', takenCount: 1, scheduledCount: 29 },
      ],
    };

    const { stdout } = runAnalyze([
      '--days=30',
      '--now=2026-06-30T15:00:00+02:00',
      SAMPLE_PATH,
      SAMPLE_PATH,
    ]);

    const lines = stdout.trimEnd().split('\n');
    expect(lines.map((line) => JSON.parse(line))).toMatchObject([expectedLine, expectedLine]);
  });

  it('takes today’s date in the time zone of TZ', () => {
    const { stdout } = runAnalyze(
      ['--now=2026-07-01T01:00:00+02:00', SAMPLE_PATH],
      'America/Toronto',
    );

    expect(JSON.parse(stdout).period.endDate).toBe('2026-06-30');
  });

  it.each([
    [['--days=0', SAMPLE_PATH], '--days must be an integer in [1, 3660], got 0'],
    [['--now=2026-06-30', SAMPLE_PATH], '--now must be an instant'],
    [[], 'expected at least 1 journal file, got 0'],
    [['package.json'], 'package.json: journal must be an object with an integer formatVersion'],
  ])('exits with status 1 and the cause for %j', (scriptArguments, expectedMessage) => {
    expect(runAnalyze(scriptArguments)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedMessage),
    });
  });
});
