import { SYMPTOM_PHASES, type SymptomPhase } from '../../constants/symptoms';
import { getInstantDate } from '../../domain/instants';
import type { SymptomCount } from '../../domain/report/attackProfile';
import type { ReportData } from '../../domain/report/reportData';
import {
  type KeyFigure,
  renderColumns,
  renderEmptyState,
  renderKeyFigures,
  renderNote,
  renderSection,
  renderSubheading,
  renderTable,
} from '../elements';
import type { Content, Markup } from '../markup';
import type { ReportLocale } from '../reportLocale';

const MAX_SYMPTOM_COUNT = 6;

function listFigures({ kpis, attackProfile }: ReportData, locale: ReportLocale): KeyFigure[] {
  const { t, formatDuration, formatNumber } = locale;
  const { medianDurationMin, meanIntensity, attackCount } = kpis;
  const { knownDurationCount, knownIntensityCount, auraCount, prolongedAttacks } = attackProfile;
  const describeSample = (count: number): string => t('report.attacks.sample', { count });

  return [
    {
      value: medianDurationMin === null ? null : formatDuration(medianDurationMin),
      label: t('report.attacks.medianDuration'),
      detail: describeSample(knownDurationCount),
    },
    {
      value: meanIntensity === null ? null : `${formatNumber(meanIntensity, 1)}/10`,
      label: t('report.attacks.meanIntensity'),
      detail: describeSample(knownIntensityCount),
    },
    { value: auraCount, label: t('report.attacks.withAura'), detail: describeSample(attackCount) },
    {
      value: knownDurationCount === 0 ? null : prolongedAttacks.length,
      label: t('report.attacks.prolonged'),
      detail: describeSample(knownDurationCount),
    },
  ];
}

function renderProlongedAttacks(
  { attackProfile: { prolongedAttacks } }: ReportData,
  { t, formatDate, formatDuration }: ReportLocale,
): Content {
  const value = prolongedAttacks
    .map(
      ({ startAt, durationMin }) =>
        `${formatDate(getInstantDate(startAt), 'dayMonth')} (${formatDuration(durationMin)})`,
    )
    .join(', ');
  const label = t('report.attacks.prolonged');
  return prolongedAttacks.length > 0 && renderNote(t('format.labelValue', { label, value }));
}

function renderSymptoms(
  phase: SymptomPhase,
  { kpis, attackProfile }: ReportData,
  { t, formatPercent }: ReportLocale,
): Content {
  const symptoms = attackProfile.symptomsByPhase[phase].slice(0, MAX_SYMPTOM_COUNT);
  const table = renderTable<SymptomCount>(
    [
      {
        header: t(`report.attacks.phases.${phase}`),
        renderCell: ({ code }) => t(`report.symptoms.${code}`),
      },
      {
        header: t('report.attacks.share'),
        widthPt: 36,
        align: 'right',
        renderCell: ({ attackCount }) => formatPercent(attackCount / kpis.attackCount),
      },
    ],
    symptoms,
  );
  return [table, symptoms.length === 0 && renderNote(t('report.attacks.noSymptom'))];
}

export function renderAttackProfile(data: ReportData, locale: ReportLocale): Markup {
  const { t } = locale;
  return renderSection(
    t('report.attacks.title'),
    data.kpis.attackCount === 0
      ? renderEmptyState(t('report.attacks.empty'))
      : [
          renderKeyFigures(listFigures(data, locale)),
          renderProlongedAttacks(data, locale),
          renderSubheading(t('report.attacks.symptoms')),
          renderColumns(SYMPTOM_PHASES.map((phase) => renderSymptoms(phase, data, locale))),
        ],
  );
}
