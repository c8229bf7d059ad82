import {
  getJournalRevision,
  JOURNAL_TABLE_NAMES,
  listTablePage,
} from '../../data/journalRepository';
import { getSettings } from '../../data/settingsRepository';
import type { Database } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import { type Journal, JOURNAL_FORMAT_VERSION, type JournalTableName } from '../../types/journal';

const PAGE_SIZE = 2_000;

interface JournalSnapshot {
  journal: Journal;
  revision: number;
}

async function readTable(database: Database, tableName: JournalTableName): Promise<unknown[]> {
  const rows: unknown[] = [];
  let page: unknown[];
  do {
    page = await database.runQuery((connection) =>
      listTablePage(connection, tableName, { offset: rows.length, limit: PAGE_SIZE }),
    );
    rows.push(...page);
  } while (page.length === PAGE_SIZE);
  return rows;
}

/**
 * Reads the whole journal one page per database operation, so that logging an attack never waits
 * for more than a page. A write between two pages restarts the read, which keeps it consistent.
 */
export async function readJournalSnapshot(dependencies: Dependencies): Promise<JournalSnapshot> {
  const { database } = dependencies;
  const revision = await database.runQuery(getJournalRevision);
  const fields: Record<string, unknown> = {
    formatVersion: JOURNAL_FORMAT_VERSION,
    settings: await database.runQuery(getSettings),
  };
  for (const tableName of JOURNAL_TABLE_NAMES) {
    fields[tableName] = await readTable(database, tableName);
  }
  const isConsistent = revision === (await database.runQuery(getJournalRevision));
  return isConsistent
    ? { journal: fields as Journal, revision }
    : readJournalSnapshot(dependencies);
}
