import type { CorrelationRow } from '../../domain/analysis/analysisTypes';
import { groupByKey } from '../../domain/collections';
import type { ReportData } from '../../domain/report/reportData';
import { getFactorLabel } from '../../i18n/analysisText';
import { renderEmptyState, renderNote, renderSection, renderSplitTable } from '../elements';
import { type Content, type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';
import { renderFirstRows } from '../rowLimit';

const MAX_ROW_COUNT = 50;

function renderFactor(
  { factor, isNotable, hasSampleWarning }: CorrelationRow,
  { t }: ReportLocale,
): Content {
  const label = getFactorLabel(t, factor);
  return isNotable
    ? markup`${label} <b class="tag">${t('analyses.correlations.notable')}${hasSampleWarning && '\u00a0†'}</b>`
    : label;
}

function renderCorrelationTable(rows: CorrelationRow[], locale: ReportLocale): Content {
  const { t, formatNumber } = locale;
  const table = renderSplitTable<CorrelationRow>(
    [
      { header: t('report.factor'), renderCell: (row) => renderFactor(row, locale) },
      {
        header: 'r',
        widthPt: 28,
        align: 'right',
        renderCell: ({ pearsonR }) => (pearsonR === null ? null : formatNumber(pearsonR, 2)),
      },
      { header: 'n', widthPt: 26, align: 'right', renderCell: (row) => row.sampleCount },
    ],
    rows,
  );
  return [
    renderNote(t('report.correlations.scope')),
    markup`<div class="dense">${table}</div>`,
    rows.some((row) => row.hasSampleWarning) &&
      renderNote(`† ${t('analyses.correlations.sampleWarning')}.`),
  ];
}

/** Sets the factors with an r as a table, and names the others after the reason for having none. */
function renderRows(rows: CorrelationRow[], locale: ReportLocale): Content {
  const { t } = locale;
  return [...groupByKey(rows, ({ nullReason }) => nullReason)].map(([nullReason, groupRows]) => {
    if (nullReason === null) {
      return renderCorrelationTable(groupRows, locale);
    }
    const label = t(`report.correlations.nullReasons.${nullReason}`);
    const value = groupRows.map(({ factor }) => getFactorLabel(t, factor)).join(' · ');
    return renderNote(t('format.labelValue', { label, value }));
  });
}

export function renderCorrelations({ correlations }: ReportData, locale: ReportLocale): Markup {
  const { t } = locale;
  const rows = correlations.filter(({ sampleCount }) => sampleCount > 0);
  return renderSection(t('report.correlations.title'), [
    rows.every(({ pearsonR }) => pearsonR === null) &&
      renderEmptyState(t('report.correlations.empty')),
    renderFirstRows(rows, MAX_ROW_COUNT, renderRows, locale),
  ]);
}
