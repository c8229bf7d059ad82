import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import type { CalendarDate } from '../../types/primitives';
import { ValueRow } from '../common/ValueRow';

interface LatestDataRowProps {
  label: string;
  date: CalendarDate | null;
}

export function LatestDataRow({ label, date }: LatestDataRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();

  if (date === null) {
    return <ValueRow label={label} value={t('dataSources.noRecentData')} />;
  }
  return (
    <ValueRow label={label} value={date === today ? t('dataSources.today') : formatDate(date)} />
  );
}
