import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RowSummary, SkippedRow } from '../../types/csvImport';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { HintText } from '../common/HintText';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

interface RowListCardProps {
  title: string;
  hint?: string;
  rows: (RowSummary | SkippedRow)[];
}

export function RowListCard({ title, hint, rows }: RowListCardProps): ReactNode {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  if (rows.length === 0) {
    return null;
  }

  function formatRowTitle(row: RowSummary | SkippedRow): string {
    const label = t('csvImport.rowTitle', { rowNumber: row.rowNumber });
    return 'reason' in row
      ? t('format.labelValue', { label, value: t(`csvImport.skipReasons.${row.reason}`) })
      : label;
  }

  return (
    <Card
      title={title}
      accessory={<Badge label={t('csvImport.rowCount', { count: rows.length })} />}
    >
      {hint !== undefined && <HintText>{hint}</HintText>}
      {rows.slice(0, visibleCount).map((row) => (
        <Column key={row.rowNumber}>
          <AppText variant="small" isStrong>
            {formatRowTitle(row)}
          </AppText>
          <AppText variant="small" color="mutedText" numberOfLines={3}>
            {row.content}
          </AppText>
        </Column>
      ))}
      {rows.length > visibleCount && (
        <Button
          variant="plain"
          label={t('csvImport.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}
