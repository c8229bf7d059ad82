import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import type { PreventiveDetailData } from '../../services/treatments/preventives';
import { Card } from '../common/Card';
import { HintText } from '../common/HintText';
import { StatGrid } from '../common/StatGrid';

interface AdherenceCardProps {
  periods: PreventiveDetailData['adherencePeriods'];
}

export function AdherenceCard({ periods }: AdherenceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const stats = periods.flatMap(({ ratio, dayCount, takenCount, scheduledCount }) =>
    ratio === null
      ? []
      : {
          label: t('treatments.adherence.counts', { dayCount, count: takenCount, scheduledCount }),
          value: formatPercent(ratio),
        },
  );

  return (
    <Card title={t('treatments.adherence.title')}>
      {stats.length === 0 ? (
        <HintText>{t('treatments.adherence.none')}</HintText>
      ) : (
        <StatGrid stats={stats} />
      )}
    </Card>
  );
}
