import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../src/components/common/AppText';
import { Card } from '../../src/components/common/Card';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { HintText } from '../../src/components/common/HintText';
import { QueryView } from '../../src/components/common/QueryView';
import { OveruseDetail } from '../../src/components/overuse/OveruseDetail';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadOveruse } from '../../src/services/treatments/overuse';

const PARAGRAPH_KEYS = ['thresholds', 'mohDays', 'multipleClasses', 'uncounted'] as const;

export function OveruseScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadOveruse);

  return (
    <DetailScreen title={t('overuse.title')}>
      <QueryView query={query}>{(overuse) => <OveruseDetail overuse={overuse} />}</QueryView>
      <Card title={t('overuse.method.title')}>
        {PARAGRAPH_KEYS.map((paragraphKey) => (
          <AppText key={paragraphKey} variant="small">
            {t(`overuse.method.${paragraphKey}`)}
          </AppText>
        ))}
      </Card>
      <HintText>{t('common.disclaimer')}</HintText>
    </DetailScreen>
  );
}
