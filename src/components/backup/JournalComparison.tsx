import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { JournalSummary } from '../../domain/journal/summary';
import { useFormatter } from '../../hooks/useFormatter';
import { DataTable } from '../charts/DataTable';
import { Card } from '../common/Card';

const COUNTED_TABLE_NAMES = [
  'attacks',
  'medicationIntakes',
  'preventiveDoses',
  'injections',
  'habitEntries',
] as const;

const DATE_FIELDS = ['firstAttackDate', 'lastAttackDate'] as const;

interface JournalComparisonProps {
  storedSummary: JournalSummary;
  fileSummary: JournalSummary;
}

export function JournalComparison({
  storedSummary,
  fileSummary,
}: JournalComparisonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const summaries = [storedSummary, fileSummary];

  const countRows = COUNTED_TABLE_NAMES.map((tableName) => [
    t(`restore.summary.${tableName}`),
    ...summaries.map(({ rowCounts }) => formatNumber(rowCounts[tableName])),
  ]);
  const dateRows = DATE_FIELDS.map((field) => [
    t(`restore.summary.${field}`),
    ...summaries.map(({ [field]: date }) => (date ? formatDate(date) : t('restore.summary.none'))),
  ]);

  return (
    <Card title={t('restore.summary.title')}>
      <DataTable
        headers={['', t('restore.summary.stored'), t('restore.summary.file')]}
        rows={[...countRows, ...dateRows]}
      />
    </Card>
  );
}
