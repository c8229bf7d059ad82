import { MALE_CYCLE_PHASES } from '../../types/context';
import type { FactorField, FactorSeries } from '../analysis/factors';
import { HRV_FIELDS } from '../context/fields';
import type { QuintileSide } from '../statistics/quintile';

const PRESSURE_CHANGE_THRESHOLD_HPA = 6;
const SHORT_SLEEP_THRESHOLD_MIN = 360;

const SAME_DAY = 0;
const PREVIOUS_DAY = 1;

export type ExposureCategory = 'weather' | 'sleep' | 'physiology' | 'activity' | 'cycle' | 'habit';

/** A test of the value, or the user's own lowest or highest quintile. */
type ExposureCondition = ((value: number) => boolean) | QuintileSide;

type ContextExposureDefinition = readonly [
  kind: string,
  category: ExposureCategory,
  lagDays: number,
  condition: ExposureCondition,
  ...fields: FactorField[],
];

export function isPressureDrop(pressureDelta24h: number): boolean {
  return pressureDelta24h < -PRESSURE_CHANGE_THRESHOLD_HPA;
}

function isPressureRise(pressureDelta24h: number): boolean {
  return pressureDelta24h > PRESSURE_CHANGE_THRESHOLD_HPA;
}

export function isShortSleep(sleepMin: number): boolean {
  return sleepMin < SHORT_SLEEP_THRESHOLD_MIN;
}

function isYes(value: number): boolean {
  return value === 1;
}

/** An attack changes that day's physiology and activity, so those are read from the day before. */
const CONTEXT_EXPOSURES = [
  ['pressureDrop', 'weather', SAME_DAY, isPressureDrop, 'pressureDelta24h'],
  ['pressureRise', 'weather', SAME_DAY, isPressureRise, 'pressureDelta24h'],
  ['lowPressure', 'weather', SAME_DAY, 'lowest', 'pressureHpa'],
  ['highTemperature', 'weather', SAME_DAY, 'highest', 'tempC'],
  ['highHumidity', 'weather', SAME_DAY, 'highest', 'humidity'],
  ['highAqi', 'weather', SAME_DAY, 'highest', 'aqi'],
  ['shortSleep', 'sleep', PREVIOUS_DAY, isShortSleep, 'sleepMin'],
  ['longSleep', 'sleep', PREVIOUS_DAY, 'highest', 'sleepMin'],
  ['lowSleepEfficiency', 'sleep', PREVIOUS_DAY, 'lowest', 'sleepEfficiency'],
  ['irregularWakeTime', 'sleep', PREVIOUS_DAY, 'highest', 'wakeTimeSdMin'],
  ['lowHrv', 'physiology', PREVIOUS_DAY, 'lowest', ...Object.values(HRV_FIELDS)],
  ['highRestingHr', 'physiology', PREVIOUS_DAY, 'highest', 'restingHr'],
  ['highWristTemp', 'physiology', PREVIOUS_DAY, 'highest', 'wristTempDeltaC'],
  ['highActivity', 'activity', PREVIOUS_DAY, 'highest', 'activeKcal24h'],
  ['intenseWorkout', 'activity', PREVIOUS_DAY, isYes, 'intenseWorkout'],
] as const satisfies ContextExposureDefinition[];

export type ExposureKind =
  | (typeof CONTEXT_EXPOSURES)[number][0]
  | (typeof MALE_CYCLE_PHASES)[number]
  | 'perimenstrual'
  | 'habitSameDay'
  | 'habitPreviousDay';

/** A Yes/No condition that may precede an onset. */
export interface Exposure {
  exposureId: string;
  kind: ExposureKind;
  category: ExposureCategory;
  habitName?: string;
}

export interface ExposureRule extends Exposure {
  lagDays: number;
  condition: ExposureCondition;
  /** Each source has its own quintile, so SDNN and RMSSD values are never compared. */
  sources: FactorSeries[];
}

/** Returns whether the exposure may have come after an onset of the same day. */
export function isEventOrderUnknown({ category, kind }: Exposure): boolean {
  return category === 'weather' || kind === 'habitSameDay';
}

function listContextRules(factorSeries: FactorSeries[]): ExposureRule[] {
  return CONTEXT_EXPOSURES.map(([kind, category, lagDays, condition, ...fields]) => ({
    exposureId: kind,
    kind,
    category,
    lagDays,
    condition,
    sources: factorSeries.filter(({ factorId }) => fields.some((field) => field === factorId)),
  }));
}

/** Returns the rules of a cycle or habit factor. Menstrual phases are correlated but not tested. */
function listYesNoRules(source: FactorSeries): ExposureRule[] {
  const { factorId, factor } = source;
  const rule = { exposureId: factorId, lagDays: SAME_DAY, condition: isYes, sources: [source] };
  switch (factor.kind) {
    case 'context':
      return [];
    case 'perimenstrual':
      return [{ ...rule, kind: 'perimenstrual', category: 'cycle' }];
    case 'cyclePhase': {
      const quarter = MALE_CYCLE_PHASES.find((phase) => phase === factor.phase);
      return quarter === undefined ? [] : [{ ...rule, kind: quarter, category: 'cycle' }];
    }
    case 'habit': {
      const habitRule = { ...rule, category: 'habit', habitName: factor.habit.name } as const;
      return [
        { ...habitRule, exposureId: `${factorId}:sameDay`, kind: 'habitSameDay' },
        {
          ...habitRule,
          exposureId: `${factorId}:previousDay`,
          kind: 'habitPreviousDay',
          lagDays: PREVIOUS_DAY,
        },
      ];
    }
  }
}

export function listExposureRules(factorSeries: FactorSeries[]): ExposureRule[] {
  return [...listContextRules(factorSeries), ...factorSeries.flatMap(listYesNoRules)];
}
