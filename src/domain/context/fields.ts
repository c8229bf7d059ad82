import type { ContextField, ContextSnapshot, ContextValues } from '../../types/context';
import type { HealthStore } from '../../types/health';
import type { CycleMode } from '../../types/settings';

const CONTEXT_SOURCES = ['weather', 'health', 'cycle'] as const;

export type ContextSource = (typeof CONTEXT_SOURCES)[number];

export const SOURCE_FIELDS: Record<ContextSource, ContextField[]> = {
  weather: [
    'pressureHpa',
    'pressureDelta3h',
    'pressureDelta6h',
    'pressureDelta12h',
    'pressureDelta24h',
    'tempC',
    'humidity',
    'aqi',
  ],
  health: [
    'sleepMin',
    'sleepEfficiency',
    'deepMin',
    'remMin',
    'awakenings',
    'wakeTimeSdMin',
    'hrvSdnnMs',
    'hrvRmssdMs',
    'restingHr',
    'wristTempDeltaC',
    'activeKcal24h',
    'intenseWorkout',
  ],
  cycle: ['cycleDay', 'cyclePhase'],
};

/** SDNN and RMSSD are not comparable, so each store has its own field. */
export const HRV_FIELDS = {
  healthKit: 'hrvSdnnMs',
  healthConnect: 'hrvRmssdMs',
} as const satisfies Record<HealthStore, ContextField>;

const ALL_FIELDS = Object.values(SOURCE_FIELDS).flat();

/** Determines which fields can have a value. */
export interface FieldScope {
  healthStore: HealthStore;
  cycleMode: CycleMode;
}

export interface SourceFields {
  source: ContextSource;
  presentFields: ContextField[];
  missingFields: ContextField[];
}

/** Groups the fields of `snapshot` by source, without the sources that do not apply to it. */
export function listSourceFields(snapshot: ContextSnapshot): SourceFields[] {
  return CONTEXT_SOURCES.map((source) => ({
    source,
    presentFields: SOURCE_FIELDS[source].filter((field) => snapshot[field] !== null),
    missingFields: SOURCE_FIELDS[source].filter((field) => snapshot.missing.includes(field)),
  })).filter(({ presentFields, missingFields }) => presentFields.length + missingFields.length > 0);
}

/** Returns the null fields of `values`, except those that cannot have a value in `scope`. */
export function listMissingFields(values: ContextValues, scope: FieldScope): ContextField[] {
  return ALL_FIELDS.filter((field) => {
    switch (field) {
      case 'hrvSdnnMs':
      case 'hrvRmssdMs':
        return (
          field === HRV_FIELDS[scope.healthStore] &&
          (values.hrvSdnnMs ?? values.hrvRmssdMs) === null
        );
      case 'cycleDay':
      case 'cyclePhase':
        return scope.cycleMode !== 'off' && values[field] === null;
      default:
        return values[field] === null;
    }
  });
}
