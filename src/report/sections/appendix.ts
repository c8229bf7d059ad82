import { getAttackDurationMin } from '../../domain/attacks/coverage';
import { groupByKey } from '../../domain/collections';
import { getMonth } from '../../domain/dates';
import { getInstantDate } from '../../domain/instants';
import { hasAura } from '../../domain/report/attackProfile';
import type { AttackWithIntakes } from '../../domain/report/medicationUse';
import { capitalizeText } from '../../i18n/formatter';
import {
  MISSING_VALUE,
  renderEmptyState,
  renderSubheading,
  renderTable,
  type TableColumn,
} from '../elements';
import { type Markup, markup } from '../markup';
import type { ReportLocale } from '../reportLocale';

function describeDuration(
  attack: AttackWithIntakes,
  { t, formatDuration }: ReportLocale,
): string | null {
  if (attack.status === 'open') {
    return t('report.appendix.open');
  }
  const durationMin = getAttackDurationMin(attack);
  return durationMin === null ? null : formatDuration(durationMin);
}

function describeType(attack: AttackWithIntakes, { t }: ReportLocale): string {
  const type = t(`report.appendix.types.${attack.headacheType}`);
  return hasAura(attack) ? t('report.appendix.withAura', { type }) : type;
}

function renderTreatment({ intakes, notes }: AttackWithIntakes, { t }: ReportLocale): Markup {
  const medications = intakes.map(({ medication, dose }) => `${medication.name} ${dose}`.trim());
  const quotedNotes =
    notes !== '' && markup`<small>${t('report.appendix.notes', { notes })}</small>`;
  return markup`${medications.join(', ') || MISSING_VALUE}${quotedNotes}`;
}

function listColumns(locale: ReportLocale): TableColumn<AttackWithIntakes>[] {
  const { t, formatDate, formatTime } = locale;
  return [
    {
      header: t('report.appendix.start'),
      widthPt: 90,
      renderCell: ({ startAt }) =>
        `${formatDate(getInstantDate(startAt), 'weekdayDayMonth')}, ${formatTime(startAt)}`,
    },
    {
      header: t('report.appendix.duration'),
      widthPt: 54,
      renderCell: (attack) => describeDuration(attack, locale),
    },
    {
      header: t('report.appendix.type'),
      widthPt: 66,
      renderCell: (attack) => describeType(attack, locale),
    },
    {
      header: t('report.appendix.intensity'),
      widthPt: 42,
      align: 'center',
      renderCell: ({ intensity }) => intensity,
    },
    {
      header: t('report.appendix.activity'),
      widthPt: 42,
      renderCell: ({ functionalImpact }) =>
        functionalImpact && t(`catalog.functionalImpacts.${functionalImpact}`),
    },
    {
      header: t('report.appendix.treatment'),
      renderCell: (attack) => renderTreatment(attack, locale),
    },
    {
      header: t('report.appendix.efficacy'),
      widthPt: 80,
      renderCell: ({ triptanEfficacy }) =>
        triptanEfficacy === null ? null : t(`catalog.triptanEfficacies.${triptanEfficacy}`),
    },
  ];
}

/** One section per month: WebKit keeps a section on one page, but may split a row of a long table. */
export function renderAppendix(attacks: AttackWithIntakes[], locale: ReportLocale): Markup {
  const { t, formatMonth } = locale;
  const columns = listColumns(locale);
  const attacksByMonth = groupByKey(attacks, ({ startAt }) => getMonth(getInstantDate(startAt)));
  const monthSections = [...attacksByMonth].map(
    ([month, monthAttacks]) => markup`<section>
      ${renderSubheading(capitalizeText(formatMonth(month)))}
      ${renderTable(columns, monthAttacks)}
    </section>`,
  );
  return markup`<div class="appendix dense">
    <h2>${t('report.appendix.title')}</h2>
    ${attacks.length === 0 ? renderEmptyState(t('report.appendix.empty')) : monthSections}
  </div>`;
}
