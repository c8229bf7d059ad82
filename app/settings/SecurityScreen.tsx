import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../src/components/common/Card';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { IconList } from '../../src/components/common/IconList';
import { QueryView } from '../../src/components/common/QueryView';
import { AppLockCard } from '../../src/components/security/AppLockCard';
import { useJournalQuery } from '../../src/hooks/useJournalQuery';
import { loadAppLockSetting } from '../../src/services/security/appLock';

const PROTECTIONS = [
  { key: 'cover', icon: 'eye-off-outline' },
  { key: 'systemBackup', icon: 'cloud-offline-outline' },
] as const;

export function SecurityScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useJournalQuery(loadAppLockSetting);

  return (
    <DetailScreen title={t('menu.routes.Security.label')}>
      <QueryView query={query}>{(isEnabled) => <AppLockCard isEnabled={isEnabled} />}</QueryView>
      <Card title={t('security.protections.title')}>
        <IconList
          items={PROTECTIONS.map(({ key, icon }) => ({
            icon,
            label: t(`security.protections.${key}.label`),
            description: t(`security.protections.${key}.description`),
          }))}
        />
      </Card>
    </DetailScreen>
  );
}
