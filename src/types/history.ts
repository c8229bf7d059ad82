import type { SymptomCode } from '../constants/symptoms';
import type { Attack, HeadacheType } from './attack';

/** Both bounds are inclusive. */
export const INTENSITY_BANDS = {
  mild: { min: 0, max: 3 },
  moderate: { min: 4, max: 6 },
  severe: { min: 7, max: 10 },
};

export type IntensityBand = keyof typeof INTENSITY_BANDS;

/** An attack must match every filter that is not null. */
export interface HistoryFilters {
  intensityBand: IntensityBand | null;
  medicationId: string | null;
  symptomCode: SymptomCode | null;
  headacheType: HeadacheType | null;
  status: Attack['status'] | null;
}

export const NO_HISTORY_FILTERS: HistoryFilters = {
  intensityBand: null,
  medicationId: null,
  symptomCode: null,
  headacheType: null,
  status: null,
};

export interface HistoryCriteria {
  filters: HistoryFilters;
  /** Matched in the notes, ignoring case and accents. */
  searchText: string;
}
