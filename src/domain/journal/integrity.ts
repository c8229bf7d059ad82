// The rules between rows and fields that the entity schemas cannot express. SQLite enforces the
// same ones, but its errors name no row and come only after the user has confirmed a restore.
import type { Journal, JournalTableName } from '../../types/journal';
import { FileError } from '../fileError';
import { getElapsedMs } from '../instants';

type Row = Record<string, unknown>;

type TableColumns = {
  [Name in JournalTableName]: [tableName: Name, ...columns: (keyof Journal[Name][number])[]];
}[JournalTableName];

type ForeignKey = {
  [Name in JournalTableName]: [
    tableName: Name,
    column: keyof Journal[Name][number],
    parentTableName: JournalTableName,
  ];
}[JournalTableName];

const UNIQUE_KEYS: TableColumns[] = [
  ['attacks', 'id'],
  ['medications', 'id'],
  ['medicationIntakes', 'id'],
  ['preventiveSchedules', 'id'],
  ['preventiveDoses', 'id'],
  ['preventiveDoses', 'medicationId', 'date', 'doseIndex'],
  ['injections', 'id'],
  ['contextSnapshots', 'id'],
  ['dailyContexts', 'date'],
  ['habits', 'id'],
  ['habitEntries', 'habitId', 'date'],
  ['periodStarts', 'date'],
  ['untrackedRanges', 'startDate', 'endDate'],
  ['startRequests', 'id'],
];

const FOREIGN_KEYS: ForeignKey[] = [
  ['attacks', 'contextId', 'contextSnapshots'],
  ['medicationIntakes', 'attackId', 'attacks'],
  ['medicationIntakes', 'medicationId', 'medications'],
  ['preventiveSchedules', 'medicationId', 'medications'],
  ['preventiveDoses', 'medicationId', 'medications'],
  ['injections', 'medicationId', 'medications'],
  ['habitEntries', 'habitId', 'habits'],
];

function rejectJournal(message: string): never {
  throw new FileError('invalidContent', message);
}

function assertUniqueKeys(tables: Record<JournalTableName, Row[]>): void {
  for (const [tableName, ...columns] of UNIQUE_KEYS) {
    const keys = new Set<string>();
    tables[tableName].forEach((row, index) => {
      const key = columns.map((column) => row[column]).join(', ');
      if (keys.has(key)) {
        rejectJournal(`${tableName}[${index}]: duplicate ${columns.join(', ')}: ${key}`);
      }
      keys.add(key);
    });
  }
}

function assertForeignKeys(tables: Record<JournalTableName, Row[]>): void {
  for (const [tableName, column, parentTableName] of FOREIGN_KEYS) {
    const parentIds = new Set(tables[parentTableName].map(({ id }) => id));
    tables[tableName].forEach((row, index) => {
      if (row[column] !== null && !parentIds.has(row[column])) {
        rejectJournal(
          `${tableName}[${index}].${column} must be an id in ${parentTableName}, got ${row[column]}`,
        );
      }
    });
  }
}

function assertValidAttacks({ attacks }: Journal): void {
  const openAttackCount = attacks.filter(({ status }) => status === 'open').length;
  if (openAttackCount > 1) {
    rejectJournal(`attacks must have at most 1 open attack, got ${openAttackCount}`);
  }
  attacks.forEach(({ startAt, endAt, status }, index) => {
    if (endAt !== null && status === 'open') {
      rejectJournal(`attacks[${index}].endAt must be null while status is open, got ${endAt}`);
    }
    if (endAt !== null && getElapsedMs(startAt, endAt) < 0) {
      rejectJournal(`attacks[${index}].endAt must not precede startAt ${startAt}, got ${endAt}`);
    }
  });
}

function assertValidDateRanges(journal: Journal): void {
  for (const tableName of ['preventiveSchedules', 'untrackedRanges'] as const) {
    journal[tableName].forEach(({ startDate, endDate }, index) => {
      if (endDate !== null && endDate < startDate) {
        rejectJournal(
          `${tableName}[${index}].endDate must not precede startDate ${startDate}, got ${endDate}`,
        );
      }
    });
  }
}

/** Throws an `invalidContent` `FileError` that names the first row that breaks a rule. */
export function assertJournalIntegrity(journal: Journal): void {
  assertUniqueKeys(journal);
  assertForeignKeys(journal);
  assertValidAttacks(journal);
  assertValidDateRanges(journal);
}
