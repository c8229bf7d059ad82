import type { MonthSummary } from '../../domain/analysis/analysisTypes';
import {
  OVERUSE_GROUPS,
  OVERUSE_THRESHOLD_DAYS,
  type OveruseGroup,
} from '../../domain/overuse/summary';
import { getKnownCount } from '../../domain/report/knownCount';
import type { ReportData } from '../../domain/report/reportData';
import { capitalizeText } from '../../i18n/formatter';
import { renderNote, renderSection, renderTable, type TableColumn } from '../elements';
import { type Content, type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';

const DAY_COUNT_NAMES = [
  'attackDayCount',
  'headacheDayCount',
  'attackFreeDayCount',
  'stoppedDayCount',
] as const;

/** The other groups get a column only if they were used. */
const PERMANENT_GROUPS: OveruseGroup[] = ['triptan', 'simpleAnalgesic', 'multipleClasses'];

/** The threshold of `multipleClasses` applies to the total, so its column is the total. */
function renderMedicationDays(month: MonthSummary, group: OveruseGroup): Content {
  const { datesByGroup, acuteMedicationDates, groupsAtThreshold } = month.overuse;
  const { size } = group === 'multipleClasses' ? acuteMedicationDates : datesByGroup[group];
  return groupsAtThreshold.includes(group)
    ? markup`<b class="overuse">${size}&nbsp;!</b>`
    : getKnownCount(month, size);
}

function listColumns(months: MonthSummary[], locale: ReportLocale): TableColumn<MonthSummary>[] {
  const { t, formatMonth } = locale;
  const groups = OVERUSE_GROUPS.filter(
    (group) =>
      PERMANENT_GROUPS.includes(group) ||
      months.some(({ overuse }) => overuse.datesByGroup[group].size > 0),
  );

  return [
    {
      header: t('report.months.month'),
      renderCell: ({ month, isPartial }) =>
        markup`<span class="unbroken">${capitalizeText(formatMonth(month, 'medium'))}${isPartial && '*'}</span>`,
    },
    {
      header: t('report.months.trackedDayCount'),
      align: 'center',
      renderCell: (month) => month.trackedDayCount,
    },
    {
      header: t('report.months.attackCount'),
      align: 'center',
      renderCell: (month) => getKnownCount(month, month.attackCount),
    },
    ...DAY_COUNT_NAMES.map((name): TableColumn<MonthSummary> => ({
      groupHeader: t('report.months.dayCounts'),
      header: t(`report.months.${name}`),
      align: 'center',
      isStrong: name === 'attackDayCount',
      renderCell: (month) => getKnownCount(month, month[name]),
    })),
    ...groups.map((group): TableColumn<MonthSummary> => ({
      groupHeader: t('report.months.medicationDays'),
      header: markup`${t(`report.months.groups.${group}`)} <small>(${OVERUSE_THRESHOLD_DAYS[group]})</small>`,
      align: 'center',
      renderCell: (month) => renderMedicationDays(month, group),
    })),
  ];
}

function renderOveruseNote(months: MonthSummary[], { t }: ReportLocale): Content {
  return months.some(({ overuse }) => overuse.groupsAtThreshold.length > 0)
    ? markup`<b class="overuse">!</b> ${t('report.months.overuseNote')}`
    : t('report.months.noOveruseNote');
}

export function renderMonths({ months, period }: ReportData, locale: ReportLocale): Markup {
  const { t } = locale;
  const startsBeforePeriod = months.some(({ range }) => range.startDate < period.startDate);
  const subtitle = startsBeforePeriod && markup` <small>${t('report.months.wholeMonths')}</small>`;

  return renderSection(
    [t('report.months.title'), subtitle],
    [
      markup`<div class="content-sized">${renderTable(listColumns(months, locale), months)}</div>`,
      renderNote([
        months.some(({ isPartial }) => isPartial) && `* ${t('report.months.partialNote')} `,
        renderOveruseNote(months, locale),
      ]),
    ],
  );
}
