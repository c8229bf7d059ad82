import type { Injection, PreventiveSchedule } from '../../types/medication';
import type { CalendarDate } from '../../types/primitives';
import type { Analysis } from '../analysis/analysisTypes';
import type { TreatmentRecords, TreatmentResponse } from '../analysis/treatmentResponse';
import { getLaterDate, isDateInRange } from '../dates';
import { getInstantDate, toTimestampMs } from '../instants';
import type { Adherence } from '../treatments/adherence';
import { hasScheduleEnded } from '../treatments/schedules';

export interface PreventiveSummary extends TreatmentResponse {
  /** Null while the treatment goes on. */
  stopDate: CalendarDate | null;
  /** The schedules that overlap the period, oldest first. */
  schedules: PreventiveSchedule[];
  adherence: Adherence | null;
  /** Within the period, oldest first. */
  injectionDates: CalendarDate[];
  latestInjection: Injection | null;
}

/** `endDates` has one entry per schedule or course of injections, null for an open-ended one. */
function findStopDate(endDates: (CalendarDate | null)[], today: CalendarDate): CalendarDate | null {
  const pastDates = endDates.flatMap((date) => (date !== null && date <= today ? date : []));
  return pastDates.length === endDates.length ? pastDates.reduce(getLaterDate) : null;
}

function summarizePreventive(
  response: TreatmentResponse,
  records: TreatmentRecords,
  { period, adherence }: Analysis,
): PreventiveSummary {
  const { id, injectionStopDate } = response.medication;
  const schedules = records.preventiveSchedules
    .filter(({ medicationId }) => medicationId === id)
    .sort((a, b) => a.startDate.localeCompare(b.startDate));
  const injections = records.injections
    .filter(({ medicationId }) => medicationId === id)
    .sort((a, b) => toTimestampMs(a.givenAt) - toTimestampMs(b.givenAt));
  const endDates = [
    ...schedules.map(({ endDate }) => endDate),
    ...(injections.length > 0 ? [injectionStopDate] : []),
  ];

  return {
    ...response,
    stopDate: findStopDate(endDates, period.endDate),
    schedules: schedules.filter(
      (schedule) =>
        schedule.startDate <= period.endDate && !hasScheduleEnded(schedule, period.startDate),
    ),
    adherence: adherence.find(({ medicationId }) => medicationId === id) ?? null,
    injectionDates: injections
      .map(({ givenAt }) => getInstantDate(givenAt))
      .filter((date) => isDateInRange(date, period)),
    latestInjection: injections.at(-1) ?? null,
  };
}

/** Returns the preventives that were in use during the period, most recently started first. */
export function listPreventives(
  records: TreatmentRecords,
  analysis: Analysis,
): PreventiveSummary[] {
  const wasInUse = ({ schedules, latestInjection, stopDate }: PreventiveSummary): boolean =>
    schedules.length > 0 ||
    (latestInjection !== null && (stopDate === null || stopDate >= analysis.period.startDate));

  return analysis.treatmentResponses
    .map((response) => summarizePreventive(response, records, analysis))
    .filter(wasInUse)
    .sort((a, b) => b.startDate.localeCompare(a.startDate));
}
