import type { TriptanEfficacySummary } from '../../domain/analysis/attackStatistics';
import type { MedicationUse } from '../../domain/report/medicationUse';
import type { ReportData } from '../../domain/report/reportData';
import { TRIPTAN_EFFICACIES } from '../../types/attack';
import {
  renderEmptyState,
  renderSection,
  renderSubheading,
  renderTable,
  type TableColumn,
} from '../elements';
import type { Markup } from '../markup';
import type { ReportLocale } from '../reportLocale';

interface EfficacyRow extends TriptanEfficacySummary {
  label: string;
}

function renderUseTable(medicationUses: MedicationUse[], { t }: ReportLocale): Markup {
  return renderTable<MedicationUse>(
    [
      {
        header: t('report.acute.medication'),
        isStrong: true,
        renderCell: ({ medication }) => medication.name,
      },
      {
        header: t('report.acute.class'),
        widthPt: 130,
        renderCell: ({ medication }) => t(`catalog.medicationClasses.${medication.class}`),
      },
      { header: t('report.acute.usualDose'), widthPt: 90, renderCell: (use) => use.usualDose },
      ...(['dayCount', 'intakeCount'] as const).map((name): TableColumn<MedicationUse> => ({
        header: t(`report.acute.${name}`),
        widthPt: 62,
        align: 'center',
        renderCell: (use) => use[name],
      })),
    ],
    medicationUses,
  );
}

/** The total gets its own row unless one triptan accounts for every rating. */
function listEfficacyRows(
  { medicationUses, kpis }: ReportData,
  { t }: ReportLocale,
): EfficacyRow[] {
  const total = { ...kpis.triptanEfficacy, label: t('report.acute.allTriptans') };
  const rows = medicationUses
    .filter(({ efficacy }) => efficacy.ratedCount > 0)
    .map(({ medication, efficacy }) => ({ ...efficacy, label: medication.name }));
  return rows[0]?.ratedCount === total.ratedCount ? rows : [...rows, total];
}

function renderEfficacy(data: ReportData, locale: ReportLocale): Markup {
  const { t, formatPercent } = locale;
  if (data.kpis.triptanEfficacy.ratedCount === 0) {
    return renderEmptyState(t('report.acute.noRating'));
  }
  return renderTable<EfficacyRow>(
    [
      {
        header: t('catalog.medicationClasses.triptan'),
        widthPt: 130,
        renderCell: ({ label }) => label,
      },
      {
        header: t('report.acute.ratedCount'),
        align: 'center',
        renderCell: (row) => row.ratedCount,
      },
      ...TRIPTAN_EFFICACIES.map((rating): TableColumn<EfficacyRow> => ({
        header: t(`catalog.triptanEfficacies.${rating}`),
        align: 'center',
        renderCell: ({ countsByRating }) => countsByRating[rating],
      })),
      {
        header: t('report.acute.reliefRatio'),
        widthPt: 76,
        align: 'center',
        isStrong: true,
        renderCell: ({ reliefRatio }) => (reliefRatio === null ? null : formatPercent(reliefRatio)),
      },
    ],
    listEfficacyRows(data, locale),
  );
}

export function renderAcuteMedications(data: ReportData, locale: ReportLocale): Markup {
  const { t } = locale;
  return renderSection(t('report.acute.title'), [
    data.medicationUses.length === 0
      ? renderEmptyState(t('report.acute.empty'))
      : renderUseTable(data.medicationUses, locale),
    renderSubheading(t('report.acute.efficacy')),
    renderEfficacy(data, locale),
  ]);
}
