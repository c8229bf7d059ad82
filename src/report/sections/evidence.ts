import { groupByKey } from '../../domain/collections';
import type { Evidence } from '../../domain/evidence/computeEvidence';
import type { ReportData } from '../../domain/report/reportData';
import { getExposureLabel } from '../../i18n/analysisText';
import { PLOT_WIDTH_PT, renderRatioAxis, renderRatioInterval } from '../charts/forestPlot';
import {
  renderColumns,
  renderEmptyState,
  renderNote,
  renderSection,
  renderSplitTable,
  renderSubheading,
  renderTable,
  type TableColumn,
} from '../elements';
import { type Content, type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';
import { renderFirstRows } from '../rowLimit';

const MAX_LINKED_ROW_COUNT = 12;
const MAX_HABIT_ROW_COUNT = 24;
/** From this many exposures, moving the section whole to the next page could add a fifth page. */
const MIN_BREAKABLE_EXPOSURE_COUNT = 40;
const HABIT_KINDS = ['habitSameDay', 'habitPreviousDay'] as const;

function isLinked({ level }: Evidence): boolean {
  return level === 'supported' || level === 'possible';
}

function formatRiskRatio({ riskRatio }: Evidence, { formatNumber }: ReportLocale): string | null {
  if (riskRatio === null) {
    return null;
  }
  const { estimate, lowerBound, upperBound } = riskRatio;
  return `${formatNumber(estimate, 1)} (${formatNumber(lowerBound, 1)}–${formatNumber(upperBound, 1)})`;
}

function renderLinkedTable(linkedEvidence: Evidence[], locale: ReportLocale): Markup {
  const { t, formatProportion } = locale;
  return renderTable<Evidence>(
    [
      { header: t('report.factor'), renderCell: (evidence) => getExposureLabel(t, evidence) },
      {
        header: t('report.evidence.level'),
        widthPt: 58,
        renderCell: ({ level }) =>
          level === 'supported'
            ? markup`<b>${t('report.evidence.supported')}</b>`
            : t('report.evidence.possible'),
      },
      ...(['exposed', 'unexposed'] as const).map((group): TableColumn<Evidence> => ({
        groupHeader: t('report.evidence.onsets'),
        header: t(`report.evidence.${group}`),
        widthPt: 74,
        align: 'center',
        renderCell: ({ counts }) =>
          formatProportion(counts[`${group}CaseCount`], counts[`${group}Count`]),
      })),
      {
        header: t('report.evidence.riskRatio'),
        widthPt: 72,
        align: 'center',
        isStrong: true,
        renderCell: (evidence) => formatRiskRatio(evidence, locale),
      },
      {
        header: renderRatioAxis(),
        widthPt: PLOT_WIDTH_PT + 6,
        renderCell: ({ riskRatio }) => riskRatio !== null && renderRatioInterval(riskRatio),
      },
    ],
    linkedEvidence,
  );
}

/** A row holds one habit's two exposures, which halves the longest list of the report. */
function renderHabitTable(habitRows: Evidence[][], locale: ReportLocale): Markup {
  const { t } = locale;
  return renderTable<Evidence[]>(
    [
      { header: t('report.evidence.habit'), renderCell: ([first]) => first?.habitName ?? null },
      ...HABIT_KINDS.map((kind): TableColumn<Evidence[]> => ({
        header: t(`report.evidence.${kind}`),
        widthPt: 62,
        align: 'right',
        renderCell(row) {
          const evidence = row.find((candidate) => candidate.kind === kind);
          if (evidence === undefined) {
            return null;
          }
          return isLinked(evidence)
            ? t('report.evidence.seeAbove')
            : formatRiskRatio(evidence, locale);
        },
      })),
    ],
    habitRows,
  );
}

function renderUnlinkedTables(evidence: Evidence[], locale: ReportLocale): Content {
  const { t } = locale;
  const contextRows = evidence.filter(
    ({ category, level }) => category !== 'habit' && level === 'none',
  );
  const habitEvidence = evidence.filter(({ category }) => category === 'habit');
  const habitRows = [...groupByKey(habitEvidence, ({ factorIds }) => factorIds[0]).values()].filter(
    (row) => row.some(({ level }) => level === 'none'),
  );
  const contextColumns: TableColumn<Evidence>[] = [
    { header: t('report.factor'), renderCell: (row) => getExposureLabel(t, row) },
    {
      header: t('report.evidence.riskRatio'),
      widthPt: 60,
      align: 'right',
      renderCell: (row) => formatRiskRatio(row, locale),
    },
  ];

  if (habitRows.length === 0) {
    return renderSplitTable(contextColumns, contextRows);
  }
  const habitTable = renderFirstRows(habitRows, MAX_HABIT_ROW_COUNT, renderHabitTable, locale);
  return contextRows.length === 0
    ? habitTable
    : markup`<div class="wide-right">${renderColumns([renderTable(contextColumns, contextRows), habitTable])}</div>`;
}

export function renderEvidence(
  { evidence, evidenceRange }: ReportData,
  locale: ReportLocale,
): Content {
  const { t, formatDateRange } = locale;
  const title = t('evidence.title');
  if (evidence.every(({ level }) => level === 'insufficientData')) {
    return renderSection(title, renderEmptyState(t('report.evidence.empty')));
  }
  const linkedEvidence = evidence.filter(isLinked);
  const untestedCount = evidence.filter(
    ({ level, range }) => level === 'insufficientData' && range !== null,
  ).length;

  const section = renderSection(title, [
    renderNote(t('report.evidence.scope', { dateRange: formatDateRange(evidenceRange) })),
    linkedEvidence.length === 0
      ? renderEmptyState(t('report.evidence.noLink'))
      : renderFirstRows(linkedEvidence, MAX_LINKED_ROW_COUNT, renderLinkedTable, locale),
    evidence.some(({ level }) => level === 'none') && [
      renderSubheading(t('report.evidence.unlinked')),
      markup`<div class="dense">${renderUnlinkedTables(evidence, locale)}</div>`,
    ],
    untestedCount > 0 && renderNote(t('report.evidence.untested', { count: untestedCount })),
  ]);
  return evidence.length >= MIN_BREAKABLE_EXPOSURE_COUNT
    ? markup`<div class="breakable">${section}</div>`
    : section;
}
