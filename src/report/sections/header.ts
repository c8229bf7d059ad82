import { LOGO_PATH, LOGO_SIZE } from '../../constants/logo';
import type { ReportData } from '../../domain/report/reportData';
import { type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';
import { COLORS } from '../styles';

export function renderDisclaimer({ t }: ReportLocale): Markup {
  return markup`<p class="disclaimer"><b>${t('report.selfReported')}</b> ${t('common.disclaimer')}</p>`;
}

/** Holds the disclaimer, so that no amount of data can push it off the first page. */
export function renderHeader(data: ReportData, locale: ReportLocale): Markup {
  const { patientName, period, periodDayCount, kpis } = data;
  const { t, formatDateRange } = locale;
  const trackedDays = t('report.trackedDays', { count: kpis.trackedDayCount, periodDayCount });

  return markup`<header class="columns">
    <div>
      <h1>${t('report.title')}</h1>
      ${patientName !== '' && markup`<p><b>${patientName}</b></p>`}
      <p>${formatDateRange(period)} · <span class="unbroken">${trackedDays}</span></p>
    </div>
    <aside class="issuer">
      <p class="brand">
        <svg aria-hidden="true" width="13pt" height="13pt" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">
          <path d="${LOGO_PATH}" fill="${COLORS.gold}"/>
        </svg>
        <b>${t('common.appName')}</b> · ${t('common.appSubtitle')}
      </p>
      ${renderDisclaimer(locale)}
    </aside>
  </header>`;
}
