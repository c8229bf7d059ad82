import { getTranslator, type Translator } from '../i18n';
import { createFormatter, type Formatter } from '../i18n/formatter';
import type { DeviceLocale } from '../types/device';

/** Text in the report's language, which may differ from the app's. */
export interface ReportLocale extends Formatter {
  t: Translator;
  /** Returns `11/24 (46%)`, or null if `totalCount` is 0. */
  formatProportion(count: number, totalCount: number): string | null;
}

export function createReportLocale({ language, uses24HourClock }: DeviceLocale): ReportLocale {
  const formatter = createFormatter(language, uses24HourClock);
  return {
    ...formatter,
    t: getTranslator(language),
    formatProportion: (count, totalCount) =>
      totalCount === 0
        ? null
        : `${count}/${totalCount} (${formatter.formatPercent(count / totalCount)})`,
  };
}
