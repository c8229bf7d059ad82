import { listInjections, listLatestInjections } from '../../data/injectionRepository';
import { listMedications, setInjectionStopDate } from '../../data/medicationRepository';
import { addMonths, getMonthRange } from '../../domain/dates';
import { getInstantDate, getToday } from '../../domain/instants';
import { type InjectedTreatment, listInjectedTreatments } from '../../domain/treatments/injections';
import { assertValidStopDate } from '../../domain/treatments/validation';
import type { Dependencies } from '../../types/dependencies';
import type { Injection } from '../../types/medication';
import type { CalendarDate, CalendarMonth } from '../../types/primitives';

const LOG_MONTH_COUNT = 6;

export interface InjectionLog {
  treatments: InjectedTreatment[];
  firstMonth: CalendarMonth;
  lastMonth: CalendarMonth;
  /** The injections from `firstMonth` to `lastMonth`, most recent first. */
  injections: Injection[];
}

export function loadInjectionLog(
  { database }: Dependencies,
  lastMonth: CalendarMonth,
): Promise<InjectionLog> {
  const firstMonth = addMonths(lastMonth, 1 - LOG_MONTH_COUNT);
  const range = { ...getMonthRange(lastMonth), startDate: `${firstMonth}-01` };
  return database.runQuery(async (connection) => {
    const medications = await listMedications(connection);
    const treatments = listInjectedTreatments(medications, await listLatestInjections(connection));
    const injections = (await listInjections(connection, range)).reverse();
    return { treatments, firstMonth, lastMonth, injections };
  });
}

/** Ends the treatment's due date and reminders. */
export function stopInjections(
  { database, clock }: Dependencies,
  { medication, latestInjection }: InjectedTreatment,
  stopDate: CalendarDate,
): Promise<void> {
  return database.runTransaction(async (connection) => {
    const startDate = getInstantDate(latestInjection.givenAt);
    assertValidStopDate(stopDate, { startDate, endDate: getToday(clock) });
    await setInjectionStopDate(connection, medication.id, stopDate);
  });
}

export function resumeInjections({ database }: Dependencies, medicationId: string): Promise<void> {
  return database.runTransaction((connection) =>
    setInjectionStopDate(connection, medicationId, null),
  );
}
