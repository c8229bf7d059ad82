import type { Translator } from '../../i18n';
import type { Formatter } from '../../i18n/formatter';
import type { PreventiveSchedule } from '../../types/medication';
import { joinDetails } from '../treatments/joinDetails';

export function describeDosage(t: Translator, { dose, dosesPerDay }: PreventiveSchedule): string {
  return joinDetails(dose, t('treatments.schedule.frequency', { count: dosesPerDay }));
}

export function describeScheduleDates(
  t: Translator,
  { formatDate, formatDateRange }: Formatter,
  { startDate, endDate }: PreventiveSchedule,
): string {
  return endDate === null
    ? t('treatments.schedule.from', { date: formatDate(startDate) })
    : formatDateRange({ startDate, endDate });
}
