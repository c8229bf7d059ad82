import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { countRangeDays } from '../../domain/dates';
import { useFormatter } from '../../hooks/useFormatter';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadUntrackedRanges } from '../../services/tracking/untrackedRanges';
import type { UntrackedRange } from '../../types/settings';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { LinkRow } from '../common/LinkRow';
import { QueryView } from '../common/QueryView';
import { UntrackedRangeDialog } from './UntrackedRangeDialog';

export function UntrackedRangesCard(): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const query = useJournalQuery(loadUntrackedRanges);
  const [editedRange, setEditedRange] = useState<UntrackedRange | 'new' | null>(null);

  return (
    <Card title={t('tracking.breaks.title')}>
      <QueryView query={query}>
        {(ranges) =>
          ranges.length === 0 ? (
            <HintText>{t('tracking.breaks.empty')}</HintText>
          ) : (
            ranges.map((range) => (
              <LinkRow
                key={range.startDate + range.endDate}
                label={formatDateRange(range)}
                description={t('common.dayCount', { count: countRangeDays(range) })}
                onPress={() => setEditedRange(range)}
              />
            ))
          )
        }
      </QueryView>
      <Button
        variant="secondary"
        icon="add"
        label={t('tracking.breaks.add')}
        onPress={() => setEditedRange('new')}
      />
      {editedRange !== null && (
        <UntrackedRangeDialog
          storedRange={editedRange === 'new' ? null : editedRange}
          onClose={() => setEditedRange(null)}
        />
      )}
    </Card>
  );
}
