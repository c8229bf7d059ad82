import { listMedications } from '../../data/medicationRepository';
import {
  listPreventiveDoses,
  listPreventiveSchedules,
  upsertPreventiveDose,
  upsertPreventiveSchedule,
} from '../../data/preventiveRepository';
import { getMonthRange, getTrailingRange } from '../../domain/dates';
import { getToday } from '../../domain/instants';
import { type Adherence, computeAdherence } from '../../domain/treatments/adherence';
import type { DoseKey } from '../../domain/treatments/doses';
import {
  listPreventiveTreatments,
  type PreventiveTreatment,
} from '../../domain/treatments/schedules';
import { assertValidStopDate } from '../../domain/treatments/validation';
import type { Dependencies } from '../../types/dependencies';
import type { PreventiveDose, PreventiveSchedule } from '../../types/medication';
import type { CalendarDate, CalendarMonth } from '../../types/primitives';

const ADHERENCE_DAY_COUNTS = [30, 90];

export interface PreventiveDetailData {
  treatment: PreventiveTreatment;
  adherencePeriods: (Adherence & { dayCount: number })[];
}

/** Returns null if the medication has no schedule. */
export function loadPreventiveDetail(
  { database, clock }: Dependencies,
  medicationId: string,
): Promise<PreventiveDetailData | null> {
  const today = getToday(clock);
  return database.runQuery(async (connection) => {
    const schedules = await listPreventiveSchedules(connection);
    const treatments = listPreventiveTreatments(await listMedications(connection), schedules);
    const treatment = treatments.find(({ medication }) => medication.id === medicationId);
    if (treatment === undefined) {
      return null;
    }
    const longestRange = getTrailingRange(today, Math.max(...ADHERENCE_DAY_COUNTS));
    const doses = await listPreventiveDoses(connection, longestRange);
    const adherencePeriods = ADHERENCE_DAY_COUNTS.map((dayCount) => {
      const range = getTrailingRange(today, dayCount);
      return { dayCount, ...computeAdherence(medicationId, { schedules, doses, range, today }) };
    });
    return { treatment, adherencePeriods };
  });
}

export function loadMonthDoses(
  { database }: Dependencies,
  month: CalendarMonth,
): Promise<PreventiveDose[]> {
  return database.runQuery((connection) => listPreventiveDoses(connection, getMonthRange(month)));
}

export function setDoseTaken(
  { database, clock, random }: Dependencies,
  key: DoseKey,
  taken: boolean,
): Promise<void> {
  const today = getToday(clock);
  return database.runTransaction(async (connection) => {
    if (key.date > today) {
      throw new RangeError(`date must be ${today} or earlier, got ${key.date}`);
    }
    await upsertPreventiveDose(connection, { id: random.createId(), ...key, taken });
  });
}

/** `stopDate` is the last date with scheduled doses. */
export function stopSchedule(
  { database, clock }: Dependencies,
  schedule: PreventiveSchedule,
  stopDate: CalendarDate,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    assertValidStopDate(stopDate, { startDate: schedule.startDate, endDate: getToday(clock) });
    await upsertPreventiveSchedule(connection, { ...schedule, endDate: stopDate });
  });
}
