import type { Medication, MedicationClass, MedicationIntake } from '../../types/medication';
import type { CalendarDate, DateRange } from '../../types/primitives';
import { isDateInRange } from '../dates';
import { getInstantDate } from '../instants';

const SINGLE_GROUPS = [
  'triptan',
  'simpleAnalgesic',
  'combinationAnalgesic',
  'opioid',
  'ergot',
] as const;

export const OVERUSE_GROUPS = [...SINGLE_GROUPS, 'multipleClasses'] as const;

type SingleGroup = (typeof SINGLE_GROUPS)[number];
export type OveruseGroup = (typeof OVERUSE_GROUPS)[number];

/** Days of intake per month, from ICHD-3 section 8.2. */
export const OVERUSE_THRESHOLD_DAYS: Record<OveruseGroup, number> = {
  triptan: 10,
  simpleAnalgesic: 15,
  combinationAnalgesic: 10,
  opioid: 10,
  ergot: 10,
  multipleClasses: 10,
};

const GROUP_BY_CLASS: Record<MedicationClass, SingleGroup | null> = {
  triptan: 'triptan',
  nsaid: 'simpleAnalgesic',
  analgesic: 'simpleAnalgesic',
  combinationAnalgesic: 'combinationAnalgesic',
  opioid: 'opioid',
  ergot: 'ergot',
  gepant: null,
  preventive: null,
  antiCgrp: null,
  other: null,
};

export interface OveruseSummary {
  /** `multipleClasses` is empty unless two or more groups are used and none is at its threshold. */
  datesByGroup: Record<OveruseGroup, Set<CalendarDate>>;
  groupsAtThreshold: OveruseGroup[];
  /** The triptan dates, and the dates of each single group at its threshold. */
  mohDates: Set<CalendarDate>;
  /** The dates with an intake in any group. */
  acuteMedicationDates: Set<CalendarDate>;
}

export function isCountedForOveruse(medicationClass: MedicationClass): boolean {
  return GROUP_BY_CLASS[medicationClass] !== null;
}

/** Summarizes the `intakes` dated within `range`, which is one month or 30 days at most. */
export function computeOveruse(
  intakes: Pick<MedicationIntake, 'medicationId' | 'takenAt'>[],
  medications: Medication[],
  range: DateRange,
): OveruseSummary {
  const groupByMedicationId = new Map(
    medications.map((medication) => [medication.id, GROUP_BY_CLASS[medication.class]]),
  );
  const datesByGroup: OveruseSummary['datesByGroup'] = {
    triptan: new Set(),
    simpleAnalgesic: new Set(),
    combinationAnalgesic: new Set(),
    opioid: new Set(),
    ergot: new Set(),
    multipleClasses: new Set(),
  };
  for (const { medicationId, takenAt } of intakes) {
    const group = groupByMedicationId.get(medicationId);
    const date = getInstantDate(takenAt);
    if (group && isDateInRange(date, range)) {
      datesByGroup[group].add(date);
    }
  }

  const isAtThreshold = (group: OveruseGroup): boolean =>
    datesByGroup[group].size >= OVERUSE_THRESHOLD_DAYS[group];
  const mergeDates = (groups: SingleGroup[]): Set<CalendarDate> =>
    new Set(groups.flatMap((group) => [...datesByGroup[group]]));

  const usedGroups = SINGLE_GROUPS.filter((group) => datesByGroup[group].size > 0);
  const acuteMedicationDates = mergeDates(usedGroups);
  if (usedGroups.length >= 2 && !usedGroups.some(isAtThreshold)) {
    datesByGroup.multipleClasses = acuteMedicationDates;
  }
  return {
    datesByGroup,
    groupsAtThreshold: OVERUSE_GROUPS.filter(isAtThreshold),
    mohDates: mergeDates(usedGroups.filter((group) => group === 'triptan' || isAtThreshold(group))),
    acuteMedicationDates,
  };
}
