import type { Journal } from '../../types/journal';
import type { CalendarMonth, DateRange, Instant } from '../../types/primitives';
import type { Evidence } from '../evidence/computeEvidence';
import type { OveruseSummary } from '../overuse/summary';
import type { Adherence } from '../treatments/adherence';
import type { AttackSeverity, LocationCounts, OnsetCounts } from './attackStatistics';
import type { Correlation } from './correlations';
import type { Frequency } from './frequency';
import type { TreatmentResponse } from './treatmentResponse';

/** A whole journal, or at least its rows within the analysis ranges and treatment windows. */
export interface AnalysisInput extends Omit<
  Journal,
  'formatVersion' | 'contextSnapshots' | 'startRequests'
> {
  /** In the device's time zone. */
  now: Instant;
  periodDayCount: number;
}

export interface Kpis extends Frequency, AttackSeverity {
  acuteMedicationDayCount: number;
  /** The period's dates that are MOH days of their calendar month. */
  mohDayCount: number;
}

export interface MonthSummary extends Frequency {
  month: CalendarMonth;
  /** The whole month, up to today. */
  range: DateRange;
  /** Whether some of the month's days are untracked or still to come. */
  isPartial: boolean;
  overuse: OveruseSummary;
}

export interface CorrelationRow extends Correlation {
  /** Whether r is notable although the factor has no `supported` exposure. */
  hasSampleWarning: boolean;
}

export interface MedicationAdherence extends Adherence {
  medicationId: string;
}

export interface Analysis {
  period: DateRange;
  kpis: Kpis;
  months: MonthSummary[];
  /** Every factor, including those without a value, by decreasing |r|. */
  correlations: CorrelationRow[];
  /** Every exposure, including those without a value, strongest first. It ignores the period. */
  evidence: Evidence[];
  /** Holds the tracked days that `evidence` is drawn from. */
  evidenceRange: DateRange;
  locationCounts: LocationCounts;
  onsets: OnsetCounts;
  /** One entry per medication that has a schedule. */
  adherence: MedicationAdherence[];
  /** It ignores the period. */
  treatmentResponses: TreatmentResponse[];
}
