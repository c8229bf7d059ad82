import { PAIN_ZONE_IDS, type PainZoneId } from '../../constants/painZones';
import type { ReportData } from '../../domain/report/reportData';
import { renderHeatmap } from '../charts/heatmap';
import {
  renderColumns,
  renderEmptyState,
  renderNote,
  renderSection,
  renderTable,
  type TableColumn,
} from '../elements';
import type { Markup } from '../markup';
import type { ReportLocale } from '../reportLocale';

/** The heatmap beside the table carries the count of every zone. */
const MAX_ROW_COUNT = 8;

export function renderPainLocation(
  { locationCounts, kpis }: ReportData,
  locale: ReportLocale,
): Markup {
  const { t, formatProportion } = locale;
  const getCount = (zoneId: PainZoneId): number => locationCounts[zoneId] ?? 0;
  const zoneIds = PAIN_ZONE_IDS.filter((zoneId) => getCount(zoneId) > 0)
    .sort((a, b) => getCount(b) - getCount(a))
    .slice(0, MAX_ROW_COUNT);
  const columns: TableColumn<PainZoneId>[] = [
    {
      header: t('report.location.zones'),
      renderCell: (zoneId) => t(`catalog.painZones.${zoneId}`),
    },
    {
      header: t('report.attacks.share'),
      widthPt: 85,
      align: 'right',
      renderCell: (zoneId) => formatProportion(getCount(zoneId), kpis.attackCount),
    },
  ];

  return renderSection(
    t('report.location.title'),
    zoneIds.length === 0
      ? renderEmptyState(t('report.location.empty'))
      : renderColumns([
          renderHeatmap(locationCounts, locale),
          [renderTable(columns, zoneIds), renderNote(t('report.location.sidesNote'))],
        ]),
  );
}
