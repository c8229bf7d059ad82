import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useJournalQuery } from '../../hooks/useJournalQuery';
import { loadMonthCard } from '../../services/treatments/overuse';
import { Card } from '../common/Card';
import { Column } from '../common/Column';
import { HintText } from '../common/HintText';
import { Icon } from '../common/Icon';
import { joinLabels } from '../common/joinLabels';
import { QueryView } from '../common/QueryView';
import { Row } from '../common/Row';
import { type Stat, StatGrid } from '../common/StatGrid';
import { Touchable } from '../common/Touchable';
import { OveruseNotice } from '../overuse/OveruseNotice';

export function MonthCard(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const query = useJournalQuery(loadMonthCard);

  function createStat(labelKey: 'attacks' | 'mohDays', count: number): Stat {
    return { label: t(`overuse.${labelKey}`, { count }), value: String(count) };
  }

  return (
    <Card title={t('overuse.periods.month')}>
      <QueryView query={query}>
        {({ attackCount, overuse }) => (
          <>
            <StatGrid
              stats={[
                createStat('attacks', attackCount),
                createStat('mohDays', overuse.month.mohDates.size),
              ]}
            />
            <OveruseNotice overuse={overuse} />
            <Touchable
              aria-label={joinLabels(t('overuse.title'), t('overuse.mohHint'))}
              onPress={() => navigate('Overuse')}
            >
              <Row gap="md">
                <Column isFlexible>
                  <HintText>{t('overuse.mohHint')}</HintText>
                </Column>
                <Icon name="chevron-forward" size={18} color="mutedText" />
              </Row>
            </Touchable>
          </>
        )}
      </QueryView>
    </Card>
  );
}
