import { buildFullJournal } from '../../../test/backupFixtures';
import { buildAttack } from '../../../test/builders';
import { createTestDependencies } from '../../../test/createTestDependencies';
import {
  getJournalRevision,
  JOURNAL_TABLE_NAMES,
  JOURNAL_TABLES,
  readJournalSummary,
} from '../../data/journalRepository';
import { updateSettings } from '../../data/settingsRepository';
import { summarizeJournal } from '../../domain/journal/summary';

describe('getJournalRevision', () => {
  it.each(JOURNAL_TABLE_NAMES)('increases when a row of %s is updated', async (tableName) => {
    const { connection } = await createTestDependencies(buildFullJournal());
    const initialRevision = await getJournalRevision(connection);
    const [column] = JOURNAL_TABLES[tableName].columns;

    await connection.runStatement(`UPDATE ${tableName} SET ${column} = ${column}`);

    expect(await getJournalRevision(connection)).toBeGreaterThan(initialRevision);
  });

  it.each([
    [{ cycleMode: 'male' }, 1],
    [{ lastBackupAt: '2026-06-30T15:00:00+02:00' }, 0],
  ] as const)('after the settings change %j increases by %i', async (changes, expectedIncrease) => {
    const { connection } = await createTestDependencies();
    const initialRevision = await getJournalRevision(connection);

    await updateSettings(connection, changes);

    expect(await getJournalRevision(connection)).toBe(initialRevision + expectedIncrease);
  });
});

describe('readJournalSummary', () => {
  const journal = buildFullJournal();
  journal.attacks.push(buildAttack({ startAt: '2025-12-31T23:30:00-05:00' }));

  it('counts the rows and dates the attacks at their own offset', async () => {
    const { connection } = await createTestDependencies(journal);

    expect(await readJournalSummary(connection)).toMatchObject({
      rowCounts: { attacks: 2, medications: 3 },
      firstAttackDate: '2025-12-31',
      lastAttackDate: '2026-06-10',
    });
  });

  it('agrees with the summary of the same journal in a file', async () => {
    const { connection } = await createTestDependencies(journal);

    expect(await readJournalSummary(connection)).toEqual(summarizeJournal(journal));
  });
});
