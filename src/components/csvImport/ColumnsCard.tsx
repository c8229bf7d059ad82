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

interface ColumnsCardProps {
  columns: CsvColumn[];
  rows: CsvRow[];
  onChange(columns: CsvColumn[]): void;
}

export function ColumnsCard({ columns, rows, onChange }: ColumnsCardProps): ReactNode {
  const { t } = useTranslation();
  const hasStart = columns.some(({ field }) => field === 'start');
  const options = COLUMN_FIELDS.map((value) => ({ value, label: t(`csvImport.fields.${value}`) }));

  function setField(columnIndex: number, field: ColumnField): void {
    onChange(
      columns.map((column, index) => (index === columnIndex ? { ...column, field } : column)),
    );
  }

  return (
    <CollapsibleCard
      title={t('csvImport.columns.title')}
      summary={t('csvImport.columns.summary')}
      isInitiallyExpanded={!hasStart}
    >
      {hasStart ? (
        <HintText>{t('csvImport.columns.hint')}</HintText>
      ) : (
        <Notice tone="warning" message={t('csvImport.columns.missingStart')} />
      )}
      {columns.map(({ header, field }, index) => {
        const text = rows.find(({ texts }) => texts[index])?.texts[index];
        return (
          <ChoiceRow
            key={index}
            label={header || t('csvImport.columns.unnamed', { columnNumber: index + 1 })}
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
        );
      })}
    </CollapsibleCard>
  );
}
