import type { DateRange, Instant } from '../../types/primitives';
import { collectAttackDates } from '../attacks/coverage';
import { countRangeDays, getEarlierDate, getMonthRange, listMonths } from '../dates';
import { computeEvidence, type Evidence } from '../evidence/computeEvidence';
import { getInstantDate, toTimestampMs } from '../instants';
import { computeOveruse } from '../overuse/summary';
import type { Tracking } from '../trackedDays';
import { computeAdherence } from '../treatments/adherence';
import type {
  Analysis,
  AnalysisInput,
  CorrelationRow,
  Kpis,
  MedicationAdherence,
  MonthSummary,
} from './analysisTypes';
import { countLocations, countOnsets, summarizeSeverity } from './attackStatistics';
import { compareCorrelations, computeCorrelation } from './correlations';
import { buildFactorSeries, type FactorSeries } from './factors';
import {
  countDatesInRange,
  createFrequencyCounter,
  type Frequency,
  selectAttacksStartingIn,
} from './frequency';
import { getAnalysisRanges } from './ranges';
import { buildTimeline, isMigraine, selectTrackedDays, type TimelineDay } from './timeline';
import { computeTreatmentResponse, listTreatmentWindows } from './treatmentResponse';

/** A journal can be analysed as of an earlier `now`. Other tables are only read up to today. */
export function omitFutureRecords(input: AnalysisInput): AnalysisInput {
  const nowMs = toTimestampMs(input.now);
  const hasOccurred = (instant: Instant): boolean => toTimestampMs(instant) <= nowMs;
  return {
    ...input,
    attacks: input.attacks.filter(({ startAt }) => hasOccurred(startAt)),
    medicationIntakes: input.medicationIntakes.filter(({ takenAt }) => hasOccurred(takenAt)),
    injections: input.injections.filter(({ givenAt }) => hasOccurred(givenAt)),
    periodStarts: input.periodStarts.filter(({ date }) => date <= getInstantDate(input.now)),
  };
}

function summarizeMonths(
  { medicationIntakes, medications }: AnalysisInput,
  period: DateRange,
  countFrequency: (range: DateRange) => Frequency,
): MonthSummary[] {
  return listMonths(period).map((month) => {
    const wholeMonth = getMonthRange(month);
    const range = { ...wholeMonth, endDate: getEarlierDate(wholeMonth.endDate, period.endDate) };
    const frequency = countFrequency(range);
    return {
      month,
      range,
      ...frequency,
      isPartial: frequency.trackedDayCount < countRangeDays(wholeMonth),
      overuse: computeOveruse(medicationIntakes, medications, range),
    };
  });
}

function countMedicationDays(
  months: MonthSummary[],
  period: DateRange,
): Pick<Kpis, 'acuteMedicationDayCount' | 'mohDayCount'> {
  const acuteMedicationDates = months.flatMap(({ overuse }) => [...overuse.acuteMedicationDates]);
  const mohDates = months.flatMap(({ overuse }) => [...overuse.mohDates]);
  return {
    acuteMedicationDayCount: countDatesInRange(acuteMedicationDates, period),
    mohDayCount: countDatesInRange(mohDates, period),
  };
}

function listCorrelationRows(
  factorSeries: FactorSeries[],
  trackedDays: TimelineDay[],
  evidence: Evidence[],
): CorrelationRow[] {
  const supportedFactorIds = evidence
    .filter(({ level }) => level === 'supported')
    .flatMap(({ factorIds }) => factorIds);
  return factorSeries
    .map((series) => computeCorrelation(series, trackedDays))
    .sort(compareCorrelations)
    .map((correlation) => ({
      ...correlation,
      hasSampleWarning: correlation.isNotable && !supportedFactorIds.includes(correlation.factorId),
    }));
}

function listAdherence(input: AnalysisInput, period: DateRange): MedicationAdherence[] {
  const { medications, preventiveSchedules: schedules, preventiveDoses: doses } = input;
  return medications
    .filter(({ id }) => schedules.some(({ medicationId }) => medicationId === id))
    .map(({ id }) => ({
      medicationId: id,
      ...computeAdherence(id, { schedules, doses, range: period, today: period.endDate }),
    }));
}

/** Computes every figure of the Analyses screen, the report and `npm run analyze`. */
export function computeAnalysis(unfilteredInput: AnalysisInput): Analysis {
  const input = omitFutureRecords(unfilteredInput);
  const { now, attacks, settings, untrackedRanges } = input;
  const { journalStartDate } = settings;
  const tracking: Tracking = { journalStartDate, untrackedRanges, today: getInstantDate(now) };
  const ranges = getAnalysisRanges(input.periodDayCount, tracking);
  const { period } = ranges;

  const migraines = attacks.filter(isMigraine);
  const periodMigraines = selectAttacksStartingIn(migraines, period);
  const attackDates = collectAttackDates(migraines, now);
  const timeline = buildTimeline(ranges.timeline, tracking, attackDates);
  const countFrequency = createFrequencyCounter(timeline, attacks, now);
  const months = summarizeMonths(input, period, countFrequency);
  const factorSeries = buildFactorSeries(timeline, input);
  const evidence = computeEvidence(timeline, factorSeries, ranges.evidence);

  return {
    period,
    kpis: {
      ...countFrequency(period),
      ...summarizeSeverity(periodMigraines),
      ...countMedicationDays(months, period),
    },
    months,
    correlations: listCorrelationRows(factorSeries, selectTrackedDays(timeline, period), evidence),
    evidence,
    evidenceRange: ranges.evidence,
    locationCounts: countLocations(periodMigraines),
    onsets: countOnsets(periodMigraines),
    adherence: listAdherence(input, period),
    treatmentResponses: listTreatmentWindows(input, tracking).map((windows) =>
      computeTreatmentResponse(windows, attackDates),
    ),
  };
}
