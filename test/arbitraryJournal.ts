import fc from 'fast-check';
import { PAIN_ZONE_IDS } from '../src/constants/painZones';
import { SYMPTOM_CODES, SYMPTOM_PHASES } from '../src/constants/symptoms';
import { addDays } from '../src/domain/dates';
import { addElapsedMs, MS_PER_MINUTE, toInstant } from '../src/domain/instants';
import { HEADACHE_TYPES, START_SOURCES, TRIPTAN_EFFICACIES } from '../src/types/attack';
import { journalSchema } from '../src/types/journal';
import { MEDICATION_CLASSES } from '../src/types/medication';
import { CYCLE_MODES, LANGUAGES } from '../src/types/settings';

const SYNTAX_FRAGMENTS = ['"', "'", ',', ';', '\n', '\r\n', '\\', '=', '--', '<b>', '?', 'œ', '🤕'];

const text = fc.oneof(
  fc.string({ unit: 'grapheme', minLength: 1 }),
  fc.string({ unit: fc.constantFrom(...SYNTAX_FRAGMENTS), minLength: 1 }),
);
const date = fc.nat(4_000).map((dayCount) => addDays('2015-01-01', dayCount));
const instant = fc
  .tuple(fc.integer({ min: 1.4e9, max: 1.78e9 }), fc.constantFrom(-570, 0, 60, 345, 840))
  .map(([seconds, utcOffsetMin]) => toInstant(seconds * 1_000, utcOffsetMin));
// JSON has no negative zero.
const measurement = fc.option(
  fc.double({ min: -2e3, max: 2e3, noNaN: true }).map((value) => value + 0),
);
const contextValues = {
  pressureDelta24h: measurement,
  sleepMin: measurement,
  intenseWorkout: fc.option(fc.boolean()),
  missing: fc.subarray(['aqi', 'tempC']),
};

type Fields = Record<string, fc.Arbitrary<unknown>>;

function createRowsArbitrary(fields: Fields, keyField = 'id') {
  const row = fc.record<Record<string, unknown>>({ id: fc.uuid(), ...fields });
  return fc.uniqueArray(row, { maxLength: 5, selector: (values) => values[keyField] });
}

/** Returns rows that refer to one of `parents` through `referenceField`. */
function createChildRowsArbitrary(
  parents: Record<string, unknown>[],
  referenceField: string,
  fields: Fields,
  keyField?: string,
) {
  if (parents.length === 0) {
    return fc.constant([]);
  }
  const parentId = fc.constantFrom(...parents.map(({ id }) => id));
  return createRowsArbitrary({ ...fields, [referenceField]: parentId }, keyField);
}

const attacks = createRowsArbitrary({
  startAt: instant,
  durationMin: fc.option(fc.nat(6_000)),
  headacheType: fc.constantFrom(...HEADACHE_TYPES),
  intensity: fc.option(fc.nat(10)),
  locations: fc.subarray([...PAIN_ZONE_IDS]),
  symptoms: fc.array(
    fc.record({
      phase: fc.constantFrom(...SYMPTOM_PHASES),
      code: fc.constantFrom(...SYMPTOM_CODES),
    }),
  ),
  notes: text,
  triptanEfficacy: fc.constantFrom(null, ...TRIPTAN_EFFICACIES),
}).map((rows) =>
  rows.map(({ durationMin, ...row }, index): Record<string, unknown> => ({
    ...row,
    endAt:
      durationMin === null
        ? null
        : addElapsedMs(String(row.startAt), Number(durationMin) * MS_PER_MINUTE),
    status: durationMin === null && index === 0 ? 'open' : 'closed',
  })),
);

const parentTables = fc.record({
  settings: fc.record({
    journalStartDate: date,
    language: fc.constantFrom(...LANGUAGES),
    cycleMode: fc.constantFrom(...CYCLE_MODES),
    disclaimerAcceptedAt: instant,
  }),
  attacks,
  medications: createRowsArbitrary({
    name: text,
    class: fc.constantFrom(...MEDICATION_CLASSES),
    archived: fc.boolean(),
  }),
  habits: createRowsArbitrary({ name: text, createdAt: instant, archived: fc.boolean() }),
  contextSnapshots: createRowsArbitrary({ capturedAt: instant, ...contextValues }),
  dailyContexts: createRowsArbitrary({ date, ...contextValues }, 'date'),
  periodStarts: createRowsArbitrary({ date }, 'date'),
  untrackedRanges: createRowsArbitrary(
    { startDate: date, endDate: fc.constant('2026-01-01') },
    'startDate',
  ),
  startRequests: createRowsArbitrary({
    requestedAt: instant,
    source: fc.constantFrom(...START_SOURCES),
  }),
});

/** A valid journal with up to 5 rows in each table. */
export const arbitraryJournal = parentTables.chain((parents) =>
  fc
    .record({
      medicationIntakes: createChildRowsArbitrary(parents.medications, 'medicationId', {
        attackId: fc.constantFrom(null, ...parents.attacks.map(({ id }) => id)),
        takenAt: instant,
        dose: text,
      }),
      preventiveSchedules: createChildRowsArbitrary(parents.medications, 'medicationId', {
        startDate: date,
        dosesPerDay: fc.integer({ min: 1, max: 4 }),
        reminderTimes: fc.subarray(['08:00', '21:30']),
      }),
      preventiveDoses: createChildRowsArbitrary(
        parents.medications,
        'medicationId',
        { date, taken: fc.boolean() },
        'date',
      ),
      injections: createChildRowsArbitrary(parents.medications, 'medicationId', {
        givenAt: instant,
        site: text,
      }),
      habitEntries: createChildRowsArbitrary(
        parents.habits,
        'habitId',
        { date, value: fc.boolean() },
        'date',
      ),
    })
    .map((children) => journalSchema.parse({ formatVersion: 1, ...parents, ...children })),
);
