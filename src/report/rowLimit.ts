import { renderNote } from './elements';
import type { Content } from './markup';
import type { ReportLocale } from './reportLocale';

/**
 * Renders up to `maxRowCount` of `rows`, which are sorted strongest first, and says how many are
 * omitted. The number of habits has no limit, and the report has four pages.
 */
export function renderFirstRows<Row>(
  rows: Row[],
  maxRowCount: number,
  renderRows: (rows: Row[], locale: ReportLocale) => Content,
  locale: ReportLocale,
): Content {
  const omittedCount = rows.length - maxRowCount;
  return [
    renderRows(rows.slice(0, maxRowCount), locale),
    omittedCount > 0 && renderNote(locale.t('report.omittedRows', { count: omittedCount })),
  ];
}
