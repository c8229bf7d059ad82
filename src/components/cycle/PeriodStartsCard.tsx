import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useHealthStoreName } from '../../hooks/useHealthStoreName';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadReadableTypes } from '../../services/context/healthReads';
import { requestHealthPermission } from '../../services/context/healthSettings';
import type { PeriodStart } from '../../types/context';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { LinkRow } from '../common/LinkRow';
import { PermissionButton } from '../common/PermissionButton';
import { QueryView } from '../common/QueryView';
import { PeriodStartDialog } from './PeriodStartDialog';

const PAGE_SIZE = 12;

interface PeriodStartsCardProps {
  /** Oldest first. */
  periodStarts: PeriodStart[];
}

export function PeriodStartsCard({ periodStarts }: PeriodStartsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const storeName = useHealthStoreName();
  const readableTypesQuery = useJournalQuery(loadReadableTypes);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const [editedStart, setEditedStart] = useState<PeriodStart | 'new' | null>(null);
  const latestStarts = periodStarts.slice(-rowCount).reverse();

  return (
    <Card title={t('cycle.periods.title')}>
      {periodStarts.length === 0 && <HintText>{t('cycle.periods.empty')}</HintText>}
      <Button
        variant="secondary"
        icon="add"
        label={t('cycle.periods.add')}
        onPress={() => setEditedStart('new')}
      />
      <QueryView query={readableTypesQuery} isLoadingHidden>
        {(readableTypes) =>
          readableTypes?.includes('menstrualFlow') === false && (
            <PermissionButton
              label={t('cycle.periods.allow', { storeName })}
              status="undetermined"
              requestPermission={requestHealthPermission}
            />
          )
        }
      </QueryView>
      {latestStarts.map((start) => (
        <LinkRow
          key={start.date}
          label={formatDate(start.date, 'long')}
          description={start.source === 'health' ? storeName : t('cycle.periods.manual')}
          onPress={() => setEditedStart(start)}
        />
      ))}
      {periodStarts.length > rowCount && (
        <Button
          variant="plain"
          label={t('cycle.periods.showEarlier')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
      {editedStart !== null && (
        <PeriodStartDialog
          storedStart={editedStart === 'new' ? null : editedStart}
          periodStarts={periodStarts}
          onClose={() => setEditedStart(null)}
        />
      )}
    </Card>
  );
}
