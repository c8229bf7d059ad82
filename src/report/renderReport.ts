import type { ReportData } from '../domain/report/reportData';
import type { DeviceLocale } from '../types/device';
import type { PrintableDocument } from '../types/printer';
import { markup } from './markup';
import { getPageFormat } from './pageFormat';
import { createReportLocale } from './reportLocale';
import { renderAcuteMedications } from './sections/acuteMedications';
import { renderAppendix } from './sections/appendix';
import { renderAttackProfile } from './sections/attackProfile';
import { renderCalendar } from './sections/calendar';
import { renderCorrelations } from './sections/correlations';
import { renderEvidence } from './sections/evidence';
import { renderDisclaimer, renderHeader } from './sections/header';
import { renderKpis } from './sections/kpis';
import { renderMethod } from './sections/method';
import { renderMonths } from './sections/months';
import { renderPainLocation } from './sections/painLocation';
import { renderPreventives } from './sections/preventives';
import { renderStyles } from './styles';

const PX_PER_PT = 96 / 72;
/** From this many month rows, the first page needs tighter spacing to fit. */
const MIN_COMPACT_MONTH_COUNT = 5;

export function renderReport(data: ReportData, deviceLocale: DeviceLocale): PrintableDocument {
  const locale = createReportLocale(deviceLocale);
  const { t } = locale;
  const pageFormat = getPageFormat(deviceLocale.regionCode);
  const isCompact = data.months.length >= MIN_COMPACT_MONTH_COUNT;

  const { source } = markup`<!DOCTYPE html>
<html lang="${deviceLocale.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=${Math.ceil(pageFormat.widthPt * PX_PER_PT)}">
    <meta name="format-detection" content="telephone=no">
    <title>${t('common.appName')} – ${t('report.title')}</title>
    ${renderStyles(pageFormat)}
  </head>
  <body>
    <div class="first-page${isCompact && ' compact'}">
      ${renderHeader(data, locale)}
      ${renderKpis(data, locale)}
      ${renderMonths(data, locale)}
      ${renderCalendar(data, locale)}
      ${renderPreventives(data, locale)}
    </div>
    ${renderAcuteMedications(data, locale)}
    ${renderAttackProfile(data, locale)}
    ${renderPainLocation(data, locale)}
    ${renderEvidence(data, locale)}
    ${renderCorrelations(data, locale)}
    ${renderMethod(locale)}
    ${data.appendixAttacks !== null && renderAppendix(data.appendixAttacks, locale)}
    <footer>${renderDisclaimer(locale)}</footer>
  </body>
</html>`;

  return {
    html: source,
    pageFormat,
    // The patient's name stays out of it: file names show in mail previews and recent files.
    fileName: t('report.fileName', { date: data.period.endDate, dayCount: data.periodDayCount }),
  };
}
