import type { CalendarDate } from '../../types/primitives';
import type { Analysis, AnalysisInput } from '../analysis/analysisTypes';
import { computeAnalysis, omitFutureRecords } from '../analysis/computeAnalysis';
import type { Factor } from '../analysis/factors';
import { selectAttacksStartingIn } from '../analysis/frequency';
import { getAnalysisRanges } from '../analysis/ranges';
import { isMigraine } from '../analysis/timeline';
import { groupByKey } from '../collections';
import { isDateInRange } from '../dates';
import type { ExposureCategory } from '../evidence/exposures';
import { getInstantDate, toTimestampMs } from '../instants';
import { joinMedications } from '../medications/intakes';
import { type AttackProfile, computeAttackProfile } from './attackProfile';
import { listReportDays, type ReportDay } from './calendar';
import { type AttackWithIntakes, listMedicationUses, type MedicationUse } from './medicationUse';
import type { ReportOptions } from './options';
import { listPreventives, type PreventiveSummary } from './preventives';

/** Everything that the report may print. What the patient leaves out is absent from it. */
export interface ReportData extends Analysis {
  patientName: string;
  periodDayCount: number;
  /** The days of `months`. */
  days: ReportDay[];
  preventives: PreventiveSummary[];
  medicationUses: MedicationUse[];
  attackProfile: AttackProfile;
  /** The period's attacks of both types, oldest first, or null for no appendix. */
  appendixAttacks: AttackWithIntakes[] | null;
}

/**
 * Filters the results and not the input: the false discovery rate depends on every tested exposure,
 * and the remaining levels must match the Analyses screen.
 */
function omitExcludedResults(
  analysis: Analysis,
  { includesCycle, includesHabits }: ReportOptions,
): Analysis {
  const isFactorIncluded: Record<Factor['kind'], boolean> = {
    context: true,
    perimenstrual: includesCycle,
    cyclePhase: includesCycle,
    habit: includesHabits,
  };
  const isExposureIncluded: Record<ExposureCategory, boolean> = {
    weather: true,
    sleep: true,
    physiology: true,
    activity: true,
    cycle: includesCycle,
    habit: includesHabits,
  };
  return {
    ...analysis,
    correlations: analysis.correlations.filter(({ factor }) => isFactorIncluded[factor.kind]),
    evidence: analysis.evidence.filter(({ category }) => isExposureIncluded[category]),
  };
}

/** Period starts stay stored when cycle tracking is turned off, and must not be printed then. */
function listPeriodStartDates(
  { settings, periodStarts }: AnalysisInput,
  { includesCycle }: ReportOptions,
): CalendarDate[] {
  return includesCycle && settings.cycleMode === 'health'
    ? periodStarts.map(({ date }) => date)
    : [];
}

export function computeReportData(
  unfilteredInput: AnalysisInput,
  options: ReportOptions,
): ReportData {
  const input = omitFutureRecords(unfilteredInput);
  const { now, periodDayCount, attacks, injections, settings, untrackedRanges } = input;
  const analysis = omitExcludedResults(computeAnalysis(input), options);
  const { period } = analysis;
  const { journalStartDate } = settings;
  const tracking = { journalStartDate, untrackedRanges, today: period.endDate };

  const intakes = joinMedications(input.medicationIntakes, input.medications);
  const intakesByAttackId = groupByKey(intakes, ({ attackId }) => attackId);
  const periodIntakes = intakes.filter(({ takenAt }) =>
    isDateInRange(getInstantDate(takenAt), period),
  );
  const periodAttacks = selectAttacksStartingIn(attacks, period)
    .sort((a, b) => toTimestampMs(a.startAt) - toTimestampMs(b.startAt))
    .map((attack) => ({
      ...attack,
      notes: options.includesNotes ? attack.notes : '',
      intakes: intakesByAttackId.get(attack.id) ?? [],
    }));
  const periodMigraines = periodAttacks.filter(isMigraine);

  return {
    ...analysis,
    patientName: options.patientName.trim(),
    periodDayCount,
    days: listReportDays(getAnalysisRanges(periodDayCount, tracking).months, {
      attacks,
      intakes,
      injections,
      periodStartDates: listPeriodStartDates(input, options),
      tracking,
      now,
    }),
    preventives: listPreventives(input, analysis),
    medicationUses: listMedicationUses(periodIntakes, periodMigraines),
    attackProfile: computeAttackProfile(periodMigraines),
    appendixAttacks: options.includesAppendix ? periodAttacks : null,
  };
}
