import { useTranslation } from 'react-i18next';
import { countDaysBetween } from '../domain/dates';
import type { InjectedTreatment } from '../domain/treatments/injections';
import { useFormatter } from './useFormatter';
import { useToday } from './useNow';

interface InjectionStatus {
  label: string;
  tone: 'neutral' | 'warning' | 'danger';
}

export function useInjectionStatus({ medication, dueDate }: InjectedTreatment): InjectionStatus {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dayCount = countDaysBetween(useToday(), dueDate);

  if (medication.injectionStopDate !== null) {
    const date = formatDate(medication.injectionStopDate);
    return { label: t('injections.status.stopped', { date }), tone: 'neutral' };
  }
  if (dayCount < 0) {
    return { label: t('injections.status.overdue', { count: -dayCount }), tone: 'danger' };
  }
  if (dayCount <= 1) {
    const labelKey = dayCount === 0 ? 'injections.status.today' : 'injections.status.tomorrow';
    return { label: t(labelKey), tone: 'warning' };
  }
  const date = formatDate(dueDate, 'dayMonth');
  return { label: t('injections.status.upcoming', { date, dayCount }), tone: 'neutral' };
}
