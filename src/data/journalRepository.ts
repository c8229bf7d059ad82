import type { SqlConnection } from '../types/database';
import { type Journal, JOURNAL_FORMAT_VERSION, type JournalTableName } from '../types/journal';
import { attackTable } from './attackRepository';
import { contextSnapshotTable, dailyContextTable } from './contextRepository';
import { habitEntryTable, habitTable } from './habitRepository';
import { injectionTable } from './injectionRepository';
import { intakeTable } from './intakeRepository';
import { medicationTable } from './medicationRepository';
import { periodStartTable } from './periodStartRepository';
import { preventiveDoseTable, preventiveScheduleTable } from './preventiveRepository';
import { getSettings, settingsTable } from './settingsRepository';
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

export async function readJournal(connection: SqlConnection): Promise<Journal> {
  const journal: Record<string, unknown> = {
    formatVersion: JOURNAL_FORMAT_VERSION,
    settings: await getSettings(connection),
  };
  for (const tableName of JOURNAL_TABLE_NAMES) {
    journal[tableName] = await JOURNAL_TABLES[tableName].selectAll(connection);
  }
  return journal as Journal;
}

function insertTableRows<Name extends JournalTableName>(
  connection: SqlConnection,
  tableName: Name,
  entities: JournalEntity<Name>[],
): Promise<void> {
  return JOURNAL_TABLES[tableName].insertRows(connection, entities);
}

/** Replaces every journal row. The caller supplies the transaction. */
export async function replaceJournal(connection: SqlConnection, journal: Journal): Promise<void> {
  for (const tableName of [...JOURNAL_TABLE_NAMES].reverse()) {
    await connection.runStatement(`DELETE FROM ${tableName}`);
  }
  for (const tableName of JOURNAL_TABLE_NAMES) {
    await insertTableRows(connection, tableName, journal[tableName]);
  }
  await settingsTable.upsertRows(connection, [journal.settings]);
}
