const CONTEXT_COLUMNS = `
  pressureHpa REAL,
  pressureDelta3h REAL,
  pressureDelta6h REAL,
  pressureDelta12h REAL,
  pressureDelta24h REAL,
  tempC REAL,
  humidity REAL,
  aqi REAL,
  sleepMin REAL,
  sleepEfficiency REAL,
  deepMin REAL,
  remMin REAL,
  awakenings REAL,
  wakeTimeSdMin REAL,
  hrvSdnnMs REAL,
  hrvRmssdMs REAL,
  restingHr REAL,
  wristTempDeltaC REAL,
  activeKcal24h REAL,
  intenseWorkout INTEGER,
  cycleDay INTEGER,
  cyclePhase TEXT,
  missing TEXT NOT NULL`;

export const INITIAL_SCHEMA = `
CREATE TABLE settings (
  id INTEGER NOT NULL DEFAULT 1 UNIQUE CHECK (id = 1),
  journalStartDate TEXT NOT NULL,
  language TEXT NOT NULL,
  cycleMode TEXT NOT NULL,
  maleCycleLength INTEGER NOT NULL CHECK (maleCycleLength BETWEEN 20 AND 40),
  maleCycleStart TEXT,
  backupEnabled INTEGER NOT NULL,
  lastBackupAt TEXT,
  disclaimerAcceptedAt TEXT
) STRICT;

CREATE TABLE untrackedRanges (
  startDate TEXT NOT NULL,
  endDate TEXT NOT NULL CHECK (endDate >= startDate),
  PRIMARY KEY (startDate, endDate)
) STRICT, WITHOUT ROWID;

CREATE TABLE contextSnapshots (
  id TEXT PRIMARY KEY,
  capturedAt TEXT NOT NULL,${CONTEXT_COLUMNS}
) STRICT;

CREATE TABLE dailyContexts (
  date TEXT PRIMARY KEY,
  capturedAt TEXT,${CONTEXT_COLUMNS}
) STRICT, WITHOUT ROWID;

CREATE TABLE periodStarts (
  date TEXT PRIMARY KEY,
  source TEXT NOT NULL
) STRICT, WITHOUT ROWID;

CREATE TABLE attacks (
  id TEXT PRIMARY KEY,
  startAt TEXT NOT NULL,
  endAt TEXT CHECK (unixepoch(endAt) >= unixepoch(startAt)),
  status TEXT NOT NULL CHECK (status = 'closed' OR (status = 'open' AND endAt IS NULL)),
  headacheType TEXT NOT NULL,
  functionalImpact TEXT,
  intensity INTEGER CHECK (intensity BETWEEN 0 AND 10),
  locations TEXT NOT NULL,
  symptoms TEXT NOT NULL,
  notes TEXT NOT NULL,
  triptanEfficacy INTEGER CHECK (triptanEfficacy BETWEEN 0 AND 3),
  source TEXT NOT NULL,
  contextId TEXT REFERENCES contextSnapshots (id) ON DELETE SET NULL
) STRICT;
CREATE UNIQUE INDEX attacksSingleOpen ON attacks (status) WHERE status = 'open';
CREATE INDEX attacksByStart ON attacks (startAt, id);
CREATE INDEX attacksByEnd ON attacks (endAt);
CREATE INDEX attacksByContext ON attacks (contextId);

CREATE TABLE startRequests (
  id TEXT PRIMARY KEY,
  requestedAt TEXT NOT NULL,
  source TEXT NOT NULL
) STRICT;

CREATE TABLE medications (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  class TEXT NOT NULL,
  isPreventive INTEGER NOT NULL,
  externalRef TEXT,
  archived INTEGER NOT NULL,
  injectionStopDate TEXT
) STRICT;

CREATE TABLE medicationIntakes (
  id TEXT PRIMARY KEY,
  attackId TEXT REFERENCES attacks (id) ON DELETE SET NULL,
  medicationId TEXT NOT NULL REFERENCES medications (id),
  takenAt TEXT NOT NULL,
  dose TEXT NOT NULL
) STRICT;
CREATE INDEX intakesByTime ON medicationIntakes (takenAt, id);
CREATE INDEX intakesByAttack ON medicationIntakes (attackId);
CREATE INDEX intakesByMedication ON medicationIntakes (medicationId, takenAt);

CREATE TABLE preventiveSchedules (
  id TEXT PRIMARY KEY,
  medicationId TEXT NOT NULL REFERENCES medications (id),
  startDate TEXT NOT NULL,
  endDate TEXT CHECK (endDate >= startDate),
  dosesPerDay INTEGER NOT NULL CHECK (dosesPerDay >= 1),
  dose TEXT NOT NULL,
  reminderTimes TEXT NOT NULL
) STRICT;

CREATE TABLE preventiveDoses (
  id TEXT PRIMARY KEY,
  medicationId TEXT NOT NULL REFERENCES medications (id),
  date TEXT NOT NULL,
  doseIndex INTEGER NOT NULL CHECK (doseIndex >= 0),
  taken INTEGER NOT NULL,
  UNIQUE (medicationId, date, doseIndex)
) STRICT;
CREATE INDEX preventiveDosesByDate ON preventiveDoses (date);

CREATE TABLE injections (
  id TEXT PRIMARY KEY,
  medicationId TEXT NOT NULL REFERENCES medications (id),
  givenAt TEXT NOT NULL,
  intervalDays INTEGER NOT NULL CHECK (intervalDays >= 1),
  site TEXT NOT NULL
) STRICT;
CREATE INDEX injectionsByTime ON injections (givenAt);
CREATE INDEX injectionsByMedication ON injections (medicationId, givenAt);

CREATE TABLE habits (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  archived INTEGER NOT NULL
) STRICT;

CREATE TABLE habitEntries (
  habitId TEXT NOT NULL REFERENCES habits (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  value INTEGER NOT NULL,
  PRIMARY KEY (date, habitId)
) STRICT, WITHOUT ROWID;
CREATE INDEX habitEntriesByHabit ON habitEntries (habitId);

CREATE TABLE deviceState (
  key TEXT PRIMARY KEY,
  value TEXT NOT NULL
) STRICT, WITHOUT ROWID;
`;
