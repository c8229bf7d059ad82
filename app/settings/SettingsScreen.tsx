import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '../../src/components/common/DetailScreen';
import { MenuSection, type MenuSectionProps } from '../../src/components/common/MenuSection';
import { DisplayCard } from '../../src/components/settings/DisplayCard';
import { NotificationsCard } from '../../src/components/settings/NotificationsCard';

const SECTIONS: MenuSectionProps[] = [
  {
    titleKey: 'menu.sections.tracking',
    items: [
      { route: 'DataSources', icon: 'pulse-outline' },
      { route: 'Cycle', icon: 'sync-circle-outline' },
      { route: 'TrackedDays', icon: 'calendar-outline' },
    ],
  },
  {
    titleKey: 'menu.sections.data',
    items: [
      { route: 'Security', icon: 'lock-closed-outline' },
      { route: 'Backup', icon: 'cloud-upload-outline' },
      { route: 'Restore', icon: 'cloud-download-outline' },
      { route: 'Export', icon: 'share-outline' },
      { route: 'Import', icon: 'download-outline' },
      { route: 'DeleteData', icon: 'trash-outline', isDestructive: true },
    ],
  },
];

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('menu.routes.Settings.label')}>
      <DisplayCard />
      <NotificationsCard />
      {SECTIONS.map((section) => (
        <MenuSection key={section.titleKey} {...section} />
      ))}
    </DetailScreen>
  );
}
