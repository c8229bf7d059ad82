import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadMonthCard } from '../../services/treatments/overuse';
import { Card } from '../common/Card';
import { LinkRow } from '../common/LinkRow';
import { QueryView } from '../common/QueryView';
import { StatGrid } from '../common/StatGrid';
import { OveruseNotice } from '../overuse/OveruseNotice';

export function MonthCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const query = useJournalQuery(loadMonthCard);

  return (
    <Card title={t('overuse.periods.month')}>
      <QueryView query={query}>
        {({ attackCount, overuse }) => (
          <>
            <StatGrid
              stats={[
                { label: t('overuse.attacks'), value: String(attackCount) },
                { label: t('overuse.mohDays'), value: String(overuse.month.mohDates.size) },
              ]}
            />
            <OveruseNotice overuse={overuse} />
            <LinkRow
              label={t('overuse.title')}
              description={t('overuse.mohHint')}
              onPress={() => navigate('Overuse')}
            />
          </>
        )}
      </QueryView>
    </Card>
  );
}
