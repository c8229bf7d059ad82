import { getKnownCount } from '../../domain/report/knownCount';
import type { ReportData } from '../../domain/report/reportData';
import { renderKeyFigures } from '../elements';
import { type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';

const KPI_NAMES = [
  'attackDayCount',
  'headacheDayCount',
  'attackCount',
  'attackFreeDayCount',
  'acuteMedicationDayCount',
  'mohDayCount',
] as const;

export function renderKpis({ kpis }: ReportData, { t }: ReportLocale): Markup {
  const figures = KPI_NAMES.map((name) => ({
    value: getKnownCount(kpis, kpis[name]),
    label: t(`report.kpis.${name}`),
  }));
  return markup`<section>${renderKeyFigures(figures)}</section>`;
}
