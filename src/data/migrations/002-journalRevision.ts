const TABLE_NAMES = [
  'attacks',
  'contextSnapshots',
  'dailyContexts',
  'habitEntries',
  'habits',
  'injections',
  'medicationIntakes',
  'medications',
  'periodStarts',
  'preventiveDoses',
  'preventiveSchedules',
  'startRequests',
  'untrackedRanges',
];

const INCREMENT_REVISION = 'BEGIN UPDATE journalRevision SET revision = revision + 1; END;';

const TABLE_TRIGGERS = TABLE_NAMES.flatMap((tableName) =>
  ['Insert', 'Update', 'Delete'].map(
    (event) =>
      `CREATE TRIGGER ${tableName}After${event} AFTER ${event} ON ${tableName} ${INCREMENT_REVISION}`,
  ),
);

/** Counts the journal's changes, so the automatic backup finds one without reading any table. */
export const JOURNAL_REVISION = `
CREATE TABLE journalRevision (revision INTEGER NOT NULL) STRICT;
INSERT INTO journalRevision (revision) VALUES (0);

${TABLE_TRIGGERS.join('\n')}

-- Recording a backup is not a change to back up.
CREATE TRIGGER settingsAfterUpdate AFTER UPDATE ON settings
WHEN NEW.lastBackupAt IS OLD.lastBackupAt ${INCREMENT_REVISION}
`;
