import { getInstantDate } from '../../domain/instants';
import type { PreventiveSummary } from '../../domain/report/preventives';
import type { ReportData } from '../../domain/report/reportData';
import { computeDueDate } from '../../domain/treatments/injections';
import {
  renderEmptyState,
  renderNote,
  renderSection,
  renderTable,
  type TableColumn,
} from '../elements';
import { type Content, type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';

const RESPONSE_SIDES = ['before', 'onTreatment'] as const;

function describeSchedules(preventive: PreventiveSummary, locale: ReportLocale): string[] {
  const { t, formatDate, formatDateRange } = locale;
  return preventive.schedules.map(({ startDate, endDate, dose, dosesPerDay }) => {
    const frequency = t('report.preventives.dosesPerDay', { count: dosesPerDay });
    const value = dose === '' ? frequency : `${dose}, ${frequency}`;
    if (startDate === preventive.startDate && endDate === preventive.stopDate) {
      return value;
    }
    const label =
      endDate === null
        ? t('report.preventives.since', { date: formatDate(startDate) })
        : formatDateRange({ startDate, endDate });
    return t('format.labelValue', { label, value });
  });
}

function describeInjections(
  { injectionDates, latestInjection, medication }: PreventiveSummary,
  { t, formatDate }: ReportLocale,
): string[] {
  if (latestInjection === null) {
    return [];
  }
  const history =
    injectionDates.length === 0
      ? t('report.preventives.lastInjection', {
          date: formatDate(getInstantDate(latestInjection.givenAt)),
        })
      : t('report.preventives.injectionDates', {
          count: injectionDates.length,
          dates: injectionDates.map((date) => formatDate(date, 'dayMonth')).join(', '),
        });
  const dueDate = formatDate(computeDueDate(latestInjection));
  return medication.injectionStopDate === null
    ? [history, t('report.preventives.nextInjection', { date: dueDate })]
    : [history];
}

function renderCourse(preventive: PreventiveSummary, locale: ReportLocale): Markup {
  const { t, formatDate } = locale;
  const startDate = formatDate(preventive.startDate);
  const dates =
    preventive.stopDate === null
      ? t('report.preventives.started', { startDate })
      : t('report.preventives.stopped', { startDate, stopDate: formatDate(preventive.stopDate) });
  const details = [
    ...describeSchedules(preventive, locale),
    ...describeInjections(preventive, locale),
  ];
  return markup`<b>${preventive.medication.name}</b>, ${dates}<small>${details.join(' · ')}</small>`;
}

function renderAdherence(
  { adherence, injectionDates, latestInjection }: PreventiveSummary,
  { t, formatPercent }: ReportLocale,
): Content {
  if (adherence !== null && adherence.ratio !== null) {
    const { ratio, takenCount, scheduledCount } = adherence;
    const doses = t('report.preventives.doses', { takenCount, count: scheduledCount });
    return markup`${formatPercent(ratio)}<small>${doses}</small>`;
  }
  if (latestInjection === null) {
    return null;
  }
  const interval = t('report.preventives.interval', { dayCount: latestInjection.intervalDays });
  return markup`${t('report.preventives.injectionCount', { count: injectionDates.length })}<small>${interval}</small>`;
}

export function renderPreventives({ preventives }: ReportData, locale: ReportLocale): Markup {
  const { t, formatNumber } = locale;
  const columns: TableColumn<PreventiveSummary>[] = [
    {
      header: t('report.preventives.treatment'),
      renderCell: (preventive) => renderCourse(preventive, locale),
    },
    {
      header: t('report.preventives.adherence'),
      widthPt: 78,
      align: 'center',
      renderCell: (preventive) => renderAdherence(preventive, locale),
    },
    ...RESPONSE_SIDES.map((side): TableColumn<PreventiveSummary> => ({
      groupHeader: t('report.preventives.response'),
      header: t(`report.preventives.${side}`),
      widthPt: side === 'before' ? 48 : 68,
      align: 'center',
      isStrong: true,
      renderCell: ({ attackDaysPer28 }) =>
        attackDaysPer28 && formatNumber(attackDaysPer28[side], 1),
    })),
  ];

  return renderSection(
    t('report.preventives.title'),
    preventives.length === 0
      ? renderEmptyState(t('report.preventives.empty'))
      : [renderTable(columns, preventives), renderNote(t('report.preventives.responseNote'))],
  );
}
