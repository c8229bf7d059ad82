import type { Clock } from '../../src/types/device';
import type { CalendarDate, DateRange } from '../../src/types/primitives';
import type { Language } from '../../src/types/settings';
import type { SeededRandom } from '../seededRandom';

/** `episodic` has about 6 attacks a month and `chronic` about 15. */
export type PatientProfile = 'episodic' | 'chronic';

/** What the generators of one journal share. */
export interface GeneratorContext {
  clock: Clock;
  random: SeededRandom;
  language: Language;
  profile: PatientProfile;
  /** From the journal's start to today. */
  range: DateRange;
  /** The dates of `range` before today, which is left for the user to fill in. */
  pastDates: CalendarDate[];
  createId(): string;
}
