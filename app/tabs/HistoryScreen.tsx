import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../src/components/common/Button';
import { TabScreen } from '../../src/components/common/TabScreen';
import { HistoryView } from '../../src/components/history/HistoryView';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();

  return (
    <TabScreen
      title={t('common.tabs.History')}
      isScrollable={false}
      headerAccessory={
        <Button
          variant="plain"
          icon="add"
          label={t('history.addPast')}
          accessibilityLabel={t('attack.addPast')}
          onPress={() => navigate('AttackDetail', {})}
        />
      }
    >
      <HistoryView />
    </TabScreen>
  );
}
