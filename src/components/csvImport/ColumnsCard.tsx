import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  COLUMN_FIELDS,
  type ColumnField,
  type CsvColumn,
  type CsvRow,
} from '../../types/csvImport';
import { AppText } from '../common/AppText';
import { CollapsibleCard } from '../common/CollapsibleCard';
import { HintText } from '../common/HintText';
import { Notice } from '../common/Notice';
import { ChoiceRow } from './ChoiceRow';

const UNMATCHED_FIELDS = ['labelledNote', 'ignored'] as const;

interface ColumnsCardProps {
  columns: CsvColumn[];
  rows: CsvRow[];
  onChange(columns: CsvColumn[]): void;
}

export function ColumnsCard({ columns, rows, onChange }: ColumnsCardProps): ReactNode {
  const { t } = useTranslation();
  const hasStart = columns.some(({ field }) => field === 'start');
  const options = COLUMN_FIELDS.map((value) => ({ value, label: t(`csvImport.fields.${value}`) }));

  const items = columns.map(({ header, field }, index) => ({
    field,
    label: header || t('csvImport.columns.unnamed', { columnNumber: index + 1 }),
    text: rows.find(({ texts }) => texts[index])?.texts[index],
  }));

  /** Names the columns whose values reach no field, so that a missed match is seen. */
  const summaryLines = UNMATCHED_FIELDS.flatMap((unmatchedField) => {
    const labels = items
      .filter(({ field, text }) => text && field === unmatchedField)
      .map(({ label }) => label);
    return labels.length > 0
      ? t(`csvImport.columns.${unmatchedField}`, { labels: labels.join(', ') })
      : [];
  });

  function setField(columnIndex: number, field: ColumnField): void {
    onChange(
      columns.map((column, index) => (index === columnIndex ? { ...column, field } : column)),
    );
  }

  return (
    <CollapsibleCard
      title={t('csvImport.columns.title')}
      summary={summaryLines.join('\n') || t('csvImport.columns.allMatched')}
      isInitiallyExpanded={!hasStart}
    >
      {hasStart ? (
        <HintText>{t('csvImport.columns.hint')}</HintText>
      ) : (
        <Notice tone="warning" message={t('csvImport.columns.missingStart')} />
      )}
      {items.map(({ field, label, text }, index) => (
        <ChoiceRow
          key={index}
          label={label}
          options={options}
          value={field}
          onChange={(selectedField) => setField(index, selectedField)}
        >
          {text && (
            <AppText variant="small" color="mutedText" numberOfLines={2}>
              {t('csvImport.columns.example', { text })}
            </AppText>
          )}
        </ChoiceRow>
      ))}
    </CollapsibleCard>
  );
}
