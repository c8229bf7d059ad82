import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';
import { getInstantDate, getInstantTime } from '../domain/instants';
import type {
  CalendarDate,
  CalendarMonth,
  DateRange,
  Instant,
  TimeOfDay,
} from '../types/primitives';
import type { Language } from '../types/settings';
import { getTranslator } from '.';

const DATE_LOCALES = { en: enUS, fr };

/** Months are always spelled out, so no date is ambiguous between regions. */
const DATE_PATTERNS = {
  full: 'EEEE d MMMM yyyy',
  long: 'd MMMM yyyy',
  medium: 'd MMM yyyy',
  weekdayDayMonth: 'EEE d MMM',
  dayMonth: 'd MMM',
  day: 'd',
  weekday: 'EEEE',
  weekdayShort: 'EEE',
  weekdayNarrow: 'EEEEE',
};

const MONTH_PATTERNS = { long: 'MMMM yyyy', medium: 'MMM yyyy', short: 'MMM' };

export interface Formatter {
  formatDate(date: CalendarDate, style?: keyof typeof DATE_PATTERNS): string;
  formatDateRange(range: DateRange): string;
  formatMonth(month: CalendarMonth, style?: keyof typeof MONTH_PATTERNS): string;
  formatTimeOfDay(time: TimeOfDay): string;
  /** Formats the wall time at the instant's own offset. */
  formatTime(instant: Instant): string;
  formatDateTime(instant: Instant): string;
  formatDuration(durationMin: number): string;
  formatNumber(value: number, fractionDigitCount?: number): string;
  /** Formats a `ratio` in [0, 1] as a whole percentage. */
  formatPercent(ratio: number): string;
}

/** For a French month or weekday that starts a heading. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter(language: Language, uses24HourClock: boolean): Formatter {
  const t = getTranslator(language);
  const locale = DATE_LOCALES[language];
  // Constructing an Intl.NumberFormat costs far more than using one.
  const numberFormats: Record<number, Intl.NumberFormat> = {};

  const formatter: Formatter = {
    formatDate(date, style = 'medium') {
      // French has an ordinal for the first of the month only: "1er juin", "2 juin".
      const isOrdinal = language === 'fr' && date.endsWith('-01');
      const pattern = isOrdinal ? DATE_PATTERNS[style].replace('d', 'do') : DATE_PATTERNS[style];
      return format(parseISO(date), pattern, { locale });
    },
    formatDateRange: ({ startDate, endDate }) =>
      t('format.dateRange', {
        startDate: formatter.formatDate(startDate),
        endDate: formatter.formatDate(endDate),
      }),
    formatMonth: (month, style = 'long') =>
      format(parseISO(month), MONTH_PATTERNS[style], { locale }),
    formatTimeOfDay: (time) =>
      uses24HourClock || language === 'fr'
        ? time
        : format(parseISO(`2000-01-01T${time}`), 'h:mm a', { locale }),
    formatTime: (instant) => formatter.formatTimeOfDay(getInstantTime(instant)),
    formatDateTime: (instant) =>
      t('format.dateTime', {
        date: formatter.formatDate(getInstantDate(instant)),
        time: formatter.formatTime(instant),
      }),
    formatDuration(durationMin) {
      const hours = Math.floor(Math.round(durationMin) / 60);
      const minutes = Math.round(durationMin) % 60;
      if (hours === 0) {
        return t('format.minutes', { minutes });
      }
      return t(minutes === 0 ? 'format.hours' : 'format.hoursMinutes', { hours, minutes });
    },
    formatNumber(value, fractionDigitCount = 0) {
      const numberFormat = (numberFormats[fractionDigitCount] ??= new Intl.NumberFormat(language, {
        minimumFractionDigits: fractionDigitCount,
        maximumFractionDigits: fractionDigitCount,
      }));
      const roundsToZero = Number(value.toFixed(fractionDigitCount)) === 0;
      return numberFormat.format(roundsToZero ? 0 : value);
    },
    formatPercent: (ratio) => t('format.percent', { value: Math.round(ratio * 100) }),
  };
  return formatter;
}
