import type { JournalSummary } from '../domain/journal/summary';
import type { SqlConnection } from '../types/database';
import { type Journal, type JournalTableName } from '../types/journal';
import { attackTable } from './attackRepository';
import { contextSnapshotTable, dailyContextTable } from './contextRepository';
import { habitEntryTable, habitTable } from './habitRepository';
import { injectionTable } from './injectionRepository';
import { intakeTable } from './intakeRepository';
import { medicationTable } from './medicationRepository';
import { periodStartTable } from './periodStartRepository';
import { preventiveDoseTable, preventiveScheduleTable } from './preventiveRepository';
import { settingsTable } from './settingsRepository';
import { startRequestTable } from './startRequestRepository';
import type { Table } from './table';
import { untrackedRangeTable } from './trackingRepository';

type JournalEntity<Name extends JournalTableName> = Journal[Name][number];

/** A referenced table precedes the tables that refer to it. */
export const JOURNAL_TABLES: { [Name in JournalTableName]: Table<JournalEntity<Name>> } = {
  contextSnapshots: contextSnapshotTable,
  attacks: attackTable,
  medications: medicationTable,
  medicationIntakes: intakeTable,
  preventiveSchedules: preventiveScheduleTable,
  preventiveDoses: preventiveDoseTable,
  injections: injectionTable,
  dailyContexts: dailyContextTable,
  habits: habitTable,
  habitEntries: habitEntryTable,
  periodStarts: periodStartTable,
  untrackedRanges: untrackedRangeTable,
  startRequests: startRequestTable,
};

export const JOURNAL_TABLE_NAMES = Object.keys(JOURNAL_TABLES) as JournalTableName[];

/** Pages follow each other without gap or overlap as long as the revision is unchanged. */
export function listTablePage(
  connection: SqlConnection,
  tableName: JournalTableName,
  { offset, limit }: { offset: number; limit: number },
): Promise<unknown[]> {
  return JOURNAL_TABLES[tableName].selectAll(connection, 'LIMIT ? OFFSET ?', [limit, offset]);
}

async function selectSingleRow<Row>(connection: SqlConnection, sql: string): Promise<Row> {
  const [row] = await connection.selectRows<Row>(sql);
  if (row === undefined) {
    throw new Error(`query must return 1 row, got 0: ${sql}`);
  }
  return row;
}

/** Returns a number that triggers increase whenever a journal row changes. */
export async function getJournalRevision(connection: SqlConnection): Promise<number> {
  const sql = 'SELECT revision FROM journalRevision';
  return (await selectSingleRow<{ revision: number }>(connection, sql)).revision;
}

/** Returns whether there are at least `minCount` attacks, without counting them all. */
export async function hasAttackCount(
  connection: SqlConnection,
  minCount: number,
): Promise<boolean> {
  const rows = await connection.selectRows('SELECT 1 FROM attacks LIMIT ?', [minCount]);
  return rows.length === minCount;
}

export async function readJournalSummary(connection: SqlConnection): Promise<JournalSummary> {
  const counts = JOURNAL_TABLE_NAMES.map((name) => `(SELECT COUNT(*) FROM ${name}) AS ${name}`);
  const attackDates = await selectSingleRow<Omit<JournalSummary, 'rowCounts'>>(
    connection,
    `SELECT substr(MIN(startAt), 1, 10) AS firstAttackDate,
            substr(MAX(startAt), 1, 10) AS lastAttackDate
     FROM attacks`,
  );
  return {
    ...attackDates,
    rowCounts: await selectSingleRow(connection, `SELECT ${counts.join(', ')}`),
  };
}

function insertTableRows<Name extends JournalTableName>(
  connection: SqlConnection,
  tableName: Name,
  entities: JournalEntity<Name>[],
): Promise<void> {
  return JOURNAL_TABLES[tableName].insertRows(connection, entities);
}

/** Replaces every journal row. The caller supplies the transaction. */
export async function replaceJournal(
  connection: SqlConnection,
  journal: Journal,
  onProgress?: (ratio: number) => void,
): Promise<void> {
  for (const tableName of [...JOURNAL_TABLE_NAMES].reverse()) {
    await connection.runStatement(`DELETE FROM ${tableName}`);
  }
  for (const [tableIndex, tableName] of JOURNAL_TABLE_NAMES.entries()) {
    await insertTableRows(connection, tableName, journal[tableName]);
    onProgress?.((tableIndex + 1) / JOURNAL_TABLE_NAMES.length);
  }
  await settingsTable.upsertRows(connection, [journal.settings]);
}

/** Rewrites the database file without its free pages. It cannot run inside a transaction. */
export function compactDatabase(connection: SqlConnection): Promise<void> {
  return connection.executeScript('VACUUM');
}
