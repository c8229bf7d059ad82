import { listLatestInjections } from '../../data/injectionRepository';
import { listMedications } from '../../data/medicationRepository';
import { listPreventiveDoses, listPreventiveSchedules } from '../../data/preventiveRepository';
import { getTrailingRange } from '../../domain/dates';
import { getToday } from '../../domain/instants';
import { type Adherence, computeAdherence } from '../../domain/treatments/adherence';
import { listScheduledDoses, type ScheduledDose } from '../../domain/treatments/doses';
import { type InjectedTreatment, listInjectedTreatments } from '../../domain/treatments/injections';
import {
  listPreventiveTreatments,
  type PreventiveTreatment,
} from '../../domain/treatments/schedules';
import type { SqlConnection } from '../../types/database';
import type { Dependencies } from '../../types/dependencies';
import type { CalendarDate } from '../../types/primitives';

export const OVERVIEW_ADHERENCE_DAY_COUNT = 30;

/** Both lists of treatments include the stopped ones. */
interface Treatments {
  preventiveTreatments: PreventiveTreatment[];
  injectedTreatments: InjectedTreatment[];
  todayDoses: ScheduledDose[];
}

export interface PreventiveOverview extends PreventiveTreatment {
  adherence: Adherence;
}

interface TreatmentsOverview extends Treatments {
  preventiveTreatments: PreventiveOverview[];
}

async function readTreatments(connection: SqlConnection, today: CalendarDate): Promise<Treatments> {
  const medications = await listMedications(connection);
  const schedules = await listPreventiveSchedules(connection);
  const doses = await listPreventiveDoses(connection, { startDate: today, endDate: today });
  const preventiveTreatments = listPreventiveTreatments(medications, schedules);
  return {
    preventiveTreatments,
    injectedTreatments: listInjectedTreatments(medications, await listLatestInjections(connection)),
    todayDoses: preventiveTreatments.flatMap((treatment) =>
      listScheduledDoses(treatment, doses, today),
    ),
  };
}

export function loadTreatmentsCard({ database, clock }: Dependencies): Promise<Treatments> {
  return database.runQuery((connection) => readTreatments(connection, getToday(clock)));
}

export function loadTreatmentsOverview({
  database,
  clock,
}: Dependencies): Promise<TreatmentsOverview> {
  const today = getToday(clock);
  const range = getTrailingRange(today, OVERVIEW_ADHERENCE_DAY_COUNT);
  return database.runQuery(async (connection) => {
    const treatments = await readTreatments(connection, today);
    const doses = await listPreventiveDoses(connection, range);
    const preventiveTreatments = treatments.preventiveTreatments.map((treatment) => {
      const { medication, schedules } = treatment;
      const adherence = computeAdherence(medication.id, { schedules, doses, range, today });
      return { ...treatment, adherence };
    });
    return { ...treatments, preventiveTreatments };
  });
}
