import type { Language } from '../../types/settings';
import { DEFAULT_PERIOD_DAY_COUNT } from '../analysis/ranges';

export interface ReportOptions {
  periodDayCount: number;
  language: Language;
  /** Blank for an anonymous report. It is never stored. */
  patientName: string;
  includesCycle: boolean;
  includesHabits: boolean;
  includesAppendix: boolean;
  /** Notes are printed in the appendix only. */
  includesNotes: boolean;
}

export function createDefaultReportOptions(language: Language): ReportOptions {
  return {
    periodDayCount: DEFAULT_PERIOD_DAY_COUNT,
    language,
    patientName: '',
    includesCycle: true,
    includesHabits: true,
    includesAppendix: false,
    includesNotes: false,
  };
}
